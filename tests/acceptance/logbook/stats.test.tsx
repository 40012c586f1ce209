import { fireEvent, screen } from '@testing-library/react-native';

import { addRallies, applyInputs, createLogAtScore } from '../../../models/scoring/testing';
import { LOST_LOG, UNFINISHED_LOG } from '../../../models/stats/testing';
import { getTimeDaysAgo } from '../../support/logbook';
import { openTab, pressButton } from '../../support/renderApp';
import { openAppWithMatches } from './logbookActions';

const SEASON = [
  { opponent: 'Old Town', startedAt: getTimeDaysAgo(10) },
  { opponent: 'old town', startedAt: getTimeDaysAgo(40), log: LOST_LOG },
];

async function openStats(...args: Parameters<typeof openAppWithMatches>): Promise<void> {
  await openAppWithMatches(...args);
  await openTab('Stats');
}

test('shows each figure with its count', async () => {
  await openStats(SEASON);

  expect(await screen.findByLabelText('Win rate, 50%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Points won, 90, of 180')).toBeOnTheScreen();
  expect(screen.getByLabelText('Serve, 11%, 10 of 90')).toBeOnTheScreen();
  expect(screen.getByLabelText('Side-out, 89%, 80 of 90')).toBeOnTheScreen();
});

test('an unfinished match gives no win rate', async () => {
  await openStats([{ log: UNFINISHED_LOG }]);

  expect(await screen.findByLabelText('Win rate, –')).toBeOnTheScreen();
  expect(screen.getByText('1 unfinished, not counted')).toBeOnTheScreen();
});

test('a period leaves out older matches', async () => {
  await openStats(SEASON);

  await pressButton('Last 30 days', 'radio');

  expect(await screen.findByLabelText('Win rate, 100%')).toBeOnTheScreen();
});

test('a period without matches leads back to all time', async () => {
  await openStats(SEASON);
  await pressButton('Last 7 days', 'radio');

  await pressButton('Show all time');

  expect(await screen.findByLabelText('Win rate, 50%')).toBeOnTheScreen();
});

test('a screen reader steps through the trend', async () => {
  await openStats(SEASON);
  const chart = await screen.findByRole('slider', { name: 'Trend, Side-out' });

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: /old town, 80% · 39 of 49$/ });
});

test('names a rotation by the shirt number in position 1', async () => {
  const log = applyInputs(createLogAtScore(0, 0), {
    type: 'setLineup',
    setIndex: 1,
    team: 'A',
    lineup: [7, 12, 2, 16, 1, 4],
  });

  await openStats([{ log: addRallies(log, 'BBA') }]);

  expect(await screen.findByLabelText('Number 7 in position 1, 50%, 1 of 2')).toBeOnTheScreen();
});

test('rivalry shows a free user the pass and no figures', async () => {
  await openStats(SEASON);
  await screen.findByLabelText('Win rate, 50%');

  await pressButton('Rivalry', 'radio');

  expect(screen.getByRole('button', { name: 'Get Rallyline Pass' })).toBeOnTheScreen();
  expect(screen.queryByText('Old Town')).toBeNull();
});

test('rivalry joins the spellings of one opponent for a pass holder', async () => {
  await openStats(SEASON, { hasPass: true });

  await pressButton('Rivalry', 'radio');

  expect(
    await screen.findByRole('button', {
      name: /^Old Town, 1\swon\s· 1\slost, 2 matches, Sets 2–2$/,
    }),
  ).toBeOnTheScreen();
});

test('a rivalry opens the figures against that opponent alone', async () => {
  await openStats([...SEASON, { opponent: 'Riverside' }], { hasPass: true });
  await pressButton('Rivalry', 'radio');

  await pressButton(/^Riverside, 1\swon/);

  expect(await screen.findByLabelText('Points won, 50, of 90')).toBeOnTheScreen();
});
