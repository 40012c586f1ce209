import type { CoreServices } from '../../app/services/core';
import { createBilling } from '../../app/services/pass/billing';
import { createFakeStore } from './fakeStore';

export function createPassStandIns({ backend, createId }: CoreServices) {
  const fakeStore = createFakeStore(createId);
  return { billing: createBilling(fakeStore.client, backend), fakeStore };
}
