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

/** Assigns ranks to entries sorted by descending rating. Equal ratings share a rank: 1, 2, 2, 4. */
export function assignRatingRanks<Entry extends { rating: number }>(
  entries: readonly Entry[],
): (Entry & { rank: number })[] {
  let rank = 0;
  return entries.map((entry, index) => {
    if (entry.rating !== entries[index - 1]?.rating) rank = index + 1;
    return { ...entry, rank };
  });
}
