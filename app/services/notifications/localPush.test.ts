// Checks this module's decisions against mocks of Expo's native modules, not the system's behaviour.
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { buildNotification } from '../../../models/notifications';
import { createLocalPush, defineBackgroundCheck } from './localPush';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const FOLLOW = buildNotification({ type: 'follow', userId: 'user', actorId: 'actor' }, 1);

function createSystemNotification(identifier: string, data: Record<string, unknown>) {
  return { request: { identifier, content: { data } } } as Notifications.Notification;
}

const ALERT = createSystemNotification(FOLLOW.id, { notificationJson: JSON.stringify(FOLLOW) });
const LOCK_SCREEN_SCORE = createSystemNotification('score', { matchId: 'match' });

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted', 1],
  [{ granted: false, canAskAgain: true }, 'undetermined', 0],
  [{ granted: false, canAskAgain: false }, 'denied', 0],
])(
  'register with %j gives %s and schedules %i background checks',
  async (status, expected, taskCount) => {
    jest
      .mocked(Notifications.requestPermissionsAsync)
      .mockResolvedValue(status as Notifications.NotificationPermissionsStatus);

    expect(await createLocalPush().register('Activity')).toBe(expected);
    expect(registerTaskAsync).toHaveBeenCalledTimes(taskCount);
  },
);

test('show requests a sound and passes its data as a string', async () => {
  await createLocalPush().show({ notification: FOLLOW, title: 'Title', body: null });

  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall?.[0]).toMatchObject({
    content: { sound: true, data: ALERT.request.content.data },
  });
});

test('unregister stops the check and leaves the lock screen score', async () => {
  jest
    .mocked(Notifications.getPresentedNotificationsAsync)
    .mockResolvedValue([ALERT, LOCK_SCREEN_SCORE]);

  await createLocalPush().unregister();

  expect(unregisterTaskAsync).toHaveBeenCalled();
  expect(jest.mocked(Notifications.dismissNotificationAsync).mock.calls).toEqual([[FOLLOW.id]]);
});

test.each([
  ['an alert', ALERT, [[FOLLOW]]],
  ['the lock screen score', LOCK_SCREEN_SCORE, []],
])('onReceive reports only alerts when %s launched the app', (_, notification, expectedCalls) => {
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValue({ notification, actionIdentifier: 'default' });
  const listener = jest.fn();

  createLocalPush().onReceive(listener);

  expect(listener.mock.calls).toEqual(expectedCalls);
});

test('a failed background check is reported to the system', async () => {
  defineBackgroundCheck(() => Promise.reject(new Error('offline')));
  const runTask = jest.mocked(defineTask).mock.lastCall?.[1];

  const result = await runTask?.({
    data: null,
    error: null,
    executionInfo: { eventId: '1', taskName: 'task' },
  });

  expect(result).toBe(BackgroundTaskResult.Failed);
});
