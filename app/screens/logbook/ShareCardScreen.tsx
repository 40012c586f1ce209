import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MatchView } from '../../../models/matches';
import { Button, ErrorBanner, Screen, SegmentedControl } from '../../components/common';
import { BackgroundPicker } from '../../components/logbook/BackgroundPicker';
import { MatchLoader } from '../../components/logbook/MatchLoader';
import {
  SHARE_CARD_LAYOUTS,
  ShareCard,
  type ShareCardFormat,
} from '../../components/logbook/ShareCard';
import { ShareCardPreview } from '../../components/logbook/ShareCardPreview';
import { sizes } from '../../config/theme';
import { useMatchPhotos } from '../../hooks/logbook/useMatchPhotos';
import { usePhotoUrl } from '../../hooks/logbook/usePhotoUrl';
import { useScoreDescription } from '../../hooks/logbook/useScoreDescription';
import { useShareCard } from '../../hooks/logbook/useShareCard';
import type { ScreenProps } from '../../navigation/params';

const FORMATS = ['square', 'story'] as const;
const PIXELS_PER_POINT = 3;

export function ShareCardScreen({ route: { params } }: ScreenProps<'ShareCard'>) {
  const { t } = useTranslation('logbook');
  return (
    <MatchLoader matchId={params.matchId} title={t('share.title')}>
      {(match) => <ShareCardEditor match={match} initialFormat={params.format} />}
    </MatchLoader>
  );
}

interface ShareCardEditorProps {
  match: MatchView;
  initialFormat: ShareCardFormat;
}

function ShareCardEditor({ match, initialFormat }: ShareCardEditorProps) {
  const { t } = useTranslation('logbook');
  const description = useScoreDescription(match);
  const [format, setFormat] = useState(initialFormat);
  const [background, setBackground] = useState('dark');
  const [isPhotoDisplayed, setIsPhotoDisplayed] = useState(false);
  const { photos } = useMatchPhotos(match.id);
  // Another player's photos are theirs to publish.
  const ownPhotos = match.role === 'owner' ? photos : [];
  const hasPhoto = ownPhotos.some(({ storageKey }) => storageKey === background);
  const photoUrl = usePhotoUrl(hasPhoto ? background : null);

  const cardRef = useRef<View>(null);
  const layout = SHARE_CARD_LAYOUTS[format].frame;
  const pixelSize = {
    width: layout.width * PIXELS_PER_POINT,
    height: layout.height * PIXELS_PER_POINT,
  };
  const { canPostStory, shareCard, isSharing, error } = useShareCard(cardRef, pixelSize);
  const isDisabled = isSharing || (hasPhoto && !isPhotoDisplayed);
  const offersInstagram = format === 'story' && canPostStory;

  function changeBackground(nextBackground: string) {
    if (nextBackground !== background) setIsPhotoDisplayed(false);
    setBackground(nextBackground);
  }

  const footer = (
    <>
      <ErrorBanner error={error} />
      <ErrorBanner error={photoUrl.error} onRetry={photoUrl.refetch} />
      <View style={styles.buttons}>
        {offersInstagram && (
          <Button
            label={t('share.instagram')}
            icon="logo-instagram"
            disabled={isDisabled}
            onPress={() => shareCard('instagram')}
            style={styles.button}
          />
        )}
        <Button
          label={t('share.action')}
          icon="share-outline"
          variant={offersInstagram ? 'secondary' : 'primary'}
          disabled={isDisabled}
          onPress={() => shareCard('shareSheet')}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <Screen
      title={t('share.title')}
      isScrollable={false}
      contentStyle={styles.content}
      footer={footer}
    >
      <SegmentedControl
        label={t('share.format')}
        options={FORMATS.map((value) => ({ value, label: t(`share.${value}`) }))}
        value={format}
        onChange={setFormat}
        style={styles.formats}
      />
      <ShareCardPreview label={`${t('share.preview')}: ${description}`} cardSize={layout}>
        <ShareCard
          ref={cardRef}
          match={match}
          format={format}
          isLight={background === 'light'}
          photoUri={photoUrl.data}
          onPhotoDisplay={() => setIsPhotoDisplayed(true)}
        />
      </ShareCardPreview>
      <BackgroundPicker photos={ownPhotos} value={background} onChange={changeBackground} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  formats: { marginHorizontal: sizes.pageMargin },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
