import { requireOptionalNativeModule } from 'expo';
import type { CoreServices } from '../core';
import { createBilling, unavailableBilling, type Billing } from './billing';
import type { StoreClient } from './storeClient';

export interface PassServices {
  billing: Billing;
}

export function createPassServices({ backend }: CoreServices): PassServices {
  const storeKit = requireOptionalNativeModule<StoreClient>('RallylineBilling');
  return { billing: storeKit ? createBilling(storeKit, backend) : unavailableBilling };
}
