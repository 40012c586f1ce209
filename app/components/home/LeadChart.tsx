import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MatchView } from '../../../models/matches';
import { deriveLeadsBySet } from '../../../models/summary/leads';
import { Card, SelectChip, Text } from '../common';
import { LeadBars } from './LeadBars';

const CHART_HEIGHT = 96;

interface LeadChartProps {
  match: Pick<MatchView, 'log' | 'teamAName' | 'teamBName'>;
}

/** Who led by how much through one set; it opens on the last. */
export function LeadChart({ match }: LeadChartProps) {
  const { t } = useTranslation('home');
  const leadsBySet = useMemo(() => deriveLeadsBySet(match.log), [match.log]);
  const [selectedIndex, setSelectedIndex] = useState(Infinity);
  const [width, setWidth] = useState(0);
  const shownIndex = Math.min(selectedIndex, leadsBySet.length - 1);
  const leads = leadsBySet[shownIndex];
  if (!leads) return null;

  const options = leadsBySet.map((_, index) => ({
    value: index,
    label: t('set', { index: index + 1 }),
  }));
  const description = t('summary.largestLeads', {
    teamA: match.teamAName,
    leadA: Math.max(0, ...leads),
    teamB: match.teamBName,
    leadB: Math.abs(Math.min(0, ...leads)),
  });
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="section" role="heading">
          {t('summary.lead')}
        </Text>
        <SelectChip
          title={t('summary.chooseSet')}
          options={options}
          value={shownIndex}
          onChange={setSelectedIndex}
          background="raised"
        />
      </View>
      <View style={styles.chart} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <LeadBars leads={leads} width={width} height={CHART_HEIGHT} />
      </View>
      <Text variant="secondary" color="textMuted">
        {description}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 8 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  chart: { height: CHART_HEIGHT },
});
