import { randomBytes } from 'node:crypto';
import type { Query, Transaction } from 'firebase-admin/firestore';
import type { MatchDocument } from '../../../models/matches';
import type { InviteRole, MatchInvite } from '../../../models/sharing/invites';
import { deleteQueryResults } from '../deleteQueryResults';
import { firestore } from '../firebase';

const TOKEN_BYTE_COUNT = 16;

export const invites = firestore.collection('matchInvites');

export function queryMatchInvites(matchId: string): Query {
  return invites.where('matchId', '==', matchId);
}

export function queryUnusedInvites(matchId: string, role: InviteRole): Query {
  return queryMatchInvites(matchId).where('role', '==', role).where('isUsed', '==', false);
}

/** Writes a new invite and returns its token, which is also the document id. */
export function createInvite(
  transaction: Transaction,
  match: MatchDocument,
  role: InviteRole,
): string {
  // Hex, because chat apps read "_" and "-" in a link as formatting or as its end.
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  const invite: MatchInvite = {
    matchId: match.id,
    ownerId: match.ownerId,
    role,
    isUsed: false,
    excludedUserIds: [],
    createdAt: Date.now(),
  };
  transaction.create(invites.doc(token), invite);
  return token;
}

export function deleteMatchInvites(matchId: string): Promise<void> {
  return deleteQueryResults(queryMatchInvites(matchId));
}
