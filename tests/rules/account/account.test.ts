import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { LANGUAGES } from '../../../models/language';
import { setUpRulesTests } from '../../support/rules';

const { getClient, writeDocuments } = setUpRulesTests();

const DOCUMENTS = {
  'profiles/owner': { username: 'owner', locale: 'en', matchesStarted: 2, createdAt: 1 },
  'publicProfiles/owner': { username: 'owner', displayName: 'Harbour VC' },
  'entitlements/owner': { product: 'monthly', expiresAt: 1, sourceTransactionId: '1' },
  'usernames/@owner': { userId: 'owner' },
  'signInCodes/hash': { attemptCount: 1 },
  'purchases/1': { userId: 'owner' },
  'rateLimits/action_hash': { count: 1 },
};
const SERVER_ONLY_PATHS = [
  'usernames/@owner',
  'signInCodes/hash',
  'purchases/1',
  'rateLimits/action_hash',
];

beforeEach(() => writeDocuments(DOCUMENTS));

describe('reading', () => {
  test.each([
    ['owner', 'profiles/owner'],
    ['owner', 'entitlements/owner'],
    ['stranger', 'publicProfiles/owner'],
  ])('lets %s read %s', (userId, path) => assertSucceeds(getDoc(doc(getClient(userId), path))));

  test.each([
    ['stranger', 'profiles/owner'],
    ['stranger', 'entitlements/owner'],
    [null, 'profiles/owner'],
    [null, 'entitlements/owner'],
    [null, 'publicProfiles/owner'],
    ...SERVER_ONLY_PATHS.map((path) => ['owner', path] as const),
  ])('refuses %s reading %s', (userId, path) => assertFails(getDoc(doc(getClient(userId), path))));

  test('allows a search of 50 public profiles', () =>
    assertSucceeds(getDocs(query(collection(getClient('stranger'), 'publicProfiles'), limit(50)))));

  test.each(['publicProfiles', 'profiles', 'entitlements', 'usernames'])(
    'refuses listing all of %s',
    (name) => assertFails(getDocs(collection(getClient('owner'), name))),
  );
});

describe('writing', () => {
  test.each(LANGUAGES)('lets the owner set locale=%s', (locale) =>
    assertSucceeds(updateDoc(doc(getClient('owner'), 'profiles/owner'), { locale })),
  );

  test('lets the owner set a display name of 40 characters', () =>
    assertSucceeds(
      updateDoc(doc(getClient('owner'), 'publicProfiles/owner'), { displayName: 'ü'.repeat(40) }),
    ));

  test.each([
    ['profiles/owner', { matchesStarted: 0 }],
    ['profiles/owner', { username: 'other' }],
    ['profiles/owner', { passActive: true }],
    ['profiles/owner', { locale: 'xx' }],
    ['publicProfiles/owner', { username: 'other' }],
    ['publicProfiles/owner', { displayName: '  ' }],
    ['publicProfiles/owner', { displayName: 'a'.repeat(41) }],
    ['publicProfiles/owner', { displayName: 7 }],
    ['entitlements/owner', { expiresAt: null }],
    ...SERVER_ONLY_PATHS.map((path) => [path, { count: 0 }] as const),
  ])('refuses the owner updating %s with %j', (path, changes) =>
    assertFails(updateDoc(doc(getClient('owner'), path), changes)),
  );

  describe.each(['stranger', null])('as %s', (userId) => {
    test.each([
      ['profiles/owner', { locale: 'de' }],
      ['publicProfiles/owner', { displayName: 'Other' }],
    ])('refuses updating %s', (path, changes) =>
      assertFails(updateDoc(doc(getClient(userId), path), changes)),
    );
  });

  test.each(Object.entries(DOCUMENTS))('refuses creating a document like %s', (path, data) =>
    assertFails(setDoc(doc(getClient('stranger'), path.replace(/\/.*/, '/stranger')), data)),
  );

  test.each(Object.keys(DOCUMENTS))('refuses the owner deleting %s', (path) =>
    assertFails(deleteDoc(doc(getClient('owner'), path))),
  );
});
