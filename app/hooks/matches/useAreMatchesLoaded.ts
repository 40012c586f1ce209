import { useMatchStore } from './useMatchStore';

/** False while an empty list could still mean that the matches are on their way. */
export function useAreMatchesLoaded(): boolean {
  return useMatchStore(
    ({ isLoaded, isDownloaded, isOffline, matches }) =>
      isLoaded && (isDownloaded || isOffline || matches.size > 0),
  );
}
