import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

export const APPLE_ID_ORIGIN = 'https://appleid.apple.com';

export interface AppleTokenRevoker {
  /** Ends the app's Sign in with Apple authorization for the user who issued the code. */
  revokeAuthorization(authorizationCode: string): Promise<void>;
}

interface AppleSignInSettings {
  origin: string;
  teamId: string;
  bundleId: string;
  keyId: string;
  privateKey: string;
}

const tokenResponseSchema = z.object({ refresh_token: z.string() });

async function createClientSecret({
  teamId,
  bundleId,
  keyId,
  privateKey,
}: AppleSignInSettings): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(bundleId)
    .setAudience(APPLE_ID_ORIGIN)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(privateKey, 'ES256'));
}

async function postForm(
  settings: AppleSignInSettings,
  path: string,
  fields: Record<string, string>,
): Promise<Response> {
  const body = new URLSearchParams({
    client_id: settings.bundleId,
    client_secret: await createClientSecret(settings),
    ...fields,
  });
  const response = await fetch(settings.origin + path, { method: 'POST', body });
  if (!response.ok) {
    throw new Error(`POST ${path}: status=${response.status} body=${await response.text()}`);
  }
  return response;
}

/** The Firebase JS SDK revokes only an access token, and iOS gives the app only an authorization code. */
export function createAppleTokenRevoker(getSettings: () => AppleSignInSettings): AppleTokenRevoker {
  return {
    async revokeAuthorization(authorizationCode) {
      const settings = getSettings();
      const response = await postForm(settings, '/auth/token', {
        grant_type: 'authorization_code',
        code: authorizationCode,
      });
      const { refresh_token: token } = tokenResponseSchema.parse(await response.json());
      await postForm(settings, '/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
