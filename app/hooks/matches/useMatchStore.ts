import { useStore } from 'zustand';
import { useStores } from '../../context/StoresContext';
import type { MatchData } from '../../stores/matches/matchState';

export function useMatchStore<Value>(selector: (state: MatchData) => Value): Value {
  return useStore(useStores().matches, selector);
}
