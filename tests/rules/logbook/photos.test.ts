import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';

import {
  MAX_IMAGE_LENGTH,
  MAX_THUMBNAIL_LENGTH,
  type PhotoDocument,
} from '../../../models/logbook/photos';
import type { Visibility } from '../../../models/matches';
import { buildMatchDocument } from '../../../models/matches/testing';
import { setUpRulesTests } from '../../support/rules';

const { getClient, writeDocuments } = setUpRulesTests();

const PHOTO: PhotoDocument = {
  id: 'photo',
  matchId: 'match',
  ownerId: 'owner',
  storageKey: 'match/photo',
  width: 640,
  height: 480,
  createdAt: 1,
  thumbnail: 'AAAA',
};
const IMAGE = { id: 'photo', image: 'AAAA' };

function writeMatchWithPhoto(visibility: Visibility) {
  return writeDocuments({
    'matches/match': buildMatchDocument({
      id: 'match',
      ownerId: 'owner',
      visibility,
      participantIds: ['participant'],
      coScorerIds: ['participant'],
    }),
    'matches/match/photos/0': PHOTO,
    'matches/match/photoImages/0': IMAGE,
    'follows/follower_owner': { followerId: 'follower', followeeId: 'owner' },
  });
}

function createPhotoAs(userId: string | null, { slot = '1', photo = {}, image = {} } = {}) {
  const client = getClient(userId);
  return writeBatch(client)
    .set(doc(client, 'matches/match/photos', slot), { ...PHOTO, ...photo })
    .set(doc(client, 'matches/match/photoImages', slot), { ...IMAGE, ...image })
    .commit();
}

describe.each(['photos', 'photoImages'])('%s', (collectionName) => {
  const listAs = (userId: string | null) =>
    getDocs(collection(getClient(userId), 'matches/match', collectionName));
  const getSlotAs = (userId: string) =>
    doc(getClient(userId), 'matches/match', collectionName, '0');

  test.each([
    ['private', 'owner'],
    ['followers', 'follower'],
    ['public', 'stranger'],
  ] as const)('of a %s match are readable by %s', async (visibility, userId) => {
    await writeMatchWithPhoto(visibility);

    await assertSucceeds(listAs(userId));
  });

  test.each([
    ['private', 'follower'],
    ['private', 'participant'],
    ['followers', 'stranger'],
    ['public', null],
  ] as const)('of a %s match are not readable by %s', async (visibility, userId) => {
    await writeMatchWithPhoto(visibility);

    await assertFails(listAs(userId));
  });

  test('can be deleted by the owner', async () => {
    await writeMatchWithPhoto('private');

    await assertSucceeds(deleteDoc(getSlotAs('owner')));
  });

  test('cannot be deleted by a co-scorer', async () => {
    await writeMatchWithPhoto('public');

    await assertFails(deleteDoc(getSlotAs('participant')));
  });

  test('cannot be changed', async () => {
    await writeMatchWithPhoto('private');

    await assertFails(updateDoc(getSlotAs('owner'), { id: 'other' }));
  });
});

describe('creating a photo', () => {
  beforeEach(() => writeMatchWithPhoto('public'));

  test('is allowed for the owner in the last slot at the maximum size', async () => {
    const photo = { thumbnail: 'A'.repeat(MAX_THUMBNAIL_LENGTH) };
    const image = { image: 'A'.repeat(MAX_IMAGE_LENGTH) };

    await assertSucceeds(createPhotoAs('owner', { slot: '9', photo, image }));
  });

  test.each(['participant', 'stranger', null])('is refused for %s', async (userId) => {
    await assertFails(createPhotoAs(userId, { photo: { ownerId: userId } }));
  });

  test.each([
    ['an eleventh slot', { slot: '10' }],
    ['an occupied slot', { slot: '0' }],
    ['an unknown field', { photo: { latitude: 52.5 } }],
    ["another user's ownerId", { photo: { ownerId: 'stranger' } }],
    ["another match's storage key", { photo: { storageKey: 'other/photo' } }],
    ['a width of 0', { photo: { width: 0 } }],
    ['an oversized thumbnail', { photo: { thumbnail: 'A'.repeat(MAX_THUMBNAIL_LENGTH + 1) } }],
    ['an oversized image', { image: { image: 'A'.repeat(MAX_IMAGE_LENGTH + 1) } }],
    ["another photo's image", { image: { id: 'other' } }],
  ])('is refused with %s', async (_description, options) => {
    await assertFails(createPhotoAs('owner', options));
  });

  test('is refused for an image without a photo', async () => {
    await assertFails(setDoc(doc(getClient('owner'), 'matches/match/photoImages/1'), IMAGE));
  });

  test('is refused once the match is deleted', async () => {
    const photo = { ...PHOTO, matchId: 'deleted', storageKey: 'deleted/photo' };

    await assertFails(setDoc(doc(getClient('owner'), 'matches/deleted/photos/0'), photo));
  });
});

describe("listing a user's photos across matches", () => {
  beforeEach(() => writeMatchWithPhoto('public'));

  const listAs = (userId: string) =>
    getDocs(query(collectionGroup(getClient(userId), 'photos'), where('ownerId', '==', 'owner')));

  test('is allowed for that user', async () => {
    await assertSucceeds(listAs('owner'));
  });

  test('is refused for anyone else', async () => {
    await assertFails(listAs('follower'));
  });
});
