import { z } from 'zod';
import {
  applyCommand,
  deriveMatchState,
  matchStatusSchema,
  matchLogSchema,
  setScoreSchema,
  teamSchema,
  type MatchCommand,
  type MatchLog,
} from '../scoring';
import { idSchema } from '../text';

/** A log with the values derived from it that lists and queries need. */
export const matchScoreSchema = z.object({
  log: matchLogSchema,
  status: matchStatusSchema,
  winner: teamSchema.nullable(),
  sets: z.array(setScoreSchema),
  endedAt: z.number().nullable(),
});
export type MatchScore = z.infer<typeof matchScoreSchema>;

/** The fields of a match that change only together with `version`. */
export const serverScoreSchema = matchScoreSchema.extend({
  version: z.int().nonnegative(),
  controllerUserId: idSchema,
  controllerDeviceId: idSchema,
  /** For each device id, the id of the last command applied from it. */
  lastCommandIds: z.record(idSchema, idSchema),
});
export type ServerScore = z.infer<typeof serverScoreSchema>;

/** One user on one phone. */
export interface Scorer {
  userId: string;
  deviceId: string;
}

/** `changedAt` becomes `endedAt` if the log is finished or abandoned. */
export function createMatchScore(log: MatchLog, changedAt: number): MatchScore {
  const { status, winner, sets } = deriveMatchState(log);
  const hasEnded = status === 'finished' || status === 'abandoned';
  return { log, status, winner, sets, endedAt: hasEnded ? changedAt : null };
}

/** Throws `MatchRuleError` if the engine refuses any of `commands`. */
export function advanceScore(score: MatchScore, commands: readonly MatchCommand[]): MatchScore {
  const lastCommand = commands.at(-1);
  if (!lastCommand) return score;
  return createMatchScore(commands.reduce(applyCommand, score.log), lastCommand.createdAt);
}

export function isControlledBy(score: ServerScore, { userId, deviceId }: Scorer): boolean {
  return score.controllerUserId === userId && score.controllerDeviceId === deviceId;
}

/** Raises `version`, so that the previous controller's unsent commands become a conflict. */
export function transferControl(score: Pick<ServerScore, 'version'>, { userId, deviceId }: Scorer) {
  return { version: score.version + 1, controllerUserId: userId, controllerDeviceId: deviceId };
}
