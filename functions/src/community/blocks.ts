import type { Transaction } from 'firebase-admin/firestore';
import { firestore } from '../firebase';
import { getBlockReference } from './collections';

/** Returns true when either user has blocked the other. */
export async function isBlockedBetween(
  firstUserId: string,
  secondUserId: string,
  transaction?: Transaction,
): Promise<boolean> {
  const snapshots = await (transaction ?? firestore).getAll(
    getBlockReference(firstUserId, secondUserId),
    getBlockReference(secondUserId, firstUserId),
  );
  return snapshots.some((snapshot) => snapshot.exists);
}
