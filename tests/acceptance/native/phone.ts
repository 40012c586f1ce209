import { createStores } from '../../../app/stores';
import type { MatchView } from '../../../models/matches';
import { createRallyInputs } from '../../../models/scoring/testing';
import { createTestServices } from '../../support/renderApp';
import { waitUntil } from '../../support/waitUntil';

const runningPhones = new Set<() => void>();

export function stopPhones(): void {
  runningPhones.forEach((stop) => stop());
  runningPhones.clear();
}

/** Runs a phone's stores without its screens: as the backend's user, or else as a guest. */
export async function startPhone(services = createTestServices()) {
  const stores = createStores(services);
  const stopFunctions = [
    stores.account.getState().start(),
    stores.matches.getState().start(),
    stores.startNativeSync(),
  ];
  const stop = () => stopFunctions.splice(0).forEach((stopFunction) => stopFunction());
  runningPhones.add(stop);

  const getStatus = () => stores.account.getState().status;
  await waitUntil(() => expect(getStatus()).not.toBe('loading'));
  if (getStatus() === 'signedOut' && !services.backend.auth.currentUser)
    stores.account.getState().continueAsGuest();
  await waitUntil(() => expect(['guest', 'signedIn']).toContain(getStatus()));
  await waitUntil(() => expect(stores.matches.getState().isLoaded).toBe(true));

  const watch = services.simulatedWatch;
  const listMatches = () => [...stores.matches.getState().matches.values()];
  const getMatch = (): MatchView => listMatches()[0];

  return {
    services,
    stores,
    watch,
    stop,
    listMatches,
    getMatch,
    startMatch: () =>
      stores.matches.getState().startMatch({
        teamAName: 'Harbour VC',
        teamBName: 'North Stars',
        opponent: 'North Stars',
        format: 'bo3',
        firstServer: 'A',
      }),
    scoreRallies: (winners: string) =>
      createRallyInputs(winners).forEach((input) =>
        stores.matches.getState().applyCommand(getMatch().id, input),
      ),
    takeBackControl: () => stores.watch.getState().takeBackControl(getMatch().id),
    /** Waits until the watch shows `expected` and the phone has acknowledged all of its drafts. */
    waitForWatch: (expected: object | null) =>
      waitUntil(() => {
        expect(watch.store.getState().watch).toMatchObject({
          drafts: [],
          snapshot: { newMatch: expect.anything(), match: expected },
        });
      }, 20_000),
    waitForConflict: () =>
      waitUntil(() => {
        const { conflicts } = stores.watch.getState();
        expect(conflicts).toHaveLength(1);
        return conflicts[0];
      }, 20_000),
  };
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;

/** Returns a phone whose watch has started a match and scored `winners` in range. */
export async function startMatchOnWatch(
  winners = '',
  services = createTestServices(),
): Promise<Phone> {
  const phone = await startPhone(services);
  await phone.waitForWatch(null);
  phone.watch.startMatch();
  phone.watch.scoreRallies(winners);
  await phone.waitForWatch({ log: { rallyWinners: winners } });
  return phone;
}

export function restartPhone(phone: Phone): Promise<Phone> {
  phone.stop();
  return startPhone(phone.services);
}
