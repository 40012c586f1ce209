import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { WatchStatus } from '../../../app/services/native/types';
import { createTestServices, openAsGuest, pressButton, renderApp } from '../../support/renderApp';
import { getScore, scoreRallies, startGuestMatch } from '../scoring/matchActions';

async function handMatchToWatch() {
  const { simulatedWatch: watch } = (await startGuestMatch()).services;
  await waitFor(() => expect(watch.getMatch()?.scorer).toBe('phone'));
  await act(async () => watch.takeOver());
  await screen.findByText('Scoring on your watch');
  return watch;
}

async function openSettings(services = createTestServices()) {
  await openAsGuest(renderApp(services));
  await pressButton('Settings');
  return services;
}

describe('live match', () => {
  test('has no score buttons while the watch is scoring', async () => {
    await handMatchToWatch();

    expect(screen.queryAllByLabelText(/^Point for/)).toHaveLength(0);
  });

  test('continues from the watch’s score after Take over', async () => {
    const watch = await handMatchToWatch();
    await act(async () => watch.scoreRallies('AAB'));

    await pressButton('Take over');
    scoreRallies('A');

    expect(getScore()).toBe('3–1');
  });

  test('offers both scores after phone and watch scored while apart', async () => {
    const watch = await handMatchToWatch();
    await act(async () => watch.setStatus('outOfRange'));
    watch.scoreRallies('BBB');
    await pressButton('Take over');
    scoreRallies('A');
    await act(async () => watch.setStatus('connected'));

    await pressButton(/^Your watch/, 'radio');
    await pressButton('Use the watch’s score');

    expect(await screen.findByLabelText(/Away: 3 points/)).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test.each<[WatchStatus, string]>([
    ['notPaired', 'No Apple Watch paired'],
    ['notInstalled', 'Watch app not installed'],
    ['connected', 'Apple Watch connected'],
    ['outOfRange', 'Watch app closed or out of range'],
    ['unsupported', 'The watch app is for Apple Watch'],
  ])('shows the status %s', async (status, expectedText) => {
    const { simulatedWatch } = await openSettings();

    await act(async () => simulatedWatch.setStatus(status));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('tells the watch when workouts are turned off', async () => {
    const { simulatedWatch } = await openSettings();

    fireEvent(await screen.findByLabelText('Save workouts to Health'), 'valueChange', false);

    await waitFor(() =>
      expect(simulatedWatch.store.getState().watch.snapshot?.isHealthEnabled).toBe(false),
    );
  });

  test('shows a note when the watch reports that health access is denied', async () => {
    const { simulatedWatch } = await openSettings();

    await act(async () => simulatedWatch.setHealthDenied(true));

    expect(await screen.findByText('Workouts aren’t being saved')).toBeOnTheScreen();
  });

  test('shows a note when the system refuses the lock screen', async () => {
    const { simulatedWatch, liveStatus } = await openSettings();
    liveStatus.store.setState({ isAllowed: false });

    await act(async () => simulatedWatch.startMatch());

    expect(await screen.findByText('The score can’t appear on your lock screen')).toBeOnTheScreen();
  });
});
