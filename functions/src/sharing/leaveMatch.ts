import { leaveMatchCallable } from '../../../models/sharing/invites';
import { dropParticipant } from '../../../models/sharing/participants';
import { createCallable } from '../callable';
import { firestore } from '../firebase';
import { readMatch } from '../matches/matchDocuments';
import { updateMatch } from './matchAccess';

/** Does nothing if `userId` is not a participant, so that a retry succeeds. */
export function leaveJoinedMatch(matchId: string, userId: string): Promise<null> {
  return firestore.runTransaction(async (transaction) => {
    const match = await readMatch(matchId, transaction);
    if (match?.participantIds.includes(userId))
      updateMatch(transaction, matchId, dropParticipant(match, userId));
    return null;
  });
}

export const leaveMatch = createCallable(leaveMatchCallable, ({ matchId }, userId) =>
  leaveJoinedMatch(matchId, userId),
);
