import type { FunctionDependencies } from '../dependencies';
import { createHandleStoreNotification } from './handleStoreNotification';
import { createVerifyPurchase } from './verifyPurchase';

export function createPassFunctions(dependencies: FunctionDependencies) {
  return {
    verifyPurchase: createVerifyPurchase(dependencies),
    handleStoreNotification: createHandleStoreNotification(dependencies),
  };
}
