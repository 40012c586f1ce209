import type { Transaction } from 'firebase-admin/firestore';

import {
  buildMember,
  joinLeagueCallable,
  memberSchema,
  WORLD_LEAGUE_ID,
  type League,
} from '../../../models/leagues';
import { createCallable, createRequestError } from '../callable';
import { firestore } from '../firebase';
import { consumeRateLimit } from '../rateLimit';
import { admitMember } from './admitMember';
import { getMemberReference, readMember, retainedRatings } from './documents';
import { requireLeague, requireProfile } from './guards';
import { requireLeagueByCode } from './inviteCodes';
import { CODE_ATTEMPT_LIMIT } from './limits';
import { getRequestId, readRequest } from './requests';

const retainedRatingSchema = memberSchema.pick({ rating: true, record: true }).optional();

async function joinWorldRanking(
  transaction: Transaction,
  userId: string,
  teamName: string,
): Promise<void> {
  if (await readMember(transaction, WORLD_LEAGUE_ID, userId)) return;
  await requireProfile(transaction, userId);
  const retained = await transaction.get(retainedRatings.doc(userId));

  transaction.delete(retained.ref);
  transaction.create(getMemberReference(WORLD_LEAGUE_ID, userId), {
    ...buildMember({ userId, role: 'member', teamName, joinedAt: Date.now() }),
    ...retainedRatingSchema.parse(retained.data()),
  });
}

async function requireInvitingLeague(
  transaction: Transaction,
  leagueId: string,
  userId: string,
): Promise<League> {
  const league = await requireLeague(transaction, leagueId);
  const invitation = await readRequest(transaction, getRequestId('invitation', leagueId, [userId]));
  if (invitation || league.memberIds.includes(userId)) return league;
  throw createRequestError(
    'not-found',
    'league-request-not-found',
    `userId=${userId} has no invitation to leagueId=${leagueId}`,
  );
}

export const joinLeague = createCallable(joinLeagueCallable, async (input, userId) => {
  if (input.by === 'code') await consumeRateLimit(CODE_ATTEMPT_LIMIT, userId);
  return firestore.runTransaction(async (transaction) => {
    if (input.by === 'worldRanking') {
      await joinWorldRanking(transaction, userId, input.teamName);
      return { leagueId: WORLD_LEAGUE_ID };
    }
    const league =
      input.by === 'code'
        ? await requireLeagueByCode(transaction, input.code)
        : await requireInvitingLeague(transaction, input.leagueId, userId);
    await admitMember(transaction, league, { userId, teamName: input.teamName });
    return { leagueId: league.id };
  });
});
