import { redeemSignInCodeCallable } from '../../../models/account';
import { createPublicCallable, createRequestError } from '../callable';
import { auth } from '../firebase';
import { allowMissingUser } from './authUsers';
import { consumeSignInCode } from './signInCodes';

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
    return { customToken: await auth.createCustomToken(user.uid) };
  },
);
