import { z } from 'zod';
import { defineCallable } from '../callable';
import { idSchema } from '../text';

export const MAX_COMMENT_LENGTH = 500;

export const commentInputSchema = z.object({
  body: z.string().trim().min(1).max(MAX_COMMENT_LENGTH),
});

/** `matches/{matchId}/comments/{id}` */
export const commentSchema = z.object({
  id: idSchema,
  matchId: idSchema,
  userId: idSchema,
  body: z.string(),
  createdAt: z.number(),
});
export type MatchComment = z.infer<typeof commentSchema>;

export function canDeleteComment(
  comment: MatchComment,
  matchOwnerId: string,
  userId: string,
): boolean {
  return userId === comment.userId || userId === matchOwnerId;
}

export const deleteCommentCallable = defineCallable({
  name: 'deleteComment',
  request: z.object({ matchId: idSchema, commentId: idSchema }),
  response: z.null(),
});
