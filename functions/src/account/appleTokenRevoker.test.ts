import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';
import { setUpLoopbackServer } from '../../../tests/support/loopbackServer';
import { createAppleTokenRevoker } from './appleTokenRevoker';

const server = setUpLoopbackServer();
const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const revoker = createAppleTokenRevoker(() => ({
  origin: server.getOrigin(),
  teamId: 'TEAM',
  bundleId: 'app.rallyline',
  keyId: 'KEY',
  privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
}));

const getForms = () =>
  server.requests.map(({ body }) => Object.fromEntries(new URLSearchParams(body)));

beforeEach(() => {
  server.setResponse('/auth/token', { access_token: 'access', refresh_token: 'refresh' });
  server.setResponse('/auth/revoke', {});
});

test('exchanges the code and revokes the refresh token', async () => {
  await revoker.revokeAuthorization('code');

  expect(getForms()).toMatchObject([
    { client_id: 'app.rallyline', grant_type: 'authorization_code', code: 'code' },
    { client_id: 'app.rallyline', token: 'refresh', token_type_hint: 'refresh_token' },
  ]);
});

test('signs the client secret with the team key', async () => {
  await revoker.revokeAuthorization('code');

  expect(await jwtVerify(getForms()[0]!.client_secret!, publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', sub: 'app.rallyline', aud: 'https://appleid.apple.com' },
  });
});

test('rejects when Apple refuses the code', async () => {
  server.setResponse('/auth/token', { error: 'invalid_grant' }, 400);

  await expect(revoker.revokeAuthorization('code')).rejects.toThrow('invalid_grant');
});
