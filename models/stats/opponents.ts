import { normalizeSearchText } from '../text';
import { type StatsMatch, summarizeLog } from './logSummary';
import { computeOverview, sortOldestFirst, type StatsOverview } from './overview';
import { type Ratio, sumRatios } from './ratio';

interface Opponent<Match extends StatsMatch = StatsMatch> {
  /** Equal for names that differ only in case, spacing or accents. */
  key: string;
  /** The spelling in the most recent match. */
  name: string;
  /** Newest first. */
  matches: Match[];
}

export interface Rivalry<Match extends StatsMatch = StatsMatch> extends Opponent<Match> {
  overview: StatsOverview;
  /** Sets won of sets finished. */
  sets: Ratio;
}

// Unicode normalization dominates a filter over thousands of matches, so it runs once per match.
const opponentKeys = new WeakMap<StatsMatch, string>();

export function getOpponentKey(match: StatsMatch): string {
  const key = opponentKeys.get(match) ?? normalizeSearchText(match.opponent);
  opponentKeys.set(match, key);
  return key;
}

/** Returns the opponents by descending match count, then by the most recent match. */
export function groupByOpponent<Match extends StatsMatch>(
  matches: readonly Match[],
): Opponent<Match>[] {
  const opponents = new Map<string, Opponent<Match>>();
  for (const match of sortOldestFirst(matches).reverse()) {
    const key = getOpponentKey(match);
    const opponent = opponents.get(key) ?? { key, name: match.opponent.trim(), matches: [] };
    opponent.matches.push(match);
    opponents.set(key, opponent);
  }
  return [...opponents.values()].sort(
    (first, second) => second.matches.length - first.matches.length,
  );
}

export function computeRivalries<Match extends StatsMatch>(
  matches: readonly Match[],
): Rivalry<Match>[] {
  return groupByOpponent(matches).map((opponent) => ({
    ...opponent,
    overview: computeOverview(opponent.matches),
    sets: sumRatios(opponent.matches.map((match) => summarizeLog(match.log).sets)),
  }));
}
