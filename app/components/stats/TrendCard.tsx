import { isSameYear } from 'date-fns/isSameYear';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  computeTrend,
  getFraction,
  type StatsMatch,
  TREND_METRICS,
  type TrendMetric,
  type TrendPoint,
} from '../../../models/stats';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useStatsText } from '../../hooks/stats/useStatsText';
import { Card, SelectChip, Text } from '../common';
import { TrendChart } from './TrendChart';

const SHORT_SPAN_MS = 183 * 24 * 60 * 60 * 1000;

interface TrendCardProps {
  matches: readonly StatsMatch[];
}

export function TrendCard({ matches }: TrendCardProps) {
  const { t } = useTranslation('stats');
  const [metric, setMetric] = useState<TrendMetric>('sideOut');
  const points = useMemo(() => computeTrend(matches, metric), [matches, metric]);
  const options = TREND_METRICS.map((value) => ({ value, label: t(`metric.${value}`) }));

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="section" role="heading" style={styles.fill}>
          {t('trend.title')}
        </Text>
        <SelectChip
          title={t('trend.metric')}
          options={options}
          value={metric}
          onChange={setMetric}
          background="raised"
        />
      </View>
      {points.length < 2 ? (
        <Text variant="secondary" color="textMuted">
          {t('trend.tooFew')}
        </Text>
      ) : (
        <TrendPoints points={points} metric={metric} />
      )}
    </Card>
  );
}

interface TrendPointsProps {
  points: TrendPoint[];
  metric: TrendMetric;
}

function TrendPoints({ points, metric }: TrendPointsProps) {
  const { t } = useTranslation('stats');
  const { formatDate } = useFormatters();
  const { formatRate, formatCounts } = useStatsText();
  // Another period or metric makes new points, which returns the selection to the newest.
  const [touchedPoint, setTouchedPoint] = useState<TrendPoint>();
  const selectedPoint = points.find((point) => point === touchedPoint) ?? points.at(-1);
  if (!selectedPoint) return null;

  const times = points.map(({ lastMatch }) => lastMatch.startedAt);
  const isShortSpan = Math.max(...times) - Math.min(...times) < SHORT_SPAN_MS;
  const dateLabels = times.map((time) =>
    formatDate(
      time,
      isShortSpan ? { day: 'numeric', month: 'short' } : { month: 'short', year: 'numeric' },
    ),
  );

  function describePoint({ lastMatch: { startedAt, opponent }, matchCount }: TrendPoint): string {
    const year = isSameYear(startedAt, new Date()) ? undefined : 'numeric';
    const date = formatDate(startedAt, { day: 'numeric', month: 'short', year });
    if (metric === 'winRate') return t('trend.upTo', { date });
    if (matchCount === 1) return `${date} · ${opponent}`;
    return `${t('trend.upTo', { date })} · ${t('matchCount', { count: matchCount })}`;
  }

  const description = describePoint(selectedPoint);
  const figure = `${formatRate(selectedPoint.ratio)} · ${formatCounts(selectedPoint.ratio)}`;
  return (
    <>
      <TrendChart
        percentages={points.map(({ ratio }) => 100 * (getFraction(ratio) ?? 0))}
        dateLabels={dateLabels}
        selectedIndex={points.indexOf(selectedPoint)}
        label={`${t('trend.title')}, ${t(`metric.${metric}`)}`}
        selectionText={`${description}, ${figure}`}
        onSelect={(index) => setTouchedPoint(points[index])}
      />
      <View aria-hidden style={[styles.row, styles.selection]}>
        <Text variant="secondary" color="textMuted" numberOfLines={1} style={styles.fill}>
          {description}
        </Text>
        <Text variant="secondaryStrong">{figure}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  selection: { marginTop: 8 },
});
