import { addMonths, addYears } from 'date-fns';
import { createStore } from 'zustand';
import type { StoreClient, StoreTransaction } from '../../app/services/pass/storeClient';
import {
  findPassProduct,
  getStoreProductId,
  passProductSchema,
  type PassProduct,
} from '../../models/pass';
import { encodeFakeTransaction } from '../functions/fakeTransaction';

export const FAKE_STORE_MODES = [
  'succeed',
  'fail',
  'cancel',
  'pending',
  'unavailable',
  'unreachable',
] as const;
export type FakeStoreMode = (typeof FAKE_STORE_MODES)[number];

const SAMPLE_PRICES: Record<PassProduct, number> = {
  monthly: 2.99,
  yearly: 19.99,
  lifetime: 49.99,
};

function getExpiryTime(product: PassProduct): number | null {
  if (product === 'lifetime') return null;
  return (product === 'monthly' ? addMonths : addYears)(Date.now(), 1).getTime();
}

/** An app store in memory whose `mode` decides how the next request ends. */
export function createFakeStore(createId: () => string) {
  const state = createStore(() => ({
    mode: 'succeed' as FakeStoreMode,
    pendingProduct: null as PassProduct | null,
  }));
  const transactions = new Map<string, StoreTransaction>();
  const finishedTransactionIds = new Set<string>();
  const listeners = new Set<() => void>();

  function addTransaction(product: PassProduct): StoreTransaction {
    const originalId = createId();
    const signedTransaction = encodeFakeTransaction({
      originalTransactionId: originalId,
      product,
      expiresAt: getExpiryTime(product),
      isRevoked: false,
    });
    transactions.set(getStoreProductId(product), { originalId, signedTransaction });
    return { originalId, signedTransaction };
  }

  const client: StoreClient = {
    async getProducts() {
      const { mode } = state.getState();
      if (mode === 'unreachable') throw new Error(`getProducts: mode=${mode}`);
      if (mode === 'unavailable') return [];
      return passProductSchema.options.map((product) => ({
        id: getStoreProductId(product),
        price: SAMPLE_PRICES[product],
        displayPrice: `€${SAMPLE_PRICES[product]}`,
      }));
    },
    async purchase(productId) {
      const { mode } = state.getState();
      const product = passProductSchema.parse(findPassProduct(productId));
      if (mode === 'succeed') return { status: 'purchased', transaction: addTransaction(product) };
      if (mode === 'cancel') return { status: 'cancelled' };
      if (mode !== 'pending') throw new Error(`purchase: mode=${mode}`);
      state.setState({ pendingProduct: product });
      return { status: 'pending' };
    },
    getLatestTransactions: async (productIds) =>
      productIds.flatMap((productId) => transactions.get(productId) ?? []),
    syncTransactions: async () => state.getState().mode !== 'cancel',
    finishTransactions: async (originalId) => void finishedTransactionIds.add(originalId),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
  };

  return {
    client,
    state,
    finishedTransactionIds,
    addTransaction,
    setMode: (mode: FakeStoreMode) => state.setState({ mode }),
    approvePendingPurchase() {
      const { pendingProduct } = state.getState();
      if (!pendingProduct) return;
      addTransaction(pendingProduct);
      state.setState({ pendingProduct: null });
      listeners.forEach((listener) => listener());
    },
  };
}
