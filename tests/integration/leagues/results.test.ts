import { withResult } from '../../../dev/seed/leagueWriter';
import { firestore } from '../../../functions/src/firebase';
import { confirmResultsOverdueAt } from '../../../functions/src/leagues/confirmOverdueResults';
import {
  answerFixtureResultCallable,
  CONFIRMATION_PERIOD_MS,
  EMPTY_RECORD,
  reportFixtureResultCallable,
} from '../../../models/leagues';
import {
  answerResult,
  callAs,
  getFixture,
  getMember,
  listNotificationTypes,
  reportSheet,
  writeFixtureLeague,
} from '../../support/leagues';
import { createTestUser, type TestUser } from '../../support/users';

const HOUR_MS = 60 * 60 * 1000;

let organiser: TestUser, home: TestUser, away: TestUser;

beforeAll(async () => {
  [organiser, home, away] = await Promise.all([
    createTestUser(),
    createTestUser({ matchesStarted: 2 }),
    createTestUser(),
  ]);
});

function writeScheduledFixture(format: 'bo3' | 'bo5' = 'bo3') {
  return writeFixtureLeague(home, away, { teams: [organiser, home, away], format });
}

/** The home team reported its win `ageMs` ago. */
function writeReportedFixture(ageMs = 0) {
  return writeFixtureLeague(home, away, {
    teams: [organiser, home, away],
    updateFixture: (fixture) =>
      withResult(fixture, 'reported', '25-20 25-18', { reportedAt: Date.now() - ageMs }),
  });
}

describe('a paper sheet', () => {
  test('awaits the opponent, who is notified', async () => {
    const { key, leagueId } = await writeScheduledFixture();

    await reportSheet(away, key);

    expect(await getFixture(key)).toMatchObject({
      status: 'reported',
      result: { source: 'sheet', reporterSide: 'away' },
    });
    expect(await listNotificationTypes(home, leagueId)).toEqual(['resultReported']);
  });

  test('uses no free match', async () => {
    const { key } = await writeScheduledFixture();

    await reportSheet(home, key);

    expect((await firestore.doc(`profiles/${home.userId}`).get()).get('matchesStarted')).toBe(2);
  });

  test.each([
    ['25-24 25-20', 'sheet-set-invalid'],
    ['25-20', 'sheet-incomplete'],
    ['25-20 25-20 15-3', 'sheet-set-surplus'],
  ])('with the sets %s is refused', async (score, reason) => {
    const { key } = await writeScheduledFixture();

    await expect(reportSheet(home, key, score)).rejects.toMatchObject({ reason });
    expect((await getFixture(key))!.status).toBe('scheduled');
  });

  test("does not replace the opponent's report", async () => {
    const { key } = await writeReportedFixture();

    await expect(reportSheet(away, key, '20-25 18-25')).rejects.toMatchObject({
      reason: 'fixture-has-result',
    });
  });

  test('can be withdrawn by its reporter', async () => {
    const { key, leagueId } = await writeScheduledFixture();
    await reportSheet(home, key);

    await answerResult(home, key, 'withdraw');

    expect(await getFixture(key)).toMatchObject({
      status: 'scheduled',
      result: null,
      isDisputed: false,
    });
    expect(await listNotificationTypes(away, leagueId)).toEqual(['resultWithdrawn']);
  });
});

test('a forfeit in best of five counts 3-0 and 75-0, and stays marked as a forfeit', async () => {
  const { key, leagueId } = await writeScheduledFixture('bo5');
  await callAs(home, reportFixtureResultCallable, {
    ...key,
    entry: { source: 'forfeit', forfeitingSide: 'away' },
  });

  await answerResult(away, key, 'confirm');

  expect(await getFixture(key)).toMatchObject({
    status: 'confirmed',
    result: { source: 'forfeit' },
  });
  expect((await getMember(leagueId, home))!.record).toMatchObject({
    setsWon: 3,
    setsLost: 0,
    ralliesWon: 75,
    ralliesLost: 0,
  });
});

