import { runTransaction, type DocumentReference } from 'firebase/firestore';

/**
 * Creates the document, or deletes it when `data` is null, unless that has already happened.
 * It uses a transaction because that fails offline, where a plain write stays pending.
 */
export function writeOwnDocument(reference: DocumentReference, data: object | null): Promise<void> {
  return runTransaction(reference.firestore, async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (data && !snapshot.exists()) transaction.set(reference, data);
    if (!data && snapshot.exists()) transaction.delete(reference);
  });
}
