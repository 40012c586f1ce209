import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EmailSignInScreen } from '../screens/account/EmailSignInScreen';
import { ExportScreen } from '../screens/account/ExportScreen';
import { LicencesScreen } from '../screens/account/LicencesScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { UsernameScreen } from '../screens/account/UsernameScreen';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import type { Route } from './route';

export const ONBOARDING_ROUTES: Route[] = [
  { name: 'Welcome', component: WelcomeScreen, statuses: ['signedOut'] },
  {
    name: 'Username',
    component: UsernameScreen,
    presentation: 'fullScreen',
    statuses: ['needsUsername'],
  },
];

export const ACCOUNT_ROUTES: Route[] = [
  { name: 'SignIn', component: SignInScreen, presentation: 'sheet', statuses: ['guest'] },
  {
    name: 'EmailSignIn',
    component: EmailSignInScreen,
    presentation: 'sheet',
    statuses: ['signedOut', 'guest'],
  },
  { name: 'Settings', component: SettingsScreen },
  { name: 'Privacy', component: PrivacyScreen, presentation: 'sheet' },
  { name: 'Export', component: ExportScreen },
  { name: 'Licences', component: LicencesScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen, statuses: ['signedIn'] },
];
