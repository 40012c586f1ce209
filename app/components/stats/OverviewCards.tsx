import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeOverview, type StatsMatch } from '../../../models/stats';
import { Text } from '../common';
import { RotationCard } from './RotationCard';
import { StatTiles } from './StatTiles';
import { TrendCard } from './TrendCard';
import { WinRateHeadline } from './WinRateHeadline';

interface OverviewCardsProps {
  matches: readonly StatsMatch[];
}

export function OverviewCards({ matches }: OverviewCardsProps) {
  const { t } = useTranslation('stats');
  const overview = useMemo(() => computeOverview(matches), [matches]);
  return (
    <View style={styles.cards}>
      <WinRateHeadline overview={overview} />
      <StatTiles overview={overview} />
      <TrendCard matches={matches} />
      <RotationCard matches={matches} />
      <Text variant="secondary" color="textMuted">
        {t('formulas')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: 12 } });
