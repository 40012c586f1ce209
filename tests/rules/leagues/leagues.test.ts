import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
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

beforeEach(() =>
  writeDocuments({
    'leagues/city': {
      ownerId: 'organiser',
      memberIds: ['organiser', 'home', 'away'],
      inviteCode: 'ACDE3467',
      kind: 'local',
    },
    'leagues/city/members/organiser': { role: 'owner' },
    'leagues/city/members/home': { role: 'member', record: { points: 0 } },
    'leagues/city/members/away': { role: 'member' },
    'leagues/city/fixtures/first': { playerIds: ['home', 'away'], status: 'reported' },
    'leagues/world/members/home': { rating: 1000 },
    'leagues/world/members/organiser': { rating: 1000 },
    'leagues/world/fixtures/duel': { playerIds: ['home', 'away'], status: 'scheduled' },
    'leagueRequests/invitation': { userIds: ['organiser', 'invitee'] },
    'retainedRatings/away': { rating: 900 },
  }),
);

describe('reading', () => {
  test.each([
    ['home', 'leagues/city'],
    ['home', 'leagues/city/members/away'],
    ['organiser', 'leagues/city/fixtures/first'],
    ['outsider', 'leagues/world/members/home'],
    ['away', 'leagues/world/fixtures/duel'],
    ['invitee', 'leagueRequests/invitation'],
  ])('%s may read %s', async (userId, path) => {
    await assertSucceeds(getDoc(doc(getClient(userId), path)));
  });

  test.each([
    ['outsider', 'leagues/city'],
    ['invitee', 'leagues/city'],
    ['outsider', 'leagues/city/members/home'],
    ['outsider', 'leagues/city/fixtures/first'],
    ['organiser', 'leagues/world/fixtures/duel'],
    ['home', 'leagueRequests/invitation'],
    ['away', 'retainedRatings/away'],
    [null, 'leagues/city'],
    [null, 'leagues/world/members/home'],
  ])('%s may not read %s', async (userId, path) => {
    await assertFails(getDoc(doc(getClient(userId), path)));
  });

  test('a user may list their own leagues', async () => {
    await assertSucceeds(
      getDocs(
        query(
          collection(getClient('home'), 'leagues'),
          where('memberIds', 'array-contains', 'home'),
        ),
      ),
    );
  });

  test('a user may not look a league up by its code', async () => {
    await assertFails(
      getDocs(
        query(collection(getClient('outsider'), 'leagues'), where('inviteCode', '==', 'ACDE3467')),
      ),
    );
  });

  test('a user may list their own fixtures across leagues', async () => {
    await assertSucceeds(
      getDocs(
        query(
          collectionGroup(getClient('home'), 'fixtures'),
          where('playerIds', 'array-contains', 'home'),
        ),
      ),
    );
  });

  test("a user may not list another player's fixtures", async () => {
    await assertFails(
      getDocs(
        query(
          collectionGroup(getClient('outsider'), 'fixtures'),
          where('playerIds', 'array-contains', 'home'),
        ),
      ),
    );
  });
});

describe('writing', () => {
  test.each([
    ['home', 'leagues/city/members/home', { role: 'owner' }],
    ['home', 'leagues/city/members/home', { 'record.points': 99 }],
    ['home', 'leagues/world/members/home', { rating: 3000 }],
    ['home', 'leagues/city', { ownerId: 'home' }],
    ['home', 'leagues/city/fixtures/first', { status: 'confirmed' }],
    ['organiser', 'leagues/city/fixtures/first', { status: 'confirmed' }],
    ['organiser', 'leagues/city', { pointsWin: 9 }],
  ])('%s may not update %s with %j', async (userId, path, fields) => {
    await assertFails(updateDoc(doc(getClient(userId), path), fields));
  });

  test.each([
    ['leagues/new', { ownerId: 'outsider', memberIds: ['outsider'] }],
    ['leagues/city/members/outsider', { role: 'member' }],
    ['leagues/world/members/outsider', { rating: 1000 }],
    ['leagues/world/fixtures/new', { playerIds: ['outsider', 'home'] }],
    ['leagueRequests/new', { userIds: ['organiser', 'outsider'] }],
    ['retainedRatings/outsider', { rating: 3000 }],
  ])('a user may not create %s', async (path, fields) => {
    await assertFails(setDoc(doc(getClient('outsider'), path), fields));
  });

  test.each([
    'leagues/city',
    'leagues/city/members/home',
    'leagues/city/fixtures/first',
    'leagueRequests/invitation',
  ])('the organiser may not delete %s', async (path) => {
    await assertFails(deleteDoc(doc(getClient('organiser'), path)));
  });
});
