/** `count` successes in `total` attempts. Both are kept, so that a percentage shows its basis. */
export interface Ratio {
  count: number;
  total: number;
}

/** Returns `count / total`, or null when `total` is 0. */
export function getFraction({ count, total }: Ratio): number | null {
  return total === 0 ? null : count / total;
}

export function sumRatios(ratios: readonly Ratio[]): Ratio {
  return {
    count: ratios.reduce((sum, ratio) => sum + ratio.count, 0),
    total: ratios.reduce((sum, ratio) => sum + ratio.total, 0),
  };
}
