import type { MatchView } from '../../../models/matches';
import { selectReceivedMatches } from '../../stores/matches/selectors';
import { useMatchStore } from './useMatchStore';

/** The matches that friends have sent to the user, newest first. */
export function useReceivedMatches(): readonly MatchView[] {
  return useMatchStore(selectReceivedMatches);
}
