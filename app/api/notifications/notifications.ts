import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  updateDoc,
  where,
  writeBatch,
  type Query,
} from 'firebase/firestore';
import { notificationSchema, type AppNotification } from '../../../models/notifications';
import type { Backend } from '../backend';
import { fetchPage, type Page, type PageCursor } from '../fetchPage';

/** The most unread notifications that are read at once. */
const MAX_UNREAD_COUNT = 100;

function queryNotifications({ firestore }: Backend, userId: string): Query {
  return query(
    collection(firestore, 'notifications'),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
  );
}

function queryUnread(backend: Backend, userId: string): Query {
  return query(
    queryNotifications(backend, userId),
    where('read', '==', false),
    limit(MAX_UNREAD_COUNT),
  );
}

export function fetchNotifications(
  backend: Backend,
  userId: string,
  cursor: PageCursor,
): Promise<Page<AppNotification>> {
  return fetchPage(queryNotifications(backend, userId), notificationSchema, cursor);
}

export async function fetchUnreadNotifications(
  backend: Backend,
  userId: string,
): Promise<AppNotification[]> {
  const { docs } = await getDocsFromServer(queryUnread(backend, userId));
  return docs.map((snapshot) => notificationSchema.parse(snapshot.data()));
}

export function watchUnreadNotifications(
  backend: Backend,
  userId: string,
  onChange: (notifications: AppNotification[]) => void,
  onError: (error: unknown) => void,
): () => void {
  return onSnapshot(
    queryUnread(backend, userId),
    { includeMetadataChanges: true },
    (snapshot) => {
      // Offline, the memory cache answers with whatever it happens to hold.
      if (snapshot.metadata.fromCache) return;
      const result = notificationSchema
        .array()
        .safeParse(snapshot.docs.map((document) => document.data()));
      if (result.success) onChange(result.data);
      else onError(result.error);
    },
    onError,
  );
}

export function markNotificationRead(
  { firestore }: Backend,
  notificationId: string,
): Promise<void> {
  return updateDoc(doc(firestore, 'notifications', notificationId), { read: true });
}

export async function markAllNotificationsRead(backend: Backend, userId: string): Promise<void> {
  const { docs } = await getDocsFromServer(queryUnread(backend, userId));
  const batch = writeBatch(backend.firestore);
  docs.forEach((snapshot) => batch.update(snapshot.ref, { read: true }));
  await batch.commit();
  if (docs.length === MAX_UNREAD_COUNT) await markAllNotificationsRead(backend, userId);
}
