export type LogbookItem<Match> =
  | { type: 'month'; key: string; monthStart: number; matchCount: number }
  | { type: 'match'; key: string; match: Match };

function getMonthStart(time: number): number {
  const date = new Date(time);
  return new Date(date.getFullYear(), date.getMonth()).getTime();
}

/** Inserts a heading before each calendar month of `matches`, which must be newest first. */
export function buildLogbookItems<Match extends { id: string; startedAt: number }>(
  matches: readonly Match[],
): LogbookItem<Match>[] {
  const items: LogbookItem<Match>[] = [];
  let heading: Extract<LogbookItem<Match>, { type: 'month' }> | null = null;
  for (const match of matches) {
    if (heading === null || match.startedAt < heading.monthStart) {
      const monthStart = getMonthStart(match.startedAt);
      heading = { type: 'month', key: `month-${monthStart}`, monthStart, matchCount: 0 };
      items.push(heading);
    }
    heading.matchCount += 1;
    items.push({ type: 'match', key: match.id, match });
  }
  return items;
}