describe('confirming', () => {
  test('adds the result to both teams', async () => {
    const { key, leagueId } = await writeReportedFixture();

    await answerResult(away, key, 'confirm');

    expect(await getMember(leagueId, home)).toMatchObject({
      record: { points: 3, winCount: 1 },
      winCountsByOpponent: { [away.userId]: 1 },
      rating: 1000,
    });
    expect((await getMember(leagueId, away))!.record).toEqual({
      points: 0,
      winCount: 0,
      lossCount: 1,
      setsWon: 0,
      setsLost: 2,
      ralliesWon: 38,
      ralliesLost: 50,
    });
  });

  test("follows the league's 3-2-1-0 rule", async () => {
    const { key, leagueId } = await writeFixtureLeague(home, away, { pointsSystem: 'setScore' });
    await reportSheet(home, key, '25-20 20-25 15-12');

    await answerResult(away, key, 'confirm');

    expect([await getMember(leagueId, home), await getMember(leagueId, away)]).toMatchObject([
      { record: { points: 2 } },
      { record: { points: 1 } },
    ]);
  });

  test.each(['confirm', 'dispute'] as const)('the reporter cannot %s', async (answer) => {
    const { key } = await writeReportedFixture();

    await expect(answerResult(home, key, answer)).rejects.toMatchObject({
      reason: 'result-wrong-side',
    });
  });

  test('counts a double tap once', async () => {
    const { key, leagueId } = await writeReportedFixture();

    await Promise.all([answerResult(away, key, 'confirm'), answerResult(away, key, 'confirm')]);

    expect((await getMember(leagueId, home))!.record).toMatchObject({ points: 3, winCount: 1 });
  });

  test('refuses a result that was replaced after it was shown', async () => {
    const { key } = await writeReportedFixture();
    const resultId = (await getFixture(key))!.result!.id;
    await answerResult(home, key, 'withdraw');
    await reportSheet(home, key, '25-0 25-0');

    await expect(
      callAs(away, answerFixtureResultCallable, { ...key, resultId, answer: 'confirm' }),
    ).rejects.toMatchObject({ reason: 'result-changed' });
  });
});

describe('disputing', () => {
  test('returns the fixture to scheduled, marked as disputed, and leaves the table alone', async () => {
    const { key, leagueId } = await writeReportedFixture();

    await answerResult(away, key, 'dispute');

    expect(await getFixture(key)).toMatchObject({
      status: 'scheduled',
      isDisputed: true,
      result: null,
    });
    expect((await getMember(leagueId, home))!.record).toEqual(EMPTY_RECORD);
  });

  test('notifies the organiser and the reporter', async () => {
    const { key, leagueId } = await writeReportedFixture();

    await answerResult(away, key, 'dispute');

    expect([
      await listNotificationTypes(organiser, leagueId),
      await listNotificationTypes(home, leagueId),
    ]).toEqual([['resultDisputed'], ['resultDisputed']]);
  });

  test('is refused once the result is confirmed', async () => {
    const { key } = await writeReportedFixture();
    await answerResult(away, key, 'confirm');

    await expect(answerResult(away, key, 'dispute')).rejects.toMatchObject({
      reason: 'result-changed',
    });
  });
});

describe('the scheduled function', () => {
  test.each([
    { ageMs: CONFIRMATION_PERIOD_MS, expected: 'confirmed' },
    { ageMs: CONFIRMATION_PERIOD_MS - HOUR_MS, expected: 'reported' },
  ])('leaves a result of age $ageMs ms $expected', async ({ ageMs, expected }) => {
    const { key } = await writeReportedFixture(ageMs);

    await confirmResultsOverdueAt(Date.now());

    expect((await getFixture(key))!.status).toBe(expected);
  });

  test('counts a result once when it races Confirm', async () => {
    const { key, leagueId } = await writeReportedFixture(CONFIRMATION_PERIOD_MS);

    await Promise.all([answerResult(away, key, 'confirm'), confirmResultsOverdueAt(Date.now())]);

    expect((await getMember(leagueId, home))!.record).toMatchObject({ points: 3, winCount: 1 });
  });
});

describe('the organiser', () => {
  test('settles a fixture of two other teams at once, over an open report', async () => {
    const { key, leagueId } = await writeReportedFixture();

    await reportSheet(organiser, key, '20-25 18-25');

    expect(await getFixture(key)).toMatchObject({
      status: 'confirmed',
      result: { reporterSide: null },
    });
    expect((await getMember(leagueId, away))!.record.points).toBe(3);
  });

  test('needs confirmation for a fixture that they play in', async () => {
    const { key } = await writeFixtureLeague(organiser, away);

    await reportSheet(organiser, key);

    expect((await getFixture(key))!.status).toBe('reported');
  });

  test('cannot settle a confirmed fixture again', async () => {
    const { key } = await writeScheduledFixture();
    await reportSheet(organiser, key);

    await expect(reportSheet(organiser, key)).rejects.toMatchObject({
      reason: 'fixture-has-result',
    });
  });
});
