import { BlockedPlayersScreen } from '../screens/community/BlockedPlayersScreen';
import { FindPlayersScreen } from '../screens/community/FindPlayersScreen';
import { FollowListScreen } from '../screens/community/FollowListScreen';
import { MatchPostScreen } from '../screens/community/MatchPostScreen';
import { ProfileScreen } from '../screens/community/ProfileScreen';
import type { Route } from './route';

export const COMMUNITY_ROUTES: Route[] = [
  { name: 'FindPlayers', component: FindPlayersScreen, statuses: ['signedIn'] },
  { name: 'Profile', component: ProfileScreen, statuses: ['signedIn'] },
  { name: 'FollowList', component: FollowListScreen, statuses: ['signedIn'] },
  { name: 'MatchPost', component: MatchPostScreen, statuses: ['signedIn'] },
  { name: 'BlockedPlayers', component: BlockedPlayersScreen, statuses: ['signedIn'] },
];
