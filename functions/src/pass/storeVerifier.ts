import type { PassProduct } from '../../../models/pass';

/** The state of one purchase and its renewals, as the store's server reports it. */
export interface StorePurchase {
  originalTransactionId: string;
  product: PassProduct;
  expiresAt: number | null;
  isRevoked: boolean;
}

/** Each method resolves to null when its input does not prove the purchase of a pass, and rejects when the store does not answer. */
export interface StoreVerifier {
  verifyTransaction(signedTransaction: string): Promise<StorePurchase | null>;
  verifyNotification(signedPayload: string): Promise<StorePurchase | null>;
}
