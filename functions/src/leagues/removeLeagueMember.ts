import { removeLeagueMemberCallable, WORLD_LEAGUE_ID } from '../../../models/leagues';
import { createCallable, createRequestError } from '../callable';
import { firestore } from '../firebase';
import { requireLeague, requireMember, requireOwnedLeague } from './guards';
import { retireLeagueMember, retireWorldMember } from './retireMember';

export const removeLeagueMember = createCallable(
  removeLeagueMemberCallable,
  async ({ leagueId, memberId }, userId) => {
    await firestore.runTransaction(async (transaction) => {
      const isLeaving = memberId === userId;
      if (isLeaving && leagueId === WORLD_LEAGUE_ID) {
        return retireWorldMember(transaction, await requireMember(transaction, leagueId, userId));
      }
      const league = isLeaving
        ? await requireLeague(transaction, leagueId)
        : await requireOwnedLeague(transaction, leagueId, userId);
      if (memberId === league.ownerId) {
        throw createRequestError(
          'failed-precondition',
          'league-organiser-cannot-leave',
          `memberId=${memberId} organises leagueId=${leagueId}`,
        );
      }
      return retireLeagueMember(
        transaction,
        league,
        await requireMember(transaction, leagueId, memberId),
      );
    });
    return null;
  },
);
