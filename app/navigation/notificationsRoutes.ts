import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import type { Route } from './route';

export const NOTIFICATIONS_ROUTES: Route[] = [
  { name: 'Notifications', component: NotificationsScreen },
];
