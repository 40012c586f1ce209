import type { AppleTokenRevoker } from './account/appleTokenRevoker';
import type { Mailer } from './account/mailer';
import type { StoreVerifier } from './pass/storeVerifier';
import type { AppIdentity } from './sharing/appIdentity';

/** What the functions need from outside Firebase. An entry point hands it in. */
export interface FunctionDependencies {
  /** The https origin of the app's links, without a trailing slash. */
  linkOrigin: string;
  appIdentity: AppIdentity;
  mailer: Mailer;
  appleTokenRevoker: AppleTokenRevoker;
  storeVerifier: StoreVerifier;
  /** The Secret Manager names that a function must declare to use each dependency. */
  secrets: Record<'mailer' | 'appleTokenRevoker' | 'storeVerifier', string[]>;
}
