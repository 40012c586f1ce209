// The two messages between phone and watch. targets/watch/Core/Messages.swift mirrors them.
// Each carries its sender's whole state, so a duplicate, late or lost message changes nothing.
import { z } from 'zod';
import type { Language } from '../language';
import { MAX_RALLY_COUNT } from '../scoring';
import { timestampSchema } from '../scoring/matchLog';
import { idSchema, nameSchema } from '../text';
import { watchLogSchema, type WatchLog } from './watchLog';

export const WATCH_PROTOCOL_VERSION = 1;

/** The watch's one counter. It rises with every change that the watch reports. */
export const revisionSchema = z.int().nonnegative();

/** What the watch did to one match since the phone last acknowledged everything about it. */
const watchDraftSchema = z.object({
  matchId: idSchema,
  teamAName: nameSchema,
  teamBName: nameSchema,
  /** Set only for a match that was started on the watch. */
  startedAt: z.int().nonnegative().nullable().default(null),
  /** The revision at which the watch asked for control, or 0 if it already had it. */
  claimRevision: revisionSchema,
  baseRevision: revisionSchema,
  baseLog: watchLogSchema,
  revision: revisionSchema,
  log: watchLogSchema,
  /** When the last `rallyTimes.length` rallies of `log` were scored. */
  rallyTimes: z.array(timestampSchema).max(MAX_RALLY_COUNT),
});
export type WatchDraft = z.infer<typeof watchDraftSchema>;

/** Watch to phone. */
export const watchReportSchema = z.object({
  protocolVersion: z.literal(WATCH_PROTOCOL_VERSION),
  watchId: idSchema,
  revision: revisionSchema,
  isHealthDenied: z.boolean(),
  drafts: z.array(watchDraftSchema),
});
export type WatchReport = z.infer<typeof watchReportSchema>;

export interface WatchMatch {
  id: string;
  teamAName: string;
  teamBName: string;
  log: WatchLog;
  scorer: 'watch' | 'phone' | 'otherPhone';
}

export interface PhoneState {
  language: Language;
  isHealthEnabled: boolean;
  /** Null while nobody is signed in or scoring as a guest. */
  newMatch: {
    teamAName: string;
    teamBName: string;
    /** Null with the pass. */
    remainingCount: number | null;
  } | null;
  match: WatchMatch | null;
  /** By match id, the last draft revision that the phone has persisted or discarded. */
  acknowledgedRevisions: Record<string, number>;
  conflictMatchIds: string[];
}

/** Phone to watch. */
export interface PhoneSnapshot extends PhoneState {
  protocolVersion: typeof WATCH_PROTOCOL_VERSION;
  sequence: number;
  /** Server time minus device time. All timestamps in both messages are server time. */
  clockOffsetMs: number;
}
