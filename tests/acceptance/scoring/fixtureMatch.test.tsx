import { screen, waitFor } from '@testing-library/react-native';
import { firestore } from '../../../functions/src/firebase';
import { writeFixtureLeague } from '../../support/leagues';
import { createTestServices, pressButton, renderApp } from '../../support/renderApp';
import { createTestAccount, createTestUser } from '../../support/users';

async function openHomeWithFixture() {
  const user = await createTestUser({ displayName: 'Harbour VC' });
  const { key } = await writeFixtureLeague(
    user,
    await createTestAccount({ displayName: 'Riverside' }),
  );
  renderApp(createTestServices({ backend: user.backend }));
  return { user, key };
}

async function chooseFixture() {
  const league = await openHomeWithFixture();
  await pressButton('New match');
  await pressButton(/^League fixture/);
  await pressButton(/^Riverside/, 'radio');
  return league;
}

async function fetchFixtureLinks(userId: string) {
  const { docs } = await firestore.collection('matches').where('ownerId', '==', userId).get();
  return docs.map((snapshot) => snapshot.get('leagueFixture'));
}

test('a league fixture fills in both teams and fixes the format', async () => {
  await chooseFixture();

  expect(await screen.findByText(/as set by the league/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your team')).toHaveDisplayValue('Harbour VC');
  expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Riverside');
  expect(screen.queryByRole('radio', { name: 'Best of 5' })).toBeNull();
});

test('a match started for a fixture reaches the server with its link', async () => {
  const { user, key } = await chooseFixture();

  await pressButton('Start match');

  await waitFor(async () => expect(await fetchFixtureLinks(user.userId)).toEqual([key]));
});

test("a match started from the fixture's screen is linked without a choice", async () => {
  const { user, key } = await openHomeWithFixture();
  await pressButton(/^(Next|No result yet): Riverside/);
  await pressButton('Score this match');
  await screen.findByText(/as set by the league/);

  await pressButton('Start match');

  expect(await screen.findByLabelText(/^Point for Riverside/)).toBeOnTheScreen();
  await waitFor(async () => expect(await fetchFixtureLinks(user.userId)).toEqual([key]));
});
