import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getErrorReason } from '../../api/apiError';
import { useStores } from '../../context/StoresContext';
import { useAccount } from '../account/useAccount';
import { useIsConnected } from '../common/useIsConnected';
import { useMatchStore } from '../matches/useMatchStore';
import { mergePhotos } from './mergePhotos';

/** Returns the photos that the user may see. Those on this device are there without a network. */
export function useMatchPhotos(matchId: string) {
  const { userId } = useAccount();
  const isConnected = useIsConnected();
  const isUploaded = useMatchStore((state) => state.matches.get(matchId)?.isUploaded ?? true);
  const { records, removedIds, failureReasons, refreshPhotos } = useStore(useStores().photos);

  const { data, error, isLoading, refetch } = useQuery({
    queryKey: ['photos', matchId],
    queryFn: () => refreshPhotos(matchId),
    enabled: userId !== null && isUploaded && isConnected,
  });
  // The match's visibility may admit the user to the score but not to the photos.
  const isForbidden = error !== null && getErrorReason(error) === 'forbidden';

  const photos = useMemo(() => {
    const matchRecords = records.filter(
      ({ photo, ownerId }) => photo.matchId === matchId && ownerId === userId,
    );
    return mergePhotos(isForbidden ? [] : (data ?? []), {
      records: matchRecords,
      removedIds,
      failureReasons,
    });
  }, [data, failureReasons, isForbidden, matchId, records, removedIds, userId]);

  return {
    photos,
    isLoading,
    hasLoadFailed: error !== null && !isForbidden,
    reload: () => void refetch(),
  };
}
