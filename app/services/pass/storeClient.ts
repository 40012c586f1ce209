export interface StoreProduct {
  id: string;
  /** The price as the store formats it for the user's storefront. */
  displayPrice: string;
  price: number;
}

export interface StoreTransaction {
  /** The id of the first purchase, which its renewals share. */
  originalId: string;
  signedTransaction: string;
}

export type StorePurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The app store on the phone. modules/rallyline-billing implements it with StoreKit 2. */
export interface StoreClient {
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchase(productId: string): Promise<StorePurchaseResult>;
  /** Returns each product's latest transaction, including expired and refunded ones. */
  getLatestTransactions(productIds: string[]): Promise<StoreTransaction[]>;
  /** Reloads the transactions, which asks the user to authenticate. Resolves to false if they cancel. */
  syncTransactions(): Promise<boolean>;
  /** Finishes a purchase and all its renewals. The store redelivers unfinished ones at every launch. */
  finishTransactions(originalId: string): Promise<void>;
  addListener(eventName: 'onTransactionUpdate', listener: () => void): { remove(): void };
}
