import { createStore } from 'zustand';

interface PaywallState {
  /** What the user was about to do when the paywall opened. */
  continuation: (() => void) | null;
}

export function createPassStores() {
  return { paywall: createStore<PaywallState>(() => ({ continuation: null })) };
}
