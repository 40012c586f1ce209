import type { ComponentType } from 'react';
import type { PlatformCredential } from '../../api/account/authentication';

export interface PlatformSignInButtonProps {
  label: string;
  onPress(): void;
}

/** The platform's own sign-in. Each request resolves to null when the user cancels. */
export interface PlatformSignIn {
  provider: PlatformCredential['provider'];
  /** The provider's branded button. */
  Button: ComponentType<PlatformSignInButtonProps>;
  requestCredential(): Promise<PlatformCredential | null>;
  /** Asks Apple for the code with which the server revokes the app's token. Only iOS has it. */
  requestAppleAuthorizationCode?(): Promise<string | null>;
}
