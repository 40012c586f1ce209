import type { MatchView } from '../../../models/matches';
import { selectOwnMatches } from '../../stores/matches/selectors';
import { useMatchStore } from './useMatchStore';

/** The matches that the user owns, newest first. */
export function useOwnMatches(): readonly MatchView[] {
  return useMatchStore(selectOwnMatches);
}
