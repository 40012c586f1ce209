import { z } from 'zod';
import {
  passProductSchema,
  selectLongestEntitlement,
  type Entitlement,
} from '../../../models/pass';
import { createRequestError } from '../callable';
import { firestore } from '../firebase';
import { getEntitlementRef, readEntitlement } from './entitlements';
import type { StorePurchase } from './storeVerifier';

const purchaseRecordSchema = z.object({
  userId: z.string(),
  originalTransactionId: z.string(),
  product: passProductSchema,
  expiresAt: z.number().nullable(),
  isRevoked: z.boolean(),
  /** When the store was asked. */
  checkedAt: z.number(),
});
type PurchaseRecord = z.infer<typeof purchaseRecordSchema>;

function getPurchaseRef({ originalTransactionId }: StorePurchase) {
  return firestore.collection('purchases').doc(originalTransactionId);
}

export function queryPurchases(userId: string) {
  return firestore.collection('purchases').where('userId', '==', userId);
}

export async function findPurchaseOwnerId(purchase: StorePurchase): Promise<string | null> {
  const snapshot = await getPurchaseRef(purchase).get();
  return snapshot.exists ? purchaseRecordSchema.parse(snapshot.data()).userId : null;
}

function selectEntitlement(
  records: PurchaseRecord[],
  current: Entitlement | null,
): Entitlement | null {
  const candidates = records
    .filter((record) => !record.isRevoked)
    .map(({ product, expiresAt, originalTransactionId }) => ({
      product,
      expiresAt,
      sourceTransactionId: originalTransactionId,
    }));
  // An entitlement without a purchase record was granted by another app on this backend.
  const hasRecord = records.some(
    (record) => record.originalTransactionId === current?.sourceTransactionId,
  );
  return selectLongestEntitlement(current && !hasRecord ? [...candidates, current] : candidates);
}

/** Binds the purchase to `record.userId`, and derives that user's entitlement from all their purchases. */
export function recordPurchase(record: PurchaseRecord): Promise<Entitlement | null> {
  const { userId, originalTransactionId } = record;
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getPurchaseRef(record));
    const stored = purchaseRecordSchema.optional().parse(snapshot.data());
    if (stored && stored.userId !== userId) {
      throw createRequestError(
        'already-exists',
        'purchase-other-account',
        `recordPurchase: originalTransactionId=${originalTransactionId} belongs to another user`,
      );
    }
    const current = await readEntitlement(userId, transaction);
    if (stored && stored.checkedAt > record.checkedAt) return current;

    const otherRecords = (await transaction.get(queryPurchases(userId))).docs
      .filter((document) => document.id !== originalTransactionId)
      .map((document) => purchaseRecordSchema.parse(document.data()));
    const entitlement = selectEntitlement([...otherRecords, record], current);

    transaction.set(snapshot.ref, record);
    if (entitlement) transaction.set(getEntitlementRef(userId), entitlement);
    else transaction.delete(getEntitlementRef(userId));
    return entitlement;
  });
}
