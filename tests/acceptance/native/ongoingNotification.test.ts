import * as Notifications from 'expo-notifications';
import { createOngoingNotification } from '../../../app/services/native/ongoingNotification';
import { SAMPLE_LIVE_SCORE } from './liveScoreSample';

let mockPermission = { granted: true, canAskAgain: true };

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => mockPermission,
  requestPermissionsAsync: jest.fn(async () => mockPermission),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const openUrl = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  mockPermission = { granted: true, canAskAgain: true };
});

test('posts an ongoing, silent notification', async () => {
  await createOngoingNotification({ openUrl }).show(SAMPLE_LIVE_SCORE);

  expect(notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: '24–22', sticky: true, sound: false } }],
  ]);
});

test('does not post the same text twice', async () => {
  const liveStatus = createOngoingNotification({ openUrl });

  await liveStatus.show(SAMPLE_LIVE_SCORE);
  await liveStatus.show({ ...SAMPLE_LIVE_SCORE, staleAt: 9000 });

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('asks for permission once, however many points follow a refusal', async () => {
  mockPermission = { granted: false, canAskAgain: true };
  const liveStatus = createOngoingNotification({ openUrl });

  await expect(liveStatus.show(SAMPLE_LIVE_SCORE)).rejects.toThrow('permission');
  await expect(liveStatus.show(SAMPLE_LIVE_SCORE)).rejects.toThrow('permission');

  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('opens the match when its notification is tapped', async () => {
  await createOngoingNotification({ openUrl }).show(SAMPLE_LIVE_SCORE);
  const [[request]] = notifications.scheduleNotificationAsync.mock.calls;
  const [[handleResponse]] = notifications.addNotificationResponseReceivedListener.mock.calls;

  handleResponse({ notification: { request } } as Notifications.NotificationResponse);

  expect(openUrl).toHaveBeenCalledWith(SAMPLE_LIVE_SCORE.link);
});
