import {
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { redeemSignInCodeCallable } from '../../../models/account';
import type { Backend } from '../backend';
import { callFunction } from '../callFunction';

const APPLE_PROVIDER_ID = 'apple.com';

export type PlatformCredential =
  | { provider: 'apple'; idToken: string; rawNonce: string }
  | { provider: 'google'; idToken: string };

export interface AuthUser {
  id: string;
  email: string | null;
}

export function watchAuthUser(
  { auth }: Backend,
  listener: (user: AuthUser | null) => void,
): () => void {
  return onAuthStateChanged(auth, (user) => listener(user && { id: user.uid, email: user.email }));
}

export async function signInWithPlatform(
  { auth }: Backend,
  credential: PlatformCredential,
): Promise<void> {
  await signInWithCredential(
    auth,
    credential.provider === 'apple'
      ? new OAuthProvider(APPLE_PROVIDER_ID).credential(credential)
      : GoogleAuthProvider.credential(credential.idToken),
  );
}

export async function signInWithCode(
  backend: Backend,
  input: { email: string; code: string },
): Promise<void> {
  const { customToken } = await callFunction(backend, redeemSignInCodeCallable, input);
  await signInWithCustomToken(backend.auth, customToken);
}

export function signOutUser({ auth }: Backend): Promise<void> {
  return signOut(auth);
}

export async function isLinkedToApple({ auth }: Backend): Promise<boolean> {
  await auth.authStateReady();
  return (
    auth.currentUser?.providerData.some(({ providerId }) => providerId === APPLE_PROVIDER_ID) ??
    false
  );
}
