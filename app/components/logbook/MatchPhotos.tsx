import { useTranslation } from 'react-i18next';

import { useMatchPhotos } from '../../hooks/logbook/useMatchPhotos';
import { Banner } from '../common';
import { PhotoStrip } from './PhotoStrip';

interface MatchPhotosProps {
  matchId: string;
}

/** A match's photos, read-only. Renders nothing if it has none that the user may see. */
export function MatchPhotos({ matchId }: MatchPhotosProps) {
  const { t } = useTranslation(['logbook', 'common']);
  const { photos, hasLoadFailed, reload } = useMatchPhotos(matchId);

  if (photos.length > 0) return <PhotoStrip photos={photos} />;
  if (!hasLoadFailed) return null;
  return (
    <Banner
      icon="images-outline"
      title={t('photos.loadFailed')}
      action={{ label: t('common:retry'), onPress: reload }}
    />
  );
}
