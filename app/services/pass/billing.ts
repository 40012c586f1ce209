import {
  getStoreProductId,
  isPassActive,
  passProductSchema,
  verifyPurchaseCallable,
  type Entitlement,
  type PassProduct,
} from '../../../models/pass';
import { ApiError } from '../../api/apiError';
import type { Backend } from '../../api/backend';
import { callFunction } from '../../api/callFunction';
import type { StoreClient, StoreTransaction } from './storeClient';

export interface Offer {
  product: PassProduct;
  displayPrice: string;
  price: number;
}

export type BillingResult =
  | { status: 'verified'; entitlement: Entitlement | null }
  | { status: 'pending' }
  | { status: 'cancelled' };

export interface Billing {
  /** Resolves to an empty list where the pass is not on sale. */
  getOffers(): Promise<Offer[]>;
  purchase(product: PassProduct): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
  /** Has the server verify this phone's purchases. Resolves to null when they give no entitlement. */
  current(): Promise<Entitlement | null>;
  /** Calls `listener` after a renewal, a refund or the approval of a pending purchase. */
  subscribe(listener: () => void): () => void;
}

const ALL_PRODUCTS = passProductSchema.options;
const SUBSCRIPTION_PRODUCTS = ALL_PRODUCTS.filter((product) => product !== 'lifetime');

export function createBilling(store: StoreClient, backend: Backend): Billing {
  /** Finishes a transaction only after the server has recorded it, so that the store redelivers it otherwise. */
  async function verifyTransaction({ originalId, signedTransaction }: StoreTransaction) {
    const { entitlement } = await callFunction(backend, verifyPurchaseCallable, {
      signedTransaction,
    });
    await store.finishTransactions(originalId);
    return entitlement;
  }

  /** One refused transaction does not hide the pass that another one gives. */
  async function verifyLatestTransactions(products: PassProduct[]) {
    let entitlement: Entitlement | null = null;
    const errors: unknown[] = [];
    for (const transaction of await store.getLatestTransactions(products.map(getStoreProductId))) {
      try {
        entitlement = await verifyTransaction(transaction);
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0 && !isPassActive(entitlement, Date.now())) throw errors[0];
    return entitlement;
  }

  return {
    async getOffers() {
      const storeProducts = await store.getProducts(ALL_PRODUCTS.map(getStoreProductId));
      return ALL_PRODUCTS.flatMap((product) => {
        const storeProduct = storeProducts.find(({ id }) => id === getStoreProductId(product));
        return storeProduct
          ? [{ product, displayPrice: storeProduct.displayPrice, price: storeProduct.price }]
          : [];
      });
    },

    async purchase(product) {
      // A new subscription continues the Apple ID's earlier one. If that belongs to another
      // account, this fails before the user is charged.
      const entitlement = await verifyLatestTransactions(
        product === 'lifetime' ? [product] : SUBSCRIPTION_PRODUCTS,
      );
      if (isPassActive(entitlement, Date.now())) return { status: 'verified', entitlement };

      const result = await store.purchase(getStoreProductId(product)).catch((cause: unknown) => {
        throw new ApiError('purchase-failed', `purchase: the store refused product=${product}`, {
          cause,
        });
      });
      if (result.status !== 'purchased') return result;
      try {
        return { status: 'verified', entitlement: await verifyTransaction(result.transaction) };
      } catch (cause) {
        throw new ApiError(
          'purchase-unverified',
          `purchase: originalId=${result.transaction.originalId} is paid but not verified`,
          { cause },
        );
      }
    },

    async restore() {
      if (!(await store.syncTransactions())) return { status: 'cancelled' };
      return { status: 'verified', entitlement: await verifyLatestTransactions(ALL_PRODUCTS) };
    },

    current: () => verifyLatestTransactions(ALL_PRODUCTS),

    subscribe(listener) {
      const subscription = store.addListener('onTransactionUpdate', listener);
      return () => subscription.remove();
    },
  };
}

async function rejectStoreRequest(): Promise<never> {
  throw new ApiError('store-unreachable', 'Billing: this platform has no store client');
}

/** For Android, where Google Play can be reached only through a billing library. */
export const unavailableBilling: Billing = {
  getOffers: async () => [],
  purchase: rejectStoreRequest,
  restore: rejectStoreRequest,
  current: async () => null,
  subscribe: () => () => undefined,
};
