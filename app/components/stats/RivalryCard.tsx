import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Rivalry } from '../../../models/stats';
import { radius, useColors } from '../../config/theme';
import { useStatsText } from '../../hooks/stats/useStatsText';
import { Card, Icon, Text, Touchable } from '../common';
import { FormBadges } from './FormBadges';

interface RivalryCardProps {
  rivalry: Rivalry;
  onPress(): void;
}

export function RivalryCard({
  rivalry: { name, matches, overview, sets },
  onPress,
}: RivalryCardProps) {
  const { t } = useTranslation('stats');
  const colors = useColors();
  const { formatRecord } = useStatsText();
  const winCount = overview.winRate.count;
  const { lossCount } = overview;
  const details = [
    t('matchCount', { count: matches.length }),
    t('rivalry.sets', { won: sets.count, lost: sets.total - sets.count }),
  ];

  return (
    <Touchable
      aria-label={[name, formatRecord(overview), ...details].join(', ')}
      onPress={onPress}
      style={styles.target}
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <View style={styles.fill}>
            <Text variant="section" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="secondary" color="textMuted">
              {details.join(' · ')}
            </Text>
          </View>
          <Text variant="number" size={32}>
            {winCount}–{lossCount}
          </Text>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </View>
        {overview.form.length > 0 && (
          <>
            <View style={styles.split}>
              {winCount > 0 && (
                <View style={[styles.share, { flex: winCount, backgroundColor: colors.teamA }]} />
              )}
              {lossCount > 0 && (
                <View
                  style={[styles.share, { flex: lossCount, backgroundColor: colors.teamBText }]}
                />
              )}
            </View>
            <View style={styles.row}>
              <Text variant="secondary" color="textMuted" style={styles.fill}>
                {t('form')}
              </Text>
              <FormBadges form={overview.form} />
            </View>
          </>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginBottom: 12 },
  card: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  split: { flexDirection: 'row', gap: 4 },
  share: { height: 6, borderRadius: radius.pill },
});
