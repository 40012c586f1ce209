import type { TFunction } from 'i18next';
import type { AppNotification } from '../../../models/notifications';

/** Words a notification the same way for the list and for the system's alert. */
export function getNotificationText(
  t: TFunction<'notifications'>,
  notification: AppNotification,
  actorName: string,
) {
  const title = t(`messages.${notification.type}`, { name: actorName });
  if (notification.type === 'comment') return { title, body: notification.body };
  if ('leagueName' in notification)
    return { title, body: notification.leagueName ?? t('worldRanking') };
  return { title, body: null };
}
