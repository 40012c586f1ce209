import { JoinMatchScreen } from '../screens/sharing/JoinMatchScreen';
import { ScanScreen } from '../screens/sharing/ScanScreen';
import { SendMatchScreen } from '../screens/sharing/SendMatchScreen';
import { ShareLiveScreen } from '../screens/sharing/ShareLiveScreen';
import type { Route } from './route';

export const SHARING_ROUTES: Route[] = [
  { name: 'Scan', component: ScanScreen, presentation: 'sheet' },
  { name: 'JoinMatch', component: JoinMatchScreen },
  { name: 'ShareLive', component: ShareLiveScreen, presentation: 'sheet' },
  { name: 'SendMatch', component: SendMatchScreen, presentation: 'sheet' },
];
