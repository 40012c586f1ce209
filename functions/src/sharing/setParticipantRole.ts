import { setParticipantRoleCallable } from '../../../models/sharing/invites';
import { changeParticipantRole } from '../../../models/sharing/participants';
import { createCallable, createRequestError } from '../callable';
import { firestore } from '../firebase';
import { readOwnedMatch, updateMatch } from './matchAccess';

export const setParticipantRole = createCallable(
  setParticipantRoleCallable,
  ({ matchId, userId, role, deviceId }, callerId) =>
    firestore.runTransaction(async (transaction) => {
      const match = await readOwnedMatch(transaction, matchId, callerId);
      if (!match.participantIds.includes(userId)) {
        throw createRequestError(
          'not-found',
          'participant-left',
          `setParticipantRole: userId=${userId} is not in matchId=${matchId}`,
        );
      }
      updateMatch(transaction, matchId, changeParticipantRole(match, userId, role, deviceId));
      return null;
    }),
);
