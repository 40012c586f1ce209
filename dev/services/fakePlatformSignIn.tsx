import type { PlatformCredential } from '../../app/api/account/authentication';
import { Button } from '../../app/components/common';
import type {
  PlatformSignIn,
  PlatformSignInButtonProps,
} from '../../app/services/account/platformSignIn';

function FakeAppleButton({ label, onPress }: PlatformSignInButtonProps) {
  return <Button variant="inverse" icon="logo-apple" label={label} onPress={onPress} />;
}

/** Returns an unsigned JSON ID token, which only the Auth emulator accepts. */
export function createFakeCredential(
  provider: PlatformCredential['provider'],
  email: string,
): PlatformCredential {
  return {
    provider,
    idToken: JSON.stringify({ sub: email, email, email_verified: true }),
    rawNonce: 'fake-nonce',
  };
}

/** Answers with `responses`, in which null stands for a cancelled request. */
export function createFakePlatformSignIn() {
  const responses: { credential: PlatformCredential | null; authorizationCode: string | null } = {
    credential: createFakeCredential('apple', 'apple-user@example.com'),
    authorizationCode: 'fake-authorization-code',
  };
  const platformSignIn: PlatformSignIn = {
    provider: 'apple',
    Button: FakeAppleButton,
    requestCredential: async () => responses.credential,
    requestAppleAuthorizationCode: async () => responses.authorizationCode,
  };
  return { ...platformSignIn, responses };
}
