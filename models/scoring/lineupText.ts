import { z } from 'zod';

import { lineupSchema, playerNumberSchema, type Lineup } from './matchLog';

/** A typed shirt number, or null for a blank field. */
const optionalNumberTextSchema = z
  .string()
  .trim()
  .regex(/^\d*$/)
  .transform((text) => (text === '' ? null : Number(text)));

export const substitutionFormSchema = z.object({
  playerNumber: optionalNumberTextSchema.pipe(playerNumberSchema),
});

/** Six typed shirt numbers, any of which may be blank. */
export const lineupTextSchema = z.array(optionalNumberTextSchema).pipe(lineupSchema);

export const lineupFormSchema = z.object({
  lineups: z.object({ A: lineupTextSchema, B: lineupTextSchema }),
});
export type LineupTexts = z.input<typeof lineupFormSchema>['lineups'];

export function formatLineupText(lineup: Lineup): string[] {
  return lineup.map((playerNumber) => playerNumber?.toString() ?? '');
}
