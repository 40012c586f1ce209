import {
  filterByPeriod,
  getOpponentKey,
  type MatchResult,
  type Period,
  type StatsMatch,
  summarizeLog,
} from '../stats';

export interface LogbookFilters {
  result: MatchResult | 'all';
  /** An `Opponent.key`, or null for every opponent. */
  opponentKey: string | null;
  period: Period;
}

export const DEFAULT_FILTERS: LogbookFilters = { result: 'all', opponentKey: null, period: 'all' };

export function filterMatches<Match extends StatsMatch>(
  matches: readonly Match[],
  { result, opponentKey, period }: LogbookFilters,
  now: number,
): Match[] {
  return filterByPeriod(matches, period, now)
    .filter((match) => opponentKey === null || getOpponentKey(match) === opponentKey)
    .filter((match) => result === 'all' || summarizeLog(match.log).result === result);
}

export function hasActiveFilter({ result, opponentKey, period }: LogbookFilters): boolean {
  return result !== 'all' || opponentKey !== null || period !== 'all';
}
