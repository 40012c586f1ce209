import type { Transaction } from 'firebase-admin/firestore';
import { entitlementSchema, type Entitlement } from '../../../models/pass';
import { firestore } from '../firebase';

export function getEntitlementRef(userId: string) {
  return firestore.doc(`entitlements/${userId}`);
}

export async function readEntitlement(
  userId: string,
  transaction?: Transaction,
): Promise<Entitlement | null> {
  const reference = getEntitlementRef(userId);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.exists ? entitlementSchema.parse(snapshot.data()) : null;
}
