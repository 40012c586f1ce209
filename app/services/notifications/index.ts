import type { CoreServices } from '../core';
import { createNotificationDelivery, type NotificationDelivery } from './delivery';
import { createLocalPush, defineBackgroundCheck } from './localPush';
import type { Push } from './push';

export interface NotificationsServices {
  push: Push;
  notificationDelivery: NotificationDelivery;
}

export function createNotificationsServices(core: CoreServices): NotificationsServices {
  const push = createLocalPush();
  const notificationDelivery = createNotificationDelivery(core, push);
  defineBackgroundCheck(notificationDelivery.checkInBackground);
  return { push, notificationDelivery };
}
