import { z } from 'zod';
import { defineCallable } from '../callable';
import { matchDocumentSchema } from '../matches';
import { idSchema } from '../text';
import { playerSchema } from './players';

export const POST_PAGE_SIZE = 20;

const MAX_LIVE_IDLE_MS = 2 * 60 * 60 * 1000;

/**
 * The fields of a match that the feed shows. Its texts are plain strings, because the security rules
 * accept a few that `nameSchema` refuses, and one such match must not fail a follower's whole page.
 */
export const postedMatchSchema = matchDocumentSchema
  .pick({
    id: true,
    ownerId: true,
    visibility: true,
    startedAt: true,
    updatedAt: true,
    status: true,
    winner: true,
    sets: true,
    likeCount: true,
    commentCount: true,
  })
  .extend({ teamAName: z.string(), teamBName: z.string(), venueText: z.string().nullable() });
export type PostedMatch = z.infer<typeof postedMatchSchema>;

const postSchema = postedMatchSchema.extend({ owner: playerSchema, isLiked: z.boolean() });
export type Post = z.infer<typeof postSchema>;

/** The last post of the previous page. The id orders matches that started in the same millisecond. */
const postCursorSchema = z.object({ startedAt: z.int(), id: idSchema });
export type PostCursor = z.infer<typeof postCursorSchema>;

const postPageSchema = z.object({
  posts: z.array(postSchema),
  nextCursor: postCursorSchema.nullable(),
});
export type PostPage = z.infer<typeof postPageSchema>;

/** Lists the feed, or with `ownerId` the matches on that player's profile. */
export const listPostsCallable = defineCallable({
  name: 'listPosts',
  request: z.object({ ownerId: idSchema.optional(), cursor: postCursorSchema.nullable() }),
  response: postPageSchema,
});

/** Responds with null when the match is deleted or hidden from the caller. */
export const getPostCallable = defineCallable({
  name: 'getPost',
  request: z.object({ matchId: idSchema }),
  response: postSchema.nullable(),
});

/** `matches/{matchId}/likes/{userId}` */
export const likeSchema = z.object({ matchId: idSchema, userId: idSchema, createdAt: z.number() });
export type Like = z.infer<typeof likeSchema>;

/** A match that was left without a pause keeps the status `live`, but is no longer being played. */
export function isBeingPlayed(
  { status, updatedAt }: Pick<PostedMatch, 'status' | 'updatedAt'>,
  now = Date.now(),
): boolean {
  return status === 'live' && now - updatedAt < MAX_LIVE_IDLE_MS;
}

/** Returns `post` with the reader's like added or removed. Applying it twice changes nothing. */
export function applyLike(post: Post, isLiked: boolean): Post {
  if (post.isLiked === isLiked) return post;
  return { ...post, isLiked, likeCount: Math.max(0, post.likeCount + (isLiked ? 1 : -1)) };
}
