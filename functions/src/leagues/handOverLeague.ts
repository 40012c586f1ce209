import type { Transaction } from 'firebase-admin/firestore';

import type { League } from '../../../models/leagues';
import { getMemberReference, leagues } from './documents';
import { deleteRequest, leagueRequests, readRequests, writeRequest } from './requests';

/** Makes a member the organiser, and forwards the open join requests to them. */
export async function handOverLeague(
  transaction: Transaction,
  league: League,
  newOwnerId: string,
): Promise<void> {
  const joinRequests = await readRequests(
    transaction,
    leagueRequests.where('leagueId', '==', league.id).where('type', '==', 'joinRequest'),
  );

  transaction.update(leagues.doc(league.id), { ownerId: newOwnerId });
  transaction.update(getMemberReference(league.id, league.ownerId), { role: 'member' });
  transaction.update(getMemberReference(league.id, newOwnerId), { role: 'owner' });
  for (const request of joinRequests) {
    deleteRequest(transaction, request);
    writeRequest(transaction, {
      ...request,
      recipientId: newOwnerId,
      userIds: [request.senderId, newOwnerId],
    });
  }
}
