import { createHash } from 'node:crypto';

import type { Query, Transaction } from 'firebase-admin/firestore';

import { leagueRequestSchema, type LeagueRequest } from '../../../models/leagues';
import type { NotificationInput } from '../../../models/notifications';
import { firestore } from '../firebase';
import { createNotification, deleteNotification } from '../notifications/notifications';

export const leagueRequests = firestore.collection('leagueRequests');

/**
 * Returns the same id for the same request, so that it cannot be sent twice. `subjectIds` is the
 * player who would join, or both players of a challenge in any order.
 */
export function getRequestId(
  type: LeagueRequest['type'],
  leagueId: string,
  subjectIds: readonly string[],
): string {
  const key = [type, leagueId, ...[...subjectIds].sort()].join('/');
  return createHash('sha256').update(key).digest('hex');
}

export async function readRequest(
  transaction: Transaction,
  requestId: string,
): Promise<LeagueRequest | null> {
  const snapshot = await transaction.get(leagueRequests.doc(requestId));
  return snapshot.exists ? leagueRequestSchema.parse(snapshot.data()) : null;
}

export async function readRequests(
  transaction: Transaction,
  query: Query,
): Promise<LeagueRequest[]> {
  const { docs } = await transaction.get(query);
  return docs.map((snapshot) => leagueRequestSchema.parse(snapshot.data()));
}

function toNotification(request: LeagueRequest): NotificationInput {
  const parties = { userId: request.recipientId, actorId: request.senderId };
  if (request.type === 'challenge')
    return { ...parties, type: 'challenge', leagueId: request.leagueId, leagueName: null };
  const { leagueId, leagueName } = request;
  return {
    ...parties,
    type: request.type === 'invitation' ? 'leagueInvite' : 'leagueJoinRequest',
    leagueId,
    leagueName,
  };
}

export function writeRequest(transaction: Transaction, request: LeagueRequest): void {
  transaction.set(leagueRequests.doc(request.id), request);
  createNotification(transaction, toNotification(request));
}

export function deleteRequest(transaction: Transaction, request: LeagueRequest): void {
  transaction.delete(leagueRequests.doc(request.id));
  deleteNotification(transaction, toNotification(request));
}
