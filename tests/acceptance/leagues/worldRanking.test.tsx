import { screen } from '@testing-library/react-native';
import '../../../dev/emulatorEnvironment';
import { writeWorldMembers } from '../../../dev/seed/leagueWriter';
import { deleteLeaguesData } from '../../../functions/src/leagues/userData';
import { pressButton } from '../../support/renderApp';
import { createTestAccount, type TestAccount } from '../../support/users';
import { fillField, openLeaguesTab } from './leagueActions';

let player: TestAccount, opponent: TestAccount;

beforeEach(async () => {
  [player, opponent] = await Promise.all([createTestAccount(), createTestAccount()]);
});

afterEach(() => Promise.all([player, opponent].map(({ userId }) => deleteLeaguesData(userId))));

test('a player who opts in is listed with a rating of 1000', async () => {
  await openLeaguesTab(player);
  await pressButton('World ranking');

  await pressButton('Join the ranking');
  await pressButton('Join');

  expect(
    await screen.findByLabelText(new RegExp(`${player.displayName}, .*Rating 1000$`)),
  ).toBeOnTheScreen();
});

test('a challenge waits for an answer', async () => {
  await writeWorldMembers([
    { ...player, rating: 1000 },
    { ...opponent, rating: 1200 },
  ]);
  await openLeaguesTab(player);
  await pressButton(/^World ranking · Rank/);

  await pressButton(new RegExp(opponent.displayName));
  await pressButton('Challenge');
  await screen.findByText('Win +24 · loss −8');
  await pressButton('Send challenge');

  expect(
    await screen.findByRole('button', { name: `Cancel request: ${opponent.displayName}` }),
  ).toBeOnTheScreen();
});

async function findOpponentByUsername(): Promise<void> {
  await openLeaguesTab(player);
  await pressButton(/^World ranking · Rank/);
  await pressButton('Find an opponent');
  await fillField('Search by username', opponent.username);
  await pressButton(new RegExp(`@${opponent.username}`));
}

test('a ranked player found by username can be challenged', async () => {
  await writeWorldMembers([
    { ...player, rating: 1000 },
    { ...opponent, rating: 1000 },
  ]);

  await findOpponentByUsername();

  expect(await screen.findByText('Win +16 · loss −16')).toBeOnTheScreen();
});

test('a player outside the ranking cannot be challenged', async () => {
  await writeWorldMembers([{ ...player, rating: 1000 }]);

  await findOpponentByUsername();

  expect(await screen.findByText('Not in the ranking')).toBeOnTheScreen();
});
