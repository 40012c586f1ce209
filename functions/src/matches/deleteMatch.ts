import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { tombstoneSchema, type Tombstone } from '../../../models/matches';
import { deleteMatchCallable } from '../../../models/sync';
import { createCallable, createRequestError } from '../callable';
import { firestore } from '../firebase';
import { handleLinkedMatchChange } from '../leagues/handleLinkedMatchChange';
import { deleteMatchNotifications } from '../notifications/notifications';
import { deleteMatchInvites } from '../sharing/invites';
import {
  getMatchReference,
  getNotesCollection,
  getProfileReference,
  getTombstoneReference,
  readMatch,
} from './matchDocuments';

async function replaceWithTombstone(
  transaction: Transaction,
  matchId: string,
  userId: string,
): Promise<Tombstone> {
  const match = await readMatch(matchId, transaction);
  const [tombstoneSnapshot, profile] = await transaction.getAll(
    getTombstoneReference(matchId),
    getProfileReference(userId),
  );
  const storedTombstone = tombstoneSchema.optional().parse(tombstoneSnapshot?.data());
  const ownerId = match?.ownerId ?? storedTombstone?.ownerId ?? userId;
  if (ownerId !== userId) {
    throw createRequestError(
      'permission-denied',
      'not-match-owner',
      `userId=${userId} does not own matchId=${matchId}`,
    );
  }
  if (!match && storedTombstone) return storedTombstone;
  if (!profile?.exists)
    throw createRequestError('unauthenticated', 'signed-out', `userId=${userId} has no profile`);

  // A match that was started and deleted offline still uses up a free match.
  if (!match) transaction.update(profile.ref, { matchesStarted: FieldValue.increment(1) });
  const leagueFixture = match?.origin === 'scored' ? match.leagueFixture : null;
  const tombstone = { ownerId, leagueFixture, updatedAt: Date.now() };
  transaction.set(getTombstoneReference(matchId), tombstone);
  transaction.delete(getMatchReference(matchId));
  transaction.delete(getNotesCollection(userId).doc(matchId));
  return tombstone;
}

/** Deletes the match with its subcollections, notifications and invites. Safe to repeat. */
export async function deleteMatchContents(matchId: string): Promise<void> {
  await Promise.all([
    firestore.recursiveDelete(getMatchReference(matchId)),
    deleteMatchNotifications(matchId),
    deleteMatchInvites(matchId),
  ]);
}

/** The phone repeats the request until it succeeds, which completes an interrupted clean-up. */
export const deleteMatch = createCallable(deleteMatchCallable, async ({ matchId }, userId) => {
  const { leagueFixture } = await firestore.runTransaction((transaction) =>
    replaceWithTombstone(transaction, matchId, userId),
  );
  if (leagueFixture) await handleLinkedMatchChange(matchId, leagueFixture);
  await deleteMatchContents(matchId);
  return null;
});
