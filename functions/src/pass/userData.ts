import { getEntitlementRef, readEntitlement } from './entitlements';
import { queryPurchases } from './purchases';

export async function exportPassData(userId: string): Promise<Record<string, unknown>> {
  const purchases = await queryPurchases(userId).get();
  return {
    entitlement: await readEntitlement(userId),
    purchases: purchases.docs.map((purchase) => purchase.data()),
  };
}

/** Releases the user's purchases, so that a new account can restore them. */
export async function deletePassData(userId: string): Promise<void> {
  const purchases = await queryPurchases(userId).get();
  await Promise.all(purchases.docs.map((purchase) => purchase.ref.delete()));
  await getEntitlementRef(userId).delete();
}
