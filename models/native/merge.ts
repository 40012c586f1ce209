import { z } from 'zod';
import type { MatchView } from '../matches';
import { idSchema } from '../text';
import { revisionSchema, type WatchDraft } from './protocol';
import { areWatchLogsEqual, watchLogSchema } from './watchLog';

/** The phone's record of the last draft that it settled for a match. */
export const receiptSchema = z.object({
  matchId: idSchema,
  revision: revisionSchema,
  /** The watch's log at `revision`. */
  log: watchLogSchema,
  hasWatchControl: z.boolean(),
});
export type Receipt = z.infer<typeof receiptSchema>;

type DraftDecision =
  /** A duplicate or late draft. */
  | { type: 'ignore' }
  /** Both devices changed the score, so the scorer has to choose. */
  | { type: 'conflict' }
  /** `acknowledge` leaves the phone's match as it is. */
  | { type: 'create' | 'apply' | 'acknowledge'; hasWatchControl: boolean };

/** Decides what the phone does with `draft`, by a three-way comparison of the rallies. */
export function decideDraft(
  draft: WatchDraft,
  receipt: Receipt | undefined,
  match: Pick<MatchView, 'log' | 'isController'> | undefined,
): DraftDecision {
  if (receipt && draft.revision <= receipt.revision) return { type: 'ignore' };
  if (!match) {
    // A receipt without a match means that the match was deleted on the phone.
    const isNew = draft.startedAt !== null && !receipt;
    return { type: isNew ? 'create' : 'acknowledge', hasWatchControl: isNew };
  }

  const commonLog = receipt && receipt.revision > draft.baseRevision ? receipt.log : draft.baseLog;
  const phoneRallies = match.log.rallyWinners;
  const watchRallies = draft.log.rallyWinners;
  const isFastForward = phoneRallies === commonLog.rallyWinners || phoneRallies === watchRallies;

  if (match.isController && isFastForward) {
    const hasWatchControl =
      !receipt || receipt.hasWatchControl || draft.claimRevision > receipt.revision;
    return {
      type: areWatchLogsEqual(draft.log, commonLog) ? 'acknowledge' : 'apply',
      hasWatchControl,
    };
  }
  const hasUnsettledRallies =
    watchRallies !== commonLog.rallyWinners && watchRallies !== phoneRallies;
  return hasUnsettledRallies
    ? { type: 'conflict' }
    : { type: 'acknowledge', hasWatchControl: false };
}
