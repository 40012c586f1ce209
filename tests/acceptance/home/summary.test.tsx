import { screen } from '@testing-library/react-native';
import { answerDialog, pressButton } from '../../support/renderApp';
import { getScore, playSets, scoreRallies, startGuestMatch } from '../scoring/matchActions';

/** Home wins 25–0 on serve, then receives first and wins 25–1. */
async function finishMatch() {
  await startGuestMatch();
  await playSets([25, 0]);
  scoreRallies(`B${'A'.repeat(25)}`);
  await screen.findByText('Match summary');
}

test('names the winner and the sets won', async () => {
  await finishMatch();

  expect(screen.getByLabelText('Home win, 2–0')).toBeOnTheScreen();
});

test('compares the points, serve and side-out of both teams', async () => {
  await finishMatch();

  expect(screen.getByLabelText('Points: Home 50, Away 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Serve: Home 100%, Away 50%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Side-out: Home 50%, Away 0%')).toBeOnTheScreen();
});

test('charts the lead of the chosen set', async () => {
  await finishMatch();

  await pressButton(/^Choose a set/);
  await pressButton('Set 1', 'radio');

  expect(screen.getByText('Largest lead: Home (25), Away (0)')).toBeOnTheScreen();
});

test('returns to the board at match point after an undo', async () => {
  await finishMatch();

  await pressButton('Undo match point');
  await answerDialog('Undo');

  await screen.findAllByLabelText(/^Point for/);
  expect(getScore()).toBe('24–1');
});

test('starts a rematch at 0–0', async () => {
  await finishMatch();

  await pressButton('Rematch');
  await pressButton('Start match');

  await screen.findAllByLabelText(/^Point for/);
  expect(getScore()).toBe('0–0');
});

test('returns to Home when a rematch is paused', async () => {
  await finishMatch();
  await pressButton('Rematch');
  await pressButton('Start match');

  await pressButton('Pause');

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

test('lists the finished match on Home', async () => {
  await finishMatch();

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Away, Won, 2–0, Today' })).toBeOnTheScreen();
});
