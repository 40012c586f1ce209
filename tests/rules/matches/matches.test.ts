import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import type { Visibility } from '../../../models/matches';
import { createLogAtScore } from '../../../models/scoring/testing';
import { buildSharedMatch } from '../../../models/sync/testing';
import { setUpRulesTests } from '../../support/rules';

const { getClient, writeDocuments } = setUpRulesTests();

const MATCH_PATH = 'matches/match-1';
const RALLY_PATH = `${MATCH_PATH}/rallies/1`;
const NOTES_PATH = 'profiles/owner/matchNotes/match-1';
const TOMBSTONE_PATH = 'matchTombstones/deleted';
const OTHER_USERS = ['co-scorer', 'viewer', 'follower', 'stranger', null];
const ALL_USERS = ['owner', ...OTHER_USERS];
const FIVE_MINUTES_MS = 5 * 60_000;

function writeMatch(visibility: Visibility) {
  return writeDocuments({
    [MATCH_PATH]: buildSharedMatch({ visibility }),
    [RALLY_PATH]: { seq: 1, winner: 'A' },
    [NOTES_PATH]: { notes: 'Private', updatedAt: 1 },
    [TOMBSTONE_PATH]: { ownerId: 'owner', leagueFixture: null, updatedAt: 1 },
    'follows/follower_owner': { followerId: 'follower', followeeId: 'owner' },
  });
}

const getReference = (userId: string | null, path: string) => doc(getClient(userId), path);
const assertOutcome = (isAllowed: boolean, operation: Promise<unknown>) =>
  isAllowed ? assertSucceeds(operation) : assertFails(operation);

describe.each<[Visibility, (string | null)[]]>([
  ['private', ['owner', 'co-scorer', 'viewer']],
  ['followers', ['owner', 'co-scorer', 'viewer', 'follower']],
  ['public', ['owner', 'co-scorer', 'viewer', 'follower', 'stranger']],
])('a match with visibility %s', (visibility, readers) => {
  const cases = ALL_USERS.map((userId) => [userId, readers.includes(userId)] as const);
  beforeEach(() => writeMatch(visibility));

  test.each(cases)('is readable by %s: %s', async (userId, isAllowed) => {
    await assertOutcome(isAllowed, getDoc(getReference(userId, MATCH_PATH)));
  });

  test.each(cases)('has rallies readable by %s: %s', async (userId, isAllowed) => {
    await assertOutcome(isAllowed, getDocs(collection(getClient(userId), MATCH_PATH, 'rallies')));
  });
});

