import { firestore } from '../../../functions/src/firebase';
import { getMatchReference, readMatch } from '../../../functions/src/matches/matchDocuments';
import { linkMatchToFixtureCallable } from '../../../models/leagues';
import { parseSets } from '../../../models/leagues/testing';
import { createMatchScore, matchDocumentSchema } from '../../../models/matches';
import { computeRallyStats } from '../../../models/scoring';
import {
  createLogWithSets,
  createRallyInputs,
  type SetPoints,
} from '../../../models/scoring/testing';
import { deleteMatchCallable } from '../../../models/sync';
import {
  answerResult,
  callAs,
  getFixture,
  listNotificationTypes,
  scoreMatch,
  writeFixtureLeague,
} from '../../support/leagues';
import { createTestUser, type TestUser } from '../../support/users';

const WIN: SetPoints[] = [
  [25, 3],
  [25, 4],
];

let home: TestUser, away: TestUser, outsider: TestUser;

beforeAll(async () => {
  [home, away, outsider] = await Promise.all(
    [1, 2, 3].map(() => createTestUser({ hasPass: true })),
  );
});

async function listLeagueCopies({ userId }: TestUser, leagueId: string) {
  const { docs } = await firestore
    .collection('matches')
    .where('ownerId', '==', userId)
    .where('origin', '==', 'league')
    .where('leagueFixture.leagueId', '==', leagueId)
    .get();
  return docs.map((snapshot) => matchDocumentSchema.parse(snapshot.data()));
}

describe('a linked match', () => {
  test('reports nothing until it finishes', async () => {
    const { key } = await writeFixtureLeague(home, away);

    await scoreMatch(home, key, [
      [25, 3],
      [24, 4],
    ]);

    expect((await getFixture(key))!.status).toBe('scheduled');
  });

  test.each([
    { side: 'home', expected: '25-3 25-4' },
    { side: 'away', expected: '3-25 4-25' },
  ])('scored by the $side team reports $expected', async ({ side, expected }) => {
    const { key } = await writeFixtureLeague(home, away);

    const { matchId } = await scoreMatch(side === 'home' ? home : away, key, WIN);

    expect(await getFixture(key)).toMatchObject({
      status: 'reported',
      matchId,
      result: { source: 'match', reporterSide: side, sets: parseSets(expected) },
    });
  });

  test('does not replace the result of the match that finished first', async () => {
    const { key } = await writeFixtureLeague(home, away);
    const first = await scoreMatch(home, key, WIN);

    await scoreMatch(away, key, WIN);

    expect((await getFixture(key))!.matchId).toBe(first.matchId);
  });

  test.each([
    { name: 'an outsider', getScorer: () => outsider, format: 'bo3' },
    { name: 'another format', getScorer: () => home, format: 'bo5' },
  ] as const)('of $name is kept but unlinked', async ({ getScorer, format }) => {
    const { key } = await writeFixtureLeague(home, away, { format });

    const { matchId } = await scoreMatch(getScorer(), key, WIN);

    expect(await readMatch(matchId)).toMatchObject({ status: 'finished', leagueFixture: null });
    expect((await getFixture(key))!.status).toBe('scheduled');
  });
});

describe('a reported result', () => {
  test('is withdrawn by undoing the match point, and the opponent is told', async () => {
    const { key, leagueId } = await writeFixtureLeague(home, away);
    const { sendCommands } = await scoreMatch(home, key, WIN);

    await sendCommands([{ type: 'undoLastAction' }]);

    expect(await getFixture(key)).toMatchObject({ status: 'scheduled', result: null });
    expect(await listNotificationTypes(away, leagueId)).toEqual(['resultWithdrawn']);
  });

  test('is replaced when the match finishes again with another score', async () => {
    const { key } = await writeFixtureLeague(home, away);
    const { sendCommands } = await scoreMatch(home, key, WIN);

    await sendCommands([{ type: 'undoLastAction' }, ...createRallyInputs('BA')]);

    expect((await getFixture(key))!.result!.sets).toEqual(parseSets('25-3 25-5'));
  });

  test('is withdrawn by deleting the match', async () => {
    const { key } = await writeFixtureLeague(home, away);
    const { matchId } = await scoreMatch(home, key, WIN);

    await callAs(home, deleteMatchCallable, { matchId });

    expect((await getFixture(key))!.status).toBe('scheduled');
  });

  test('cannot be confirmed if its match changed without the fixture being updated', async () => {
    const { key } = await writeFixtureLeague(home, away);
    const { matchId } = await scoreMatch(home, key, WIN);
    await getMatchReference(matchId).update({
      ...createMatchScore(createLogWithSets([[25, 3]]), 0),
    });

    await expect(answerResult(away, key, 'confirm')).rejects.toMatchObject({
      reason: 'result-changed',
    });
    expect((await getFixture(key))!.status).toBe('scheduled');
  });

  test('is not reported again by its match after a dispute', async () => {
    const { key } = await writeFixtureLeague(home, away);
    const { sendCommands } = await scoreMatch(home, key, WIN);
    await answerResult(away, key, 'dispute');

    await sendCommands([{ type: 'undoLastAction' }, ...createRallyInputs('A')]);

    expect(await getFixture(key)).toMatchObject({ status: 'scheduled', isDisputed: true });
  });
});

