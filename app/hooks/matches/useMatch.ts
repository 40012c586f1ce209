import { useEffect } from 'react';
import type { MatchView } from '../../../models/matches';
import type { MatchData, WatchError } from '../../stores/matches/matchState';
import { useMatchActions } from './useMatchActions';
import { useMatchStore } from './useMatchStore';

export type MissingMatchStatus = 'loading' | 'offline' | WatchError;

export type MatchResult = (
  { status: 'ready'; match: MatchView } | { status: MissingMatchStatus; match: null }
) & {
  retry(): void;
};

function getMissingStatus(state: MatchData, matchId: string): MissingMatchStatus {
  if (!state.isLoaded) return state.storageFailure === 'read' ? 'error' : 'loading';
  if (state.userId === null) return 'unavailable';
  return state.watchErrors.get(matchId) ?? (state.isOffline ? 'offline' : 'loading');
}

/** Loads and follows any match that the user may read. */
export function useMatch(matchId: string): MatchResult {
  const { watchMatch, refresh } = useMatchActions();
  const result = useMatchStore(
    (state) => state.matches.get(matchId) ?? getMissingStatus(state, matchId),
  );
  useEffect(() => watchMatch(matchId), [matchId, watchMatch]);

  if (typeof result === 'string') return { status: result, match: null, retry: refresh };
  return { status: 'ready', match: result, retry: refresh };
}
