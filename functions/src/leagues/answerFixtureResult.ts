import type { Transaction } from 'firebase-admin/firestore';

import {
  answerFixtureResultCallable,
  getPlayerId,
  isReported,
  UNREPORTED_STATE,
  type ReportedFixture,
} from '../../../models/leagues';
import { createCallable, createRequestError } from '../callable';
import { firestore } from '../firebase';
import { readMatch } from '../matches/matchDocuments';
import { createNotification } from '../notifications/notifications';
import { confirmReport } from './confirmation';
import { readLeague, writeFixture } from './documents';
import { requireFixture, requireSide } from './guards';
import {
  deleteConfirmationRequest,
  getNotificationSubject,
  unlinkMatch,
  withdrawResult,
} from './reports';

/** Unlinks the match behind a rejected result, which its next upload would otherwise report again. */
async function unlinkReportingMatch(
  transaction: Transaction,
  { matchId }: ReportedFixture,
): Promise<void> {
  const match = matchId === null ? null : await readMatch(matchId, transaction);
  if (match) unlinkMatch(transaction, match);
}

async function disputeResult(
  transaction: Transaction,
  fixture: ReportedFixture,
  userId: string,
): Promise<void> {
  const league = await readLeague(transaction, fixture.leagueId);
  await unlinkReportingMatch(transaction, fixture);

  writeFixture(transaction, { ...fixture, ...UNREPORTED_STATE, isDisputed: true });
  deleteConfirmationRequest(transaction, fixture);
  const reporterId = getPlayerId(fixture, fixture.result.reporterSide);
  for (const recipientId of new Set([reporterId, league?.ownerId ?? reporterId])) {
    createNotification(transaction, {
      ...getNotificationSubject(fixture),
      type: 'resultDisputed',
      userId: recipientId,
      actorId: userId,
    });
  }
}

export const answerFixtureResult = createCallable(
  answerFixtureResultCallable,
  async ({ resultId, answer, ...key }, userId) => {
    const isApplied = await firestore.runTransaction(async (transaction) => {
      const fixture = await requireFixture(transaction, key);
      const side = requireSide(fixture, userId);
      if (fixture.result?.id !== resultId) return false;
      const isReporter = fixture.result.reporterSide === side;
      if (isReporter !== (answer === 'withdraw')) {
        throw createRequestError(
          'permission-denied',
          'result-wrong-side',
          `side=${side} cannot ${answer} resultId=${resultId}`,
        );
      }
      // The result is already confirmed: by a first tap, or by the scheduled function.
      if (!isReported(fixture)) return answer === 'confirm';

      if (answer === 'confirm') return confirmReport(transaction, fixture);
      if (answer === 'dispute') {
        await disputeResult(transaction, fixture, userId);
      } else {
        await unlinkReportingMatch(transaction, fixture);
        withdrawResult(transaction, fixture);
      }
      return true;
    });
    if (isApplied) return null;
    throw createRequestError(
      'failed-precondition',
      'result-changed',
      `resultId=${resultId} is no longer open`,
    );
  },
);
