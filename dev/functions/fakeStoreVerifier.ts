import type { StoreVerifier } from '../../functions/src/pass/storeVerifier';
import { decodeFakeTransaction } from './fakeTransaction';

/** Believes whatever a fake transaction states. */
export const fakeStoreVerifier: StoreVerifier = {
  verifyTransaction: async (signedTransaction) => decodeFakeTransaction(signedTransaction),
  verifyNotification: async (signedPayload) => decodeFakeTransaction(signedPayload),
};
