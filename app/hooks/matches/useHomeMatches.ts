import { useShallow } from 'zustand/react/shallow';
import type { MatchView } from '../../../models/matches';
import { selectOwnMatches } from '../../stores/matches/selectors';
import { useMatchStore } from './useMatchStore';

// Home stays mounted under the live score. These selections keep a tap from rendering all of it.

const LATEST_MATCH_COUNT = 5;

function isResumable(match: MatchView): boolean {
  return match.status === 'live' || match.status === 'paused';
}

export function useResumableMatches(): readonly MatchView[] {
  return useMatchStore(useShallow((state) => selectOwnMatches(state).filter(isResumable)));
}

export function useLatestEndedMatches(): readonly MatchView[] {
  return useMatchStore(
    useShallow((state) =>
      selectOwnMatches(state)
        .filter((match) => !isResumable(match))
        .slice(0, LATEST_MATCH_COUNT),
    ),
  );
}

export function useHasOwnMatches(): boolean {
  return useMatchStore((state) => selectOwnMatches(state).length > 0);
}
