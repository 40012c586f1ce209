import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '../../context/StoresContext';
import type { MatchPhoto } from '../../hooks/logbook/mergePhotos';
import { Banner } from '../common';

interface PhotoNoticesProps {
  photos: readonly MatchPhoto[];
  hasLoadFailed: boolean;
  onReload(): void;
}

/** Tells the owner about the most pressing fault of a match's photos, if any. */
export function PhotoNotices({ photos, hasLoadFailed, onReload }: PhotoNoticesProps) {
  const { t } = useTranslation(['logbook', 'common']);
  const { photoQueue, photos: photoStore } = useStores();
  const hasStorageFault = useStore(photoStore, (state) => state.hasStorageFault);
  const failedPhotos = photos.filter(({ status }) => status === 'failed');

  if (failedPhotos.some(({ failureReason }) => failureReason === 'photo-limit')) {
    return <Banner tone="accent" icon="images-outline" title={t('errors.photo-limit')} />;
  }
  if (failedPhotos.length > 0) {
    const title = t('photos.failedMessage', { count: failedPhotos.length });
    return (
      <Banner
        tone="accent"
        icon="cloud-offline-outline"
        title={title}
        action={{ label: t('common:retry'), onPress: photoQueue.retry }}
      />
    );
  }
  if (hasStorageFault) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title={t('photos.storageFault')}
        onDismiss={() => photoStore.setState({ hasStorageFault: false })}
      />
    );
  }
  if (!hasLoadFailed) return null;
  return (
    <Banner
      icon="images-outline"
      title={t('photos.loadFailed')}
      action={{ label: t('common:retry'), onPress: onReload }}
    />
  );
}
