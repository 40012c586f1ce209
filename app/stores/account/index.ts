import type { CoreServices } from '../../services/core';
import { createAccountStore } from './accountStore';
import { createDeviceDataRegistry } from './deviceDataRegistry';

export function createAccountStores(services: Pick<CoreServices, 'backend' | 'storage'>) {
  const deviceData = createDeviceDataRegistry();
  return { account: createAccountStore(services, deviceData), deviceData };
}

export type AccountStores = ReturnType<typeof createAccountStores>;
