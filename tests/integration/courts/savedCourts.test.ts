import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { fetchSavedCourts } from '../../../app/api/courts/savedCourts';
import { createSavedCourtsStore } from '../../../app/stores/courts/savedCourtsStore';
import { signInAsUser } from '../../../dev/emulatorBackend';
import { createMemoryStorage } from '../../../dev/services/memoryStorage';
import type { Court } from '../../../models/courts/court';
import { createTestBackend } from '../../support/backend';
import { createTestAccount } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

const HALL: Court = { id: 'hall', name: 'Harbour Hall', surface: 'indoor', lat: 53.5, lon: 10 };

let userId: string;

beforeEach(async () => {
  ({ userId } = await createTestAccount());
});

async function openPhone(storage = createMemoryStorage()) {
  const backend = createTestBackend();
  await signInAsUser(backend, userId);
  const store = createSavedCourtsStore({ storage, backend });
  await store.byUserId.getState().loading;
  return { backend, storage, store };
}

async function changeOffline(
  phone: Awaited<ReturnType<typeof openPhone>>,
  isSaved: boolean,
): Promise<void> {
  await disableNetwork(phone.backend.firestore);
  void phone.store.setCourtSaved(userId, HALL, isSaved);
  await waitUntil(async () =>
    expect(await phone.storage.getItem('savedCourts')).toContain('"unsentIds":["hall"]'),
  );
}

test('downloads a court saved on another phone', async () => {
  const [firstPhone, secondPhone] = await Promise.all([openPhone(), openPhone()]);
  await firstPhone.store.setCourtSaved(userId, HALL, true);

  await secondPhone.store.syncCourts(userId);

  expect(secondPhone.store.getSaved(userId).courts).toEqual([HALL]);
});

test('drops a court unsaved on another phone', async () => {
  const [firstPhone, secondPhone] = await Promise.all([openPhone(), openPhone()]);
  await firstPhone.store.setCourtSaved(userId, HALL, true);
  await secondPhone.store.setCourtSaved(userId, HALL, false);

  await firstPhone.store.syncCourts(userId);

  expect(firstPhone.store.getSaved(userId).courts).toEqual([]);
});

test('uploads an offline save after a restart', async () => {
  const phone = await openPhone();
  await changeOffline(phone, true);
  const restartedPhone = await openPhone(phone.storage);

  await restartedPhone.store.syncCourts(userId);

  expect(await fetchSavedCourts(restartedPhone.backend, userId)).toEqual([HALL]);
});

test('uploads an offline unsave after a restart', async () => {
  const phone = await openPhone();
  await phone.store.setCourtSaved(userId, HALL, true);
  await changeOffline(phone, false);
  const restartedPhone = await openPhone(phone.storage);

  await restartedPhone.store.syncCourts(userId);

  expect(await fetchSavedCourts(restartedPhone.backend, userId)).toEqual([]);
});

test('ends with the last of several offline changes', async () => {
  const phone = await openPhone();
  await changeOffline(phone, true);
  const lastChange = phone.store.setCourtSaved(userId, HALL, false);

  await enableNetwork(phone.backend.firestore);
  await lastChange;
  await phone.store.syncCourts(userId);

  expect(phone.store.getSaved(userId)).toEqual({ courts: [], unsentIds: [] });
});

test('keeps the stored courts when a sync fails offline', async () => {
  const phone = await openPhone();
  await phone.store.setCourtSaved(userId, HALL, true);
  await disableNetwork(phone.backend.firestore);

  await expect(phone.store.syncCourts(userId)).rejects.toMatchObject({ code: 'unavailable' });
  expect(phone.store.getSaved(userId).courts).toEqual([HALL]);
});

test('hides one user’s courts from another on the same phone', async () => {
  const phone = await openPhone();

  await phone.store.setCourtSaved(userId, HALL, true);

  expect(phone.store.getSaved('another-user').courts).toEqual([]);
});

test('removes a deleted account’s courts from storage', async () => {
  const phone = await openPhone();
  await phone.store.setCourtSaved(userId, HALL, true);

  await phone.store.clearUser(userId);

  expect(await phone.storage.getItem('savedCourts')).not.toContain(userId);
});
