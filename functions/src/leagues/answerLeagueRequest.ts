import type { Transaction } from 'firebase-admin/firestore';

import {
  answerLeagueRequestCallable,
  buildFixture,
  type RequestOfType,
} from '../../../models/leagues';
import { createCallable, createRequestError } from '../callable';
import { firestore } from '../firebase';
import { createNotification } from '../notifications/notifications';
import { admitMember } from './admitMember';
import { getFixturesCollection, writeFixture } from './documents';
import { requireMember, requireOwnedLeague } from './guards';
import { getNotificationSubject } from './reports';
import { deleteRequest, readRequest } from './requests';

async function acceptJoinRequest(
  transaction: Transaction,
  request: RequestOfType<'joinRequest'>,
): Promise<void> {
  const { leagueId, leagueName, senderId, recipientId, teamName } = request;
  const league = await requireOwnedLeague(transaction, leagueId, recipientId);
  await admitMember(transaction, league, { userId: senderId, teamName });
  createNotification(transaction, {
    type: 'leagueJoinAccepted',
    userId: senderId,
    actorId: recipientId,
    leagueId,
    leagueName,
  });
}

async function acceptChallenge(
  transaction: Transaction,
  request: RequestOfType<'challenge'>,
): Promise<void> {
  const { leagueId, senderId, recipientId, terms } = request;
  const home = await requireMember(transaction, leagueId, senderId);
  const away = await requireMember(transaction, leagueId, recipientId);
  const fixture = buildFixture({
    ...terms,
    id: getFixturesCollection(leagueId).doc().id,
    leagueId,
    leagueName: null,
    homeId: senderId,
    awayId: recipientId,
    homeName: home.teamName,
    awayName: away.teamName,
    round: null,
  });
  writeFixture(transaction, fixture);
  deleteRequest(transaction, request);
  createNotification(transaction, {
    ...getNotificationSubject(fixture),
    type: 'challengeAccepted',
    userId: senderId,
    actorId: recipientId,
  });
}

export const answerLeagueRequest = createCallable(
  answerLeagueRequestCallable,
  async ({ requestId, answer }, userId) => {
    await firestore.runTransaction(async (transaction) => {
      const request = await readRequest(transaction, requestId);
      if (!request?.userIds.includes(userId)) {
        throw createRequestError(
          'not-found',
          'league-request-not-found',
          `requestId=${requestId} is not open for userId=${userId}`,
        );
      }
      if (answer === 'decline') return deleteRequest(transaction, request);
      if (request.recipientId !== userId || request.type === 'invitation') {
        throw createRequestError(
          'permission-denied',
          'forbidden',
          `userId=${userId} cannot accept ${request.type} requestId=${requestId} here`,
        );
      }
      return request.type === 'joinRequest'
        ? acceptJoinRequest(transaction, request)
        : acceptChallenge(transaction, request);
    });
    return null;
  },
);
