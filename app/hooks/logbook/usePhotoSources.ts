import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MAX_PHOTO_COUNT } from '../../../models/logbook/photos';
import { ApiError } from '../../api/apiError';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../common/useToast';
import { useAddPhotos } from './useAddPhotos';

function useDeniedSources() {
  const { photoCamera, photoLibrary } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['photoPermissions'],
    queryFn: async () => ({
      isCameraDenied: await photoCamera.isDenied(),
      isLibraryDenied: await photoLibrary.isDenied(),
    }),
  });
  // The user changes a permission in the system's settings, outside the app.
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refetch(),
    );
    return () => subscription.remove();
  }, [refetch]);
  return { isCameraDenied: false, isLibraryDenied: false, ...data, recheck: refetch };
}

/** The camera and the library as sources of photos for a match that has `photoCount` of them. */
export function usePhotoSources(matchId: string, photoCount: number) {
  const navigation = useNavigation();
  const { photoCamera, photoLibrary } = useServices();
  const { showError } = useToast();
  const { isCameraDenied, isLibraryDenied, recheck } = useDeniedSources();
  const { mutateAsync: addPhotos, isPending: isAdding } = useAddPhotos(matchId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const remainingCount = MAX_PHOTO_COUNT - photoCount;

  async function openCamera() {
    if (await photoCamera.requestPermission()) navigation.navigate('PhotoCamera', { matchId });
    else await recheck();
  }

  async function openLibrary() {
    const uris = await photoLibrary.pickPhotos(remainingCount);
    // Some Android pickers ignore the selection limit.
    await addPhotos(uris.slice(0, remainingCount));
    if (uris.length > remainingCount) {
      throw new ApiError(
        'photo-limit',
        `openLibrary: ${uris.length} images exceed remainingCount=${remainingCount}`,
      );
    }
  }

  return {
    isCameraDenied,
    isLibraryDenied,
    canAdd: remainingCount > 0 && !(isCameraDenied && isLibraryDenied),
    isAdding,
    isMenuOpen,
    openMenu: () => setIsMenuOpen(true),
    closeMenu: () => setIsMenuOpen(false),
    openCamera: () => openCamera().catch(showError),
    openLibrary: () => openLibrary().catch(showError),
  };
}

export type PhotoSources = ReturnType<typeof usePhotoSources>;
