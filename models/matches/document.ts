import { z } from 'zod';
import { createMatchLog, matchSetupSchema } from '../scoring';
import { idSchema } from '../text';
import { matchDetailsSchema } from './details';
import { createMatchScore, serverScoreSchema, type Scorer } from './score';

const MATCH_SCHEMA_VERSION = 1;

const leagueFixtureSchema = z.object({ leagueId: idSchema, fixtureId: idSchema });

/** What a phone sends to create a match. */
export const newMatchSchema = z.object({
  ...matchDetailsSchema.shape,
  ...matchSetupSchema.shape,
  leagueFixture: leagueFixtureSchema.nullable(),
  startedAt: z.int().nonnegative(),
});
export type NewMatch = z.infer<typeof newMatchSchema>;

/** Every field of a match that can change without a change of `version`. */
export const matchInfoSchema = newMatchSchema.extend({
  ownerId: idSchema,
  /** `league` marks the read-only copy of a result that the other league member scored. */
  origin: z.enum(['scored', 'league']),
  participantIds: z.array(idSchema),
  coScorerIds: z.array(idSchema),
  recipientIds: z.array(idSchema),
  likeCount: z.number(),
  commentCount: z.number(),
  updatedAt: z.number(),
});
export type MatchInfo = z.infer<typeof matchInfoSchema>;

/** `matches/{id}` */
export const matchDocumentSchema = z.object({
  schemaVersion: z.literal(MATCH_SCHEMA_VERSION),
  id: idSchema,
  ...matchInfoSchema.shape,
  ...serverScoreSchema.shape,
});
export type MatchDocument = z.infer<typeof matchDocumentSchema>;

/** `matchTombstones/{matchId}` */
export const tombstoneSchema = z.object({
  ownerId: idSchema,
  /** Kept so that a repeated deletion can finish releasing the fixture. */
  leagueFixture: leagueFixtureSchema.nullable(),
  updatedAt: z.number(),
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

export type MatchRole = 'owner' | 'coScorer' | 'viewer';

/** Creates a match at 0-0 and version 0, controlled by its owner's device. */
export function createMatchDocument(
  id: string,
  owner: Scorer,
  setup: NewMatch,
  now: number,
): MatchDocument {
  const { format, firstServer } = setup;
  return {
    schemaVersion: MATCH_SCHEMA_VERSION,
    id,
    ...setup,
    ownerId: owner.userId,
    origin: 'scored',
    participantIds: [],
    coScorerIds: [],
    recipientIds: [],
    likeCount: 0,
    commentCount: 0,
    updatedAt: now,
    ...createMatchScore(createMatchLog({ format, firstServer }), now),
    version: 0,
    controllerUserId: owner.userId,
    controllerDeviceId: owner.deviceId,
    lastCommandIds: {},
  };
}

export function getMatchRole(match: MatchInfo, userId: string): MatchRole {
  if (match.ownerId === userId) return 'owner';
  return match.coScorerIds.includes(userId) ? 'coScorer' : 'viewer';
}

export function isOwnerOrParticipant(match: MatchInfo, userId: string): boolean {
  return match.ownerId === userId || match.participantIds.includes(userId);
}

/** Returns whether the user may hold control of the match. */
export function canScoreMatch(match: MatchInfo, userId: string): boolean {
  return match.origin === 'scored' && getMatchRole(match, userId) !== 'viewer';
}
