import { canDeleteComment, commentSchema, deleteCommentCallable } from '../../../models/community';
import { createCallable, createRequestError } from '../callable';
import { readMatch } from '../matches/matchDocuments';
import { getCommentCollection } from './collections';

export const deleteComment = createCallable(
  deleteCommentCallable,
  async ({ matchId, commentId }, userId) => {
    const [match, snapshot] = await Promise.all([
      readMatch(matchId),
      getCommentCollection(matchId).doc(commentId).get(),
    ]);
    if (!match || !snapshot.exists) return null;
    if (!canDeleteComment(commentSchema.parse(snapshot.data()), match.ownerId, userId)) {
      throw createRequestError(
        'permission-denied',
        'forbidden',
        `deleteComment: the caller owns neither commentId=${commentId} nor matchId=${matchId}`,
      );
    }
    await snapshot.ref.delete();
    return null;
  },
);
