import { type MatchResult, type StatsMatch, summarizeLog } from './logSummary';
import { type Ratio, sumRatios } from './ratio';

const FORM_LENGTH = 5;

export interface StatsOverview {
  /** Finished wins of finished matches. */
  winRate: Ratio;
  lossCount: number;
  unfinishedCount: number;
  /** Results of the last five finished matches, oldest first. */
  form: MatchResult[];
  /** Rallies won of rallies played. */
  points: Ratio;
  /** Rallies won while serving of rallies served. */
  serve: Ratio;
  /** Rallies won while receiving of rallies received. */
  sideOut: Ratio;
}

export function sortOldestFirst<Match extends StatsMatch>(matches: readonly Match[]): Match[] {
  return [...matches].sort((first, second) => first.startedAt - second.startedAt);
}

/** Unfinished matches count toward the rally figures, and never as a win or a loss. */
export function computeOverview(matches: readonly StatsMatch[]): StatsOverview {
  const summaries = sortOldestFirst(matches).map((match) => summarizeLog(match.log));
  const results = summaries.map(({ result }) => result).filter((result) => result !== 'unfinished');
  const winCount = results.filter((result) => result === 'win').length;

  return {
    winRate: { count: winCount, total: results.length },
    lossCount: results.length - winCount,
    unfinishedCount: summaries.length - results.length,
    form: results.slice(-FORM_LENGTH),
    points: sumRatios(summaries.map(({ points }) => points)),
    serve: sumRatios(summaries.map(({ serve }) => serve)),
    sideOut: sumRatios(summaries.map(({ sideOut }) => sideOut)),
  };
}
