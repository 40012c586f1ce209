import type { UserRecord } from 'firebase-admin/auth';
import { redeemSignInCodeCallable } from '../../../models/account';
import { createPublicCallable, createRequestError } from '../callable';
import { auth } from '../firebase';
import { allowMissingUser } from './authUsers';
import { consumeSignInCode } from './signInCodes';

/** Whoever registered an address without verifying it may not own it, so their credentials are removed. */
async function markEmailVerified({ uid, email, providerData }: UserRecord): Promise<void> {
  await auth.revokeRefreshTokens(uid);
  await auth.updateUser(uid, {
    providersToUnlink: providerData.map(({ providerId }) => providerId),
  });
  // Unlinking a password also removes the address.
  await auth.updateUser(uid, { email, emailVerified: true });
}

export const redeemSignInCode = createPublicCallable(
  redeemSignInCodeCallable,
  async ({ email, code }) => {
    const outcome = await consumeSignInCode(email, code);
    if (outcome !== 'accepted') {
      throw createRequestError(
        'permission-denied',
        `sign-in-code-${outcome}`,
        `redeemSignInCode: code is ${outcome}`,
      );
    }
    const user =
      (await allowMissingUser(auth.getUserByEmail(email))) ??
      (await auth.createUser({ email, emailVerified: true }));
    if (!user.emailVerified) await markEmailVerified(user);
    return { customToken: await auth.createCustomToken(user.uid) };
  },
);
