import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { StatsOverview } from '../../../models/stats';
import { useStatsText } from '../../hooks/stats/useStatsText';
import { Ball, Overline, Text } from '../common';
import { FormBadges } from './FormBadges';

const BALL_SHARE_OF_WINDOW = 0.36;
const MAX_BALL_SIZE = 156;

const MemoizedBall = memo(Ball);

interface WinRateHeadlineProps {
  overview: StatsOverview;
}

export function WinRateHeadline({ overview }: WinRateHeadlineProps) {
  const { t } = useTranslation('stats');
  const { formatRate, formatRecord } = useStatsText();
  const ballSize = Math.min(useWindowDimensions().width * BALL_SHARE_OF_WINDOW, MAX_BALL_SIZE);
  const { winRate, unfinishedCount, form } = overview;

  return (
    <View style={styles.row}>
      <View accessible role="img" aria-label={`${t('metric.winRate')}, ${formatRate(winRate)}`}>
        <MemoizedBall size={ballSize} seamWidth={1.6} seamOpacity={0.14} />
        <View style={[StyleSheet.absoluteFill, styles.ballText]}>
          <Text variant="number" size={ballSize * 0.36} color="onAccent" allowFontScaling={false}>
            {formatRate(winRate)}
          </Text>
          <Overline color="onAccent" allowFontScaling={false} style={styles.ballLabel}>
            {t('metric.winRate')}
          </Overline>
        </View>
      </View>
      <View style={styles.texts}>
        <View>
          <Text variant="number" size={26}>
            {formatRecord(overview)}
          </Text>
          {unfinishedCount > 0 && (
            <Text variant="secondary" color="textMuted">
              {t('unfinished', { count: unfinishedCount })}
            </Text>
          )}
        </View>
        {form.length > 0 && (
          <View style={styles.form}>
            <Text variant="secondary" color="textMuted">
              {t('form')}
            </Text>
            <FormBadges form={form} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  ballText: { alignItems: 'center', justifyContent: 'center' },
  ballLabel: { marginTop: -4 },
  texts: { flex: 1, gap: 8 },
  form: { gap: 4 },
});
