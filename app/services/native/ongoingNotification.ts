import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  AndroidNotificationVisibility,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationResponse,
} from 'expo-notifications';
import type { CoreServices } from '../core';
import type { LiveStatus } from './types';

/** The id of both the notification and its channel. */
const LIVE_SCORE_NOTIFICATION_ID = 'live-score';

/** Android's ongoing, silent notification. */
export function createOngoingNotification({ openUrl }: Pick<CoreServices, 'openUrl'>): LiveStatus {
  let hasRequestedPermission = false;
  let shownContent: string | null = null;

  async function requirePermission(): Promise<void> {
    let permission = await getPermissionsAsync();
    if (!permission.granted && permission.canAskAgain && !hasRequestedPermission) {
      hasRequestedPermission = true;
      permission = await requestPermissionsAsync();
    }
    if (!permission.granted)
      throw new Error(`LiveStatus.show: notification permission has status=${permission.status}`);
  }

  function openTappedMatch(response: NotificationResponse | null): void {
    const request = response?.notification.request;
    const link = request?.content.data?.link;
    if (request?.identifier !== LIVE_SCORE_NOTIFICATION_ID || typeof link !== 'string') return;
    clearLastNotificationResponse();
    void openUrl(link);
  }
  addNotificationResponseReceivedListener(openTappedMatch);

  return {
    async show({ link, notification: { channelName, title, body } }) {
      // A tap that launched the app is handled here, once the app can navigate.
      openTappedMatch(getLastNotificationResponse());
      const content = JSON.stringify([link, title, body]);
      if (content === shownContent) return;

      await setNotificationChannelAsync(LIVE_SCORE_NOTIFICATION_ID, {
        name: channelName,
        // Android hides lower importances from the lock screen by default.
        importance: AndroidImportance.DEFAULT,
        lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
        sound: null,
        enableVibrate: false,
        showBadge: false,
      });
      await requirePermission();
      await scheduleNotificationAsync({
        identifier: LIVE_SCORE_NOTIFICATION_ID,
        content: { title, body, data: { link }, sticky: true, autoDismiss: false, sound: false },
        trigger: { channelId: LIVE_SCORE_NOTIFICATION_ID },
      });
      shownContent = content;
    },
    async hide() {
      shownContent = null;
      await dismissNotificationAsync(LIVE_SCORE_NOTIFICATION_ID);
    },
  };
}
