import { isOwnerOrParticipant, type MatchDocument, type Visibility } from '../../../models/matches';
import { readMatch } from '../matches/matchDocuments';
import { isBlockedBetween } from './blocks';
import { getFollowReference } from './collections';

export const SHARED_VISIBILITIES: Visibility[] = ['followers', 'public'];

/** Returns the visibilities of `ownerId`'s shared matches that `userId` may see. */
export async function getAdmittedVisibilities(
  userId: string,
  ownerId: string,
): Promise<Visibility[]> {
  if (userId === ownerId) return SHARED_VISIBILITIES;
  const [isBlocked, follow] = await Promise.all([
    isBlockedBetween(userId, ownerId),
    getFollowReference(userId, ownerId).get(),
  ]);
  if (isBlocked) return [];
  return follow.exists ? SHARED_VISIBILITIES : ['public'];
}

/** Returns null for a deleted match and for a hidden one alike, so that neither is revealed. */
export async function readVisibleMatch(
  matchId: string,
  userId: string,
): Promise<MatchDocument | null> {
  const match = await readMatch(matchId);
  if (!match || isOwnerOrParticipant(match, userId)) return match;
  const visibilities = await getAdmittedVisibilities(userId, match.ownerId);
  return visibilities.includes(match.visibility) ? match : null;
}
