import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { answerDialog, openAsGuest, pressButton } from '../../support/renderApp';
import { enterLineups, getScore } from './matchActions';

async function openNewMatch(): Promise<void> {
  await openAsGuest();
  await pressButton('New match');
  await screen.findByLabelText('Your team');
}

test('the first point is the third tap from Home', async () => {
  await openAsGuest();

  await pressButton('New match');
  await pressButton('Start match');
  await pressButton(/^Point for Home/);

  expect(getScore()).toBe('1–0');
});

test('the board shows the trimmed names and the chosen first server', async () => {
  await openNewMatch();
  fireEvent.changeText(screen.getByLabelText('Your team'), '  Harbour VC ');
  fireEvent.changeText(screen.getByLabelText('Opponent'), 'North Stars');

  await pressButton('North Stars', 'radio');
  await pressButton('Start match');

  expect(
    await screen.findByLabelText('Point for Harbour VC: 0 points, 0 sets won'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Point for North Stars.*Serving · R1/)).toBeOnTheScreen();
});

test('the next match repeats the team name and line-up, and offers the opponent', async () => {
  await openNewMatch();
  await pressButton(/^Line-ups/);
  await enterLineups({ A: [9] });
  fireEvent.changeText(screen.getByLabelText('Your team'), 'Harbour VC');
  fireEvent.changeText(screen.getByLabelText('Opponent'), 'North Stars');
  await pressButton('Start match');
  await pressButton('Pause');

  await pressButton('New match');
  await pressButton('Opponent: North Stars', 'radio');
  await pressButton('Start match');

  expect(await screen.findByLabelText(/^Point for Harbour VC.*#9 serving/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Point for North Stars/)).toBeOnTheScreen();
});

test('a 41-character name is refused beside its field', async () => {
  await openNewMatch();
  fireEvent.changeText(screen.getByLabelText('Opponent'), 'x'.repeat(41));

  await pressButton('Start match');

  expect(await screen.findByText('Use at most 40 characters.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Point for/)).toBeNull();
});

test('an error in a folded section opens that section', async () => {
  await openNewMatch();
  await pressButton(/^Line-ups/);
  await enterLineups({ B: [4, 4] });
  await pressButton(/^Line-ups/);

  await pressButton('Start match');

  expect(
    await screen.findByText('Away: Each shirt number can be on court only once.'),
  ).toBeOnTheScreen();
});

test('a double tap on Start match starts one match', async () => {
  await openNewMatch();
  const startButton = screen.getByRole('button', { name: 'Start match' });

  await act(async () => {
    fireEvent.press(startButton);
    fireEvent.press(startButton);
  });
  await pressButton('Pause');
  await pressButton('New match');

  expect(await screen.findByText(/1 free match left/)).toBeOnTheScreen();
});

test('leaving asks before typed text is lost', async () => {
  await openNewMatch();
  await userEvent.type(screen.getByLabelText('Opponent'), 'Old Town');

  await pressButton('Back');
  await answerDialog('Keep editing');

  expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Old Town');
});
