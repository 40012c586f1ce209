import { z } from 'zod';

export const TEAMS = ['A', 'B'] as const;

/** A is the team of the match's owner. */
export const teamSchema = z.enum(TEAMS);
export type Team = z.infer<typeof teamSchema>;

export function getOpposingTeam(team: Team): Team {
  return team === 'A' ? 'B' : 'A';
}
