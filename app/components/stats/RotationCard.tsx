import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  computeRotationStats,
  findWeakestRotation,
  getFraction,
  type RotationStats,
  type StatsMatch,
} from '../../../models/stats';
import { radius, useColors } from '../../config/theme';
import { useStatsText } from '../../hooks/stats/useStatsText';
import { Card, Text } from '../common';

const FULL_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 2;

interface RotationCardProps {
  matches: readonly StatsMatch[];
}

export function RotationCard({ matches }: RotationCardProps) {
  const { t } = useTranslation('stats');
  const rotations = useMemo(() => computeRotationStats(matches), [matches]);
  const weakest = findWeakestRotation(rotations);
  const legend = weakest
    ? t('rotation.weakest', { number: weakest.playerNumber })
    : t('rotation.legend');

  return (
    <Card style={styles.card}>
      <Text variant="section" role="heading">
        {t('rotation.title')}
      </Text>
      {rotations.length > 0 && (
        <View style={styles.bars}>
          {rotations.map((rotation) => (
            <RotationBar
              key={rotation.playerNumber}
              rotation={rotation}
              isWeakest={rotation === weakest}
            />
          ))}
        </View>
      )}
      <Text variant="secondary" color="textMuted">
        {rotations.length > 0 ? legend : t('rotation.noLineups')}
      </Text>
    </Card>
  );
}

interface RotationBarProps {
  rotation: RotationStats;
  isWeakest: boolean;
}

function RotationBar({ rotation: { playerNumber, sideOut }, isWeakest }: RotationBarProps) {
  const { t } = useTranslation('stats');
  const colors = useColors();
  const { formatRate, formatCounts } = useStatsText();
  const height = Math.max(MIN_BAR_HEIGHT, FULL_BAR_HEIGHT * (getFraction(sideOut) ?? 0));
  const label = [
    t('rotation.bar', { number: playerNumber }),
    formatRate(sideOut),
    formatCounts(sideOut),
  ].join(', ');

  return (
    <View accessible role="img" aria-label={label} style={styles.column}>
      <Text variant="number" size={16} numberOfLines={1} adjustsFontSizeToFit>
        {formatRate(sideOut)}
      </Text>
      <View
        style={[styles.bar, { height, backgroundColor: isWeakest ? colors.danger : colors.accent }]}
      />
      <Text variant="secondaryStrong">#{playerNumber}</Text>
      <Text variant="caption" size={11} color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
        {sideOut.count}/{sideOut.total}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  bars: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    rowGap: 12,
    marginHorizontal: -4,
  },
  // Six to a row, as a line-up has six rotations.
  column: { width: '16.6%', alignItems: 'center' },
  bar: { alignSelf: 'stretch', marginHorizontal: 4, marginVertical: 2, borderRadius: radius.small },
});
