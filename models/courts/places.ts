import { normalizeSearchText } from '../text';
import type { Coordinates } from './court';

const KEY_SEPARATOR = '|';
const MIN_QUERY_LENGTH = 2;
const MAX_RESULT_COUNT = 6;

/** `searchKeys` is the result of `buildSearchKeys`; `stateCode` is empty outside the US. */
export type PlaceRow = [
  searchKeys: string,
  name: string,
  stateCode: string,
  countryCode: string,
  lat: number,
  lon: number,
];

export interface PlaceIndex {
  /** Ordered by population, largest first. */
  rows: PlaceRow[];
  /** Country name by country code and language. */
  countryNames: Record<string, Record<string, string>>;
}

export interface Place extends Coordinates {
  name: string;
  region: string;
}

/** Also ignores punctuation, so that "st etienne" and "St-Étienne" share a key. */
export function createSearchKey(text: string): string {
  return normalizeSearchText(text.replace(/['’‘`ʻ]/g, '').replace(/[-.,()/|]/g, ' '));
}

/** Joins a place's name and aliases as `|name|alias|`, so that one substring test checks all. */
export function buildSearchKeys(names: string[]): string {
  const keys = new Set(names.map(createSearchKey));
  return ['', ...keys, ''].join(KEY_SEPARATOR);
}

export function isSearchableQuery(query: string): boolean {
  return createSearchKey(query).length >= MIN_QUERY_LENGTH;
}

/** Returns exact matches, then places whose name starts with `query`, then alias matches. */
export function searchPlaces(index: PlaceIndex, query: string, language: string): Place[] {
  const prefix = KEY_SEPARATOR + createSearchKey(query);
  const candidates = index.rows.filter((row) => row[0].includes(prefix));
  const exactMatches = candidates.filter((row) => row[0].includes(prefix + KEY_SEPARATOR));
  const nameMatches = candidates.filter((row) => row[0].startsWith(prefix));
  const rankedRows = [...new Set([...exactMatches, ...nameMatches, ...candidates])];

  return rankedRows.slice(0, MAX_RESULT_COUNT).map(([, name, stateCode, countryCode, lat, lon]) => {
    const countryName = index.countryNames[countryCode]?.[language] ?? countryCode;
    return { name, region: stateCode ? `${stateCode}, ${countryName}` : countryName, lat, lon };
  });
}
