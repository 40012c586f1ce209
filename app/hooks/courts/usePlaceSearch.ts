import { useMemo } from 'react';
import { isSearchableQuery, searchPlaces, type Place } from '../../../models/courts/places';
import { loadPlaceIndex } from '../../services/courts/placeIndex';
import { useLanguage } from '../common/useLanguage';

/** Returns null while `query` is too short to search, and leaves the data unloaded until then. */
export function usePlaceSearch(query: string): Place[] | null {
  const { language } = useLanguage();
  return useMemo(
    () => (isSearchableQuery(query) ? searchPlaces(loadPlaceIndex(), query, language) : null),
    [query, language],
  );
}
