import type { MatchView } from '../../../models/matches';
import { selectJoinedMatches } from '../../stores/matches/selectors';
import { useMatchStore } from './useMatchStore';

/** Other users' matches that the user has joined as a viewer or co-scorer, newest first. */
export function useJoinedMatches(): readonly MatchView[] {
  return useMatchStore(selectJoinedMatches);
}
