import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { callFunction } from '../../../app/api/callFunction';
import { REFUSED_AUTHORIZATION_CODE } from '../../../dev/functions/fakeAppleTokenRevoker';
import { DATA_AREAS } from '../../../functions/src/account/dataAreas';
import { getUsernameRef } from '../../../functions/src/account/usernames';
import { auth, firestore } from '../../../functions/src/firebase';
import { deleteAccountCallable, exportAccountCallable } from '../../../models/account';
import { createTestBackend } from '../../support/backend';
import { createTestAccount, createTestUser, type TestUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';
import { listAllDocuments } from './listAllDocuments';
import { createUserOfEveryFeature } from './userOfEveryFeature';

const SCENARIO_TIMEOUT_MS = 300_000;

type Scenario = Awaited<ReturnType<typeof createUserOfEveryFeature>>;

const deleteAccount = ({ backend }: TestUser) =>
  callFunction(backend, deleteAccountCallable, {}, { timeoutMs: SCENARIO_TIMEOUT_MS });
const hashText = (text: string) => createHash('sha256').update(text).digest('hex');

/** Returns the path of each document that names the user, a hash of them, or their match. */
async function findTraces({ user, friend, ownMatchId }: Scenario) {
  const { userId, username, displayName, email } = user;
  const terms = [
    userId,
    username,
    displayName,
    email,
    hashText(userId),
    hashText(email),
    ownMatchId,
  ];
  return (await listAllDocuments())
    .filter(({ path, fields }) => {
      // The opponent's name in the friend's own logbook is the friend's data, which they can edit.
      const isFriendMatch =
        /^matches\/[^/]+$/.test(path) && JSON.stringify(fields.ownerId).includes(friend.userId);
      const searchedFields = isFriendMatch
        ? { ...fields, opponent: null, teamBName: null }
        : fields;
      const text = path + JSON.stringify(searchedFields);
      return terms.some((term) => text.includes(term));
    })
    .map(({ path }) => path);
}

function listCollectionsInRules(): string[] {
  const matches = readFileSync('firestore.rules', 'utf8').matchAll(/match \S*\/(\w+)\/\{\w+\} \{/g);
  return [...matches].map((match) => match[1]!);
}

describe('a user of every feature', () => {
  let scenario: Scenario;
  let tracesBeforeDeletion: string[];
  let exportedData: Record<string, unknown>;

  beforeAll(async () => {
    scenario = await createUserOfEveryFeature();
    exportedData = await callFunction(scenario.user.backend, exportAccountCallable, {});
    tracesBeforeDeletion = await findTraces(scenario);
    await deleteAccount(scenario.user);
  }, SCENARIO_TIMEOUT_MS);

  // A new collection fails this test until createUserOfEveryFeature writes to it.
  test('had data in every collection that the rules name', () => {
    const collectionIds = tracesBeforeDeletion.map((path) => path.split('/').at(-2));

    expect(listCollectionsInRules().filter((id) => !collectionIds.includes(id))).toEqual([]);
  });

  test('could export data from every area', () => {
    const { user, ownMatchId, friendMatchId, ownLeagueId } = scenario;

    expect(exportedData).toMatchObject({
      account: { email: user.email, profile: { username: user.username } },
      pass: { entitlement: { product: 'lifetime' } },
      matches: {
        matches: expect.arrayContaining([
          expect.objectContaining({ id: ownMatchId, notes: 'Serve deep' }),
        ]),
      },
      sharing: { joinedMatches: [{ matchId: friendMatchId }] },
      courts: { savedCourts: [{ name: 'Polar Hall' }] },
      leagues: { leagues: expect.arrayContaining([expect.objectContaining({ id: ownLeagueId })]) },
      community: { comments: [{ body: 'Great match' }] },
      notifications: {
        notifications: expect.arrayContaining([expect.objectContaining({ type: 'like' })]),
      },
    });
  });

  test('leaves no trace in any collection', async () => {
    expect(await findTraces(scenario)).toEqual([]);
  });

  test('loses the sign-in account', async () => {
    await expect(auth.getUser(scenario.user.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('leaves the friend their match, with its score and control', async () => {
    await waitUntil(async () => {
      const match = await firestore.doc(`matches/${scenario.friendMatchId}`).get();
      expect(match.data()).toMatchObject({
        controllerUserId: scenario.friend.userId,
        likeCount: 0,
        commentCount: 0,
        sets: [{ pointsA: 25 }, { pointsB: 1 }],
      });
    });
  });

  test('can repeat the request after a lost response', async () => {
    await expect(deleteAccount(scenario.user)).resolves.toEqual({});
  });
});

test(
  'completes a deletion that was interrupted halfway',
  async () => {
    const scenario = await createUserOfEveryFeature();
    for (const area of DATA_AREAS.slice(0, DATA_AREAS.length / 2))
      await area.deleteData(scenario.user.userId);

    await deleteAccount(scenario.user);

    expect(await findTraces(scenario)).toEqual([]);
  },
  SCENARIO_TIMEOUT_MS,
);

test('deletes the data of a user whom an operator deletes', async () => {
  const { userId, username } = await createTestAccount();

  await auth.deleteUser(userId);

  await waitUntil(async () => expect((await getUsernameRef(username).get()).exists).toBe(false));
});

test('deletes nothing when Apple refuses to revoke its token', async () => {
  const { backend, userId } = await createTestUser();

  await expect(
    callFunction(backend, deleteAccountCallable, {
      appleAuthorizationCode: REFUSED_AUTHORIZATION_CODE,
    }),
  ).rejects.toMatchObject({ reason: 'apple-revocation-failed' });

  expect((await firestore.doc(`profiles/${userId}`).get()).exists).toBe(true);
});

test.each([deleteAccountCallable, exportAccountCallable])(
  '$name refuses a signed-out caller',
  async (callable) => {
    await expect(callFunction(createTestBackend(), callable, {})).rejects.toMatchObject({
      reason: 'signed-out',
    });
  },
);

test('refuses an eleventh export within an hour', async () => {
  const { backend } = await createTestUser();
  for (let count = 0; count < 10; count += 1)
    await callFunction(backend, exportAccountCallable, {});

  await expect(callFunction(backend, exportAccountCallable, {})).rejects.toMatchObject({
    reason: 'rate-limited',
  });
});
