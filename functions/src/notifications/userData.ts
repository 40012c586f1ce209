import { deleteQueryResults } from '../deleteQueryResults';
import { notifications } from './notifications';

export async function exportNotificationsData(userId: string): Promise<Record<string, unknown>> {
  const received = await notifications.where('userId', '==', userId).get();
  return { notifications: received.docs.map((snapshot) => snapshot.data()) };
}

export async function deleteNotificationsData(userId: string): Promise<void> {
  await deleteQueryResults(notifications.where('userId', '==', userId));
  await deleteQueryResults(notifications.where('actorId', '==', userId));
}
