import type { Transaction } from 'firebase-admin/firestore';

import {
  buildForfeitSets,
  findSheetProblem,
  findSide,
  isReported,
  OPEN_STATUSES,
  reportFixtureResultCallable,
  type Fixture,
  type FixtureResult,
  type ResultEntry,
  type ResultSet,
} from '../../../models/leagues';
import { createCallable, createRequestError } from '../callable';
import { firestore } from '../firebase';
import { createNotification } from '../notifications/notifications';
import { applyResult } from './confirmation';
import { requireFixture, requireFixtureManager, requireStatus } from './guards';
import {
  buildScore,
  deleteConfirmationRequest,
  getNotificationSubject,
  hasSameScore,
  reportResult,
} from './reports';

function resolveSets({ format }: Fixture, entry: ResultEntry): ResultSet[] {
  if (entry.source === 'forfeit') return buildForfeitSets(format, entry.forfeitingSide);
  const problem = findSheetProblem(format, entry.sets);
  if (!problem) return entry.sets;
  throw createRequestError(
    'invalid-argument',
    problem.reason,
    `sets=${JSON.stringify(entry.sets)} is not a finished ${format} match`,
  );
}

/** The organiser's result is final at once, and replaces a report that is still open. */
async function settleFixture(
  transaction: Transaction,
  fixture: Fixture,
  result: FixtureResult,
  userId: string,
): Promise<void> {
  await requireFixtureManager(transaction, fixture, userId);
  requireStatus(fixture, OPEN_STATUSES);
  await applyResult(transaction, { ...fixture, matchId: null }, result);
  if (isReported(fixture)) deleteConfirmationRequest(transaction, fixture);
  for (const playerId of fixture.playerIds) {
    createNotification(transaction, {
      ...getNotificationSubject(fixture),
      type: 'resultSettled',
      userId: playerId,
      actorId: userId,
    });
  }
}

export const reportFixtureResult = createCallable(
  reportFixtureResultCallable,
  async ({ entry, ...key }, userId) => {
    await firestore.runTransaction(async (transaction) => {
      const fixture = await requireFixture(transaction, key);
      const score = buildScore(entry.source, resolveSets(fixture, entry));
      const reporterSide = findSide(fixture, userId);
      if (!reporterSide)
        return settleFixture(transaction, fixture, { ...score, reporterSide }, userId);

      const result = { ...score, reporterSide };
      const isRepeat =
        fixture.result?.reporterSide === reporterSide && hasSameScore(fixture.result, result);
      if (isRepeat) return;
      requireStatus(fixture, ['scheduled']);
      reportResult(transaction, fixture, result, null);
    });
    return null;
  },
);
