import { disableNetwork } from 'firebase/firestore';
import {
  fetchNotifications,
  fetchUnreadNotifications,
  markAllNotificationsRead,
} from '../../../app/api/notifications/notifications';
import { createMemoryStorage } from '../../../dev/services/memoryStorage';
import { createNotificationsStandIns } from '../../../dev/services/notifications';
import type { Language } from '../../../models/language';
import { writeNotification } from '../../support/community';
import {
  createTestAccount,
  createTestUser,
  type TestAccount,
  type TestUser,
} from '../../support/users';

let user: TestUser;
let actor: TestAccount;

beforeEach(async () => {
  [user, actor] = await Promise.all([
    createTestUser(),
    createTestAccount({ displayName: 'Tom & Co' }),
  ]);
});

const writeLike = (matchId = 'match') =>
  writeNotification({ type: 'like', userId: user.userId, actorId: actor.userId, matchId });

/** Creates the notification services of one process. Processes of one phone share `storage`. */
function createPhone(storage = createMemoryStorage()) {
  const { push, notificationDelivery } = createNotificationsStandIns({
    backend: user.backend,
    storage,
  });
  push.store.setState({ permission: 'granted' });
  const getTitles = () => push.store.getState().shownMessages.map((message) => message.title);
  return { ...notificationDelivery, push, storage, getTitles };
}

async function createSignedInPhone(language: Language = 'en') {
  const phone = createPhone();
  await phone.start(user.userId, language);
  await phone.checkInBackground();
  return phone;
}

test("the background check raises a notification in the user's language", async () => {
  const { storage } = await createSignedInPhone('de');
  await writeLike();
  const backgroundProcess = createPhone(storage);

  await backgroundProcess.checkInBackground();

  expect(backgroundProcess.getTitles()).toEqual(['Tom & Co gefällt dein Spiel']);
});

test('the background check reconnects a client that has lost its stream', async () => {
  const phone = await createSignedInPhone();
  await disableNetwork(user.backend.firestore);
  await writeLike();

  await phone.checkInBackground();

  expect(phone.getTitles()).toEqual(['Tom & Co liked your match']);
});

test('the listener and a concurrent background check raise it once', async () => {
  const phone = await createSignedInPhone();
  await writeLike();
  const unread = await fetchUnreadNotifications(user.backend, user.userId);

  await Promise.all([
    phone.deliver(user.userId, unread),
    phone.deliver(user.userId, unread),
    phone.checkInBackground(),
  ]);

  expect(phone.getTitles()).toHaveLength(1);
});

test('a restart does not raise it again', async () => {
  const phone = await createSignedInPhone();
  await writeLike();
  await phone.checkInBackground();
  const restartedPhone = createPhone(phone.storage);

  await restartedPhone.start(user.userId, 'en');
  await restartedPhone.checkInBackground();

  expect(restartedPhone.getTitles()).toEqual([]);
});

test('signing in raises nothing from before', async () => {
  await writeLike();

  const phone = await createSignedInPhone();
  await phone.checkInBackground();

  expect(phone.getTitles()).toEqual([]);
});

test('nothing is raised without permission', async () => {
  const phone = await createSignedInPhone();
  phone.push.store.setState({ permission: 'denied' });
  await writeLike();

  await phone.checkInBackground();

  expect(phone.getTitles()).toEqual([]);
});

test('nothing is raised after it is stopped', async () => {
  const phone = await createSignedInPhone();
  await phone.stop();
  await writeLike();

  await phone.checkInBackground();

  expect(phone.getTitles()).toEqual([]);
});

test('an alert that failed to show is raised by the next check', async () => {
  const phone = await createSignedInPhone();
  await writeLike();
  jest.spyOn(phone.push, 'show').mockRejectedValueOnce(new Error('show failed'));
  await expect(phone.checkInBackground()).rejects.toThrow('show failed');

  await phone.checkInBackground();

  expect(phone.getTitles()).toHaveLength(1);
});

test('marks more notifications as read than one query returns', async () => {
  await Promise.all(Array.from({ length: 105 }, (_, index) => writeLike(`match-${index}`)));

  await markAllNotificationsRead(user.backend, user.userId);

  expect(await fetchUnreadNotifications(user.backend, user.userId)).toEqual([]);
});

test('pages the list without repeating a notification', async () => {
  await Promise.all(Array.from({ length: 31 }, (_, index) => writeLike(`match-${index}`)));

  const firstPage = await fetchNotifications(user.backend, user.userId, null);
  const secondPage = await fetchNotifications(user.backend, user.userId, firstPage.nextCursor);

  expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(31);
  expect(secondPage.nextCursor).toBeNull();
});