describe('a public match', () => {
  beforeEach(() => writeMatch('public'));

  describe('in a query', () => {
    const listAs = (userId: string, filter: ReturnType<typeof where>) =>
      getDocs(query(collection(getClient(userId), 'matches'), filter));

    test('is listed for its owner', () =>
      assertSucceeds(listAs('owner', where('ownerId', '==', 'owner'))));

    test('is listed for a participant', () =>
      assertSucceeds(listAs('viewer', where('participantIds', 'array-contains', 'viewer'))));

    test.each([
      ['ownerId', where('ownerId', '==', 'owner')],
      ['participantIds', where('participantIds', 'array-contains', 'viewer')],
      ['visibility', where('visibility', '==', 'public')],
    ])('is not listed for a stranger by %s', (_field, filter) =>
      assertFails(listAs('stranger', filter)),
    );
  });

  describe('in a write', () => {
    const updateAs = (userId: string | null, fields: object) =>
      updateDoc(getReference(userId, MATCH_PATH), { updatedAt: Date.now(), ...fields });

    test('takes every detail from its owner', async () => {
      const details = {
        teamAName: 'ş'.repeat(40),
        teamBName: 'B',
        opponent: 'B',
        venueCourtId: 'court-1',
        venueText: 'Hall',
        visibility: 'followers',
      };

      await assertSucceeds(updateAs('owner', details));
    });

    test.each(OTHER_USERS)('takes no detail from %s', (userId) =>
      assertFails(updateAs(userId, { opponent: 'Old Town' })),
    );

    test.each([
      { log: createLogAtScore(25, 0) },
      { sets: [] },
      { winner: 'A' },
      { status: 'finished' },
      { version: 1 },
      { controllerDeviceId: 'other' },
      { controllerUserId: 'viewer' },
      { lastCommandIds: { phone: 'command' } },
      { ownerId: 'viewer' },
      { coScorerIds: ['viewer'] },
      { participantIds: [] },
      { recipientIds: ['viewer'] },
      { leagueFixture: { leagueId: 'league', fixtureId: 'fixture' } },
      { likeCount: 9 },
      { origin: 'league' },
      { notes: 'On the match' },
    ])("refuses the owner's write of %j", (fields) => assertFails(updateAs('owner', fields)));

    test.each([
      ['a blank name', { opponent: ' ' }],
      ['a name of Unicode spaces', { opponent: '\u00a0\ufeff\u2003' }],
      ['a name of 41 characters', { teamAName: 'x'.repeat(41) }],
      ['a removed name', { teamBName: deleteField() }],
      ['a venue that is a number', { venueText: 7 }],
      ['a court id with a slash', { venueCourtId: 'a/b' }],
      ['an unknown visibility', { visibility: 'friends' }],
      ['an updatedAt five minutes behind', { updatedAt: Date.now() - FIVE_MINUTES_MS }],
      ['an updatedAt an hour ahead', { updatedAt: Date.now() + 12 * FIVE_MINUTES_MS }],
    ])('refuses %s', (_description, fields) => assertFails(updateAs('owner', fields)));

    test.each(ALL_USERS)('cannot be created by %s', (userId) =>
      assertFails(
        setDoc(
          getReference(userId, 'matches/new'),
          buildSharedMatch({ id: 'new', ownerId: userId ?? 'owner' }),
        ),
      ),
    );

    test.each(ALL_USERS)('cannot be deleted by %s', (userId) =>
      assertFails(deleteDoc(getReference(userId, MATCH_PATH))),
    );

    test.each(ALL_USERS)('takes no rally from %s', (userId) =>
      assertFails(setDoc(getReference(userId, `${MATCH_PATH}/rallies/2`), { seq: 2, winner: 'A' })),
    );

    test.each(ALL_USERS)('loses no rally to %s', (userId) =>
      assertFails(deleteDoc(getReference(userId, RALLY_PATH))),
    );
  });

  describe('has notes, which', () => {
    const writeAs = (userId: string | null, fields: object, path = NOTES_PATH) =>
      setDoc(getReference(userId, path), { updatedAt: Date.now(), ...fields }, { merge: true });

    test('the owner reads', () =>
      assertSucceeds(getDocs(collection(getClient('owner'), 'profiles/owner/matchNotes'))));

    test('the owner writes up to the limit', () =>
      assertSucceeds(writeAs('owner', { notes: 'x'.repeat(2000), goals: '' })));

    test.each(OTHER_USERS)('%s cannot read', (userId) =>
      assertFails(getDoc(getReference(userId, NOTES_PATH))),
    );

    test.each(OTHER_USERS)('%s cannot write', (userId) =>
      assertFails(writeAs(userId, { notes: 'Mine' })),
    );

    test.each([{ notes: 'x'.repeat(2001) }, { goals: 7 }, { rating: 5 }, { updatedAt: 2 }])(
      'refuse invalid fields (%#)',
      (fields) => assertFails(writeAs('owner', fields)),
    );

    test("cannot be kept on another user's match", () =>
      assertFails(writeAs('viewer', { notes: 'Mine' }, 'profiles/viewer/matchNotes/match-1')));

    test('cannot outlive the match', () =>
      assertFails(writeAs('owner', { notes: 'Late' }, 'profiles/owner/matchNotes/deleted')));
  });
});

describe('a tombstone', () => {
  beforeEach(() => writeMatch('public'));

  test('is listed for its owner', () =>
    assertSucceeds(
      getDocs(
        query(collection(getClient('owner'), 'matchTombstones'), where('ownerId', '==', 'owner')),
      ),
    ));

  test.each(OTHER_USERS)('is not readable by %s', (userId) =>
    assertFails(getDoc(getReference(userId, TOMBSTONE_PATH))),
  );

  test.each(ALL_USERS)('cannot be created by %s', (userId) =>
    assertFails(
      setDoc(getReference(userId, 'matchTombstones/match-1'), {
        ownerId: userId,
        leagueFixture: null,
        updatedAt: Date.now(),
      }),
    ),
  );

  test.each(ALL_USERS)('cannot be deleted by %s', (userId) =>
    assertFails(deleteDoc(getReference(userId, TOMBSTONE_PATH))),
  );
});
