import { z } from 'zod';

export const INVITE_CODE_LENGTH = 8;

/** Omits characters that are confused when read or typed: 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
export const INVITE_CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';

const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015\u2212]/g;
const INVITE_CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

export function normalizeInviteCode(text: string): string {
  return text.replace(SEPARATOR_PATTERN, '').toUpperCase();
}

/** Accepts a code in any letter case, with spaces and dashes, and yields its stored form. */
export const inviteCodeSchema = z
  .string()
  .max(64)
  .transform(normalizeInviteCode)
  .pipe(z.string().regex(INVITE_CODE_PATTERN));

/** Splits a stored code into two groups for display. */
export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}
