import { z } from 'zod';
import { defineCallable } from '../callable';
import { newMatchSchema, serverScoreSchema } from '../matches';
import { matchCommandSchema } from '../scoring';
import { idSchema } from '../text';

/** Several times the longest legal match; a longer outbox is sent in parts. */
export const MAX_COMMANDS_PER_REQUEST = 5000;

const takeOverRequestSchema = z.object({
  matchId: idSchema,
  deviceId: idSchema,
  baseVersion: z.int().nonnegative(),
});
export type TakeOverRequest = z.infer<typeof takeOverRequestSchema>;

const syncRequestSchema = takeOverRequestSchema.extend({
  setup: newMatchSchema.optional(),
  commands: z.array(matchCommandSchema).max(MAX_COMMANDS_PER_REQUEST),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const syncResponseSchema = serverScoreSchema.extend({
  outcome: z.enum(['applied', 'conflict']),
  serverTime: z.number(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export const syncMatchCallable = defineCallable({
  name: 'syncMatch',
  request: syncRequestSchema,
  response: syncResponseSchema,
});

export const takeOverCallable = defineCallable({
  name: 'takeOver',
  request: takeOverRequestSchema,
  response: syncResponseSchema,
});

export const deleteMatchCallable = defineCallable({
  name: 'deleteMatch',
  request: z.object({ matchId: idSchema }),
  response: z.null(),
});

/** Gives the clock offset to a phone that only watches and so never calls `syncMatch`. */
export const getServerTimeCallable = defineCallable({
  name: 'getServerTime',
  request: z.object({}),
  response: z.object({ serverTime: z.number() }),
});
