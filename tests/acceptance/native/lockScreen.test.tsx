import { act, waitFor } from '@testing-library/react-native';
import type { StandInServices } from '../../../dev/services';
import { openAsGuest, pressButton, renderApp, restartApp } from '../../support/renderApp';
import { flushPromises, scoreRallies, startGuestMatch } from '../scoring/matchActions';

const getLiveScore = ({ liveStatus }: StandInServices) => liveStatus.store.getState().score;

async function startShownMatch() {
  const app = await startGuestMatch();
  await waitFor(() => expect(getLiveScore(app.services)).not.toBeNull());
  return app;
}

test('follows the score', async () => {
  const { services } = await startShownMatch();

  scoreRallies('AAB');

  await waitFor(() =>
    expect(getLiveScore(services)?.sides).toMatchObject({
      A: { name: 'Home', points: 2 },
      B: { points: 1, isServing: true },
    }),
  );
});

test('follows a match that is scored on the watch', async () => {
  const { services } = await openAsGuest();
  await waitFor(() =>
    expect(services.simulatedWatch.store.getState().watch.snapshot?.newMatch).toBeTruthy(),
  );

  await act(async () => {
    services.simulatedWatch.startMatch();
    services.simulatedWatch.scoreRallies('BB');
  });

  await waitFor(() => expect(getLiveScore(services)?.sides.B.points).toBe(2));
});

test('ends when the match is paused', async () => {
  const { services } = await startShownMatch();

  await pressButton('Pause');

  await waitFor(() => expect(getLiveScore(services)).toBeNull());
});

test('ends when the match is finished', async () => {
  const { services } = await startShownMatch();
  await waitFor(() => expect(services.simulatedWatch.getMatch()).not.toBeNull());

  await act(async () => {
    services.simulatedWatch.takeOver();
    services.simulatedWatch.scoreRallies('A'.repeat(50));
  });

  await waitFor(() => expect(getLiveScore(services)).toBeNull());
});

test('shows a live match again after a restart', async () => {
  const app = await startShownMatch();
  scoreRallies('A');
  await flushPromises();
  await app.services.liveStatus.hide();

  restartApp(app);

  await waitFor(() => expect(getLiveScore(app.services)?.sides.A.points).toBe(1));
});

test('removes what a crashed process left behind', async () => {
  const { services, unmount } = await startShownMatch();
  unmount();
  await services.storage.multiRemove(await services.storage.getAllKeys());

  renderApp(services);

  await waitFor(() => expect(getLiveScore(services)).toBeNull());
});
