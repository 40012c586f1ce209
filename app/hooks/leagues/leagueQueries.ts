import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { assignRatingRanks, rankStandings, type FixtureKey } from '../../../models/leagues';
import type { Backend } from '../../api/backend';
import type { Page, PageCursor } from '../../api/fetchPage';
import {
  fetchCurrentRound,
  fetchDisputedFixtures,
  fetchFixture,
  fetchFixturePage,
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

export type { FixtureFilter };

/** The prefix of every league query's key, so that one call refreshes them all. */
export const LEAGUES_QUERY_KEY = ['leagues'];

const STALE_TIME_MS = 30_000;

const PAGING = {
  staleTime: STALE_TIME_MS,
  initialPageParam: null as PageCursor,
  getNextPageParam: ({ nextCursor }: Page<unknown>) => nextCursor,
};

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

export function useLeagueRequests() {
  return useLeagueQuery(['requests'], fetchRequests);
}

export function useFixture(key: FixtureKey) {
  return useLeagueQuery(['fixture', key.leagueId, key.fixtureId], (backend) =>
    fetchFixture(backend, key),
  );
}

export function useOpenFixtures() {
  return useLeagueQuery(['openFixtures'], fetchOpenFixtures);
}

export function useDisputedFixtures(leagueId: string) {
  return useLeagueQuery(['disputedFixtures', leagueId], (backend) =>
    fetchDisputedFixtures(backend, leagueId),
  );
}

export function useOwnRank() {
  return useLeagueQuery(['ownRank'], fetchRankedMember);
}

export function useFixturePages(leagueId: string, filter: FixtureFilter) {
  const { backend } = useServices();
  return useInfiniteQuery({
    ...PAGING,
    queryKey: [...LEAGUES_QUERY_KEY, 'fixturePages', leagueId, filter],
    queryFn: ({ pageParam }) => fetchFixturePage(backend, leagueId, filter, pageParam),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

export function useRankingPages() {
  const { backend } = useServices();
  return useInfiniteQuery({
    ...PAGING,
    queryKey: [...LEAGUES_QUERY_KEY, 'rankingPages'],
    queryFn: ({ pageParam }) => fetchRankingPage(backend, pageParam),
    select: ({ pages }) => assignRatingRanks(pages.flatMap(({ items }) => items)),
  });
}

export function useRankedMember(memberId: string) {
  return useLeagueQuery(['rankedMember', memberId], (backend) =>
    fetchRankedMember(backend, memberId),
  );
}
