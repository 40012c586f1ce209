import type { Transaction } from 'firebase-admin/firestore';
import { matchDocumentSchema, type MatchDocument } from '../../../models/matches';
import { firestore } from '../firebase';

export function getMatchReference(matchId: string) {
  return firestore.doc(`matches/${matchId}`);
}

export function getTombstoneReference(matchId: string) {
  return firestore.doc(`matchTombstones/${matchId}`);
}

export function getNotesCollection(userId: string) {
  return firestore.collection(`profiles/${userId}/matchNotes`);
}

export async function readMatch(
  matchId: string,
  transaction?: Transaction,
): Promise<MatchDocument | null> {
  const reference = getMatchReference(matchId);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.exists ? matchDocumentSchema.parse(snapshot.data()) : null;
}

export function getProfileReference(userId: string) {
  return firestore.doc(`profiles/${userId}`);
}
