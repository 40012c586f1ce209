// Triggers run at least once and in any order. So each handler ignores the event's data, reads the
// current documents in a transaction, and recounts instead of incrementing.
import {
  commentSchema,
  type Follow,
  type Like,
  type MatchComment,
} from '../../../models/community';
import { firestore } from '../firebase';
import { getMatchReference, readMatch } from '../matches/matchDocuments';
import { createNotificationOnce, deleteNotification } from '../notifications/notifications';
import { isBlockedBetween } from './blocks';
import { getCommentCollection, getFollowReference, getLikeCollection } from './collections';

/** The notification outlives an unfollow, so that following again does not repeat it. */
export function handleFollowCreation({
  followerId,
  followeeId,
}: Pick<Follow, 'followerId' | 'followeeId'>): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const follow = await transaction.get(getFollowReference(followerId, followeeId));
    if (!follow.exists) return;
    await createNotificationOnce(transaction, {
      type: 'follow',
      userId: followeeId,
      actorId: followerId,
    });
  });
}

/** The notification outlives an unlike, so that toggling a like does not repeat it. */
export function handleLikeChange({
  matchId,
  userId,
}: Pick<Like, 'matchId' | 'userId'>): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const match = await readMatch(matchId, transaction);
    if (!match) return;
    const likes = getLikeCollection(matchId);
    const [like, total, isBlocked] = await Promise.all([
      transaction.get(likes.doc(userId)),
      transaction.get(likes.count()),
      isBlockedBetween(match.ownerId, userId, transaction),
    ]);
    if (like.exists && !isBlocked) {
      await createNotificationOnce(transaction, {
        type: 'like',
        userId: match.ownerId,
        actorId: userId,
        matchId,
      });
    }
    transaction.update(getMatchReference(matchId), { likeCount: total.data().count });
  });
}

export function handleCommentChange({
  id,
  matchId,
  userId,
}: Pick<MatchComment, 'id' | 'matchId' | 'userId'>): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const match = await readMatch(matchId, transaction);
    if (!match) return;
    const comments = getCommentCollection(matchId);
    const [comment, total, isBlocked] = await Promise.all([
      transaction.get(comments.doc(id)),
      transaction.get(comments.count()),
      isBlockedBetween(match.ownerId, userId, transaction),
    ]);
    const key = {
      type: 'comment',
      userId: match.ownerId,
      actorId: userId,
      matchId,
      commentId: id,
    } as const;
    if (comment.exists && !isBlocked) {
      await createNotificationOnce(transaction, {
        ...key,
        body: commentSchema.parse(comment.data()).body,
      });
    } else {
      deleteNotification(transaction, key);
    }
    transaction.update(getMatchReference(matchId), { commentCount: total.data().count });
  });
}
