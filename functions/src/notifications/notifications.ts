import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import {
  buildNotification,
  getNotificationId,
  type NotificationInput,
  type NotificationKey,
} from '../../../models/notifications';
import { deleteQueryResults } from '../deleteQueryResults';
import { firestore } from '../firebase';

export const notifications = firestore.collection('notifications');

function getNotificationReference(key: NotificationKey): DocumentReference {
  return notifications.doc(getNotificationId(key));
}

/**
 * Adds an unread notification to `transaction` without reading. It replaces an earlier one with the
 * same key, and does nothing when the actor is the recipient.
 */
export function createNotification(transaction: Transaction, input: NotificationInput): void {
  if (input.userId === input.actorId) return;
  transaction.set(getNotificationReference(input), buildNotification(input, Date.now()));
}

/** Keeps an earlier notification with the same key. It reads, so it must precede other writes. */
export async function createNotificationOnce(
  transaction: Transaction,
  input: NotificationInput,
): Promise<void> {
  const existing = await transaction.get(getNotificationReference(input));
  if (!existing.exists) createNotification(transaction, input);
}

export function deleteNotification(transaction: Transaction, key: NotificationKey): void {
  transaction.delete(getNotificationReference(key));
}

export function deleteMatchNotifications(matchId: string): Promise<void> {
  return deleteQueryResults(notifications.where('matchId', '==', matchId));
}

export function deleteLeagueNotifications(leagueId: string): Promise<void> {
  return deleteQueryResults(notifications.where('leagueId', '==', leagueId));
}
