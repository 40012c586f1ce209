import { createLogAtScore } from '../scoring/testing';
import { computeOverview } from './overview';
import { sumRatios } from './ratio';
import { buildStatsMatches, LOST_LOG, UNFINISHED_LOG, WON_LOG } from './testing';
import { computeTrend, MAX_TREND_POINT_COUNT } from './trend';

test('has one point per match, oldest first', () => {
  const matches = buildStatsMatches([WON_LOG, LOST_LOG]).reverse();

  expect(computeTrend(matches, 'points').map(({ ratio }) => ratio)).toEqual([
    { count: 50, total: 90 },
    { count: 40, total: 90 },
  ]);
});

test('skips a match without data for the metric', () => {
  const neverReceivedLog = createLogAtScore(3, 0);

  expect(computeTrend(buildStatsMatches([neverReceivedLog]), 'sideOut')).toEqual([]);
});

test('accumulates the win rate over finished matches', () => {
  const matches = buildStatsMatches([WON_LOG, UNFINISHED_LOG, LOST_LOG, WON_LOG]);

  expect(computeTrend(matches, 'winRate').map(({ ratio }) => ratio)).toEqual([
    { count: 1, total: 1 },
    { count: 1, total: 2 },
    { count: 2, total: 3 },
  ]);
});

describe.each([25, 47, 200])('with %i matches', (matchCount) => {
  const matches = buildStatsMatches(Array.from({ length: matchCount }, () => WON_LOG));
  const points = computeTrend(matches, 'serve');

  test('limits the number of points', () => {
    expect(points).toHaveLength(MAX_TREND_POINT_COUNT);
  });

  test('counts each rally once', () => {
    expect(sumRatios(points.map(({ ratio }) => ratio))).toEqual(computeOverview(matches).serve);
  });
});
