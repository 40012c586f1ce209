import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MAX_PHOTO_COUNT } from '../../../models/logbook/photos';
import { radius, useColors } from '../../config/theme';
import { useMatchPhotos } from '../../hooks/logbook/useMatchPhotos';
import { usePhotoSources } from '../../hooks/logbook/usePhotoSources';
import { Icon, Text, Touchable } from '../common';
import { PhotoNotices } from './PhotoNotices';
import { PhotoSourceMenu } from './PhotoSourceMenu';
import { PHOTO_TILE_SIZE, PhotoStrip } from './PhotoStrip';

interface PhotoSectionProps {
  matchId: string;
}

/** The owner's photos on the match detail. */
export function PhotoSection({ matchId }: PhotoSectionProps) {
  const { t } = useTranslation('logbook');
  const colors = useColors();
  const { photos, isLoading, hasLoadFailed, reload } = useMatchPhotos(matchId);
  const sources = usePhotoSources(matchId, photos.length);

  const addTile = sources.canAdd && (
    <Touchable
      aria-label={t('photos.add')}
      aria-busy={sources.isAdding}
      disabled={sources.isAdding}
      onPress={sources.openMenu}
      style={[styles.addTile, { backgroundColor: colors.accentSurface }]}
    >
      {sources.isAdding ? (
        <ActivityIndicator aria-hidden color={colors.accentText} />
      ) : (
        <Icon name="camera-outline" size={26} color="accentText" />
      )}
      <Text variant="secondaryStrong" color="accentText" align="center" maxFontSizeMultiplier={1.2}>
        {t('photos.add')}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text variant="secondaryStrong" color="textMuted" role="heading">
          {t('photos.title')}
        </Text>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.textMuted} />
        ) : (
          <Text variant="secondary" color="textMuted">
            {photos.length} / {MAX_PHOTO_COUNT}
          </Text>
        )}
      </View>
      {(addTile || photos.length > 0) && <PhotoStrip photos={photos} leadingTile={addTile} />}
      <PhotoNotices photos={photos} hasLoadFailed={hasLoadFailed} onReload={reload} />
      <PhotoSourceMenu sources={sources} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  heading: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  addTile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 8,
    borderRadius: radius.medium,
  },
});
