import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { setUpRulesTests } from '../../support/rules';

const { getClient, writeDocuments } = setUpRulesTests();

const FOLLOW_PATH = 'follows/follower_followee';
const FOLLOW = { followerId: 'follower', followeeId: 'followee', createdAt: Date.now() };

beforeEach(() =>
  writeDocuments({
    'publicProfiles/follower': {},
    'publicProfiles/followee': {},
    'publicProfiles/stranger': {},
  }),
);

describe('follows', () => {
  test('a player follows another', async () => {
    await assertSucceeds(setDoc(doc(getClient('follower'), FOLLOW_PATH), FOLLOW));
  });

  test.each(['followee', 'stranger', null])(
    '%s cannot create the follow of another player',
    async (userId) => {
      await assertFails(setDoc(doc(getClient(userId), FOLLOW_PATH), FOLLOW));
    },
  );

  test.each([
    ['an id of other players', 'follows/stranger_followee', {}],
    ['the follower as followee', 'follows/follower_follower', { followeeId: 'follower' }],
    ['a followee without a profile', 'follows/follower_deleted', { followeeId: 'deleted' }],
    ['an extra field', FOLLOW_PATH, { note: 'text' }],
    ['a time two days ahead', FOLLOW_PATH, { createdAt: Date.now() + 2 * 86_400_000 }],
  ])('refuses a follow with %s', async (_, path, fields) => {
    await assertFails(setDoc(doc(getClient('follower'), path), { ...FOLLOW, ...fields }));
  });

  test('a user without a profile cannot follow', async () => {
    await assertFails(
      setDoc(doc(getClient('deleted'), 'follows/deleted_followee'), {
        ...FOLLOW,
        followerId: 'deleted',
      }),
    );
  });

  test.each(['blocks/follower_followee', 'blocks/followee_follower'])(
    '%s prevents the follow',
    async (blockPath) => {
      await writeDocuments({ [blockPath]: {} });

      await assertFails(setDoc(doc(getClient('follower'), FOLLOW_PATH), FOLLOW));
    },
  );

  test('only the follower deletes a follow', async () => {
    await writeDocuments({ [FOLLOW_PATH]: FOLLOW });

    await assertFails(deleteDoc(doc(getClient('stranger'), FOLLOW_PATH)));
    await assertFails(deleteDoc(doc(getClient('followee'), FOLLOW_PATH)));
    await assertSucceeds(deleteDoc(doc(getClient('follower'), FOLLOW_PATH)));
  });

  test('a follow cannot be changed', async () => {
    await writeDocuments({ [FOLLOW_PATH]: FOLLOW });

    await assertFails(
      updateDoc(doc(getClient('follower'), FOLLOW_PATH), { followeeId: 'stranger' }),
    );
  });

  test('only signed-in users list followers', async () => {
    const listFollowers = (userId: string | null) =>
      getDocs(
        query(collection(getClient(userId), 'follows'), where('followeeId', '==', 'followee')),
      );

    await assertSucceeds(listFollowers('stranger'));
    await assertFails(listFollowers(null));
  });
});

describe('blocks', () => {
  const BLOCK_PATH = 'blocks/blocker_blocked';
  const BLOCK = { blockerId: 'blocker', blockedId: 'blocked', createdAt: 1 };

  test('a client cannot create a block', async () => {
    await assertFails(setDoc(doc(getClient('blocker'), BLOCK_PATH), BLOCK));
  });

  test('only the blocker reads a block', async () => {
    await writeDocuments({ [BLOCK_PATH]: BLOCK });

    await assertSucceeds(
      getDocs(
        query(collection(getClient('blocker'), 'blocks'), where('blockerId', '==', 'blocker')),
      ),
    );
    await assertFails(getDoc(doc(getClient('blocked'), BLOCK_PATH)));
  });

  test('only the blocker deletes a block', async () => {
    await writeDocuments({ [BLOCK_PATH]: BLOCK });

    await assertFails(deleteDoc(doc(getClient('blocked'), BLOCK_PATH)));
    await assertSucceeds(deleteDoc(doc(getClient('blocker'), BLOCK_PATH)));
  });
});

describe('reports', () => {
  test('a client cannot write a report', async () => {
    await assertFails(
      setDoc(doc(getClient('reporter'), 'reports/report'), { reporterId: 'reporter' }),
    );
  });

  test.each(['reporter', 'author'])('the %s cannot read a report', async (userId) => {
    await writeDocuments({ 'reports/report': { reporterId: 'reporter', authorId: 'author' } });

    await assertFails(getDoc(doc(getClient(userId), 'reports/report')));
  });
});
