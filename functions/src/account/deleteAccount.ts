import { logger } from 'firebase-functions';
import { deleteAccountCallable } from '../../../models/account';
import { createCallable, createRequestError } from '../callable';
import type { FunctionDependencies } from '../dependencies';
import { deleteUserData } from './dataAreas';

export function createDeleteAccount({ appleTokenRevoker, secrets }: FunctionDependencies) {
  async function revokeAppleAuthorization(authorizationCode: string): Promise<void> {
    try {
      await appleTokenRevoker.revokeAuthorization(authorizationCode);
    } catch (error) {
      logger.error('deleteAccount: revokeAuthorization failed', error);
      throw createRequestError(
        'unavailable',
        'apple-revocation-failed',
        'deleteAccount: Apple did not accept appleAuthorizationCode',
      );
    }
  }

  return createCallable(
    deleteAccountCallable,
    async ({ appleAuthorizationCode }, userId) => {
      if (appleAuthorizationCode) await revokeAppleAuthorization(appleAuthorizationCode);
      await deleteUserData(userId);
      return {};
    },
    { secrets: secrets.appleTokenRevoker, memory: '512MiB', timeoutSeconds: 540 },
  );
}
