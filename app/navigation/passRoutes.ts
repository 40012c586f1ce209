import { PaywallScreen } from '../screens/pass/PaywallScreen';
import type { Route } from './route';

export const PASS_ROUTES: Route[] = [
  { name: 'Paywall', component: PaywallScreen, presentation: 'sheet' },
];
