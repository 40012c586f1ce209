import { FieldValue } from 'firebase-admin/firestore';
import { getMatchRole, matchDocumentSchema } from '../../../models/matches';
import { matchInviteSchema } from '../../../models/sharing/invites';
import { deleteQueryResults } from '../deleteQueryResults';
import { firestore } from '../firebase';
import { invites } from './invites';
import { leaveJoinedMatch } from './leaveMatch';

function queryJoinedMatches(userId: string) {
  return firestore.collection('matches').where('participantIds', 'array-contains', userId);
}

/** Tokens are credentials, so the export leaves them out. */
export async function exportSharingData(userId: string): Promise<Record<string, unknown>> {
  const [joinedMatches, ownInvites] = await Promise.all([
    queryJoinedMatches(userId).get(),
    invites.where('ownerId', '==', userId).get(),
  ]);
  return {
    joinedMatches: joinedMatches.docs.map((snapshot) => {
      const match = matchDocumentSchema.parse(snapshot.data());
      const role = match.recipientIds.includes(userId) ? 'recipient' : getMatchRole(match, userId);
      return { matchId: match.id, teamAName: match.teamAName, teamBName: match.teamBName, role };
    }),
    matchInvites: ownInvites.docs.map((snapshot) => {
      const { matchId, role, isUsed, createdAt } = matchInviteSchema.parse(snapshot.data());
      return { matchId, role, isUsed, createdAt };
    }),
  };
}

export async function deleteSharingData(userId: string): Promise<void> {
  const [joinedMatches, exclusions] = await Promise.all([
    queryJoinedMatches(userId).select().get(),
    invites.where('excludedUserIds', 'array-contains', userId).get(),
  ]);
  await Promise.all([
    deleteQueryResults(invites.where('ownerId', '==', userId)),
    ...joinedMatches.docs.map((match) => leaveJoinedMatch(match.id, userId)),
    ...exclusions.docs.map((invite) =>
      invite.ref.update({ excludedUserIds: FieldValue.arrayRemove(userId) }),
    ),
  ]);
}
