import { z } from 'zod';
import { defineCallable } from '../callable';
import { entitlementSchema } from './entitlement';

const SIGNED_TRANSACTION_MAX_LENGTH = 20_000;

/** Takes the signed transaction as proof of purchase, because transaction ids can be guessed. */
export const verifyPurchaseCallable = defineCallable({
  name: 'verifyPurchase',
  request: z.object({ signedTransaction: z.string().min(1).max(SIGNED_TRANSACTION_MAX_LENGTH) }),
  response: z.object({ entitlement: entitlementSchema.nullable() }),
});
