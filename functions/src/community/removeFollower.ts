import { removeFollowerCallable } from '../../../models/community';
import { createCallable } from '../callable';
import { getFollowReference } from './collections';

export const removeFollower = createCallable(
  removeFollowerCallable,
  async ({ userId: followerId }, userId) => {
    await getFollowReference(followerId, userId).delete();
    return null;
  },
);
