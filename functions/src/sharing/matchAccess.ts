import type { Transaction } from 'firebase-admin/firestore';
import type { MatchDocument } from '../../../models/matches';
import type { InviteRole } from '../../../models/sharing/invites';
import { isMatchOver } from '../../../models/sharing/participants';
import { createRequestError } from '../callable';
import { getMatchReference, readMatch } from '../matches/matchDocuments';

/** Throws the same error for a missing match and another user's, so that ids cannot be probed. */
export async function readOwnedMatch(
  transaction: Transaction,
  matchId: string,
  userId: string,
): Promise<MatchDocument> {
  const match = await readMatch(matchId, transaction);
  if (match?.ownerId === userId) return match;
  throw createRequestError(
    'permission-denied',
    'not-match-owner',
    `userId=${userId} does not own matchId=${matchId}`,
  );
}

export function assertAcceptsRole(match: MatchDocument, role: InviteRole): void {
  if (role === 'recipient' || !isMatchOver(match)) return;
  throw createRequestError(
    'failed-precondition',
    'invite-match-over',
    `matchId=${match.id} has status=${match.status} and accepts no role=${role}`,
  );
}

export function updateMatch(
  transaction: Transaction,
  matchId: string,
  changes: Partial<MatchDocument>,
): void {
  transaction.update(getMatchReference(matchId), { ...changes, updatedAt: Date.now() });
}
