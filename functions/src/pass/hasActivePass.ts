import type { Transaction } from 'firebase-admin/firestore';
import { isPassActive } from '../../../models/pass';
import { readEntitlement } from './entitlements';

export async function hasActivePass(userId: string, transaction?: Transaction): Promise<boolean> {
  return isPassActive(await readEntitlement(userId, transaction), Date.now());
}
