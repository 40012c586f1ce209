import { z } from 'zod';
import {
  createMatchDocument,
  matchDetailsSchema,
  matchInfoSchema,
  matchNotesSchema,
  matchScoreSchema,
  REFUSAL_REASONS,
  serverScoreSchema,
  type MatchDocument,
  type NewMatch,
  type Scorer,
} from '../matches';
import { matchCommandSchema, matchLogSchema } from '../scoring';
import { idSchema } from '../text';

const RECORD_SCHEMA_VERSION = 1;

/** Stands in for the owner's id in a guest's records. Firebase user ids are longer. */
export const GUEST_USER_ID = 'guest';

const outboxSchema = z.object({
  baseLog: matchLogSchema,
  baseVersion: z.int().nonnegative(),
  commands: z.array(matchCommandSchema).min(1),
  /** `commands` applied to `baseLog`. Stored so that neither a tap nor a restart replays them. */
  score: matchScoreSchema,
});
export type Outbox = z.infer<typeof outboxSchema>;

const recordHeaderSchema = z.object({
  schemaVersion: z.literal(RECORD_SCHEMA_VERSION),
  id: idSchema,
});

const matchRecordSchema = recordHeaderSchema.extend({
  kind: z.literal('match'),
  info: matchInfoSchema,
  notes: matchNotesSchema,
  /** The highest version received; version 0 until the match is uploaded. */
  serverScore: serverScoreSchema,
  isUploaded: z.boolean(),
  outbox: outboxSchema.nullable(),
  unsentDetails: matchDetailsSchema.partial(),
  unsentNotes: matchNotesSchema.partial(),
  refusal: z.enum(REFUSAL_REASONS).nullable(),
  hasLostControl: z.boolean(),
});
/** Everything that a phone knows about one match. It is persisted in one atomic write. */
export type MatchRecord = z.infer<typeof matchRecordSchema>;

const deletionRecordSchema = recordHeaderSchema.extend({ kind: z.literal('deletion') });

/** A deletion record replaces the match record until the server acknowledges the deletion. */
export const storedRecordSchema = z.discriminatedUnion('kind', [
  matchRecordSchema,
  deletionRecordSchema,
]);
export type StoredRecord = z.infer<typeof storedRecordSchema>;

export function createRecordFromDocument(match: MatchDocument): MatchRecord {
  return {
    schemaVersion: RECORD_SCHEMA_VERSION,
    kind: 'match',
    id: match.id,
    info: matchInfoSchema.parse(match),
    notes: { notes: '', goals: '' },
    serverScore: serverScoreSchema.parse(match),
    isUploaded: true,
    outbox: null,
    unsentDetails: {},
    unsentNotes: {},
    refusal: null,
    hasLostControl: false,
  };
}

/** Creates the record of a match that was started on this phone. */
export function createLocalRecord(id: string, owner: Scorer, setup: NewMatch): MatchRecord {
  return {
    ...createRecordFromDocument(createMatchDocument(id, owner, setup, setup.startedAt)),
    isUploaded: false,
  };
}

export function createDeletionRecord(id: string): StoredRecord {
  return { schemaVersion: RECORD_SCHEMA_VERSION, kind: 'deletion', id };
}

/** Makes `owner` the owner and controller of a match that has not been uploaded. */
export function adoptRecord(record: MatchRecord, owner: Scorer): MatchRecord {
  return {
    ...record,
    info: { ...record.info, ownerId: owner.userId },
    serverScore: {
      ...record.serverScore,
      controllerUserId: owner.userId,
      controllerDeviceId: owner.deviceId,
    },
  };
}

export function hasUnsentEdits(edits: object): boolean {
  return Object.keys(edits).length > 0;
}

export function hasUnsentChanges(record: StoredRecord): boolean {
  if (record.kind === 'deletion') return true;
  return (
    !record.isUploaded ||
    record.outbox !== null ||
    hasUnsentEdits(record.unsentDetails) ||
    hasUnsentEdits(record.unsentNotes)
  );
}
