import { signInAsUser } from '../../../dev/emulatorBackend';
import { createTestServices } from '../../support/renderApp';
import { createTestUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';
import { restartPhone, startMatchOnWatch, startPhone, stopPhones, type Phone } from './phone';

/** Returns a signed-in phone that has not received the match which its watch started. */
async function startUnsentMatch() {
  const { backend, userId } = await createTestUser();
  const phone = await startPhone(createTestServices({ backend }));
  await phone.waitForWatch(null);
  phone.watch.setStatus('outOfRange');
  phone.watch.startMatch();
  phone.watch.scoreRallies('AB');
  return { phone, userId };
}

async function deleteAccount({ stores }: Phone): Promise<void> {
  await stores.account.getState().deleteAccount();
  await waitUntil(() => expect(stores.account.getState().status).toBe('signedOut'));
}

/** Continues as a guest, and waits until the phone has processed the watch's latest report. */
async function reconnectAsGuest({ stores, watch }: Phone): Promise<void> {
  stores.account.getState().continueAsGuest();
  watch.setStatus('connected');
  await waitUntil(() =>
    expect(stores.watch.getState().record.lastReport?.revision).toBe(
      watch.store.getState().watch.revision,
    ),
  );
}

afterEach(stopPhones);

test('discards a deleted account’s unsent match, also after a restart', async () => {
  const { phone } = await startUnsentMatch();
  await deleteAccount(phone);
  const restartedPhone = await restartPhone(phone);

  await reconnectAsGuest(restartedPhone);

  expect(restartedPhone.listMatches()).toEqual([]);
  await restartedPhone.waitForWatch(null);
});

test('accepts a match that the watch starts after an account deletion', async () => {
  const { phone } = await startUnsentMatch();
  await deleteAccount(phone);
  await reconnectAsGuest(phone);
  await phone.waitForWatch(null);

  phone.watch.startMatch();
  phone.watch.scoreRallies('B');

  await waitUntil(() =>
    expect(phone.listMatches()).toMatchObject([{ log: { rallyWinners: 'B' } }]),
  );
});

test('leaves a signed-out account’s unsent match on the watch until it signs in again', async () => {
  const { phone, userId } = await startUnsentMatch();
  await phone.stores.account.getState().signOut();
  await reconnectAsGuest(phone);
  expect(phone.listMatches()).toEqual([]);

  await signInAsUser(phone.services.backend, userId);

  await waitUntil(() => expect(phone.getMatch().log.rallyWinners).toBe('AB'));
});

test('leaves a signed-out account’s rallies on the watch until it signs in again', async () => {
  const { backend, userId } = await createTestUser();
  const phone = await startMatchOnWatch('A', createTestServices({ backend }));
  await waitUntil(() => expect(phone.getMatch().sync.status).toBe('synced'));
  phone.watch.setStatus('outOfRange');
  phone.watch.scoreRallies('BB');
  await phone.stores.account.getState().signOut();
  await reconnectAsGuest(phone);

  await signInAsUser(phone.services.backend, userId);

  await waitUntil(() => expect(phone.getMatch().log.rallyWinners).toBe('ABB'));
});
