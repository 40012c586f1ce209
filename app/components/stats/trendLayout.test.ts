import { computeTrendLayout, getPercentTicks } from './trendLayout';

test.each([
  [
    [52, 66],
    [50, 55, 60, 65, 70],
  ],
  [
    [38, 66],
    [30, 40, 50, 60, 70],
  ],
  [
    [0, 100],
    [0, 25, 50, 75, 100],
  ],
  [
    [50, 50],
    [45, 50, 55],
  ],
  [
    [100, 100],
    [95, 100],
  ],
  [
    [0, 0],
    [0, 5],
  ],
])('encloses %j with the ticks %j', (percentages, expected) => {
  expect(getPercentTicks(percentages)).toEqual(expected);
});

test('maps a touch outside the plot to the nearest end', () => {
  const { findNearestIndex } = computeTrendLayout([40, 50, 60], 300, 140);

  expect([findNearestIndex(-10), findNearestIndex(400)]).toEqual([0, 2]);
});

test.each([
  [256, 3],
  [326, 4],
])('gives a chart of width %i %i date labels', (width, expectedCount) => {
  const { labels } = computeTrendLayout(Array(12).fill(50), width, 140);

  expect(labels).toHaveLength(expectedCount);
});
