import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MatchView } from '../../../models/matches';
import { ColorsContext, darkColors, lightColors } from '../../config/theme';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Ball, Overline, Text } from '../common';
import { ShareCardLeads } from './ShareCardLeads';
import { ShareCardPhoto } from './ShareCardPhoto';
import { ShareCardResult } from './ShareCardResult';
import { ShareCardStats } from './ShareCardStats';

const SIDE_PADDING = 22;

// In points. A story's padding clears the controls that Instagram draws over its top and bottom.
export const SHARE_CARD_LAYOUTS = {
  square: {
    frame: { width: 360, height: 360, paddingVertical: 20 },
    plain: { rowHeight: 62, barsHeight: 70 },
    overPhoto: { rowHeight: 36, barsHeight: 32 },
  },
  story: {
    frame: { width: 360, height: 640, paddingVertical: 76 },
    plain: { rowHeight: 86, barsHeight: 92 },
    overPhoto: { rowHeight: 56, barsHeight: 56 },
  },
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
  const { frame, plain, overPhoto } = SHARE_CARD_LAYOUTS[format];
  const { rowHeight, barsHeight } = photoUri ? overPhoto : plain;
  const date = formatDate(match.startedAt, { day: 'numeric', month: 'long', year: 'numeric' });

  return (
    <ColorsContext value={colors}>
      <View
        ref={ref}
        collapsable={false}
        style={[styles.card, frame, { backgroundColor: colors.background }]}
      >
        {photoUri ? (
          <ShareCardPhoto
            key={photoUri}
            uri={photoUri}
            width={frame.width}
            height={frame.height}
            onDisplay={onPhotoDisplay}
          />
        ) : (
          <View style={styles.watermark}>
            <Ball size={380} color="surface" seamColor="background" seamWidth={2} />
          </View>
        )}
        <View style={[styles.heading, photoUri !== undefined && styles.headingOverPhoto]}>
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
          {!photoUri && (
            <Overline color="textMuted" size={10} allowFontScaling={false}>
              {t('share.lead')}
            </Overline>
          )}
          <ShareCardLeads
            log={match.log}
            width={frame.width - 2 * SIDE_PADDING}
            barsHeight={barsHeight}
          />
        </View>
        {format === 'story' && !photoUri && <ShareCardStats log={match.log} />}
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'space-between',
    gap: 10,
    overflow: 'hidden',
    paddingHorizontal: SIDE_PADDING,
  },
  watermark: { position: 'absolute', top: -150, right: -130 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  headingOverPhoto: { marginBottom: 'auto' },
  headingTexts: { flex: 1, gap: 2 },
  leads: { gap: 6 },
});
