import { screen } from '@testing-library/react-native';
import { withResult } from '../../../dev/seed/leagueWriter';
import { parseSets } from '../../../models/leagues/testing';
import { getFixture, reportSheet, scoreMatch, writeFixtureLeague } from '../../support/leagues';
import { answerDialog, openTab, pressButton } from '../../support/renderApp';
import { createTestUser, type TestUser } from '../../support/users';
import { fillField, openApp, openCityLeague } from './leagueActions';

let riverside: TestUser, harbour: TestUser;

beforeEach(async () => {
  [riverside, harbour] = await Promise.all([
    createTestUser({ displayName: 'Riverside' }),
    createTestUser({ displayName: 'Harbour VC' }),
  ]);
});

function writeReportedFixture() {
  return writeFixtureLeague(riverside, harbour, {
    updateFixture: (fixture) => withResult(fixture, 'reported', '25-20 25-18'),
  });
}

async function openResultForm(): Promise<void> {
  await openApp(harbour);
  await pressButton(/^Next: Riverside/);
  await pressButton('Enter result');
}

async function fillSheet(score: string): Promise<void> {
  for (const [index, { home, away }] of parseSets(score).entries()) {
    await fillField(`Set ${index + 1}, Riverside`, String(home));
    await fillField(`Set ${index + 1}, Harbour VC`, String(away));
  }
}

test('acceptance check 9: Result confirmation', async () => {
  const { key } = await writeFixtureLeague(riverside, harbour);
  await scoreMatch(riverside, key, [
    [25, 20],
    [25, 18],
  ]);
  await openCityLeague(harbour);
  expect(await screen.findByLabelText(/Riverside, Wins 0, .*Points 0$/)).toBeOnTheScreen();

  await pressButton('Confirm');

  expect(
    await screen.findByLabelText('1. Riverside, Wins 1, Losses 0, Sets 2:0, Points 3'),
  ).toBeOnTheScreen();
  await pressButton('Fixtures', 'radio');
  await pressButton('Results', 'radio');
  await pressButton(/^Riverside vs Harbour VC/);
  expect(await screen.findByText('CONFIRMED')).toBeOnTheScreen();
});

test("a confirmed match appears as a loss in the opponent's logbook", async () => {
  const { key } = await writeFixtureLeague(riverside, harbour);
  await scoreMatch(riverside, key, [
    [25, 20],
    [25, 18],
  ]);
  await openCityLeague(harbour);

  await pressButton('Confirm');
  await pressButton('Back');
  await openTab('Logbook');

  expect(await screen.findByText(/20–25, 18–25/)).toBeOnTheScreen();
});

test('a result reported while the league is open appears without a refresh', async () => {
  const { key } = await writeFixtureLeague(riverside, harbour);
  await openCityLeague(harbour);

  await reportSheet(riverside, key);

  expect(await screen.findByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
});

test('Dispute marks the fixture as disputed', async () => {
  await writeReportedFixture();
  await openCityLeague(harbour);

  await pressButton('Dispute');
  await answerDialog('Dispute');
  await pressButton('Fixtures', 'radio');

  expect(await screen.findByText('Result disputed')).toBeOnTheScreen();
});

test('the reporter can withdraw but not confirm', async () => {
  await writeReportedFixture();
  await openCityLeague(riverside);

  await pressButton('Fixtures', 'radio');
  await pressButton(/^Riverside vs Harbour VC/);

  expect(await screen.findByRole('button', { name: 'Withdraw result' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});

test("a paper sheet entered from Home's next fixture awaits the opponent", async () => {
  await writeFixtureLeague(riverside, harbour);
  await openResultForm();

  await fillSheet('25-20 23-25 13-15');
  await pressButton('Report result');

  expect(await screen.findByText('Waiting for Riverside')).toBeOnTheScreen();
});

test('an impossible set is explained and keeps what was typed', async () => {
  await writeFixtureLeague(riverside, harbour);
  await openResultForm();

  await fillSheet('25-20 23-25 25-20');
  await pressButton('Report result');

  expect(await screen.findByText(/has 15 points and leads by two/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Set 2, Riverside')).toHaveDisplayValue('23');
});

test('a finished match can be linked from its detail', async () => {
  const { key } = await writeFixtureLeague(riverside, harbour);
  const { matchId } = await scoreMatch(harbour, null, [
    [25, 20],
    [25, 18],
  ]);
  await openApp(harbour);
  await openTab('Logbook');
  await pressButton(/North Stars/);

  await pressButton(/^Link to a fixture/);
  await pressButton(/^Riverside/);
  await answerDialog('Report result');

  expect(await screen.findByText(/Awaiting confirmation/)).toBeOnTheScreen();
  expect((await getFixture(key))!.matchId).toBe(matchId);
});

test('the organiser settles a forfeit between two other teams', async () => {
  const organiser = await createTestUser();
  const { key } = await writeFixtureLeague(riverside, harbour, {
    teams: [organiser, riverside, harbour],
  });
  await openCityLeague(organiser);
  await pressButton('Fixtures', 'radio');
  await pressButton(/^Riverside vs Harbour VC/);
  await pressButton('Settle fixture');

  await pressButton('Forfeit', 'radio');
  await pressButton('Harbour VC', 'radio');
  await pressButton('Settle fixture');
  await answerDialog('Settle fixture');

  expect(await screen.findByText('Settled by the organiser')).toBeOnTheScreen();
  expect((await getFixture(key))!.result).toMatchObject({
    source: 'forfeit',
    sets: parseSets('25-0 25-0'),
  });
});
