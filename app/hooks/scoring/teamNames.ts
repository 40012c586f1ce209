import type { MatchView } from '../../../models/matches';
import type { Team } from '../../../models/scoring';

export type TeamNames = Record<Team, string>;

export function getTeamNames({ teamAName, teamBName }: MatchView): TeamNames {
  return { A: teamAName, B: teamBName };
}
