import { z } from 'zod';
import { publicProfileSchema } from '../account';
import { defineCallable } from '../callable';
import { idSchema, normalizeSearchText } from '../text';

export const playerSchema = publicProfileSchema.extend({ id: idSchema });
export type Player = z.infer<typeof playerSchema>;

const playerProfileSchema = z.object({
  player: playerSchema,
  followerCount: z.number(),
  followingCount: z.number(),
  /** True when the player follows the caller. */
  isFollower: z.boolean(),
});
export type PlayerProfile = z.infer<typeof playerProfileSchema>;

/** Responds with null when the account is deleted or the player has blocked the caller. */
export const getPlayerProfileCallable = defineCallable({
  name: 'getPlayerProfile',
  request: z.object({ userId: idSchema }),
  response: playerProfileSchema.nullable(),
});

/** Converts typed text such as "@Harbour VC" to the username prefix "harbour_vc". */
export function getUsernamePrefix(searchText: string): string {
  return normalizeSearchText(searchText.replaceAll('@', '')).replaceAll(' ', '_');
}
