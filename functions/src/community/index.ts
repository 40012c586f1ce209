import { blockPlayer } from './blockPlayer';
import { deleteComment } from './deleteComment';
import { getPlayerProfile } from './getPlayerProfile';
import { getPost } from './getPost';
import { listPosts } from './listPosts';
import { removeFollower } from './removeFollower';
import { submitReport } from './submitReport';
import { onCommentWritten, onFollowCreated, onLikeWritten } from './triggers';

export function createCommunityFunctions() {
  return {
    listPosts,
    getPost,
    getPlayerProfile,
    removeFollower,
    blockPlayer,
    deleteComment,
    submitReport,
    onFollowCreated,
    onLikeWritten,
    onCommentWritten,
  };
}
