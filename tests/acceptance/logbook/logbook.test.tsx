import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { readMatch } from '../../../functions/src/matches/matchDocuments';
import { LOST_LOG, UNFINISHED_LOG } from '../../../models/stats/testing';
import { getTimeDaysAgo, writeMatch } from '../../support/logbook';
import { answerDialog, openTab, pressButton, restartApp } from '../../support/renderApp';
import { createTestAccount } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';
import { findRow, openAppWithMatches, waitForRows } from './logbookActions';

async function openLogbook() {
  const app = await openAppWithMatches([
    { opponent: 'Old Town' },
    { opponent: 'Riverside', log: LOST_LOG, startedAt: getTimeDaysAgo(2) },
    { opponent: 'Eastgate', log: UNFINISHED_LOG, startedAt: getTimeDaysAgo(3) },
    { opponent: 'old town', startedAt: getTimeDaysAgo(40) },
  ]);
  await openTab('Logbook');
  await waitForRows('Old Town', 'Riverside', 'Eastgate', 'old town');
  return app;
}

async function chooseFilter(filterName: string, option: string): Promise<void> {
  await pressButton(new RegExp(`^${filterName},`));
  await pressButton(new RegExp(`^${option}`), 'radio');
}

test('an empty logbook offers a new match', async () => {
  await openAppWithMatches([]);

  await openTab('Logbook');

  expect(await screen.findByText('Your logbook is empty')).toBeOnTheScreen();
});

test.each([
  ['Result', 'Lost', ['Riverside']],
  ['Opponent', 'Old Town', ['Old Town', 'old town']],
  ['Period', 'Last 30 days', ['Old Town', 'Riverside', 'Eastgate']],
])('filters by %s', async (filterName, option, expectedOpponents) => {
  await openLogbook();

  await chooseFilter(filterName, option);

  await waitForRows(...expectedOpponents);
});

test('filters that match nothing can be cleared', async () => {
  await openLogbook();
  await chooseFilter('Result', 'Lost');
  await chooseFilter('Opponent', 'Old Town');
  await screen.findByText('No match fits these filters');

  await pressButton('Clear filters');

  await waitForRows('Old Town', 'Riverside', 'Eastgate', 'old town');
});

test('a screen reader deletes a match without the swipe', async () => {
  await openLogbook();

  fireEvent(await findRow('Riverside'), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });
  await answerDialog('Delete');

  await waitForRows('Old Town', 'Eastgate', 'old town');
});

test('a cancelled deletion keeps the match', async () => {
  await openLogbook();

  await userEvent.longPress(await findRow('Riverside'));
  await answerDialog('Cancel');

  await waitForRows('Old Town', 'Riverside', 'Eastgate', 'old town');
});

test('warns a free user that deleting gives no free match back', async () => {
  await openLogbook();

  await userEvent.longPress(await findRow('Riverside'));

  expect(await screen.findByText(/doesn’t give back a free match/)).toBeOnTheScreen();
});

test('a deletion made offline survives a restart and reaches the server', async () => {
  const app = await openLogbook();
  act(() => app.services.network.setConnected(false));
  await userEvent.longPress(await findRow('Old Town'));
  await answerDialog('Delete');
  await waitForRows('Riverside', 'Eastgate', 'old town');

  restartApp(app);
  await openTab('Logbook');
  await waitForRows('Riverside', 'Eastgate', 'old town');
  act(() => app.services.network.setConnected(true));

  await act(() => waitUntil(async () => expect(await readMatch(app.matchIds[0])).toBeNull()));
});

describe('a match that a friend sent', () => {
  async function openReceivedMatches() {
    const { userId } = await openAppWithMatches([]);
    const friend = await createTestAccount();
    await act(() =>
      writeMatch(friend.userId, { participantIds: [userId], recipientIds: [userId] }),
    );
    await openTab('Logbook');
    await pressButton('Shared with me', 'radio');
    return findRow('Old Town');
  }

  test('opens read-only', async () => {
    await userEvent.press(await openReceivedMatches());

    await screen.findByText(/It’s read-only/);
    expect(
      screen.queryByRole('button', { name: /^(Opponent,|Notes|Add photos|Delete match)/ }),
    ).toBeNull();
  });

  test('stays out of the stats', async () => {
    await openReceivedMatches();

    await openTab('Stats');

    expect(await screen.findByText('No stats yet')).toBeOnTheScreen();
  });
});
