import { FieldValue } from 'firebase-admin/firestore';
import { removeParticipantCallable } from '../../../models/sharing/invites';
import { dropParticipant } from '../../../models/sharing/participants';
import { createCallable } from '../callable';
import { firestore } from '../firebase';
import { queryMatchInvites } from './invites';
import { readOwnedMatch, updateMatch } from './matchAccess';

/** Removes a participant and excludes them from the existing invites, which others can still use. */
export const removeParticipant = createCallable(
  removeParticipantCallable,
  ({ matchId, userId, deviceId }, callerId) =>
    firestore.runTransaction(async (transaction) => {
      const match = await readOwnedMatch(transaction, matchId, callerId);
      if (!match.participantIds.includes(userId)) return null;

      const matchInvites = await transaction.get(queryMatchInvites(matchId));
      for (const invite of matchInvites.docs) {
        transaction.update(invite.ref, { excludedUserIds: FieldValue.arrayUnion(userId) });
      }
      updateMatch(transaction, matchId, dropParticipant(match, userId, deviceId));
      return null;
    }),
);
