import { deleteFixtureCallable } from '../../../models/leagues';
import { createCallable } from '../callable';
import { firestore } from '../firebase';
import { getFixtureReference } from './documents';
import { requireFixture, requireFixtureManager, requireStatus } from './guards';

export const deleteFixture = createCallable(deleteFixtureCallable, async (key, userId) => {
  await firestore.runTransaction(async (transaction) => {
    const fixture = await requireFixture(transaction, key);
    await requireFixtureManager(transaction, fixture, userId);
    requireStatus(fixture, ['scheduled']);
    transaction.delete(getFixtureReference(key));
  });
  return null;
});
