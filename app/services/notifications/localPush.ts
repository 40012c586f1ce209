import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type Notification,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { notificationSchema, type AppNotification } from '../../../models/notifications';
import type { Push, PushPermission } from './push';

const CHANNEL_ID = 'activity';
const TASK_NAME = 'check-notifications';
/** Android's minimum. The system may wait much longer. */
const CHECK_INTERVAL_MINUTES = 15;

/** Returns undefined for the app's other system notifications, such as the lock screen score. */
function parseNotification({ request }: Notification): AppNotification | undefined {
  const json = request.content.data?.notificationJson;
  return typeof json === 'string' ? notificationSchema.safeParse(JSON.parse(json)).data : undefined;
}

/** Android reports `denied` before it has ever asked, so only `canAskAgain` tells a refusal. */
function toPushPermission({ granted, canAskAgain }: NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Must run while the bundle loads, because the system starts the task without rendering the app. */
export function defineBackgroundCheck(checkNotifications: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    checkNotifications().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export function createLocalPush(): Push {
  setNotificationHandler({
    async handleNotification(notification) {
      const isActivity = parseNotification(notification) !== undefined;
      // Android shows no banner for a notification without sound.
      return {
        shouldShowBanner: isActivity,
        shouldPlaySound: isActivity,
        shouldShowList: true,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () => toPushPermission(await getPermissionsAsync()),

    async register(channelName) {
      // Android 13 shows its prompt only once a channel exists.
      await setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: AndroidImportance.DEFAULT,
      });
      const permission = toPushPermission(await requestPermissionsAsync());
      if (permission === 'granted')
        await registerTaskAsync(TASK_NAME, { minimumInterval: CHECK_INTERVAL_MINUTES });
      return permission;
    },

    async unregister() {
      await unregisterTaskAsync(TASK_NAME);
      const shown = (await getPresentedNotificationsAsync()).filter(parseNotification);
      await Promise.all(shown.map(({ request }) => dismissNotificationAsync(request.identifier)));
    },

    async show({ notification, title, body }) {
      await scheduleNotificationAsync({
        identifier: notification.id,
        content: {
          title,
          body,
          // iOS plays no sound unless the content has one.
          sound: true,
          // iOS stores `data` as a property list, which has no null, and `leagueName` can be null.
          data: { notificationJson: JSON.stringify(notification) },
        },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    onReceive(listener) {
      function handleResponse(response: NotificationResponse | null) {
        const notification = response && parseNotification(response.notification);
        if (!notification) return;
        clearLastNotificationResponse();
        listener(notification);
      }

      handleResponse(getLastNotificationResponse());
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
