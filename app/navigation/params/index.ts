import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AccountParams } from './account';
import type { PassParams } from './pass';
import type { ScoringParams } from './scoring';
import type { SharingParams } from './sharing';
import type { CourtsParams } from './courts';
import type { LogbookParams } from './logbook';
import type { LeaguesParams } from './leagues';
import type { CommunityParams } from './community';
import type { NotificationsParams } from './notifications';

export type TabParams = Record<'Home' | 'Logbook' | 'Stats' | 'Leagues' | 'Feed', undefined>;

export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  MatchSummary: { matchId: string };
} & AccountParams &
  PassParams &
  ScoringParams &
  SharingParams &
  CourtsParams &
  LogbookParams &
  LeaguesParams &
  CommunityParams &
  NotificationsParams;

export type RootNavigation = NativeStackNavigationProp<RootParams>;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
