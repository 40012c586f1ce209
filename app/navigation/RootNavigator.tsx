import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useStore } from 'zustand';
import { PresentationContext } from '../context/PresentationContext';
import { useStores } from '../context/StoresContext';
import type { RootParams } from './params';
import type { Route } from './route';
import { HOME_ROUTES } from './homeRoutes';
import { ACCOUNT_ROUTES, ONBOARDING_ROUTES } from './accountRoutes';
import { PASS_ROUTES } from './passRoutes';
import { SCORING_ROUTES } from './scoringRoutes';
import { SHARING_ROUTES } from './sharingRoutes';
import { COURTS_ROUTES } from './courtsRoutes';
import { LOGBOOK_ROUTES } from './logbookRoutes';
import { LEAGUES_ROUTES } from './leaguesRoutes';
import { COMMUNITY_ROUTES } from './communityRoutes';
import { NOTIFICATIONS_ROUTES } from './notificationsRoutes';

const Stack = createNativeStackNavigator<RootParams>();

// The first route that exists in the account's status is the initial screen.
const ROUTES = [
  ...ONBOARDING_ROUTES,
  ...HOME_ROUTES,
  ...ACCOUNT_ROUTES,
  ...PASS_ROUTES,
  ...SCORING_ROUTES,
  ...SHARING_ROUTES,
  ...COURTS_ROUTES,
  ...LOGBOOK_ROUTES,
  ...LEAGUES_ROUTES,
  ...COMMUNITY_ROUTES,
  ...NOTIFICATIONS_ROUTES,
];

const APP_STATUSES: Route['statuses'] = ['guest', 'needsUsername', 'signedIn'];

const OPTIONS_BY_PRESENTATION = {
  page: {},
  sheet: { presentation: 'modal' },
  fullScreen: { animation: 'slide_from_bottom', gestureEnabled: false },
} satisfies Record<string, NativeStackNavigationOptions>;

export function RootNavigator() {
  const status = useStore(useStores().account, (account) => account.status);
  const routes = ROUTES.filter((route) => (route.statuses ?? APP_STATUSES)?.includes(status));

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {routes.map(({ name, component, presentation = 'page', statuses }) => (
        <Stack.Screen
          key={name}
          name={name}
          navigationKey={statuses && status}
          component={component as ComponentType}
          options={OPTIONS_BY_PRESENTATION[presentation]}
          layout={({ children }) => (
            <PresentationContext value={presentation}>{children}</PresentationContext>
          )}
        />
      ))}
    </Stack.Navigator>
  );
}
