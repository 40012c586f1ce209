import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState, ErrorBanner, IconButton, Screen } from '../../components/common';
import { DarkSurface } from '../../components/logbook/DarkSurface';
import { PhotoPager } from '../../components/logbook/PhotoPager';
import { darkColors } from '../../config/theme';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useAccount } from '../../hooks/account/useAccount';
import { useConfirm } from '../../hooks/common/useConfirm';
import { useToast } from '../../hooks/common/useToast';
import type { MatchPhoto } from '../../hooks/logbook/mergePhotos';
import { useLayoutSize } from '../../hooks/logbook/useLayoutSize';
import { useMatchPhotos } from '../../hooks/logbook/useMatchPhotos';
import { usePhotoUrl } from '../../hooks/logbook/usePhotoUrl';
import { useMatchStore } from '../../hooks/matches/useMatchStore';
import type { ScreenProps } from '../../navigation/params';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation(['logbook', 'common']);
  const { matchId, photoId } = route.params;
  const { imageSharing } = useServices();
  const { removePhoto } = useStores().photos.getState();
  const { userId } = useAccount();
  const confirm = useConfirm();
  const { showError } = useToast();
  const isOwner = useMatchStore((state) => state.matches.get(matchId)?.role === 'owner');
  const { photos } = useMatchPhotos(matchId);
  const { width, height, onLayout } = useLayoutSize();
  const [chosenIndex, setChosenIndex] = useState(() =>
    photos.findIndex(({ id }) => id === photoId),
  );
  const index = Math.max(0, Math.min(chosenIndex, photos.length - 1));
  const photo = photos[index];
  const { data: uri, error, isFetching, refetch } = usePhotoUrl(photo?.storageKey ?? null);

  async function deletePhoto(shownPhoto: MatchPhoto) {
    const isConfirmed = await confirm({
      title: t('viewer.deleteTitle'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removePhoto(shownPhoto, userId);
    if (photos.length === 1) navigation.goBack();
  }

  if (!photo) {
    return (
      <DarkSurface>
        <Screen>
          <EmptyState icon="images" title={t('viewer.empty')} />
        </Screen>
      </DarkSurface>
    );
  }

  const footer = (
    <>
      <ErrorBanner error={error} onRetry={refetch} />
      <View style={styles.controls}>
        <IconButton
          icon="chevron-back"
          label={t('viewer.previous')}
          disabled={index === 0}
          onPress={() => setChosenIndex(index - 1)}
        />
        {isOwner && (
          <View style={styles.ownerControls}>
            <IconButton
              icon="share-outline"
              label={t('viewer.share')}
              disabled={!uri}
              onPress={() => uri && imageSharing.shareImage(uri, 'image/jpeg').catch(showError)}
            />
            <IconButton
              icon="trash-outline"
              label={t('viewer.delete')}
              color="danger"
              onPress={() => deletePhoto(photo).catch(showError)}
            />
          </View>
        )}
        <IconButton
          icon="chevron-forward"
          label={t('viewer.next')}
          disabled={index === photos.length - 1}
          onPress={() => setChosenIndex(index + 1)}
        />
      </View>
    </>
  );

  return (
    <DarkSurface>
      <Screen
        title={t('photos.position', { index: index + 1, total: photos.length })}
        actions={
          isFetching && (
            <ActivityIndicator aria-label={t('common:loading')} color={darkColors.textMuted} />
          )
        }
        isScrollable={false}
        footer={footer}
      >
        <View onLayout={onLayout} style={styles.pager}>
          {width > 0 && (
            <PhotoPager
              photos={photos}
              index={index}
              width={width}
              height={height}
              onIndexChange={setChosenIndex}
            />
          )}
        </View>
      </Screen>
    </DarkSurface>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  controls: { flexDirection: 'row', justifyContent: 'space-between' },
  ownerControls: { flexDirection: 'row', gap: 16 },
});
