import type { FunctionDependencies } from '../dependencies';
import { checkUsername } from './checkUsername';
import { claimUsername } from './claimUsername';
import { createDeleteAccount } from './deleteAccount';
import { exportAccount } from './exportAccount';
import { onUserDeleted } from './onUserDeleted';
import { redeemSignInCode } from './redeemSignInCode';
import { createSendSignInCode } from './sendSignInCode';

export function createAccountFunctions(dependencies: FunctionDependencies) {
  return {
    sendSignInCode: createSendSignInCode(dependencies),
    redeemSignInCode,
    checkUsername,
    claimUsername,
    exportAccount,
    deleteAccount: createDeleteAccount(dependencies),
    onUserDeleted,
  };
}
