import { z } from 'zod';
import type { MatchView } from '../../../models/matches';
import { idSchema } from '../../../models/text';
import type { DeviceStorage } from '../../services/core';
import type { MatchData } from '../matches/matchState';
import { createPersistedStore, type PersistedStore } from '../persistedStore';

const MAX_HISTORY_LENGTH = 20;

const historySchema = z.array(z.object({ matchId: idSchema, userId: z.string().nullable() }));
type ActiveMatchHistory = z.infer<typeof historySchema>;

/** The matches that the lock screen and the watch have shown, the current one first. */
export type ActiveMatchStore = PersistedStore<ActiveMatchHistory>;

export function createActiveMatchStore(storage: DeviceStorage): ActiveMatchStore {
  return createPersistedStore(storage, {
    key: 'native/activeMatches',
    schema: historySchema,
    initialValue: [],
  });
}

/** This phone keeps up with a match that it scores, or that is on one of its screens. */
function isFollowed(match: MatchView, { watchedMatchIds }: MatchData): boolean {
  return match.isController || watchedMatchIds.includes(match.id);
}

export function selectActiveMatch(history: ActiveMatchHistory, data: MatchData): MatchView | null {
  const match = history[0] && data.matches.get(history[0].matchId);
  return match && isFollowed(match, data) ? match : null;
}

/**
 * Returns the history after the match store changed from `previous` to `current`. A live match
 * becomes active when this phone scores it. One that is merely opened or viewed becomes active
 * unless the phone is in the middle of scoring another.
 */
export function advanceHistory(
  history: ActiveMatchHistory,
  current: MatchData,
  previous: MatchData,
): ActiveMatchHistory {
  if (!previous.isLoaded) return history;
  const activeMatch = selectActiveMatch(history, current);
  const isScoring = activeMatch?.status === 'live' && activeMatch.isController;

  for (const match of current.matches.values()) {
    if (match.status !== 'live' || match.id === history[0]?.matchId || !isFollowed(match, current))
      continue;
    const hasChanged = match.log !== previous.matches.get(match.id)?.log;
    const wasOpened =
      current.watchedMatchIds.includes(match.id) && !previous.watchedMatchIds.includes(match.id);
    if ((hasChanged && match.isController) || (!isScoring && (hasChanged || wasOpened))) {
      const otherEntries = history.filter(({ matchId }) => matchId !== match.id);
      return [{ matchId: match.id, userId: current.userId }, ...otherEntries].slice(
        0,
        MAX_HISTORY_LENGTH,
      );
    }
  }
  return history;
}
