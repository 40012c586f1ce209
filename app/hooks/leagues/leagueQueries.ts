import { skipToken, useQuery } from '@tanstack/react-query';

import {
  getFixtureKey,
  isSameFixture,
  rankStandings,
  type Fixture,
  type FixtureKey,
} from '../../../models/leagues';
import type { Backend } from '../../api/backend';
import {
  fetchCurrentRound,
  fetchDisputedFixtures,
  fetchFixture,
  fetchFixturePage,
  fetchIsRoundRobinStarted,
  fetchOpenFixtures,
  type FixtureFilter,
} from '../../api/leagues/fixtures';
import {
  fetchLeague,
  fetchMembers,
  fetchOwnLeagues,
  fetchRequests,
} from '../../api/leagues/leagues';
import { fetchRankedMember, fetchRankingPage } from '../../api/leagues/worldRanking';
import { useServices } from '../../context/ServicesContext';
import { useAccount } from '../account/useAccount';
import { usePagedQuery } from '../common/usePagedQuery';
import { useCachedFixtures } from './useCachedFixtures';

export type { FixtureFilter };

/** The prefix of every league query's key, so that one call refreshes them all. */
export const LEAGUES_QUERY_KEY = ['leagues'];

const STALE_TIME_MS = 30_000;

/** Runs `fetchData` only while a user is signed in. */
function useLeagueQuery<Data>(
  key: readonly unknown[],
  fetchData: (backend: Backend, userId: string) => Promise<Data>,
) {
  const { backend } = useServices();
  const { userId } = useAccount();
  return useQuery({
    queryKey: [...LEAGUES_QUERY_KEY, userId, ...key],
    queryFn: userId ? () => fetchData(backend, userId) : skipToken,
    staleTime: STALE_TIME_MS,
  });
}

export function useOwnLeagues() {
  return useLeagueQuery(['ownLeagues'], fetchOwnLeagues);
}

export function useLeague(leagueId: string) {
  return useLeagueQuery(['league', leagueId], (backend) => fetchLeague(backend, leagueId));
}

export function useStandings(leagueId: string) {
  return useLeagueQuery(['standings', leagueId], async (backend) =>
    rankStandings(await fetchMembers(backend, leagueId)),
  );
}

export function useCurrentRound(leagueId: string) {
  return useLeagueQuery(['currentRound', leagueId], (backend) =>
    fetchCurrentRound(backend, leagueId),
  );
}

export function useIsRoundRobinStarted(leagueId: string) {
  return useLeagueQuery(['isRoundRobinStarted', leagueId], (backend) =>
    fetchIsRoundRobinStarted(backend, leagueId),
  );
}

export function useLeagueRequests() {
  return useLeagueQuery(['requests'], fetchRequests);
}

/** Until the server answers, `data` is the cached fixture, if there is one. */
export function useFixture(key: FixtureKey) {
  const cached = useCachedFixtures().find((fixture) => isSameFixture(getFixtureKey(fixture), key));
  const {
    data = cached,
    error,
    refetch,
  } = useLeagueQuery(['fixture', key.leagueId, key.fixtureId], (backend) =>
    fetchFixture(backend, key),
  );
  return { data, error, refetch };
}

export function useOpenFixturesQuery() {
  return useLeagueQuery(['openFixtures'], fetchOpenFixtures);
}

/** Returns the cached fixtures until the server answers. */
export function useOpenFixtures(): Fixture[] {
  const cachedFixtures = useCachedFixtures();
  return useOpenFixturesQuery().data ?? cachedFixtures;
}

export function useDisputedFixtures(leagueId: string) {
  return useLeagueQuery(['disputedFixtures', leagueId], (backend) =>
    fetchDisputedFixtures(backend, leagueId),
  );
}

export function useOwnRank() {
  return useLeagueQuery(['ownRank'], fetchRankedMember);
}

export function useRankedMember(memberId: string) {
  return useLeagueQuery(['rankedMember', memberId], (backend) =>
    fetchRankedMember(backend, memberId),
  );
}

export function useFixturePages(leagueId: string, filter: FixtureFilter) {
  const { backend } = useServices();
  return usePagedQuery([...LEAGUES_QUERY_KEY, 'fixturePages', leagueId, filter], (cursor) =>
    fetchFixturePage(backend, leagueId, filter, cursor),
  );
}

export function useRankingPages() {
  const { backend } = useServices();
  return usePagedQuery([...LEAGUES_QUERY_KEY, 'rankingPages'], (cursor) =>
    fetchRankingPage(backend, cursor),
  );
}
