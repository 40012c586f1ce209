import type { PlatformCredential } from '../../app/api/account/authentication';
import { Button } from '../../app/components/common';
import type {
  PlatformSignIn,
  PlatformSignInButtonProps,
} from '../../app/services/account/platformSignIn';
import { createFakeCredential } from './fakeCredential';

function FakeAppleButton({ label, onPress }: PlatformSignInButtonProps) {
  return <Button variant="inverse" icon="logo-apple" label={label} onPress={onPress} />;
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
