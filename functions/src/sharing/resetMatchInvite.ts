import { resetMatchInviteCallable } from '../../../models/sharing/invites';
import { createCallable } from '../callable';
import { firestore } from '../firebase';
import { createInvite, queryUnusedInvites } from './invites';
import { assertAcceptsRole, readOwnedMatch } from './matchAccess';

/** Revokes the match's open invite for `role` and returns a new one. Participants keep access. */
export const resetMatchInvite = createCallable(
  resetMatchInviteCallable,
  ({ matchId, role }, userId) =>
    firestore.runTransaction(async (transaction) => {
      const match = await readOwnedMatch(transaction, matchId, userId);
      assertAcceptsRole(match, role);
      const openInvites = await transaction.get(queryUnusedInvites(matchId, role));
      for (const invite of openInvites.docs) transaction.delete(invite.ref);
      return { token: createInvite(transaction, match, role) };
    }),
);
