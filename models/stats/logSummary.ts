import { computeRallyStats, deriveMatchState, type MatchLog, type Team } from '../scoring';
import type { Ratio } from './ratio';

/** The fields of a match that statistics read. They describe team A, the owner's team. */
export interface StatsMatch {
  id: string;
  opponent: string;
  startedAt: number;
  log: MatchLog;
}

export type MatchResult = 'win' | 'loss' | 'unfinished';

interface LogSummary {
  result: MatchResult;
  sets: Ratio;
  points: Ratio;
  serve: Ratio;
  sideOut: Ratio;
}

function getMatchResult(winner: Team | null): MatchResult {
  if (winner === null) return 'unfinished';
  return winner === 'A' ? 'win' : 'loss';
}

/** Logs are immutable, so a result computed from one stays valid for as long as the log lives. */
export function memoizeByLog<Result extends object>(compute: (log: MatchLog) => Result) {
  const results = new WeakMap<MatchLog, Result>();
  return (log: MatchLog): Result => {
    const result = results.get(log) ?? compute(log);
    results.set(log, result);
    return result;
  };
}

export const summarizeLog = memoizeByLog((log): LogSummary => {
  const { winner, setsWon, rallyCount } = deriveMatchState(log);
  const stats = computeRallyStats(log, 'A');
  return {
    result: getMatchResult(winner),
    sets: { count: setsWon.A, total: setsWon.A + setsWon.B },
    points: { count: stats.pointCount, total: rallyCount },
    serve: { count: stats.servePointCount, total: stats.serveCount },
    sideOut: { count: stats.sideOutCount, total: stats.receiveCount },
  };
});
