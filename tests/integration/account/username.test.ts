import type { Backend } from '../../../app/api/backend';
import { callFunction } from '../../../app/api/callFunction';
import { signInAsUser } from '../../../dev/emulatorBackend';
import { auth, firestore } from '../../../functions/src/firebase';
import { checkUsernameCallable, claimUsernameCallable } from '../../../models/account';
import { createTestBackend } from '../../support/backend';
import { createTestAccount, createTestUser, createUniqueName } from '../../support/users';

async function createUserWithoutUsername() {
  const userId = createUniqueName();
  const backend = createTestBackend();
  await signInAsUser(backend, userId);
  return { userId, backend };
}

const claimUsername = (backend: Backend, username: string) =>
  callFunction(backend, claimUsernameCallable, { username, language: 'de' });
const checkUsername = (backend: Backend, username: string) =>
  callFunction(backend, checkUsernameCallable, { username });
const readDocument = async (path: string) => (await firestore.doc(path).get()).data();

test('reports a name as taken in any letter case', async () => {
  const { username } = await createTestAccount();
  const { backend } = await createUserWithoutUsername();

  expect(await checkUsername(backend, username.toUpperCase())).toEqual({ isAvailable: false });
});

test('creates both profiles with the lower-case name', async () => {
  const { backend, userId } = await createUserWithoutUsername();
  const username = createUniqueName();

  await claimUsername(backend, ` @${username.toUpperCase()}`);

  expect(await readDocument(`profiles/${userId}`)).toMatchObject({
    username,
    locale: 'de',
    matchesStarted: 0,
  });
  expect(await readDocument(`publicProfiles/${userId}`)).toEqual({
    username,
    displayName: username,
  });
});

test('accepts a name in the form that Firestore reserves for ids', async () => {
  const { backend } = await createUserWithoutUsername();

  await expect(claimUsername(backend, `__${createUniqueName()}__`)).resolves.toEqual({});
});

test('gives a name to one of two users who claim it at once', async () => {
  const users = await Promise.all([createUserWithoutUsername(), createUserWithoutUsername()]);
  const username = createUniqueName();

  const results = await Promise.allSettled(
    users.map(({ backend }) => claimUsername(backend, username)),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { reason: 'username-taken' } },
  ]);
  expect(
    (await firestore.collection('profiles').where('username', '==', username).get()).size,
  ).toBe(1);
});

test('keeps the match count when a claim is repeated', async () => {
  const { backend, userId, username } = await createTestUser({ matchesStarted: 2 });

  await claimUsername(backend, username);

  expect(await readDocument(`profiles/${userId}`)).toMatchObject({ matchesStarted: 2 });
});

test('refuses a second name and leaves it available', async () => {
  const { backend } = await createTestUser();
  const username = createUniqueName();

  await expect(claimUsername(backend, username)).rejects.toMatchObject({
    reason: 'username-already-set',
  });

  expect(await readDocument(`usernames/@${username}`)).toBeUndefined();
});

test('refuses the token of a deleted account', async () => {
  const { backend, userId } = await createUserWithoutUsername();
  await auth.deleteUser(userId);

  await expect(claimUsername(backend, createUniqueName())).rejects.toMatchObject({
    reason: 'signed-out',
  });
});

describe.each([
  ['checkUsername', checkUsername],
  ['claimUsername', claimUsername],
])('%s', (_name, sendRequest) => {
  test('refuses a signed-out caller', async () => {
    await expect(sendRequest(createTestBackend(), createUniqueName())).rejects.toMatchObject({
      reason: 'signed-out',
    });
  });

  test.each(['ab', 'a'.repeat(21), 'a/b/c'])('refuses %j', async (username) => {
    const { backend } = await createUserWithoutUsername();

    await expect(sendRequest(backend, username)).rejects.toMatchObject({ reason: 'invalid-input' });
  });
});
