import { z } from 'zod';

import { idSchema, nameSchema } from '../text';
import { INITIAL_RATING } from './elo';

export const teamNameFormSchema = z.object({ teamName: nameSchema });

/** Totals of a member's confirmed results, so that the table never has to read the fixtures. */
const teamRecordSchema = z.object({
  points: z.int(),
  winCount: z.int(),
  lossCount: z.int(),
  setsWon: z.int(),
  setsLost: z.int(),
  ralliesWon: z.int(),
  ralliesLost: z.int(),
});

export type TeamRecord = z.infer<typeof teamRecordSchema>;

export const EMPTY_RECORD: TeamRecord = {
  points: 0,
  winCount: 0,
  lossCount: 0,
  setsWon: 0,
  setsLost: 0,
  ralliesWon: 0,
  ralliesLost: 0,
};

/**
 * A `leagues/{id}/members/{userId}` document. A member who leaves after playing becomes a `former`
 * member, with a random userId and no teamName.
 */
export const memberSchema = z.object({
  userId: idSchema,
  role: z.enum(['owner', 'member', 'former']),
  teamName: z.string().nullable(),
  joinedAt: z.number(),
  record: teamRecordSchema,
  /** Wins by opponent, for the head-to-head tie-break. Empty in the world ranking. */
  winCountsByOpponent: z.record(z.string(), z.int()),
  /** Changes only in the world ranking. */
  rating: z.int(),
});

export type Member = z.infer<typeof memberSchema>;

export interface RankedMember extends Member {
  rank: number;
}

export function buildMember({
  userId,
  role,
  teamName,
  joinedAt,
}: Pick<Member, 'userId' | 'role' | 'teamName' | 'joinedAt'>): Member {
  return {
    userId,
    role,
    teamName,
    joinedAt,
    record: EMPTY_RECORD,
    winCountsByOpponent: {},
    rating: INITIAL_RATING,
  };
}

export function countResults({ winCount, lossCount }: TeamRecord): number {
  return winCount + lossCount;
}
