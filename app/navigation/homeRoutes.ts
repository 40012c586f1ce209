import { MatchSummaryScreen } from '../screens/home/MatchSummaryScreen';
import type { Route } from './route';
import { TabNavigator } from './TabNavigator';

export const HOME_ROUTES: Route[] = [
  { name: 'Tabs', component: TabNavigator },
  { name: 'MatchSummary', component: MatchSummaryScreen, presentation: 'fullScreen' },
];
