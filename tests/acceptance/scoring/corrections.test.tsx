import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { answerDialog, pressButton } from '../../support/renderApp';
import {
  chooseMenuItem,
  enterLineups,
  getLeftTeamName,
  getPanel,
  getScore,
  pressInBreak,
  scoreRallies,
  scoreTo,
  startGuestMatch,
} from './matchActions';

const LINEUPS = { A: [1, 2, 3, 4, 5, 6] };

describe('line-ups', () => {
  test('a change at 2-1 keeps the score, and #8 serves', async () => {
    await startGuestMatch();
    scoreRallies('AAB');

    await chooseMenuItem('Line-ups');
    await enterLineups({ B: [7, 8, 9, 10, 11, 12] });
    await pressButton('Save line-ups');

    await waitFor(() => expect(getPanel('B')).toHaveAccessibleName(/#8 serving/));
    expect(getScore()).toBe('2–1');
  });

  test('a number entered twice is refused and the typed numbers stay', async () => {
    await startGuestMatch();
    await chooseMenuItem('Line-ups');

    await enterLineups({ A: [7, 7] });
    await pressButton('Save line-ups');

    expect(
      await screen.findByText('Each shirt number can be on court only once.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Home, position 2')).toHaveDisplayValue('7');
  });

  test('closing the sheet asks before typed numbers are lost', async () => {
    await startGuestMatch();
    await chooseMenuItem('Line-ups');
    await enterLineups({ A: [7] });

    await pressButton('Close');
    await answerDialog('Keep editing');

    expect(screen.getByLabelText('Home, position 1')).toHaveDisplayValue('7');
  });

  test('a line-up entered in the break applies to the next set', async () => {
    await startGuestMatch({ lineups: LINEUPS });
    scoreTo(25, 0);

    await pressInBreak('Same line-ups as set 1, Change', 'button', () =>
      screen.getByLabelText('Team'),
    );
    await enterLineups({ B: [21] });
    await pressButton('Save line-ups');
    await screen.findByText('New line-ups for set 2');
    await pressButton('Start set 2');

    expect(getPanel('B')).toHaveAccessibleName(/#21 serving/);
  });
});

describe('substitution', () => {
  async function substituteServer(playerNumber: string): Promise<void> {
    await startGuestMatch({ lineups: LINEUPS });
    await pressButton('Home, position 1, number 1, serving');
    fireEvent.changeText(await screen.findByLabelText('Number coming on for #1'), playerNumber);
    await pressButton('Substitute');
  }

  test('puts the new number on serve', async () => {
    await substituteServer('14');

    await waitFor(() => expect(getPanel('A')).toHaveAccessibleName(/#14 serving/));
  });

  test.each([
    ['5', 'That number would be on court twice.'],
    ['', 'Enter a shirt number from 0 to 99.'],
  ])('of "%s" is refused with "%s"', async (playerNumber, message) => {
    await substituteServer(playerNumber);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe('the rally log', () => {
  test('gives an earlier point to the other team', async () => {
    await startGuestMatch();
    scoreRallies('AAB');

    await chooseMenuItem('Rally log');
    await pressButton('Give the point at 1–0 to Away');
    await answerDialog('Move the point');

    await waitFor(() => expect(getScore()).toBe('1–2'));
  });

  test('explains a correction that would have ended the set earlier', async () => {
    await startGuestMatch();
    scoreTo(25, 25);

    await chooseMenuItem('Rally log');
    fireEvent.press(await screen.findByLabelText('Give the point at 1–1 to Home'));
    await answerDialog('Move the point');

    expect(await screen.findByText(/^The set would have ended earlier/)).toBeOnTheScreen();
    expect(getScore()).toBe('25–25');
  });
});

test('correcting the first server keeps the score and rotates the other team', async () => {
  await startGuestMatch();
  scoreRallies('AA');

  await chooseMenuItem('First serve');
  await pressButton('Away', 'radio');

  expect(getScore()).toBe('2–0');
  expect(getPanel('A')).toHaveAccessibleName(/Serving · R2/);
});

test('Swap sides mirrors the panels', async () => {
  await startGuestMatch();

  await chooseMenuItem(/^Swap sides/);

  await waitFor(() => expect(getLeftTeamName()).toBe('Away'));
});
