import type { MatchLog } from '../scoring';
import { createLogWithSets } from '../scoring/testing';
import type { StatsMatch } from './logSummary';

export const WON_LOG = createLogWithSets([
  [25, 20],
  [25, 20],
]);
export const LOST_LOG = createLogWithSets([
  [20, 25],
  [20, 25],
]);
export const UNFINISHED_LOG = createLogWithSets([
  [25, 20],
  [10, 8],
]);

export function buildStatsMatch(overrides: Partial<StatsMatch> = {}): StatsMatch {
  return { id: 'match', opponent: 'Old Town', startedAt: 0, log: WON_LOG, ...overrides };
}

/** Returns one match per log, played in the given order. */
export function buildStatsMatches(logs: MatchLog[]): StatsMatch[] {
  return logs.map((log, index) => buildStatsMatch({ id: `match-${index}`, startedAt: index, log }));
}
