import { screen } from '@testing-library/react-native';
import { createLogAtScore, createLogWithSets } from '../../../models/scoring/testing';
import { createTestServices, pressButton, renderApp } from '../../support/renderApp';
import { createSharedMatch } from '../../support/sharedMatch';
import { createTestUser } from '../../support/users';
import { chooseMenuItem } from './matchActions';

const POINT_A = { type: 'addRally', winner: 'A' } as const;

async function openJoinedMatch(log = createLogAtScore(10, 8), { isCoScorer = false } = {}) {
  const { userId, backend } = await createTestUser();
  const sharedMatch = await createSharedMatch(log, {
    participantIds: [userId],
    coScorerIds: isCoScorer ? [userId] : [],
  });
  const { services } = renderApp(createTestServices({ backend }));
  await pressButton(/^Harbour VC.*North Stars/);
  await screen.findByLabelText('More options');
  return { ...sharedMatch, services };
}

test('shows the score and who keeps it, with no control that changes it', async () => {
  const { owner } = await openJoinedMatch();

  expect(await screen.findByText(`@${owner.username} is scoring`)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Harbour VC: 10 points/)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^(Point for|Undo|Timeout|Pause|Take over)/ }),
  ).toBeNull();
});

test('follows a point without speaking it', async () => {
  const { sendCommands, services } = await openJoinedMatch();

  await sendCommands(POINT_A);

  expect(await screen.findByLabelText(/^Harbour VC: 11 points/)).toBeOnTheScreen();
  expect(services.speech.utterances).toEqual([]);
});

test('shows the countdown of a timeout', async () => {
  const { sendCommands } = await openJoinedMatch();

  await sendCommands({ type: 'callTimeout', team: 'B' });

  expect(await screen.findByRole('timer', { name: /^Timeout, North Stars/ })).toBeOnTheScreen();
});

test('shows the break without a way to skip it', async () => {
  const { sendCommands } = await openJoinedMatch(createLogAtScore(24, 20));

  await sendCommands(POINT_A);

  expect(await screen.findByRole('timer', { name: /until set 2/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Start set/ })).toBeNull();
});

test('shows the side change', async () => {
  const { sendCommands } = await openJoinedMatch(
    createLogWithSets([
      [25, 0],
      [0, 25],
      [7, 5],
    ]),
  );

  await sendCommands(POINT_A);

  expect(await screen.findByText('Harbour VC reached 8')).toBeOnTheScreen();
});

test('stays on the board and shows the result', async () => {
  const { sendCommands } = await openJoinedMatch(
    createLogWithSets([
      [25, 0],
      [24, 20],
    ]),
  );

  await sendCommands(POINT_A);

  expect(await screen.findByLabelText(/^Harbour VC:.*2 sets won, Winner/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Match summary' })).toBeOnTheScreen();
});

test('lists the rallies without a way to correct them', async () => {
  await openJoinedMatch(createLogAtScore(1, 0));

  await chooseMenuItem('Rally log');

  expect(await screen.findByText(/^On serve/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Give the point/)).toBeNull();
});

test('gives a co-scorer the score buttons after one tap on Take over', async () => {
  await openJoinedMatch(createLogAtScore(10, 8), { isCoScorer: true });

  await pressButton('Take over');

  expect(await screen.findByLabelText(/^Point for Harbour VC: 10 points/)).toBeOnTheScreen();
});

test('does not reopen a sheet that closed when another phone took over', async () => {
  const { sendCommands } = await openJoinedMatch(createLogAtScore(10, 8), { isCoScorer: true });
  await pressButton('Take over');
  await screen.findByLabelText(/^Point for Harbour VC/);
  await chooseMenuItem('Line-ups');
  await screen.findByText('Save line-ups');
  await sendCommands(POINT_A, POINT_A);

  await pressButton('Take over');

  await screen.findByLabelText(/^Point for Harbour VC: 12 points/);
  expect(screen.queryByText('Save line-ups')).toBeNull();
});
