import { blockPlayerCallable, type Block } from '../../../models/community';
import { createCallable, createRequestError } from '../callable';
import { deleteQueryResults } from '../deleteQueryResults';
import { firestore } from '../firebase';
import { notifications } from '../notifications/notifications';
import { getBlockReference, getFollowReference } from './collections';
import { readPlayers } from './players';

export const blockPlayer = createCallable(
  blockPlayerCallable,
  async ({ userId: blockedId }, blockerId) => {
    if (blockedId === blockerId) {
      throw createRequestError(
        'invalid-argument',
        'invalid-input',
        `blockPlayer: userId=${blockedId} is the caller`,
      );
    }
    const players = await readPlayers([blockerId, blockedId]);
    if (!players.has(blockerId) || !players.has(blockedId)) {
      throw createRequestError(
        'not-found',
        'subject-gone',
        `blockPlayer: the caller or userId=${blockedId} has no profile`,
      );
    }

    const block: Block = { blockerId, blockedId, createdAt: Date.now() };
    await firestore
      .batch()
      .set(getBlockReference(blockerId, blockedId), block)
      .delete(getFollowReference(blockerId, blockedId))
      .delete(getFollowReference(blockedId, blockerId))
      .commit();
    await deleteQueryResults(
      notifications.where('userId', '==', blockerId).where('actorId', '==', blockedId),
    );
    return null;
  },
);
