import { z } from 'zod';

import { idSchema } from '../text';
import {
  lineupSchema,
  playerNumberSchema,
  setIndexSchema,
  slotSchema,
  timestampSchema,
} from './matchLog';
import { MAX_RALLY_COUNT } from './rules';
import { teamSchema } from './team';
import { matchLogSchema } from './validation';

const commandSchema = z.object({ id: idSchema, deviceId: idSchema, createdAt: timestampSchema });

export const matchCommandSchema = z.discriminatedUnion('type', [
  commandSchema.extend({ type: z.literal('addRally'), winner: teamSchema }),
  commandSchema.extend({ type: z.literal('undoLastAction') }),
  commandSchema.extend({
    type: z.literal('correctRally'),
    seq: z.int().min(1).max(MAX_RALLY_COUNT),
    winner: teamSchema,
  }),
  commandSchema.extend({ type: z.literal('callTimeout'), team: teamSchema }),
  commandSchema.extend({
    type: z.literal('setFirstServer'),
    setIndex: setIndexSchema,
    team: teamSchema,
  }),
  commandSchema.extend({
    type: z.literal('setLineup'),
    setIndex: setIndexSchema,
    team: teamSchema,
    lineup: lineupSchema,
  }),
  commandSchema.extend({
    type: z.literal('substitutePlayer'),
    team: teamSchema,
    slot: slotSchema,
    playerNumber: playerNumberSchema,
  }),
  commandSchema.extend({ type: z.literal('skipBreak') }),
  commandSchema.extend({ type: z.literal('pauseMatch') }),
  commandSchema.extend({ type: z.literal('resumeMatch') }),
  commandSchema.extend({ type: z.literal('abandonMatch') }),
  commandSchema.extend({ type: z.literal('replaceLog'), log: matchLogSchema }),
]);

export type MatchCommand = z.infer<typeof matchCommandSchema>;

export type CommandOfType<Type extends MatchCommand['type']> = Extract<
  MatchCommand,
  { type: Type }
>;

/** A command as a screen states it, before it gets its `id`, `deviceId` and `createdAt`. */
export type MatchCommandInput = {
  [Type in MatchCommand['type']]: Omit<CommandOfType<Type>, keyof z.infer<typeof commandSchema>>;
}[MatchCommand['type']];
