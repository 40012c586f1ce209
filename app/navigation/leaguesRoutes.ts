import { AddFixtureScreen } from '../screens/leagues/AddFixtureScreen';
import { ChallengeScreen } from '../screens/leagues/ChallengeScreen';
import { CreateLeagueScreen } from '../screens/leagues/CreateLeagueScreen';
import { FindLeagueScreen } from '../screens/leagues/FindLeagueScreen';
import { FindOpponentScreen } from '../screens/leagues/FindOpponentScreen';
import { FixtureScreen } from '../screens/leagues/FixtureScreen';
import { InviteToLeagueScreen } from '../screens/leagues/InviteToLeagueScreen';
import { JoinLeagueScreen } from '../screens/leagues/JoinLeagueScreen';
import { LeagueDetailScreen } from '../screens/leagues/LeagueDetailScreen';
import { ReportResultScreen } from '../screens/leagues/ReportResultScreen';
import { RescheduleFixtureScreen } from '../screens/leagues/RescheduleFixtureScreen';
import { RoundRobinScreen } from '../screens/leagues/RoundRobinScreen';
import { WorldRankingScreen } from '../screens/leagues/WorldRankingScreen';
import type { Route } from './route';

export const LEAGUES_ROUTES: Route[] = [
  { name: 'LeagueDetail', component: LeagueDetailScreen },
  { name: 'WorldRanking', component: WorldRankingScreen },
  { name: 'Fixture', component: FixtureScreen },
  { name: 'JoinLeague', component: JoinLeagueScreen, presentation: 'sheet' },
  { name: 'FindLeague', component: FindLeagueScreen, statuses: ['signedIn'] },
  { name: 'FindOpponent', component: FindOpponentScreen, statuses: ['signedIn'] },
  {
    name: 'CreateLeague',
    component: CreateLeagueScreen,
    presentation: 'sheet',
    statuses: ['signedIn'],
  },
  {
    name: 'InviteToLeague',
    component: InviteToLeagueScreen,
    presentation: 'sheet',
    statuses: ['signedIn'],
  },
  {
    name: 'RoundRobin',
    component: RoundRobinScreen,
    presentation: 'sheet',
    statuses: ['signedIn'],
  },
  {
    name: 'AddFixture',
    component: AddFixtureScreen,
    presentation: 'sheet',
    statuses: ['signedIn'],
  },
  {
    name: 'RescheduleFixture',
    component: RescheduleFixtureScreen,
    presentation: 'sheet',
    statuses: ['signedIn'],
  },
  {
    name: 'ReportResult',
    component: ReportResultScreen,
    presentation: 'sheet',
    statuses: ['signedIn'],
  },
  { name: 'Challenge', component: ChallengeScreen, presentation: 'sheet', statuses: ['signedIn'] },
];
