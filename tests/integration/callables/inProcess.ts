import type { CallableFunction, CallableRequest } from 'firebase-functions/https';
import { fakeAppleTokenRevoker } from '../../../dev/functions/fakeAppleTokenRevoker';
import { fakeStoreVerifier } from '../../../dev/functions/fakeStoreVerifier';
import { createFunctions } from '../../../functions/src/createFunctions';
import type { FunctionDependencies } from '../../../functions/src/dependencies';

interface Caller {
  userId?: string;
  /** The value of the X-Forwarded-For header. */
  clientAddress?: string;
}

export function createTestFunctions(overrides: Partial<FunctionDependencies> = {}) {
  return createFunctions({
    linkOrigin: 'https://rallyline.example',
    appIdentity: {
      appleTeamId: 'DEMOTEAM01',
      iosBundleId: 'app.rallyline',
      androidPackage: 'app.rallyline',
      androidCertificateFingerprints: [],
      appStoreUrl: null,
      playStoreUrl: null,
    },
    mailer: { sendMail: async () => undefined },
    appleTokenRevoker: fakeAppleTokenRevoker,
    storeVerifier: fakeStoreVerifier,
    secrets: { mailer: [], appleTokenRevoker: [], storeVerifier: [] },
    ...overrides,
  });
}

/** Runs a callable's handler in this process, without the Functions emulator. */
export function runCallable(
  callable: CallableFunction<unknown, unknown>,
  data: unknown,
  { userId, clientAddress }: Caller = {},
) {
  const request = {
    data,
    auth: userId && { uid: userId },
    rawRequest: { get: () => clientAddress },
  };
  return callable.run(request as CallableRequest);
}
