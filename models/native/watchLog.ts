import { z } from 'zod';
import {
  createMatchLog,
  matchLogSchema,
  matchSetupSchema,
  teamSchema,
  type MatchLog,
} from '../scoring';
import { timestampSchema } from '../scoring/matchLog';

/** Swift's JSONEncoder omits nil values, so a missing field means null. */
const watchLogFieldsSchema = matchSetupSchema.extend({
  decidingSetFirstServer: teamSchema.nullable().default(null),
  rallyWinners: z.string(),
  breakStartedAt: timestampSchema.nullable().default(null),
  suspension: z.enum(['paused', 'abandoned']).nullable().default(null),
});

/** The part of a `MatchLog` that the watch shows: no line-ups, timeouts or substitutions. */
export type WatchLog = z.infer<typeof watchLogFieldsSchema>;

export const watchLogSchema = watchLogFieldsSchema.refine(
  (log) => matchLogSchema.safeParse(toMatchLog(log)).success,
  'the log is not a legal match',
);

export function toWatchLog(log: MatchLog): WatchLog {
  const { format, firstServer, decidingSetFirstServer, rallyWinners, timer, suspension } = log;
  const breakStartedAt = timer?.type === 'break' ? Math.round(timer.startedAt) : null;
  return { format, firstServer, decidingSetFirstServer, rallyWinners, breakStartedAt, suspension };
}

export function toMatchLog({ breakStartedAt, ...fields }: WatchLog): MatchLog {
  const timer =
    breakStartedAt === null ? null : { type: 'break' as const, startedAt: breakStartedAt };
  return { ...createMatchLog(fields), ...fields, timer };
}

export function areWatchLogsEqual(first: WatchLog, second: WatchLog): boolean {
  return watchLogFieldsSchema.keyof().options.every((field) => first[field] === second[field]);
}
