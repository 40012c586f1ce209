import { createUserWithEmailAndPassword, signInWithEmailAndPassword } from 'firebase/auth';
import { signInWithCode, signInWithPlatform } from '../../../app/api/account/authentication';
import { getErrorReason } from '../../../app/api/apiError';
import { callFunction } from '../../../app/api/callFunction';
import { DEV_ENVIRONMENT } from '../../../dev/config';
import { readLatestMail } from '../../../dev/mail/mailCatcher';
import { createFakeCredential } from '../../../dev/services/fakeCredential';
import { getSignInCodeRef } from '../../../functions/src/account/signInCodes';
import { auth } from '../../../functions/src/firebase';
import { sendSignInCodeCallable, SIGN_IN_CODE_MAX_ATTEMPTS } from '../../../models/account';
import type { Language } from '../../../models/language';
import { parseLink } from '../../../models/sharing/links';
import { createTestBackend } from '../../support/backend';
import { getWrongCode, readSignInCode } from '../../support/signInMail';
import { createTestAccount, createUniqueEmail } from '../../support/users';

function sendCode(email: string, language: Language = 'en') {
  return callFunction(createTestBackend(), sendSignInCodeCallable, { email, language });
}

async function requestCode(email = createUniqueEmail()) {
  await sendCode(email);
  return { email, code: await readSignInCode(email) };
}

async function redeemCode(input: { email: string; code: string }) {
  const backend = createTestBackend();
  await signInWithCode(backend, input);
  return backend.auth.currentUser;
}

describe('sendSignInCode', () => {
  test('mails a link that carries the address and the code', async () => {
    const { email, code } = await requestCode(createUniqueEmail().replace('@', '+club@'));

    const { text } = await readLatestMail(email);

    expect(parseLink(DEV_ENVIRONMENT.linkOrigin, text)).toEqual({
      kind: 'emailSignIn',
      email,
      code,
    });
  });

  test('writes in the requested language', async () => {
    const email = createUniqueEmail();

    await sendCode(email, 'tr');

    expect((await readLatestMail(email)).text).toContain('Giriş yapmak için');
  });

  test('answers alike for an address with and without an account', async () => {
    const { email } = await createTestAccount();

    expect(await sendCode(email)).toEqual(await sendCode(createUniqueEmail()));
  });

  test('stores neither the code nor the address', async () => {
    const { email, code } = await requestCode();

    const stored = (await getSignInCodeRef(email).get()).data()!;

    expect(Object.keys(stored).sort()).toEqual([
      'attemptCount',
      'codeHash',
      'deleteAt',
      'expiresAt',
      'salt',
    ]);
    expect(Object.values(stored)).not.toContain(code);
  });

  test('refuses a malformed address', async () => {
    await expect(sendCode('captain@')).rejects.toMatchObject({ reason: 'invalid-input' });
  });

  test('refuses a sixth mail within an hour and keeps the fifth code valid', async () => {
    const email = createUniqueEmail();
    for (let count = 0; count < 5; count += 1) await sendCode(email);

    await expect(sendCode(email.toUpperCase())).rejects.toMatchObject({ reason: 'rate-limited' });

    expect(await redeemCode({ email, code: await readSignInCode(email) })).toMatchObject({ email });
  });
});

describe('redeemSignInCode', () => {
  test('creates a user with a verified address', async () => {
    const request = await requestCode();

    expect(await redeemCode(request)).toMatchObject({ email: request.email, emailVerified: true });
  });

  test('signs in to the existing account, whatever the case and spacing', async () => {
    const { email, userId } = await createTestAccount();
    const { code } = await requestCode(email);

    const user = await redeemCode({
      email: ` ${email.toUpperCase()}`,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });

    expect(user?.uid).toBe(userId);
  });

  test('removes a password that was set without verifying the address', async () => {
    const email = createUniqueEmail();
    const strangerAuth = createTestBackend().auth;
    await createUserWithEmailAndPassword(strangerAuth, email, 'stranger-password');

    await redeemCode(await requestCode(email));

    await expect(
      signInWithEmailAndPassword(strangerAuth, email, 'stranger-password'),
    ).rejects.toMatchObject({ code: 'auth/wrong-password' });
  });

  test('reports an account that an operator has disabled', async () => {
    const { email, userId } = await createTestAccount();
    await auth.updateUser(userId, { disabled: true });

    const reason = await redeemCode(await requestCode(email)).catch(getErrorReason);

    expect(reason).toBe('account-disabled');
  });

  test('accepts a code once when it is sent twice at the same time', async () => {
    const request = await requestCode();

    const results = await Promise.allSettled([redeemCode(request), redeemCode(request)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('refuses a code for another address', async () => {
    const { code } = await requestCode();

    await expect(redeemCode({ email: createUniqueEmail(), code })).rejects.toMatchObject({
      reason: 'sign-in-code-expired',
    });
  });

  test('refuses an expired code', async () => {
    const request = await requestCode();
    await getSignInCodeRef(request.email).update({ expiresAt: Date.now() });

    await expect(redeemCode(request)).rejects.toMatchObject({ reason: 'sign-in-code-expired' });
  });

  test('refuses the correct code after the last wrong attempt', async () => {
    const { email, code } = await requestCode();
    for (let count = 0; count < SIGN_IN_CODE_MAX_ATTEMPTS; count += 1) {
      await expect(redeemCode({ email, code: getWrongCode(code) })).rejects.toMatchObject({
        reason: 'sign-in-code-wrong',
      });
    }

    await expect(redeemCode({ email, code })).rejects.toMatchObject({
      reason: 'sign-in-code-expired',
    });
  });

  test('refuses a malformed code without counting an attempt', async () => {
    const { email } = await requestCode();

    await expect(redeemCode({ email, code: '12' })).rejects.toMatchObject({
      reason: 'invalid-input',
    });

    expect((await getSignInCodeRef(email).get()).get('attemptCount')).toBe(0);
  });
});

test.each(['apple', 'google'] as const)(
  'reaches the same account by %s and by e-mail',
  async (provider) => {
    const email = createUniqueEmail();
    const backend = createTestBackend();
    await signInWithPlatform(backend, createFakeCredential(provider, email));

    const user = await redeemCode(await requestCode(email));

    expect(user).toMatchObject({
      uid: backend.auth.currentUser!.uid,
      providerData: [{ providerId: `${provider}.com` }],
    });
  },
);
