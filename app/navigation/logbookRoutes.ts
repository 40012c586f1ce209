import { EditMatchScreen } from '../screens/logbook/EditMatchScreen';
import { MatchDetailScreen } from '../screens/logbook/MatchDetailScreen';
import { MatchNotesScreen } from '../screens/logbook/MatchNotesScreen';
import { PhotoCameraScreen } from '../screens/logbook/PhotoCameraScreen';
import { PhotoViewerScreen } from '../screens/logbook/PhotoViewerScreen';
import { ShareCardScreen } from '../screens/logbook/ShareCardScreen';
import { RivalryScreen } from '../screens/stats/RivalryScreen';
import type { Route } from './route';

export const LOGBOOK_ROUTES: Route[] = [
  { name: 'MatchDetail', component: MatchDetailScreen },
  { name: 'EditMatch', component: EditMatchScreen, presentation: 'sheet' },
  { name: 'MatchNotes', component: MatchNotesScreen, presentation: 'sheet' },
  { name: 'PhotoCamera', component: PhotoCameraScreen, presentation: 'fullScreen' },
  { name: 'PhotoViewer', component: PhotoViewerScreen, presentation: 'fullScreen' },
  { name: 'ShareCard', component: ShareCardScreen, presentation: 'sheet' },
  { name: 'Rivalry', component: RivalryScreen },
];
