import { onSchedule } from 'firebase-functions/scheduler';

import {
  CONFIRMATION_PERIOD_MS,
  fixtureSchema,
  getConfirmationDeadline,
  getFixtureKey,
  isReported,
  type FixtureKey,
} from '../../../models/leagues';
import { firestore } from '../firebase';
import { confirmReport } from './confirmation';
import { readFixture } from './documents';

function confirmIfOverdue(key: FixtureKey, now: number): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const fixture = await readFixture(transaction, key);
    if (!fixture || !isReported(fixture) || getConfirmationDeadline(fixture.result) > now) return;
    await confirmReport(transaction, fixture);
  });
}

/** Confirms overdue results, oldest first, since ratings depend on the order. */
export async function confirmResultsOverdueAt(now: number): Promise<void> {
  const { docs } = await firestore
    .collectionGroup('fixtures')
    .where('status', '==', 'reported')
    .where('result.reportedAt', '<=', now - CONFIRMATION_PERIOD_MS)
    .orderBy('result.reportedAt')
    .get();

  // One failing fixture must not block the ones after it.
  const errors: unknown[] = [];
  for (const snapshot of docs) {
    try {
      await confirmIfOverdue(getFixtureKey(fixtureSchema.parse(snapshot.data())), now);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `confirmResultsOverdueAt: ${errors.length} of ${docs.length} fixtures failed`,
    );
  }
}

export const confirmOverdueResults = onSchedule(
  { schedule: 'every 60 minutes', timeoutSeconds: 540 },
  () => confirmResultsOverdueAt(Date.now()),
);
