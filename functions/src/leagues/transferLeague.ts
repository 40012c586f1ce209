import { transferLeagueCallable } from '../../../models/leagues';
import { createCallable } from '../callable';
import { firestore } from '../firebase';
import { createNotification } from '../notifications/notifications';
import { requireMember, requireOwnedLeague } from './guards';
import { handOverLeague } from './handOverLeague';

export const transferLeague = createCallable(
  transferLeagueCallable,
  async ({ leagueId, memberId }, userId) => {
    await firestore.runTransaction(async (transaction) => {
      const league = await requireOwnedLeague(transaction, leagueId, userId);
      if (memberId === userId) return;
      await requireMember(transaction, leagueId, memberId);
      await handOverLeague(transaction, league, memberId);
      createNotification(transaction, {
        type: 'leagueHandedOver',
        userId: memberId,
        actorId: userId,
        leagueId,
        leagueName: league.name,
      });
    });
    return null;
  },
);
