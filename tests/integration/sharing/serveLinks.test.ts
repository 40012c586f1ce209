import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../../dev/config';
import { createTestUser } from '../../support/users';
import { writeInvite, writeMatch } from './sharedMatch';
import { callFunction } from '../../../app/api/callFunction';
import { joinMatchCallable } from '../../../models/sharing/invites';

const FUNCTION_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1/serveLinks`;

function fetchPath(path: string, language = 'en'): Promise<Response> {
  return fetch(FUNCTION_URL + path, { headers: { 'Accept-Language': language } });
}

test('serves the universal-link file as JSON', async () => {
  const response = await fetchPath('/.well-known/apple-app-site-association');

  expect(response.headers.get('content-type')).toContain('application/json');
  expect(await response.json()).toEqual({
    applinks: {
      details: [
        {
          appIDs: [expect.stringMatching(/^\w{10}\.\S+$/)],
          components: [
            { '/': '/join/*' },
            { '/': '/league/*' },
            { '/': '/sign-in/*' },
            { '/': '/match/*' },
          ],
        },
      ],
    },
  });
});

test('serves the app-link file', async () => {
  const response = await fetchPath('/.well-known/assetlinks.json');

  expect(await response.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: expect.any(String),
        sha256_cert_fingerprints: [expect.any(String)],
      },
    },
  ]);
});

test.each([
  ['/join/0a1b2c', 'rallyline://join/0a1b2c'],
  ['/league/ABCD2345', 'rallyline://league/ABCD2345'],
  [
    '/sign-in/012345?email=a%2Bb%40example.com',
    'rallyline://sign-in/012345?email=a%2Bb%40example.com',
  ],
])('links the page at %s to the app', async (path, expectedUrl) => {
  expect(await (await fetchPath(path)).text()).toContain(`href="${expectedUrl}"`);
});

test('writes the page in the browser’s language', async () => {
  const response = await fetchPath('/join/0a1b2c', 'ja, de-AT;q=0.8, en;q=0.5');

  expect(await response.text()).toContain('In Rallyline öffnen');
});

test('keeps markup in the query out of the page', async () => {
  const response = await fetchPath(`/sign-in/012345?email=${encodeURIComponent('"><b>bold</b>')}`);

  expect(await response.text()).not.toContain('<b>');
});

test('forbids caching and referrers', async () => {
  const { headers } = await fetchPath('/join/0a1b2c');

  expect([headers.get('cache-control'), headers.get('referrer-policy')]).toEqual([
    'no-store',
    'no-referrer',
  ]);
});

test('answers an unknown path with 404', async () => {
  expect((await fetchPath('/join/')).status).toBe(404);
});

test('leaves a single-use invite usable after a browser opened it', async () => {
  const [owner, friend] = await Promise.all([createTestUser(), createTestUser()]);
  const token = await writeInvite(await writeMatch(owner.userId), 'coScorer');

  await fetchPath(`/join/${token}`);

  expect(await callFunction(friend.backend, joinMatchCallable, { token })).toMatchObject({
    role: 'coScorer',
  });
});
