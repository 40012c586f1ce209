import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, sizes, useColors } from '../../config/theme';
import type { MatchPhoto } from '../../hooks/logbook/mergePhotos';
import { Icon, Touchable } from '../common';
import { PhotoThumbnail } from './PhotoThumbnail';

export const PHOTO_TILE_SIZE = 104;

interface PhotoStripProps {
  photos: readonly MatchPhoto[];
  leadingTile?: ReactNode;
}

export function PhotoStrip({ photos, leadingTile }: PhotoStripProps) {
  const { t } = useTranslation('logbook');
  const navigation = useNavigation();
  const colors = useColors();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tiles}
    >
      {leadingTile}
      {photos.map((photo, index) => {
        const position = t('photos.position', { index: index + 1, total: photos.length });
        const label =
          photo.status === 'saved' ? position : `${position}, ${t(`photos.${photo.status}`)}`;
        return (
          <Touchable
            key={photo.id}
            aria-label={label}
            onPress={() =>
              navigation.navigate('PhotoViewer', { matchId: photo.matchId, photoId: photo.id })
            }
          >
            <PhotoThumbnail photo={photo} size={PHOTO_TILE_SIZE} />
            {photo.status !== 'saved' && (
              <View style={[styles.badge, { backgroundColor: colors.ink }]}>
                <Icon
                  name={photo.status === 'failed' ? 'alert' : 'cloud-upload-outline'}
                  size={16}
                  color={photo.status === 'failed' ? 'accent' : 'white'}
                />
              </View>
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The strip scrolls to the edges of the screen.
  strip: { flexGrow: 0, marginHorizontal: -sizes.pageMargin },
  tiles: { gap: 8, paddingHorizontal: sizes.pageMargin },
  badge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
