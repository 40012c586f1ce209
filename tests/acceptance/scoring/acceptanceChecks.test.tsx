import { screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButton, restartApp } from '../../support/renderApp';
import {
  chooseMenuItem,
  flushPromises,
  freezeClock,
  getLeftTeamName,
  getPanel,
  getScore,
  playSets,
  scoreRallies,
  scoreTo,
  startGuestMatch,
} from './matchActions';

const LINEUPS = { A: [1, 2, 3, 4, 5, 6], B: [11, 12, 13, 14, 15, 16] };

afterEach(() => jest.restoreAllMocks());

test('acceptance check 1: Set to 25 needs a 2-point lead', async () => {
  await startGuestMatch();
  freezeClock();
  scoreTo(24, 24);

  scoreRallies('A');
  expect(getScore()).toBe('25–24');
  expect(screen.getByRole('heading', { name: 'Set 1 · Set point' })).toBeOnTheScreen();

  scoreRallies('A');
  expect(screen.getByLabelText('Set 1: 26 to 24')).toBeOnTheScreen();
  expect(screen.getByRole('timer', { name: '3:00 until set 2' })).toBeOnTheScreen();
});

test('acceptance check 2: Deciding set and side change', async () => {
  const { services } = await startGuestMatch({ format: 'bo5' });
  await playSets([25, 0], [0, 25], [25, 0], [0, 25]);
  scoreTo(7, 5);
  expect(screen.getByRole('heading', { name: 'Set 5 · to 15' })).toBeOnTheScreen();
  expect(screen.queryByText('Change sides')).toBeNull();
  expect(getLeftTeamName()).toBe('Away');

  scoreRallies('A');

  expect(screen.getByText('Change sides')).toBeOnTheScreen();
  expect(getLeftTeamName()).toBe('Home');
  await waitFor(() =>
    expect(services.speech.utterances.at(-1)?.text).toBe('8 to 5. Change sides.'),
  );

  scoreRallies('B');
  expect(screen.queryByText('Change sides')).toBeNull();
});

test('acceptance check 3: Undo rebuilds state', async () => {
  await startGuestMatch({ lineups: LINEUPS });
  scoreTo(24, 23);
  expect(getPanel('A')).toHaveAccessibleName(/#6 serving/);
  scoreRallies('A');
  expect(screen.getByText('Set break')).toBeOnTheScreen();

  await pressButton('Undo: Point, Home');

  expect(getScore()).toBe('24–23');
  expect(screen.getByRole('heading', { name: 'Set 1 · Set point' })).toBeOnTheScreen();
  expect(getPanel('A')).toHaveAccessibleName(/#6 serving/);
});

test('acceptance check 4: Side-out rotation', async () => {
  await startGuestMatch();
  expect(getPanel('A')).toHaveAccessibleName(/Serving · R1/);

  scoreRallies('B');

  expect(getPanel('B')).toHaveAccessibleName(/Serving · R2/);
  expect(getPanel('A')).not.toHaveAccessibleName(/Serving/);
  await chooseMenuItem('Rally log');
  expect(await screen.findByText(/^Side-out/)).toBeOnTheScreen();
});

test('acceptance check 6: Resume after closing', async () => {
  const app = await startGuestMatch();
  scoreTo(10, 8);
  await flushPromises();

  restartApp(app);

  expect(await screen.findByRole('summary', { name: /Home 10–8 Away/ })).toBeOnTheScreen();
  await pressButton('Resume');
  await waitFor(() => expect(getScore()).toBe('10–8'));
  await pressButton('Close the scoreboard');
  await openTab('Stats');
  expect(await screen.findByText(/1 unfinished, not counted/)).toBeOnTheScreen();
  expect(screen.getByText(/0 lost/)).toBeOnTheScreen();
});
