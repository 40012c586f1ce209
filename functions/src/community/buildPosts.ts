import { postedMatchSchema, type Post, type PostedMatch } from '../../../models/community';
import { firestore } from '../firebase';
import { getLikeCollection } from './collections';
import { readPlayers } from './players';

/** Adds each match's owner and whether `userId` likes it. Omits the matches of deleted accounts. */
export async function buildPosts(matches: PostedMatch[], userId: string): Promise<Post[]> {
  if (matches.length === 0) return [];
  const [owners, likes] = await Promise.all([
    readPlayers(matches.map((match) => match.ownerId)),
    firestore.getAll(...matches.map((match) => getLikeCollection(match.id).doc(userId))),
  ]);
  return matches.flatMap((match, index) => {
    const owner = owners.get(match.ownerId);
    if (!owner) return [];
    const isLiked = likes[index]?.exists ?? false;
    // The trigger that counts a like runs shortly after the like is stored.
    const likeCount = Math.max(match.likeCount, isLiked ? 1 : 0);
    // Parsing drops every field that is not part of a post.
    return { ...postedMatchSchema.parse(match), owner, isLiked, likeCount };
  });
}
