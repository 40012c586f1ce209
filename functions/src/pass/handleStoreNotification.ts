import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';
import type { FunctionDependencies } from '../dependencies';
import { findPurchaseOwnerId, recordPurchase } from './purchases';

const notificationSchema = z.object({ signedPayload: z.string().min(1) });

/** Receives App Store Server Notifications V2. A thrown error answers 500, which Apple retries. */
export function createHandleStoreNotification({ storeVerifier, secrets }: FunctionDependencies) {
  return onRequest({ secrets: secrets.storeVerifier }, async (request, response) => {
    const notification = notificationSchema.safeParse(request.body);
    if (!notification.success) {
      response.status(400).send('handleStoreNotification: body.signedPayload is missing');
      return;
    }
    const checkedAt = Date.now();
    const purchase = await storeVerifier.verifyNotification(notification.data.signedPayload);
    const userId = purchase && (await findPurchaseOwnerId(purchase));
    if (purchase && userId) await recordPurchase({ ...purchase, userId, checkedAt });
    response.sendStatus(200);
  });
}
