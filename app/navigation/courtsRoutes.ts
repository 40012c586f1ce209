import { AddCourtScreen } from '../screens/courts/AddCourtScreen';
import { CourtsScreen } from '../screens/courts/CourtsScreen';
import type { Route } from './route';

export const COURTS_ROUTES: Route[] = [
  { name: 'Courts', component: CourtsScreen },
  { name: 'AddCourt', component: AddCourtScreen },
];
