import { z } from 'zod';

export const USERNAME_MIN_LENGTH = 3;
export const USERNAME_MAX_LENGTH = 20;

/** Turkish keyboards type "İ" as the capital of "i", and toLowerCase maps it to two code points. */
function normalizeUsername(text: string): string {
  return text.trim().replace(/^@/, '').replace(/İ/g, 'i').toLowerCase();
}

export const usernameSchema = z
  .string()
  .overwrite(normalizeUsername)
  .min(USERNAME_MIN_LENGTH, 'username-length')
  .max(USERNAME_MAX_LENGTH, 'username-length')
  .regex(/^[a-z0-9_]*$/, 'username-characters');
