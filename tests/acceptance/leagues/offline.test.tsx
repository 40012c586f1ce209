import { act, screen, waitFor } from '@testing-library/react-native';
import { signInAsUser } from '../../../dev/emulatorBackend';
import { createTestBackend } from '../../support/backend';
import { startFaultProxy, type FaultProxy } from '../../support/faultProxy';
import { getFixture, writeFixtureLeague } from '../../support/leagues';
import { createTestServices, pressButton, renderApp, restartApp } from '../../support/renderApp';
import { createTestAccount } from '../../support/users';
import { playSets, scoreTo } from '../scoring/matchActions';

let proxy: FaultProxy;

beforeEach(async () => {
  proxy = await startFaultProxy();
});
afterEach(() => proxy.close());

/** Opens the app of a player who has seen their next fixture on Home. */
async function openAppWithFixture() {
  // playSets finds the scoreboard's panels by the default team names.
  const [opponent, player] = await Promise.all([
    createTestAccount({ displayName: 'Away' }),
    createTestAccount({ displayName: 'Home' }),
  ]);
  const { key } = await writeFixtureLeague(opponent, player);
  const backend = createTestBackend({ ports: proxy.ports });
  await signInAsUser(backend, player.userId);
  const app = renderApp(createTestServices({ backend }));
  await screen.findByRole('button', { name: /^Next: Away/ });

  function setOnline(isOnline: boolean): void {
    proxy.setBlocked({ functions: !isOnline, firestore: !isOnline });
    act(() => app.services.network.setConnected(isOnline));
  }
  return { app, key, setOnline };
}

test('a fixture scored after an offline start is reported once the phone is online', async () => {
  const { app, key, setOnline } = await openAppWithFixture();
  setOnline(false);
  restartApp(app);

  await pressButton(/^Next: Away/);
  await pressButton('Score this match');
  await pressButton('Start match');
  await playSets([25, 0]);
  scoreTo(25, 0);
  setOnline(true);

  await waitFor(async () =>
    expect(await getFixture(key)).toMatchObject({
      status: 'reported',
      result: { reporterSide: 'away' },
    }),
  );
});
