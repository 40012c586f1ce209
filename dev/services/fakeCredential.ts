import type { PlatformCredential } from '../../app/api/account/authentication';

/** Returns an unsigned JSON ID token, which only the Auth emulator accepts. */
export function createFakeCredential(
  provider: PlatformCredential['provider'],
  email: string,
): PlatformCredential {
  const idToken = JSON.stringify({ sub: email, email, email_verified: true });
  return { provider, idToken, rawNonce: 'fake-nonce' };
}
