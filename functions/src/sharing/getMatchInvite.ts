import { getMatchInviteCallable } from '../../../models/sharing/invites';
import { createCallable } from '../callable';
import { firestore } from '../firebase';
import { createInvite, queryUnusedInvites } from './invites';
import { assertAcceptsRole, readOwnedMatch } from './matchAccess';

/** Returns the match's open invite for `role`, and creates one if there is none. */
export const getMatchInvite = createCallable(getMatchInviteCallable, ({ matchId, role }, userId) =>
  firestore.runTransaction(async (transaction) => {
    const match = await readOwnedMatch(transaction, matchId, userId);
    assertAcceptsRole(match, role);
    const [openInvite] = (await transaction.get(queryUnusedInvites(matchId, role))).docs;
    return { token: openInvite?.id ?? createInvite(transaction, match, role) };
  }),
);
