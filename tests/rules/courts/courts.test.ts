import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { setUpRulesTests } from '../../support/rules';

const { getClient, writeDocuments } = setUpRulesTests();
const FIELDS = { name: 'Harbour Hall', surface: 'indoor', lat: 53.5, lon: 10 };
const COURT = { ...FIELDS, geohash: 'u1x0etk7x5', createdBy: 'owner' };
const SAVED_PATH = 'profiles/owner/savedCourts/hall';
const INVALID_FIELDS = [
  { name: '' },
  { name: '   ' },
  { name: 'x'.repeat(41) },
  { name: 7 },
  { surface: 'ice' },
  { lat: 90.1 },
  { lat: NaN },
  { lon: -180.1 },
  { lon: '10' },
  { isVerified: true },
];

beforeEach(() =>
  writeDocuments({
    'publicProfiles/owner': { username: 'owner' },
    'publicProfiles/stranger': { username: 'stranger' },
    'courts/hall': COURT,
    [SAVED_PATH]: FIELDS,
  }),
);

describe('courts', () => {
  test('lets a signed-in user query by geohash', async () => {
    await assertSucceeds(
      getDocs(query(collection(getClient('stranger'), 'courts'), orderBy('geohash'))),
    );
  });

  test('refuses a signed-out read', async () => {
    await assertFails(getDoc(doc(getClient(null), 'courts/hall')));
  });

  test('lets a user add a court as its creator', async () => {
    await assertSucceeds(setDoc(doc(getClient('owner'), 'courts/new'), COURT));
  });

  test('refuses a court from an account without a profile', async () => {
    await assertFails(
      setDoc(doc(getClient('no-profile'), 'courts/new'), { ...COURT, createdBy: 'no-profile' }),
    );
  });

  test.each(['stranger', null])(
    'refuses a court that %s adds in another user’s name',
    async (userId) => {
      await assertFails(setDoc(doc(getClient(userId), 'courts/new'), COURT));
    },
  );

  test.each([...INVALID_FIELDS, { geohash: 'u1x' }, { geohash: 'aaaaaaaaaa' }])(
    'refuses a court with %p',
    async (overrides) => {
      await assertFails(setDoc(doc(getClient('owner'), 'courts/new'), { ...COURT, ...overrides }));
    },
  );

  test.each(['owner', 'stranger'])('refuses an update by %s', async (userId) => {
    await assertFails(
      updateDoc(doc(getClient(userId), 'courts/hall'), { name: 'Renamed', createdBy: userId }),
    );
  });

  test('lets the creator delete a court', async () => {
    await assertSucceeds(deleteDoc(doc(getClient('owner'), 'courts/hall')));
  });

  test.each(['stranger', null])('refuses a deletion by %s', async (userId) => {
    await assertFails(deleteDoc(doc(getClient(userId), 'courts/hall')));
  });
});

describe('savedCourts', () => {
  test('lets the owner read, write and delete', async () => {
    const reference = doc(getClient('owner'), SAVED_PATH);

    await assertSucceeds(getDoc(reference));
    await assertSucceeds(setDoc(reference, FIELDS));
    await assertSucceeds(deleteDoc(reference));
  });

  test('refuses a save by an account without a profile', async () => {
    await assertFails(
      setDoc(doc(getClient('no-profile'), 'profiles/no-profile/savedCourts/hall'), FIELDS),
    );
  });

  test.each(['stranger', null])('refuses every access by %s', async (userId) => {
    const reference = doc(getClient(userId), SAVED_PATH);

    await assertFails(getDoc(reference));
    await assertFails(setDoc(reference, FIELDS));
    await assertFails(deleteDoc(reference));
  });

  test.each([...INVALID_FIELDS, { createdBy: 'stranger' }])(
    'refuses a saved court with %p',
    async (overrides) => {
      await assertFails(setDoc(doc(getClient('owner'), SAVED_PATH), { ...FIELDS, ...overrides }));
    },
  );
});
