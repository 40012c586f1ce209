import { z } from 'zod';
import { commentSchema, submitReportCallable, type ReportSubject } from '../../../models/community';
import { createCallable, createRequestError } from '../callable';
import { firestore } from '../firebase';
import { consumeRateLimit, type RateLimit } from '../rateLimit';
import { getCommentCollection, reports } from './collections';
import { readPlayer } from './players';
import { readVisibleMatch } from './visibility';

const REPORT_RATE_LIMIT: RateLimit = {
  action: 'submitReport',
  maxCount: 20,
  windowMs: 24 * 60 * 60 * 1000,
};

const reportedCourtSchema = z.object({ name: z.string(), createdBy: z.string().nullable() });

/** A copy of the subject's text, so that a moderator still sees it after an edit or deletion. */
interface Evidence {
  refId: string;
  authorId: string | null;
  text: string;
}

/** Returns null when the subject is deleted or hidden from `userId`. */
async function readEvidence(subject: ReportSubject, userId: string): Promise<Evidence | null> {
  if (subject.kind === 'player') {
    const player = await readPlayer(subject.userId);
    return (
      player && {
        refId: player.id,
        authorId: player.id,
        text: `@${player.username} ${player.displayName}`,
      }
    );
  }
  if (subject.kind === 'court') {
    const snapshot = await firestore.doc(`courts/${subject.courtId}`).get();
    if (!snapshot.exists) return null;
    const court = reportedCourtSchema.parse(snapshot.data());
    return { refId: snapshot.id, authorId: court.createdBy, text: court.name };
  }

  const match = await readVisibleMatch(subject.matchId, userId);
  if (!match) return null;
  if (subject.kind === 'match') {
    const text = [match.teamAName, match.teamBName, match.venueText ?? ''].join('\n');
    return { refId: match.id, authorId: match.ownerId, text };
  }
  const snapshot = await getCommentCollection(match.id).doc(subject.commentId).get();
  if (!snapshot.exists) return null;
  const comment = commentSchema.parse(snapshot.data());
  return { refId: comment.id, authorId: comment.userId, text: comment.body };
}

export const submitReport = createCallable(submitReportCallable, async (report, reporterId) => {
  const [reporter, evidence] = await Promise.all([
    readPlayer(reporterId),
    readEvidence(report.subject, reporterId),
  ]);
  if (!reporter) {
    throw createRequestError(
      'permission-denied',
      'forbidden',
      'submitReport: the caller has no profile',
    );
  }
  if (!evidence) {
    throw createRequestError(
      'not-found',
      'subject-gone',
      `submitReport: subject=${JSON.stringify(report.subject)} is not available`,
    );
  }
  await consumeRateLimit(REPORT_RATE_LIMIT, reporterId);
  await reports
    .doc(`${reporterId}_${report.subject.kind}_${evidence.refId}`)
    .set({ ...report, ...evidence, reporterId, createdAt: Date.now() });
  return null;
});