describe('a confirmed result', () => {
  test('no longer changes with its match', async () => {
    const { key } = await writeFixtureLeague(home, away);
    const { matchId, sendCommands } = await scoreMatch(home, key, WIN);
    await answerResult(away, key, 'confirm');
    const confirmedFixture = await getFixture(key);

    await sendCommands([{ type: 'undoLastAction' }]);
    await callAs(home, deleteMatchCallable, { matchId });

    expect(await getFixture(key)).toEqual(confirmedFixture);
  });

  test("appears in the opponent's logbook from their side", async () => {
    const { key, leagueId } = await writeFixtureLeague(home, away);
    const { matchId } = await scoreMatch(home, key, WIN);

    await answerResult(away, key, 'confirm');

    const copies = await listLeagueCopies(away, leagueId);
    expect(copies).toMatchObject([
      {
        teamAName: away.displayName,
        opponent: home.displayName,
        winner: 'B',
        visibility: 'private',
      },
    ]);
    expect(computeRallyStats(copies[0].log, 'A')).toEqual(
      computeRallyStats((await readMatch(matchId))!.log, 'B'),
    );
  });

  test("uses none of the opponent's free matches", async () => {
    const freeUser = await createTestUser();
    const { key } = await writeFixtureLeague(home, freeUser);
    await scoreMatch(home, key, WIN);

    await answerResult(freeUser, key, 'confirm');

    expect((await firestore.doc(`profiles/${freeUser.userId}`).get()).get('matchesStarted')).toBe(
      0,
    );
  });

  test('is not copied to an opponent who scored the match too', async () => {
    const { key, leagueId } = await writeFixtureLeague(home, away);
    await scoreMatch(home, key, WIN);
    await scoreMatch(away, key, [
      [3, 25],
      [4, 25],
    ]);

    await answerResult(away, key, 'confirm');

    expect(await listLeagueCopies(away, leagueId)).toEqual([]);
  });
});

describe('linking afterwards', () => {
  test('reports a finished match', async () => {
    const { key } = await writeFixtureLeague(home, away);
    const { matchId } = await scoreMatch(away, null, WIN);

    await callAs(away, linkMatchToFixtureCallable, { ...key, matchId });

    expect(await getFixture(key)).toMatchObject({ status: 'reported', matchId });
    expect((await readMatch(matchId))!.leagueFixture).toEqual(key);
  });

  test.each([
    { name: 'an unfinished match', sets: WIN.slice(1), format: 'bo3' },
    { name: 'a match of another format', sets: WIN, format: 'bo5' },
  ] as const)('refuses $name', async ({ sets, format }) => {
    const { key } = await writeFixtureLeague(home, away, { format });
    const { matchId } = await scoreMatch(home, null, sets);

    await expect(
      callAs(home, linkMatchToFixtureCallable, { ...key, matchId }),
    ).rejects.toMatchObject({ reason: 'fixture-match-unsuitable' });
  });

  test("refuses another user's match", async () => {
    const { key } = await writeFixtureLeague(home, away);
    const { matchId } = await scoreMatch(away, null, WIN);

    await expect(
      callAs(home, linkMatchToFixtureCallable, { ...key, matchId }),
    ).rejects.toMatchObject({ reason: 'fixture-match-not-found' });
  });

  test('refuses a match that has decided another fixture', async () => {
    const [first, second] = await Promise.all([
      writeFixtureLeague(home, away),
      writeFixtureLeague(home, away),
    ]);
    const { matchId } = await scoreMatch(home, first.key, WIN);

    await expect(
      callAs(home, linkMatchToFixtureCallable, { ...second.key, matchId }),
    ).rejects.toMatchObject({ reason: 'fixture-match-in-use' });
  });
});
