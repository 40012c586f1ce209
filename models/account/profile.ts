import { z } from 'zod';
import { languageSchema } from '../language';
import { nameSchema } from '../text';

export const profileSchema = z.object({
  username: z.string(),
  locale: languageSchema,
  matchesStarted: z.int().nonnegative(),
  createdAt: z.number(),
});
export type Profile = z.infer<typeof profileSchema>;

export const publicProfileSchema = z.object({ username: z.string(), displayName: z.string() });
export type PublicProfile = z.infer<typeof publicProfileSchema>;

export const displayNameFormSchema = z.object({ displayName: nameSchema });
