import { useMutation } from '@tanstack/react-query';

import { ApiError } from '../../api/apiError';
import { useStores } from '../../context/StoresContext';
import { useAccount } from '../account/useAccount';

/** Adds images by URI. One that fails does not stop the others, and its error is reported last. */
export function useAddPhotos(matchId: string) {
  const { userId } = useAccount();
  const { addPhoto } = useStores().photos.getState();

  return useMutation({
    async mutationFn(uris: string[]) {
      const errors: unknown[] = [];
      // In sequence: a decoded camera image takes about 50 MB.
      for (const uri of uris)
        await addPhoto(matchId, userId, uri).catch((error) => errors.push(error));
      if (errors.length === 0) return;

      const [cause] = errors;
      if (cause instanceof ApiError) throw cause;
      const message = `useAddPhotos: ${errors.length} of ${uris.length} images failed for matchId=${matchId}`;
      throw new ApiError('photo-not-saved', message, { cause });
    },
  });
}
