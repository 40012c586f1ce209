import { useStores } from '../../context/StoresContext';
import type { MatchActions } from '../../stores/matches/matchState';

/** Returns the same object on every render, and causes none. */
export function useMatchActions(): MatchActions {
  return useStores().matches.getInitialState();
}
