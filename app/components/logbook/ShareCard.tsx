import { Image } from 'expo-image';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MatchView } from '../../../models/matches';
import { ColorsContext, darkColors, lightColors } from '../../config/theme';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Ball, Overline, Text } from '../common';
import { ShareCardLeads } from './ShareCardLeads';
import { ShareCardResult } from './ShareCardResult';
import { ShareCardStats } from './ShareCardStats';

const SIDE_PADDING = 22;

// In points. A story's padding clears the controls that Instagram draws over its top and bottom.
export const SHARE_CARD_LAYOUTS = {
  square: { width: 360, height: 360, paddingVertical: 20, rowHeight: 62, barsHeight: 70 },
  story: { width: 360, height: 640, paddingVertical: 76, rowHeight: 86, barsHeight: 92 },
};

export type ShareCardFormat = keyof typeof SHARE_CARD_LAYOUTS;

interface ShareCardProps {
  match: MatchView;
  format: ShareCardFormat;
  isLight: boolean;
  photoUri?: string;
  onPhotoDisplay(): void;
  ref: Ref<View>;
}

/** The image to share. Its size and colours are fixed, whatever the phone, theme or text size. */
export function ShareCard({
  match,
  format,
  isLight,
  photoUri,
  onPhotoDisplay,
  ref,
}: ShareCardProps) {
  const { t } = useTranslation('logbook');
  const { formatDate } = useFormatters();
  const colors = isLight ? lightColors : darkColors;
  const { width, height, paddingVertical, rowHeight, barsHeight } = SHARE_CARD_LAYOUTS[format];
  const date = formatDate(match.startedAt, { day: 'numeric', month: 'long', year: 'numeric' });

  return (
    <ColorsContext value={colors}>
      <View
        ref={ref}
        collapsable={false}
        style={[
          styles.card,
          { width, height, paddingVertical, backgroundColor: colors.background },
        ]}
      >
        {photoUri ? (
          <Image
            source={{ uri: photoUri }}
            alt=""
            contentFit="cover"
            cachePolicy="memory"
            onDisplay={onPhotoDisplay}
            style={styles.photo}
          />
        ) : (
          <View style={styles.watermark}>
            <Ball size={380} color="surface" seamColor="background" seamWidth={2} />
          </View>
        )}
        <View style={styles.heading}>
          <View style={styles.headingTexts}>
            <Overline size={13} allowFontScaling={false}>
              {t(`detail.status.${match.status}`)}
            </Overline>
            <Text variant="secondary" size={13} numberOfLines={1} allowFontScaling={false}>
              {[date, match.venueText].filter(Boolean).join(' · ')}
            </Text>
          </View>
          <Ball size={22} />
          <Text variant="title" size={20} allowFontScaling={false}>
            Rallyline
          </Text>
        </View>
        <ShareCardResult match={match} rowHeight={rowHeight} />
        <View style={styles.leads}>
          <Overline color="textMuted" size={10} allowFontScaling={false}>
            {t('share.lead')}
          </Overline>
          <ShareCardLeads
            log={match.log}
            width={width - 2 * SIDE_PADDING}
            barsHeight={barsHeight}
          />
        </View>
        {format === 'story' && <ShareCardStats log={match.log} />}
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', overflow: 'hidden', paddingHorizontal: SIDE_PADDING },
  photo: { ...StyleSheet.absoluteFill, opacity: 0.36 },
  watermark: { position: 'absolute', top: -150, right: -130 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  headingTexts: { flex: 1, gap: 2 },
  leads: { gap: 6 },
});
