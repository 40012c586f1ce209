import { renewLeagueCodeCallable } from '../../../models/leagues';
import { createCallable } from '../callable';
import { firestore } from '../firebase';
import { leagues } from './documents';
import { requireOwnedLeague } from './guards';
import { createUnusedInviteCode } from './inviteCodes';

export const renewLeagueCode = createCallable(
  renewLeagueCodeCallable,
  async ({ leagueId }, userId) => {
    await firestore.runTransaction(async (transaction) => {
      await requireOwnedLeague(transaction, leagueId, userId);
      const inviteCode = await createUnusedInviteCode(transaction);
      transaction.update(leagues.doc(leagueId), { inviteCode });
    });
    return null;
  },
);
