import { millisecondsInHour } from 'date-fns/constants';
import { logger } from 'firebase-functions';
import { verifyPurchaseCallable } from '../../../models/pass';
import { createCallable, createRequestError } from '../callable';
import type { FunctionDependencies } from '../dependencies';
import { firestore } from '../firebase';
import { consumeRateLimit, type RateLimit } from '../rateLimit';
import { recordPurchase } from './purchases';

const VERIFY_LIMIT: RateLimit = {
  action: 'verifyPurchase',
  maxCount: 60,
  windowMs: millisecondsInHour,
};

export function createVerifyPurchase({ storeVerifier, secrets }: FunctionDependencies) {
  return createCallable(
    verifyPurchaseCallable,
    async ({ signedTransaction }, userId) => {
      // A deleted account's ID token must not bind a purchase that nobody could then restore.
      if (!(await firestore.doc(`profiles/${userId}`).get()).exists) {
        throw createRequestError(
          'unauthenticated',
          'signed-out',
          `verifyPurchase: userId=${userId} has no profile`,
        );
      }
      await consumeRateLimit(VERIFY_LIMIT, userId);

      const checkedAt = Date.now();
      const purchase = await storeVerifier
        .verifyTransaction(signedTransaction)
        .catch((error: unknown) => {
          logger.error('verifyPurchase: verifyTransaction failed', error);
          throw createRequestError(
            'unavailable',
            'store-unreachable',
            'verifyPurchase: the store did not answer',
          );
        });
      if (!purchase) {
        throw createRequestError(
          'invalid-argument',
          'purchase-invalid',
          'verifyPurchase: signedTransaction is not a pass purchase',
        );
      }
      return { entitlement: await recordPurchase({ ...purchase, userId, checkedAt }) };
    },
    { secrets: secrets.storeVerifier },
  );
}
