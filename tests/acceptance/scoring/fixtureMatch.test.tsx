import { screen, waitFor } from '@testing-library/react-native';
import { firestore } from '../../../functions/src/firebase';
import { writeFixtureLeague } from '../../support/leagues';
import { createTestServices, pressButton, renderApp } from '../../support/renderApp';
import { createTestAccount, createTestUser } from '../../support/users';

async function chooseFixture() {
  const user = await createTestUser({ displayName: 'Harbour VC' });
  const { key } = await writeFixtureLeague(
    user,
    await createTestAccount({ displayName: 'Riverside' }),
  );
  renderApp(createTestServices({ backend: user.backend }));
  await pressButton('New match');
  await pressButton(/^League fixture/);
  await pressButton(/^Riverside/, 'radio');
  return { user, key };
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

  await waitFor(async () => {
    const { docs } = await firestore
      .collection('matches')
      .where('ownerId', '==', user.userId)
      .get();
    expect(docs.map((snapshot) => snapshot.get('leagueFixture'))).toEqual([key]);
  });
});
