import { getPlayerProfileCallable } from '../../../models/community';
import { createCallable } from '../callable';
import { follows, getBlockReference, getFollowReference } from './collections';
import { readPlayer } from './players';

export const getPlayerProfile = createCallable(
  getPlayerProfileCallable,
  async ({ userId: playerId }, userId) => {
    const [player, block, follow, followers, following] = await Promise.all([
      readPlayer(playerId),
      getBlockReference(playerId, userId).get(),
      getFollowReference(playerId, userId).get(),
      follows.where('followeeId', '==', playerId).count().get(),
      follows.where('followerId', '==', playerId).count().get(),
    ]);
    if (!player || block.exists) return null;
    return {
      player,
      followerCount: followers.data().count,
      followingCount: following.data().count,
      isFollower: follow.exists,
    };
  },
);
