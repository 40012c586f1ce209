import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { radius, useColors } from '../../config/theme';
import type { MatchPhoto } from '../../hooks/logbook/mergePhotos';
import { usePhotoUrl } from '../../hooks/logbook/usePhotoUrl';
import { Icon } from '../common';

interface PhotoThumbnailProps {
  photo: MatchPhoto;
  size: number;
}

export function PhotoThumbnail({ photo, size }: PhotoThumbnailProps) {
  const colors = useColors();
  const { data: fileUri } = usePhotoUrl(photo.thumbnailUri ? null : photo.storageKey);
  const uri = photo.thumbnailUri ?? fileUri;

  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, backgroundColor: colors.surface }]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          contentFit="cover"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" color="textMuted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.medium,
  },
});
