import { LiveMatchScreen } from '../screens/scoring/LiveMatchScreen';
import { NewMatchScreen } from '../screens/scoring/NewMatchScreen';
import type { Route } from './route';

export const SCORING_ROUTES: Route[] = [
  { name: 'NewMatch', component: NewMatchScreen },
  { name: 'LiveMatch', component: LiveMatchScreen, presentation: 'fullScreen' },
];
