export const INITIAL_RATING = 1000;

const K_FACTOR = 32;
const RATING_SCALE = 400;

/**
 * Returns the rating that moves from the loser to the winner. It is rounded once and applied to
 * both players, so every update sums to zero.
 */
export function computeRatingChange(winnerRating: number, loserRating: number): number {
  const expectedScore = 1 / (1 + 10 ** ((loserRating - winnerRating) / RATING_SCALE));
  return Math.round(K_FACTOR * (1 - expectedScore));
}

/** Ranks `entries`, which are sorted by descending rating. Equal ratings share a rank: 1, 2, 2, 4. */
export function computeRanksByRating(entries: readonly { rating: number }[]): Map<number, number> {
  const ranks = new Map<number, number>();
  entries.forEach(({ rating }, index) => ranks.set(rating, ranks.get(rating) ?? index + 1));
  return ranks;
}
