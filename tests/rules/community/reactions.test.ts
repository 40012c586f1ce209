import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { MAX_COMMENT_LENGTH } from '../../../models/community';
import type { Visibility } from '../../../models/matches';
import { buildMatchDocument } from '../../../models/matches/testing';
import { setUpRulesTests } from '../../support/rules';

const { getClient, writeDocuments } = setUpRulesTests();

function writeMatch(visibility: Visibility) {
  return writeDocuments({
    'matches/match': buildMatchDocument({ id: 'match', ownerId: 'owner', visibility }),
    'profiles/owner/matchNotes/match': { notes: 'Serve short', goals: 'Win' },
    'follows/follower_owner': { followerId: 'follower', followeeId: 'owner' },
    'publicProfiles/owner': {},
    'publicProfiles/follower': {},
    'publicProfiles/stranger': {},
  });
}

function createLike(userId: string, fields = {}) {
  const like = { matchId: 'match', userId, createdAt: Date.now(), ...fields };
  return setDoc(doc(getClient(userId), 'matches/match/likes', like.userId), like);
}

function createComment(userId: string, fields = {}) {
  const comment = {
    id: 'comment',
    matchId: 'match',
    userId,
    body: 'Great set',
    createdAt: Date.now(),
    ...fields,
  };
  return setDoc(doc(getClient(userId), 'matches/match/comments/comment'), comment);
}

describe.each<[Visibility, string, boolean]>([
  ['private', 'owner', true],
  ['private', 'follower', false],
  ['followers', 'follower', true],
  ['followers', 'stranger', false],
  ['public', 'stranger', true],
])('visibility=%s, user=%s, isAdmitted=%s', (visibility, userId, isAdmitted) => {
  const assertOutcome = isAdmitted ? assertSucceeds : assertFails;

  beforeEach(() => writeMatch(visibility));

  test.each(['likes', 'comments', 'rallies', 'photos'])(
    'reading %s follows the visibility',
    async (name) => {
      await assertOutcome(getDocs(collection(getClient(userId), 'matches/match', name)));
    },
  );

  test('liking follows the visibility', async () => {
    await assertOutcome(createLike(userId));
  });

  test('commenting follows the visibility', async () => {
    await assertOutcome(createComment(userId));
  });
});

describe('on a public match', () => {
  beforeEach(() => writeMatch('public'));

  test('a follower cannot read the notes and goals', async () => {
    await assertFails(getDoc(doc(getClient('follower'), 'profiles/owner/matchNotes/match')));
  });

  test.each(['likes', 'comments'])('a signed-out user cannot read %s', async (name) => {
    await assertFails(getDocs(collection(getClient(null), 'matches/match', name)));
  });

  test.each(['likes', 'comments'])('nobody lists %s across matches', async (name) => {
    await assertFails(getDocs(collectionGroup(getClient('stranger'), name)));
  });

  describe.each([
    ['like', createLike],
    ['comment', createComment],
  ])('a %s', (_, createReaction) => {
    test.each(['blocks/owner_stranger', 'blocks/stranger_owner'])(
      'is prevented by %s',
      async (blockPath) => {
        await writeDocuments({ [blockPath]: {} });

        await assertFails(createReaction('stranger'));
      },
    );

    test('needs a profile', async () => {
      await assertFails(createReaction('deleted'));
    });

    test.each([{ userId: 'follower' }, { matchId: 'other' }, { createdAt: 1 }, { extra: true }])(
      'is refused with %j',
      async (fields) => {
        await assertFails(createReaction('stranger', fields));
      },
    );
  });

  test('only its author deletes a like', async () => {
    await createLike('stranger');

    await assertFails(deleteDoc(doc(getClient('owner'), 'matches/match/likes/stranger')));
    await assertSucceeds(deleteDoc(doc(getClient('stranger'), 'matches/match/likes/stranger')));
  });

  test.each([
    ['a', 'a'.repeat(MAX_COMMENT_LENGTH)],
    ['ğ', 'ğ'.repeat(MAX_COMMENT_LENGTH)],
  ])('accepts a comment of 500 times "%s"', async (_, body) => {
    await assertSucceeds(createComment('stranger', { body }));
  });

  test.each([
    ['empty', ''],
    ['blank', '  '],
    ['501 characters long', 'a'.repeat(MAX_COMMENT_LENGTH + 1)],
    ['a number', 5],
  ])('refuses a comment that is %s', async (_, body) => {
    await assertFails(createComment('stranger', { body }));
  });

  test.each(['stranger', 'owner'])(
    'the %s cannot edit or delete a comment directly',
    async (userId) => {
      await createComment('stranger');
      const reference = doc(getClient(userId), 'matches/match/comments/comment');

      await assertFails(updateDoc(reference, { body: 'Edited' }));
      await assertFails(deleteDoc(reference));
    },
  );
});
