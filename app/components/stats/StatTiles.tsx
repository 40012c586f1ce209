import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StatsOverview } from '../../../models/stats';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useStatsText } from '../../hooks/stats/useStatsText';
import { Card, Text } from '../common';

interface StatTilesProps {
  overview: StatsOverview;
}

export function StatTiles({ overview: { points, serve, sideOut } }: StatTilesProps) {
  const { t } = useTranslation('stats');
  const { formatNumber } = useFormatters();
  const { formatRate, formatCounts } = useStatsText();
  const tiles = [
    {
      label: t('metric.points'),
      value: formatNumber(points.count),
      detail: t('ofTotal', { total: formatNumber(points.total) }),
    },
    { label: t('metric.serve'), value: formatRate(serve), detail: formatCounts(serve) },
    { label: t('metric.sideOut'), value: formatRate(sideOut), detail: formatCounts(sideOut) },
  ];

  return (
    <View style={styles.row}>
      {tiles.map(({ label, value, detail }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}, ${detail}`}
          style={styles.tile}
        >
          <Text variant="secondary" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
          <Text variant="number" size={30} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  tile: { flex: 1, gap: 0, padding: 12, paddingRight: 8 },
});
