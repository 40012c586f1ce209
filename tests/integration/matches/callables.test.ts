import { randomUUID } from 'node:crypto';
import type { Backend } from '../../../app/api/backend';
import { callFunction } from '../../../app/api/callFunction';
import { firestore } from '../../../functions/src/firebase';
import {
  getMatchReference,
  getNotesCollection,
  getProfileReference,
  getTombstoneReference,
  readMatch,
} from '../../../functions/src/matches/matchDocuments';
import { deleteMatchesData, exportMatchesData } from '../../../functions/src/matches/userData';
import { SAMPLE_SETUP } from '../../../models/matches/testing';
import { createCommand } from '../../../models/scoring/testing';
import {
  deleteMatchCallable,
  MAX_COMMANDS_PER_REQUEST,
  syncMatchCallable,
  takeOverCallable,
  type SyncRequest,
} from '../../../models/sync';
import { createRallyCommands } from '../../../models/sync/testing';
import { createTestBackend } from '../../support/backend';
import { addParticipant, readRallies, readServerWinners } from '../../support/matchPhone';
import { createTestUser, type TestUser } from '../../support/users';

let owner: TestUser;
let other: TestUser;
let matchId: string;

function sync(backend: Backend, request: Partial<SyncRequest> = {}) {
  return callFunction(backend, syncMatchCallable, {
    matchId,
    deviceId: 'owner-phone',
    baseVersion: 0,
    commands: createRallyCommands('A'),
    ...request,
  });
}

const createMatch = (backend: Backend, id = matchId) =>
  sync(backend, { matchId: id, setup: SAMPLE_SETUP, commands: [] });
const takeOver = (backend: Backend) =>
  callFunction(backend, takeOverCallable, { matchId, deviceId: 'other-phone', baseVersion: 0 });
const deleteMatch = (backend: Backend) => callFunction(backend, deleteMatchCallable, { matchId });
const readMatchesStarted = async ({ userId }: TestUser) =>
  (await getProfileReference(userId).get()).get('matchesStarted');

beforeAll(async () => {
  [owner, other] = await Promise.all([
    createTestUser({ hasPass: true }),
    createTestUser({ hasPass: true }),
  ]);
});
beforeEach(() => {
  matchId = randomUUID();
});

describe('an existing match', () => {
  beforeEach(() => createMatch(owner.backend));

  async function expectRefusal(sendRequest: () => Promise<unknown>, reason: string) {
    const matchBefore = await readMatch(matchId);
    await expect(sendRequest()).rejects.toMatchObject({ reason });
    expect([await readMatch(matchId), await readRallies(matchId)]).toEqual([matchBefore, []]);
  }

  test("gets a rally document with the command's id, device and time", async () => {
    const command = createCommand(
      { type: 'addRally', winner: 'B' },
      { deviceId: 'watch', createdAt: 1234 },
    );

    await sync(owner.backend, { commands: [command] });

    expect(await readRallies(matchId)).toEqual([
      {
        id: command.id,
        matchId,
        setIndex: 1,
        seq: 1,
        winner: 'B',
        servingTeam: 'A',
        serverSlot: 1,
        createdAt: 1234,
        deviceId: 'watch',
      },
    ]);
  });

  test('answers a wrong baseVersion with its own score', async () => {
    await sync(owner.backend);

    expect(await sync(owner.backend)).toMatchObject({
      outcome: 'conflict',
      version: 1,
      log: { rallyWinners: 'A' },
      serverTime: expect.any(Number),
    });
  });

  test.each([
    ['syncMatch', sync],
    ['takeOver', takeOver],
    ['deleteMatch', deleteMatch],
  ])('refuses %s from a signed-out client', (_name, call) =>
    expectRefusal(() => call(createTestBackend()), 'signed-out'),
  );

  test.each([
    ['syncMatch', sync, 'not-participant'],
    ['syncMatch with a setup', createMatch, 'not-participant'],
    ['takeOver', takeOver, 'not-participant'],
    ['deleteMatch', deleteMatch, 'not-match-owner'],
  ])('refuses %s from a stranger', (_name, call, reason) =>
    expectRefusal(() => call(other.backend), reason),
  );

  test("refuses a viewer who sends the controller's device id", async () => {
    await addParticipant(matchId, other.userId, 'viewer');

    await expectRefusal(() => sync(other.backend), 'not-scorer');
  });

  test("refuses a viewer's takeover", async () => {
    await addParticipant(matchId, other.userId, 'viewer');

    await expectRefusal(() => takeOver(other.backend), 'not-scorer');
  });

  test("refuses a co-scorer's deletion", async () => {
    await addParticipant(matchId, other.userId, 'coScorer');

    await expectRefusal(() => deleteMatch(other.backend), 'not-match-owner');
  });

  test.each<[string, object]>([
    ['a match id with a slash', { matchId: 'a/b' }],
    ['a negative baseVersion', { baseVersion: -1 }],
    ['an unknown command', { commands: [{ ...createRallyCommands('A')[0], type: 'setScore' }] }],
    ['a name of 41 characters', { setup: { ...SAMPLE_SETUP, opponent: 'x'.repeat(41) } }],
    [
      'too many commands',
      { commands: createRallyCommands('A'.repeat(MAX_COMMANDS_PER_REQUEST + 1)) },
    ],
  ])('refuses syncMatch with %s', (_description, request) =>
    expectRefusal(() => sync(owner.backend, request), 'invalid-input'),
  );

  test.each([takeOverCallable, deleteMatchCallable])(
    'refuses $name with a malformed match id',
    (callable) =>
      expectRefusal(
        () =>
          callFunction(owner.backend, callable as typeof deleteMatchCallable, {
            matchId: '../profiles',
          }),
        'invalid-input',
      ),
  );

  test('refuses the rally past the limit of 1,000', () =>
    expectRefusal(
      () => sync(owner.backend, { commands: createRallyCommands(`${'AB'.repeat(500)}A`) }),
      'invalid-command',
    ));

  test('takes 1,000 rallies in one request', async () => {
    await sync(owner.backend, { commands: createRallyCommands('AB'.repeat(500)) });

    expect(await readServerWinners(matchId)).toHaveLength(1000);
  });

  test('is deleted with its notes and subcollections', async () => {
    await sync(owner.backend);
    const notes = getNotesCollection(owner.userId).doc(matchId);
    await notes.set({ notes: 'Private', updatedAt: 1 });

    await deleteMatch(owner.backend);

    const [match, notesSnapshot] = await firestore.getAll(getMatchReference(matchId), notes);
    expect([
      match?.exists,
      notesSnapshot?.exists,
      await getMatchReference(matchId).listCollections(),
    ]).toEqual([false, false, []]);
  });

  test('has an interrupted clean-up completed by a repeated deletion', async () => {
    await deleteMatch(owner.backend);
    await getMatchReference(matchId).collection('rallies').doc('1').set({ seq: 1 });

    await deleteMatch(owner.backend);

    expect(await getMatchReference(matchId).listCollections()).toEqual([]);
  });

  test('cannot be created again after its deletion', async () => {
    await deleteMatch(owner.backend);

    await expectRefusal(() => createMatch(owner.backend), 'match-deleted');
  });
});

