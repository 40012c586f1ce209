import { BULK_WRITE_TIMEOUT_SECONDS, deleteLeagueCallable } from '../../../models/leagues';
import { createCallable } from '../callable';
import { firestore } from '../firebase';
import { eraseLeague } from './eraseLeague';
import { requireOwnedLeague } from './guards';

export const deleteLeague = createCallable(
  deleteLeagueCallable,
  async ({ leagueId }, userId) => {
    await firestore.runTransaction(
      (transaction) => requireOwnedLeague(transaction, leagueId, userId),
      { readOnly: true },
    );
    await eraseLeague(leagueId);
    return null;
  },
  { timeoutSeconds: BULK_WRITE_TIMEOUT_SECONDS },
);
