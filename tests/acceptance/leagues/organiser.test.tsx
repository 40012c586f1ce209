import { screen, userEvent } from '@testing-library/react-native';
import { writeLeague } from '../../../dev/seed/leagueWriter';
import { getFixture, WEEKLY_ROUND_ROBIN, writeFixtureLeague } from '../../support/leagues';
import { answerDialog, pressButton } from '../../support/renderApp';
import { createTestAccount, type TestAccount } from '../../support/users';
import { chooseMenuAction, fillField, openCityLeague, openLeaguesTab } from './leagueActions';

let organiser: TestAccount, member: TestAccount;

beforeEach(async () => {
  [organiser, member] = await Promise.all([
    createTestAccount({ displayName: 'Riverside', hasPass: true }),
    createTestAccount({ displayName: 'Old Town' }),
  ]);
});

test('Create opens the paywall for a user without the pass', async () => {
  await openLeaguesTab(member);

  await pressButton('Create');

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});

test('a new league explains the points that its organiser chose', async () => {
  await openLeaguesTab(organiser);
  await pressButton('Create');

  await fillField('League name', 'Winter Cup');
  await pressButton('Increase: For a loss');
  await pressButton('Create league');

  expect(await screen.findByText(/^Points: 3 for a win, 1 for a loss/)).toBeOnTheScreen();
});

test('a double round robin fills the list of fixtures', async () => {
  await writeLeague({ teams: [organiser, member] });
  await openCityLeague(organiser);
  await pressButton('Fixtures', 'radio');

  await pressButton('Plan a round robin');
  await pressButton('Home and away', 'radio');
  await pressButton('Create fixtures');

  expect(
    await screen.findByRole('button', { name: /^Old Town vs Riverside.*Round 2/ }),
  ).toBeOnTheScreen();
});

test('Finish creates the fixtures of an interrupted round robin', async () => {
  const teamIds = [organiser.userId, member.userId];
  await writeLeague({
    teams: [organiser, member],
    pendingRoundRobin: { id: 'plan', teamIds, options: WEEKLY_ROUND_ROBIN },
  });
  await openCityLeague(organiser);
  await pressButton('Fixtures', 'radio');

  await pressButton('Finish');

  expect(
    await screen.findByRole('button', { name: /^Riverside vs Old Town.*Round 1/ }),
  ).toBeOnTheScreen();
});

test('an added fixture appears with its venue', async () => {
  await writeLeague({ teams: [organiser, member] });
  await openCityLeague(organiser);
  await pressButton('Fixtures', 'radio');
  await pressButton('Add fixture');

  await pressButton(/^Home team/);
  await pressButton('Old Town', 'radio');
  await pressButton(/^Away team/);
  await pressButton('Riverside', 'radio');
  await fillField('Venue', 'Market Hall');
  await pressButton('Add fixture');

  expect(
    await screen.findByRole('button', { name: /^Old Town vs Riverside.*Market Hall/ }),
  ).toBeOnTheScreen();
});

test('rescheduling changes the date and time', async () => {
  const { key } = await writeFixtureLeague(organiser, member);
  await openCityLeague(organiser);
  await pressButton('Fixtures', 'radio');
  await pressButton(/^Riverside vs Old Town/);
  await pressButton('Reschedule');

  await pressButton(/^Date/);
  await fillField('Date (yyyy-MM-dd)', '2040-12-31');
  await pressButton(/^Time/);
  await fillField('Time (HH:mm)', '23:30');
  await pressButton('Save');

  expect(await screen.findByText(/31 Dec 2040 · 23:30/)).toBeOnTheScreen();
  expect(await getFixture(key)).toMatchObject({ dueDate: '2040-12-31', dueTime: '23:30' });
});

test('a new season opens with the same teams', async () => {
  await writeFixtureLeague(organiser, member);
  await openCityLeague(organiser);

  await chooseMenuAction('Start new season');
  await answerDialog('Start new season');

  expect(await screen.findByText('Friends league · Season 2 · 2 teams')).toBeOnTheScreen();
});

test('a removed member leaves the list', async () => {
  await writeFixtureLeague(organiser, member);
  await openCityLeague(organiser);
  await pressButton('Members', 'radio');

  await pressButton(/^Old Town/);
  await pressButton('Remove from league');
  await answerDialog('Remove from league');

  expect(await screen.findByText('Your league needs teams')).toBeOnTheScreen();
});

test('after handing over, the former organiser can leave', async () => {
  await writeFixtureLeague(organiser, member);
  await openCityLeague(organiser);

  await chooseMenuAction('Hand over league');
  await userEvent.press(await screen.findByLabelText('Old Town'));
  await answerDialog('Make organiser');
  await pressButton('More');

  expect(await screen.findByRole('button', { name: 'Leave league' })).toBeOnTheScreen();
});
