import { useMutation, useQuery } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { PixelSize } from '../../services/logbook/imageSharing';

/** Captures the view in `cardRef` at `size`, and hands the image to the chosen target. */
export function useShareCard(cardRef: RefObject<View | null>, size: PixelSize) {
  const { imageSharing } = useServices();
  const { data: canPostStory = false } = useQuery({
    queryKey: ['canPostStory'],
    queryFn: () => imageSharing.canPostStory(),
  });

  const { mutate, isPending, error } = useMutation({
    async mutationFn(target: 'shareSheet' | 'instagram') {
      const uri = await imageSharing.captureView(cardRef, size);
      await (target === 'instagram'
        ? imageSharing.postStory(uri)
        : imageSharing.shareImage(uri, 'image/png'));
    },
  });
  return { canPostStory, shareCard: mutate, isSharing: isPending, error };
}
