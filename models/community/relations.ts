import { z } from 'zod';
import { defineCallable } from '../callable';
import { idSchema } from '../text';

/** `follows/{followerId}_{followeeId}` */
export const followSchema = z.object({
  followerId: idSchema,
  followeeId: idSchema,
  createdAt: z.number(),
});
export type Follow = z.infer<typeof followSchema>;

/** `blocks/{blockerId}_{blockedId}` */
export const blockSchema = z.object({
  blockerId: idSchema,
  blockedId: idSchema,
  createdAt: z.number(),
});
export type Block = z.infer<typeof blockSchema>;

/** Returns the document id of a follow or block from `sourceUserId` to `targetUserId`. */
export function getRelationId(sourceUserId: string, targetUserId: string): string {
  return `${sourceUserId}_${targetUserId}`;
}

export const removeFollowerCallable = defineCallable({
  name: 'removeFollower',
  request: z.object({ userId: idSchema }),
  response: z.null(),
});

export const blockPlayerCallable = defineCallable({
  name: 'blockPlayer',
  request: z.object({ userId: idSchema }),
  response: z.null(),
});
