import type { FixtureKey } from '../../../models/leagues';

export type LeaguesParams = {
  LeagueDetail: { leagueId: string };
  CreateLeague: undefined;
  JoinLeague: { code?: string } | undefined;
  FindLeague: undefined;
  InviteToLeague: { leagueId: string };
  RoundRobin: { leagueId: string };
  AddFixture: { leagueId: string };
  Fixture: FixtureKey;
  RescheduleFixture: FixtureKey;
  ReportResult: FixtureKey;
  WorldRanking: undefined;
  Challenge: { userId: string };
  FindOpponent: undefined;
};
