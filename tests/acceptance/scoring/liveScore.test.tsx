import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { answerDialog, openAsGuest, pressButton, restartApp } from '../../support/renderApp';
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
  startMatch,
} from './matchActions';

afterEach(() => jest.restoreAllMocks());

describe('undo', () => {
  test('of a side-out restores the server and the rotation', async () => {
    await startGuestMatch({ lineups: { B: [7, 8, 9, 10, 11, 12] } });
    scoreRallies('B');

    await pressButton('Undo: Point, Away');

    expect(getScore()).toBe('0–0');
    expect(getPanel('A')).toHaveAccessibleName(/Serving · R1/);
    expect(screen.getByLabelText('Away, position 1, number 7')).toBeOnTheScreen();
  });

  test('names a timeout and removes it before the point', async () => {
    await startGuestMatch();
    scoreRallies('A');
    await pressButton(/^Timeout for Away/);

    await pressButton('Undo: Timeout, Away');

    expect(getScore()).toBe('1–0');
    expect(screen.getByLabelText('Timeout for Away, 2 left')).toBeOnTheScreen();
  });
});

describe('timeouts', () => {
  test('count once for each team that calls one', async () => {
    await startGuestMatch();

    await pressButton(/^Timeout for Home/);
    await pressButton(/^Timeout for Away/);

    expect(screen.getByLabelText('Timeout for Home, 1 left')).toBeOnTheScreen();
    expect(screen.getByLabelText('Timeout for Away, 1 left')).toBeOnTheScreen();
  });

  test('lose their countdown to a rally after 10 s, and stay counted', async () => {
    await startGuestMatch();
    const advanceClock = freezeClock();
    await pressButton(/^Timeout for Home/);
    advanceClock(10_000);
    await screen.findByRole('timer', { name: 'Timeout, Home, 0:20' });

    scoreRallies('B');

    expect(screen.queryByRole('timer')).toBeNull();
    expect(screen.getByLabelText('Timeout for Home, 1 left')).toBeOnTheScreen();
  });

  test('are disabled after the second', async () => {
    await startGuestMatch();

    await pressButton(/^Timeout for Home/);
    await pressButton(/^Timeout for Home/);

    expect(screen.getByLabelText('Timeout for Home, 0 left')).toBeDisabled();
  });
});

describe('the side change in the deciding set', () => {
  async function reachSideChange(): Promise<void> {
    await startGuestMatch();
    await playSets([25, 0], [0, 25]);
    scoreTo(8, 5);
  }

  test('is reversed by undo', async () => {
    await reachSideChange();

    await pressButton(/^Undo/);

    expect(getLeftTeamName()).toBe('Away');
    expect(screen.queryByText('Change sides')).toBeNull();
  });

  test('does not repeat at 8-8', async () => {
    await reachSideChange();

    scoreRallies('BBB');

    expect(getLeftTeamName()).toBe('Home');
    expect(screen.queryByText('Change sides')).toBeNull();
  });
});

describe('the set break', () => {
  test('shows 1:50 after the app was closed for 70 s', async () => {
    const app = await startGuestMatch();
    const advanceClock = freezeClock();
    scoreTo(25, 0);
    await flushPromises();

    advanceClock(70_000);
    restartApp(app);
    await pressButton('Resume');

    expect(await screen.findByRole('timer', { name: '1:50 until set 2' })).toBeOnTheScreen();
  });

  test('ignores a second tap after the winning one, and needs the toss', async () => {
    await startGuestMatch();
    await playSets([25, 0]);
    scoreTo(0, 25);

    fireEvent.press(screen.getByRole('radio', { name: 'Away' }));

    expect(screen.getByRole('radio', { name: 'Away' })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Start set 3' })).toBeDisabled();
  });
});

describe('leaving the match', () => {
  test('End at 25-20, 12-9 saves it as neither a win nor a loss', async () => {
    await startGuestMatch();
    await playSets([25, 20]);
    scoreTo(12, 9);

    await chooseMenuItem('End match');
    await answerDialog('End match');

    expect(await screen.findByLabelText('Set 2: 12 to 9')).toBeOnTheScreen();
    await pressButton('Close');
    expect(await screen.findByLabelText(/^Away, Unfinished, 1–0/)).toBeOnTheScreen();
  });

  test('dismissing the confirmation of End leaves it live', async () => {
    await startGuestMatch();

    await chooseMenuItem('End match');
    await answerDialog('Keep playing');
    scoreRallies('A');

    expect(getScore()).toBe('1–0');
  });

  test('a paused match takes points again as soon as it is resumed', async () => {
    await startGuestMatch();
    scoreTo(3, 2);
    await pressButton('Pause');
    await screen.findByText(/^PAUSED/);

    await pressButton('Resume');
    await waitFor(() => getPanel('B'));
    scoreRallies('B');

    expect(getScore()).toBe('3–3');
  });

  test('the match point leads to the summary', async () => {
    await startGuestMatch();
    await playSets([25, 0]);

    scoreTo(25, 0);

    expect(await screen.findByRole('summary', { name: 'Home win, 2–0' })).toBeOnTheScreen();
  });

  test('a second tap after the match-winning one lands on nothing', async () => {
    await startGuestMatch();
    await playSets([25, 0]);
    scoreTo(25, 0);

    fireEvent.press(screen.getByLabelText('Home: 2 sets won, Winner'));

    expect(screen.queryByLabelText(/^Point for/)).toBeNull();
    expect(screen.queryByText('Match summary')).toBeNull();
    expect(await screen.findByLabelText('Points: Home 50, Away 0')).toBeOnTheScreen();
  });

  test('the screen stays awake only while the board is open', async () => {
    const { services } = await startGuestMatch();
    expect(services.scoreboardDisplay.getIsActive()).toBe(true);

    await pressButton('Close the scoreboard');

    await waitFor(() => expect(services.scoreboardDisplay.getIsActive()).toBe(false));
  });
});

test('only the board rotates', async () => {
  const { services } = await openAsGuest();
  await screen.findByText('No matches yet');
  expect(services.scoreboardDisplay.getCanRotate()).toBe(false);

  await startMatch();

  expect(services.scoreboardDisplay.getCanRotate()).toBe(true);
});

test('a point gives one haptic tick', async () => {
  const { services } = await startGuestMatch();

  scoreRallies('A');

  expect(services.calls.haptics).toEqual(['tick']);
});

test('a ticking timer does not render the rest of the board', async () => {
  await startGuestMatch();
  const advanceClock = freezeClock();
  await pressButton(/^Timeout for Home/);
  await flushPromises();
  const propsBeforeTick = getPanel('A').props;

  advanceClock(1000);
  await screen.findByRole('timer', { name: /0:29/ });

  expect(getPanel('A').props).toBe(propsBeforeTick);
});