describe('the free limit', () => {
  test('counts a repeated creation once', async () => {
    const user = await createTestUser();

    await createMatch(user.backend);
    await createMatch(user.backend);

    expect(await readMatchesStarted(user)).toBe(1);
  });

  test('admits two of three matches created at once', async () => {
    const user = await createTestUser();

    const results = await Promise.allSettled(
      [1, 2, 3].map(() => createMatch(user.backend, randomUUID())),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { reason: 'free-limit' } },
    ]);
  });

  test('applies once the pass has expired', async () => {
    const user = await createTestUser({ matchesStarted: 2 });
    await firestore
      .doc(`entitlements/${user.userId}`)
      .set({ product: 'monthly', expiresAt: Date.now() - 1, sourceTransactionId: 'expired' });

    await expect(createMatch(user.backend)).rejects.toMatchObject({ reason: 'free-limit' });
    expect(await readMatch(matchId)).toBeNull();
  });

  test('lets the last free match be scored', async () => {
    const user = await createTestUser({ matchesStarted: 1 });
    await createMatch(user.backend);

    expect((await sync(user.backend)).outcome).toBe('applied');
  });

  test('gives nothing back for a deleted match', async () => {
    const user = await createTestUser();
    await createMatch(user.backend);

    await deleteMatch(user.backend);

    expect(await readMatchesStarted(user)).toBe(1);
  });

  test('counts a match that is deleted before its upload once', async () => {
    const user = await createTestUser();

    await deleteMatch(user.backend);
    await deleteMatch(user.backend);

    expect(await readMatchesStarted(user)).toBe(1);
  });
});

describe("a user's data", () => {
  test('is exported with notes and without the ids of others', async () => {
    const user = await createTestUser();
    await createMatch(user.backend);
    await addParticipant(matchId, other.userId, 'coScorer');
    await getNotesCollection(user.userId).doc(matchId).set({ goals: 'Serve deep', updatedAt: 1 });

    const data = await exportMatchesData(user.userId);

    expect(data).toMatchObject({ matches: [{ id: matchId, notes: '', goals: 'Serve deep' }] });
    expect(JSON.stringify(data)).not.toContain(other.userId);
  });

  test('is deleted with its rallies and tombstones', async () => {
    const user = await createTestUser();
    const keptMatchId = randomUUID();
    await sync(user.backend, { matchId: keptMatchId, setup: SAMPLE_SETUP });
    await deleteMatch(user.backend);

    await deleteMatchesData(user.userId);

    expect([
      await readServerWinners(keptMatchId),
      (await getTombstoneReference(matchId).get()).exists,
    ]).toEqual([undefined, false]);
  });
});
