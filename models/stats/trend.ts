import { type StatsMatch, summarizeLog } from './logSummary';
import { sortOldestFirst } from './overview';
import { type Ratio, sumRatios } from './ratio';

export const TREND_METRICS = ['sideOut', 'serve', 'points', 'winRate'] as const;
export type TrendMetric = (typeof TREND_METRICS)[number];

export const MAX_TREND_POINT_COUNT = 24;

export interface TrendPoint {
  /** The newest of the `matchCount` consecutive matches that the point stands for. */
  lastMatch: StatsMatch;
  matchCount: number;
  ratio: Ratio;
}

function getMetricRatio(match: StatsMatch, metric: TrendMetric): Ratio {
  const summary = summarizeLog(match.log);
  if (metric !== 'winRate') return summary[metric];
  return {
    count: summary.result === 'win' ? 1 : 0,
    total: summary.result === 'unfinished' ? 0 : 1,
  };
}

function splitEvenly<Item>(items: Item[], groupCount: number): Item[][] {
  const getBoundary = (index: number) => Math.floor((index * items.length) / groupCount);
  return Array.from({ length: groupCount }, (_, index) =>
    items.slice(getBoundary(index), getBoundary(index + 1)),
  );
}

/**
 * Returns one point per match that has data for `metric`, oldest first. Beyond
 * MAX_TREND_POINT_COUNT matches, consecutive ones share a point. The win rate is cumulative,
 * because that of a single match is either 0 or 1.
 */
export function computeTrend(matches: readonly StatsMatch[], metric: TrendMetric): TrendPoint[] {
  const measured = sortOldestFirst(matches).filter(
    (match) => getMetricRatio(match, metric).total > 0,
  );
  const groups = splitEvenly(measured, Math.min(measured.length, MAX_TREND_POINT_COUNT));
  const points = groups.flatMap((group) => {
    const lastMatch = group.at(-1);
    const ratio = sumRatios(group.map((match) => getMetricRatio(match, metric)));
    return lastMatch ? { lastMatch, matchCount: group.length, ratio } : [];
  });
  if (metric !== 'winRate') return points;

  const ratios = points.map(({ ratio }) => ratio);
  return points.map((point, index) => ({ ...point, ratio: sumRatios(ratios.slice(0, index + 1)) }));
}
