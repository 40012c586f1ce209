import { computeRanksByRating, computeRatingChange } from './elo';

test.each([
  { winnerRating: 1000, loserRating: 1200, expected: 24 },
  { winnerRating: 1200, loserRating: 1000, expected: 8 },
  { winnerRating: 1000, loserRating: 1000, expected: 16 },
  { winnerRating: 100, loserRating: 3000, expected: 32 },
  { winnerRating: 3000, loserRating: 100, expected: 0 },
])(
  'moves $expected points when $winnerRating beats $loserRating',
  ({ winnerRating, loserRating, expected }) => {
    expect(computeRatingChange(winnerRating, loserRating)).toBe(expected);
  },
);

test('gives equal ratings the same rank and skips the next', () => {
  const entries = [1100, 1000, 1000, 900].map((rating) => ({ rating }));

  expect(Object.fromEntries(computeRanksByRating(entries))).toEqual({ 1100: 1, 1000: 2, 900: 4 });
});
