// Builders for tests. The app never imports them.
import { createMatchLog, type MatchLog } from '../scoring';
import { addRallies } from '../scoring/testing';
import type { WatchDraft } from './protocol';
import { toWatchLog } from './watchLog';

export function createLogWithRallies(winners: string): MatchLog {
  return addRallies(createMatchLog({ format: 'bo3', firstServer: 'A' }), winners);
}

/** Returns a draft at revision 20 in which the watch went from `baseWinners` to `winners`. */
export function buildDraft(
  baseWinners: string,
  winners: string,
  overrides: Partial<WatchDraft> = {},
): WatchDraft {
  return {
    matchId: 'match',
    teamAName: 'Harbour VC',
    teamBName: 'North Stars',
    startedAt: null,
    claimRevision: 0,
    baseRevision: 10,
    baseLog: toWatchLog(createLogWithRallies(baseWinners)),
    revision: 20,
    log: toWatchLog(createLogWithRallies(winners)),
    rallyTimes: [],
    ...overrides,
  };
}
