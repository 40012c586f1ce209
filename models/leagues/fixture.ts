import { z } from 'zod';

import { matchFormatSchema } from '../scoring';
import { idSchema, MAX_NAME_LENGTH } from '../text';
import { getOtherSide, sideSchema, type Side } from './result';

export const CONFIRMATION_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;
/** Fixtures that an organiser may add to one league besides its round robin. */
export const MAX_EXTRA_FIXTURE_COUNT = 500;
export const MAX_INTERVAL_DAYS = 60;

export const fixtureKeySchema = z.object({ leagueId: idSchema, fixtureId: idSchema });

export type FixtureKey = z.infer<typeof fixtureKeySchema>;

/** Dates and times are those at the venue, without a time zone. */
const calendarDateSchema = z.iso.date().refine((date) => date >= '2000' && date < '2100');

export const fixtureScheduleSchema = z.object({
  dueDate: calendarDateSchema,
  dueTime: z.iso.time({ precision: -1 }).nullable(),
  venue: z.string().trim().max(MAX_NAME_LENGTH),
});

export type FixtureSchedule = z.infer<typeof fixtureScheduleSchema>;

export const fixtureDraftSchema = fixtureScheduleSchema
  .extend({ homeId: idSchema, awayId: idSchema })
  .refine(({ homeId, awayId }) => homeId !== awayId, {
    path: ['awayId'],
    error: 'awayId must differ from homeId',
  });

export type FixtureDraft = z.infer<typeof fixtureDraftSchema>;

export const roundRobinOptionsSchema = z.object({
  legCount: z.literal([1, 2]),
  startDate: calendarDateSchema,
  intervalDays: z.int().min(1).max(MAX_INTERVAL_DAYS),
});

export type RoundRobinOptions = z.infer<typeof roundRobinOptionsSchema>;

const fixtureResultSchema = z.object({
  /** Changes with every report, so that an answer applies only to the score that was shown. */
  id: idSchema,
  source: z.enum(['match', 'sheet', 'forfeit']),
  sets: z.array(z.object({ home: z.int(), away: z.int() })),
  /** Null when the organiser entered the result. */
  reporterSide: sideSchema.nullable(),
  reportedAt: z.number(),
});

export type FixtureResult = z.infer<typeof fixtureResultSchema>;

/** A `leagues/{id}/fixtures/{id}` document. It repeats names, so that a list needs no other read. */
export const fixtureSchema = z.object({
  id: idSchema,
  leagueId: idSchema,
  /** Null in the world ranking. */
  leagueName: z.string().nullable(),
  format: matchFormatSchema,
  homeId: idSchema,
  awayId: idSchema,
  /** Null once the member has left. */
  homeName: z.string().nullable(),
  awayName: z.string().nullable(),
  playerIds: z.array(idSchema),
  /** Null for a fixture outside the round robin. */
  round: z.int().nullable(),
  dueDate: z.string(),
  dueTime: z.string().nullable(),
  venue: z.string(),
  status: z.enum(['scheduled', 'reported', 'confirmed']),
  isDisputed: z.boolean(),
  result: fixtureResultSchema.nullable(),
  /** The scored match that reported `result`. */
  matchId: idSchema.nullable(),
  /** Rating that moved to the winner, in the world ranking. */
  ratingChange: z.int().nullable(),
});

export type Fixture = z.infer<typeof fixtureSchema>;

export type PlayerResult = FixtureResult & { reporterSide: Side };

/** A fixture whose result awaits the opponent's answer. */
export type ReportedFixture = Omit<Fixture, 'result'> & {
  status: 'reported';
  result: PlayerResult;
};

export const OPEN_STATUSES: Fixture['status'][] = ['scheduled', 'reported'];

export const RESULT_STATUSES: Fixture['status'][] = ['reported', 'confirmed'];

export const UNREPORTED_STATE = { status: 'scheduled', result: null, matchId: null } as const;

type FixturePlan = Omit<
  Fixture,
  keyof typeof UNREPORTED_STATE | 'playerIds' | 'isDisputed' | 'ratingChange'
>;

export function buildFixture(plan: FixturePlan): Fixture {
  return {
    ...plan,
    ...UNREPORTED_STATE,
    playerIds: [plan.homeId, plan.awayId],
    isDisputed: false,
    ratingChange: null,
  };
}

export function getFixtureKey({ leagueId, id }: Fixture): FixtureKey {
  return { leagueId, fixtureId: id };
}

export function isSameFixture(first: FixtureKey, second: FixtureKey): boolean {
  return first.leagueId === second.leagueId && first.fixtureId === second.fixtureId;
}

/** Returns the side on which `userId` plays, or null. */
export function findSide(fixture: Fixture, userId: string | null): Side | null {
  if (fixture.homeId === userId) return 'home';
  return fixture.awayId === userId ? 'away' : null;
}

export function getPlayerId(fixture: Fixture, side: Side): string {
  return side === 'home' ? fixture.homeId : fixture.awayId;
}

export function getTeamName(fixture: Fixture, side: Side): string | null {
  return side === 'home' ? fixture.homeName : fixture.awayName;
}

export function isReported(fixture: Fixture): fixture is ReportedFixture {
  return fixture.status === 'reported' && Boolean(fixture.result?.reporterSide);
}

/** Only the reporter's opponent may confirm or dispute. */
export function awaitsAnswerFrom(fixture: Fixture, userId: string | null): boolean {
  const side = findSide(fixture, userId);
  return side !== null && isReported(fixture) && fixture.result.reporterSide === getOtherSide(side);
}

export function getConfirmationDeadline(result: FixtureResult): number {
  return result.reportedAt + CONFIRMATION_PERIOD_MS;
}
