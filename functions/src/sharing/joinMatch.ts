import type { Transaction } from 'firebase-admin/firestore';
import type { MatchDocument } from '../../../models/matches';
import {
  joinMatchCallable,
  matchInviteSchema,
  type MatchInvite,
} from '../../../models/sharing/invites';
import {
  addParticipant,
  hasRole,
  MAX_PARTICIPANT_COUNT,
} from '../../../models/sharing/participants';
import { createCallable, createRequestError } from '../callable';
import { isBlockedBetween } from '../community/blocks';
import { firestore } from '../firebase';
import { readMatch } from '../matches/matchDocuments';
import { invites } from './invites';
import { assertAcceptsRole, updateMatch } from './matchAccess';

/** One error for unknown, reset, excluded and blocked, so that a block is not disclosed. */
function createRevokedError() {
  return createRequestError(
    'not-found',
    'invite-revoked',
    'joinMatch: token is unknown or revoked',
  );
}

async function assertMayJoin(
  transaction: Transaction,
  match: MatchDocument,
  invite: MatchInvite,
  userId: string,
): Promise<void> {
  if (invite.excludedUserIds.includes(userId)) throw createRevokedError();
  if (await isBlockedBetween(userId, match.ownerId, transaction)) throw createRevokedError();
  // A deleted account's ID token stays valid for up to an hour.
  if (!(await transaction.get(firestore.doc(`profiles/${userId}`))).exists) {
    throw createRequestError(
      'failed-precondition',
      'signed-out',
      `joinMatch: userId=${userId} has no profile`,
    );
  }
  assertAcceptsRole(match, invite.role);
  if (invite.isUsed) {
    throw createRequestError(
      'failed-precondition',
      'invite-used',
      'joinMatch: single-use token has isUsed=true',
    );
  }
  const isFull = match.participantIds.length >= MAX_PARTICIPANT_COUNT;
  if (isFull && !match.participantIds.includes(userId)) {
    throw createRequestError(
      'resource-exhausted',
      'match-full',
      `joinMatch: matchId=${match.id} has ${MAX_PARTICIPANT_COUNT} participants`,
    );
  }
}

/** Adds the caller to the invite's match. A caller who already has the role changes nothing. */
export const joinMatch = createCallable(joinMatchCallable, ({ token }, userId) =>
  firestore.runTransaction(async (transaction) => {
    const inviteReference = invites.doc(token);
    const invite = matchInviteSchema
      .optional()
      .parse((await transaction.get(inviteReference)).data());
    const match = invite && (await readMatch(invite.matchId, transaction));
    if (!invite || !match) throw createRevokedError();

    const { matchId, role } = invite;
    if (hasRole(match, userId, role)) return { matchId, role };

    await assertMayJoin(transaction, match, invite, userId);
    updateMatch(transaction, matchId, addParticipant(match, userId, role));
    if (role === 'coScorer') transaction.update(inviteReference, { isUsed: true });
    return { matchId, role };
  }),
);
