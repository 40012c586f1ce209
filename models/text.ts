import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;

export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

/** An id that is safe as one segment of a Firestore path. Firestore reserves `__name__` ids. */
export const idSchema = z.string().regex(/^(?!__)[\w-]{1,128}$/);

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};

/** Returns the form in which typed text is compared: without case, accents or extra spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ıßøłđðæœþ]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}
