import type { League } from '../../../models/leagues';
import { normalizeSearchText } from '../../../models/text';

export function splitSearchWords(text: string): string[] {
  return [...new Set(normalizeSearchText(text).match(/[\p{L}\p{N}]+/gu))];
}

/**
 * Maps every word prefix of `text` to true. Firestore can combine equality filters on several map
 * keys without a composite index, whereas a query allows only one `array-contains`.
 */
export function buildSearchTerms(text: string): League['searchTerms'] {
  const prefixes = splitSearchWords(text).flatMap((word) => {
    const characters = [...word];
    return characters.map((_, index) => characters.slice(0, index + 1).join(''));
  });
  return Object.fromEntries(prefixes.map((prefix) => [prefix, true]));
}
