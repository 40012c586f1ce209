export const PERIODS = ['7d', '30d', '90d', 'year', 'all'] as const;
export type Period = (typeof PERIODS)[number];

const DAY_COUNTS = { '7d': 7, '30d': 30, '90d': 90, year: 365 } as const;

/**
 * Returns the first instant of `period` in epoch ms. A period is a whole number of calendar days
 * in the device's time zone, the last of which contains `now`.
 */
export function getPeriodStart(period: Period, now: number): number {
  if (period === 'all') return Number.NEGATIVE_INFINITY;
  const today = new Date(now);
  const firstDayOfMonth = today.getDate() - (DAY_COUNTS[period] - 1);
  return new Date(today.getFullYear(), today.getMonth(), firstDayOfMonth).getTime();
}

export function filterByPeriod<Match extends { startedAt: number }>(
  matches: readonly Match[],
  period: Period,
  now: number,
): Match[] {
  const periodStart = getPeriodStart(period, now);
  return matches.filter((match) => match.startedAt >= periodStart);
}
