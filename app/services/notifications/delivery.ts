import { z } from 'zod';
import { languageSchema, type Language } from '../../../models/language';
import {
  addDelivery,
  deliveryLogSchema,
  isDelivered,
  type AppNotification,
} from '../../../models/notifications';
import { reconnectFirestore } from '../../api/backend';
import { fetchPlayer } from '../../api/community/players';
import { fetchUnreadNotifications } from '../../api/notifications/notifications';
import { createI18n } from '../../locales';
import type { CoreServices } from '../core';
import { getNotificationText } from './notificationText';
import type { Push } from './push';

const STORAGE_KEY = 'notifications/delivery';

/** What the background check needs to know, since it runs without the app's stores. */
const deliveryRecordSchema = z.object({
  schemaVersion: z.literal(1),
  userId: z.string(),
  language: languageSchema,
  /** Null until the first check after sign-in, which raises no alerts for what came before. */
  log: deliveryLogSchema.nullable(),
});
type DeliveryRecord = z.infer<typeof deliveryRecordSchema>;

/** Raises each unread notification once, whether the listener or the background check finds it. */
export function createNotificationDelivery(
  { backend, storage }: Pick<CoreServices, 'backend' | 'storage'>,
  push: Push,
) {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueue(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  /** An unreadable record counts as missing: `start` rebuilds it, and no user data is in it. */
  async function readRecord(): Promise<DeliveryRecord | null> {
    const text = await storage.getItem(STORAGE_KEY);
    try {
      return deliveryRecordSchema.nullable().parse(JSON.parse(text ?? 'null'));
    } catch {
      return null;
    }
  }

  function writeRecord(record: DeliveryRecord): Promise<void> {
    return storage.setItem(STORAGE_KEY, JSON.stringify(record));
  }

  async function showAlert(notification: AppNotification, language: Language): Promise<void> {
    if ((await push.getPermission()) !== 'granted') return;
    const actor = await fetchPlayer(backend, notification.actorId);
    if (!actor) return;
    const t = createI18n(language).getFixedT(language, 'notifications');
    await push.show({ notification, ...getNotificationText(t, notification, actor.displayName) });
  }

  /** `unread` is `userId`'s unread notifications, newest first. */
  async function showNewAlerts(userId: string, unread: AppNotification[]): Promise<void> {
    const record = await readRecord();
    if (record?.userId !== userId) return;
    let { log } = record;
    if (log === null) return writeRecord({ ...record, log: unread.reduce(addDelivery, []) });

    for (const notification of [...unread].reverse()) {
      if (isDelivered(log, notification)) continue;
      await showAlert(notification, record.language);
      log = addDelivery(log, notification);
      await writeRecord({ ...record, log });
    }
  }

  return {
    deliver(userId: string, unread: AppNotification[]): Promise<void> {
      return enqueue(() => showNewAlerts(userId, unread));
    },

    start(userId: string, language: Language): Promise<void> {
      return enqueue(async () => {
        const record = await readRecord();
        const log = record?.userId === userId ? record.log : null;
        await writeRecord({ schemaVersion: 1, userId, language, log });
      });
    },

    stop(): Promise<void> {
      return enqueue(async () => {
        if ((await storage.getItem(STORAGE_KEY)) === null) return;
        await storage.removeItem(STORAGE_KEY);
        await push.unregister();
      });
    },

    async checkInBackground(): Promise<void> {
      await backend.auth.authStateReady();
      const userId = backend.auth.currentUser?.uid;
      if (!userId) return;
      await enqueue(async () => {
        // A process that resumes from suspension has not noticed that its stream is closed, and
        // would answer the query from the listener's last snapshot.
        await reconnectFirestore(backend);
        await showNewAlerts(userId, await fetchUnreadNotifications(backend, userId));
      });
    },
  };
}

export type NotificationDelivery = ReturnType<typeof createNotificationDelivery>;
