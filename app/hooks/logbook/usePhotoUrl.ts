import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';

// A downloaded image is up to 900 KB of text in memory.
const CACHE_DURATION_MS = 60_000;

/** Loads the URI of a full image. A null `storageKey` loads nothing. */
export function usePhotoUrl(storageKey: string | null) {
  const { mediaStore } = useServices();
  return useQuery({
    queryKey: ['photoUrl', storageKey],
    queryFn: storageKey === null ? skipToken : () => mediaStore.url(storageKey),
    staleTime: Infinity,
    gcTime: CACHE_DURATION_MS,
  });
}
