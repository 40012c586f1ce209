import type { Transaction } from 'firebase-admin/firestore';

import {
  OPEN_STATUSES,
  sendLeagueRequestCallable,
  WORLD_LEAGUE_ID,
  type ChallengeTerms,
  type League,
  type LeagueRequest,
} from '../../../models/leagues';
import { createCallable, createRequestError } from '../callable';
import { isBlockedBetween } from '../community/blocks';
import { firestore } from '../firebase';
import { consumeRateLimit } from '../rateLimit';
import { getFixturesCollection, hasDocuments } from './documents';
import {
  requireLeague,
  requireMember,
  requireOwnedLeague,
  requireProfile,
  requireUnusedTeamName,
  requireVacancy,
} from './guards';
import { REQUEST_LIMIT } from './limits';
import { getRequestId, readRequest, writeRequest } from './requests';

function buildEnvelope(senderId: string, recipientId: string) {
  return { senderId, recipientId, userIds: [senderId, recipientId], createdAt: Date.now() };
}

async function requireEligibility(
  transaction: Transaction,
  league: League,
  userId: string,
): Promise<void> {
  if (league.memberIds.includes(userId)) {
    throw createRequestError(
      'already-exists',
      'league-already-member',
      `userId=${userId} is a member of leagueId=${league.id}`,
    );
  }
  requireVacancy(league);
  await requireProfile(transaction, userId);
}

async function buildInvitation(
  transaction: Transaction,
  senderId: string,
  { leagueId, recipientId }: { leagueId: string; recipientId: string },
): Promise<LeagueRequest> {
  const league = await requireOwnedLeague(transaction, leagueId, senderId);
  await requireEligibility(transaction, league, recipientId);
  const id = getRequestId('invitation', leagueId, [recipientId]);
  return {
    ...buildEnvelope(senderId, recipientId),
    id,
    type: 'invitation',
    leagueId,
    leagueName: league.name,
  };
}

async function buildJoinRequest(
  transaction: Transaction,
  senderId: string,
  { leagueId, teamName }: { leagueId: string; teamName: string },
): Promise<LeagueRequest> {
  const league = await requireLeague(transaction, leagueId);
  if (league.kind !== 'local') {
    throw createRequestError(
      'permission-denied',
      'league-invitation-only',
      `leagueId=${leagueId} has kind=${league.kind}`,
    );
  }
  await requireEligibility(transaction, league, senderId);
  await requireUnusedTeamName(transaction, leagueId, { userId: senderId, teamName });
  const id = getRequestId('joinRequest', leagueId, [senderId]);
  return {
    ...buildEnvelope(senderId, league.ownerId),
    id,
    type: 'joinRequest',
    leagueId,
    leagueName: league.name,
    teamName,
  };
}

async function buildChallenge(
  transaction: Transaction,
  senderId: string,
  { recipientId, terms }: { recipientId: string; terms: ChallengeTerms },
): Promise<LeagueRequest> {
  if (recipientId === senderId) {
    throw createRequestError(
      'invalid-argument',
      'fixture-same-team',
      'recipientId must not be the caller',
    );
  }
  const sender = await requireMember(transaction, WORLD_LEAGUE_ID, senderId);
  const recipient = await requireMember(transaction, WORLD_LEAGUE_ID, recipientId);
  const playerIds = [senderId, recipientId];
  const id = getRequestId('challenge', WORLD_LEAGUE_ID, playerIds);
  const hasOpenFixture = await hasDocuments(
    transaction,
    getFixturesCollection(WORLD_LEAGUE_ID)
      .where('homeId', 'in', playerIds)
      .where('awayId', 'in', playerIds)
      .where('status', 'in', OPEN_STATUSES),
  );
  const hasOpposingChallenge = (await readRequest(transaction, id))?.senderId === recipientId;
  if (hasOpenFixture || hasOpposingChallenge) {
    throw createRequestError(
      'already-exists',
      'challenge-already-open',
      `a challenge or fixture with recipientId=${recipientId} is open`,
    );
  }
  return {
    ...buildEnvelope(senderId, recipientId),
    id,
    type: 'challenge',
    leagueId: WORLD_LEAGUE_ID,
    senderName: sender.teamName,
    recipientName: recipient.teamName,
    terms,
  };
}

export const sendLeagueRequest = createCallable(
  sendLeagueRequestCallable,
  async (input, userId) => {
    function buildRequest(transaction: Transaction): Promise<LeagueRequest> {
      if (input.type === 'invitation') return buildInvitation(transaction, userId, input);
      if (input.type === 'joinRequest') return buildJoinRequest(transaction, userId, input);
      return buildChallenge(transaction, userId, input);
    }

    await consumeRateLimit(REQUEST_LIMIT, userId);
    return firestore.runTransaction(async (transaction) => {
      const request = await buildRequest(transaction);
      if (await isBlockedBetween(userId, request.recipientId, transaction)) {
        throw createRequestError(
          'permission-denied',
          'league-player-not-found',
          `${request.type} cannot be delivered`,
        );
      }
      // A repeat keeps the first request, so its terms cannot change while the recipient reads them.
      const isRepeat = (await readRequest(transaction, request.id)) !== null;
      if (!isRepeat) writeRequest(transaction, request);
      return { requestId: request.id };
    });
  },
);
