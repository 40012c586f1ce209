import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeRallyStats, type MatchLog, type Team } from '../../../models/scoring';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Text } from '../common';

interface ShareCardStatsProps {
  log: MatchLog;
}

export function ShareCardStats({ log }: ShareCardStatsProps) {
  const { t } = useTranslation('stats');
  const { formatNumber, formatPercent } = useFormatters();

  function formatTeamStats(team: Team) {
    const stats = computeRallyStats(log, team);
    return {
      points: formatNumber(stats.pointCount),
      serve: formatPercent(stats.servePointCount, stats.serveCount),
      sideOut: formatPercent(stats.sideOutCount, stats.receiveCount),
    };
  }
  const statsA = formatTeamStats('A');
  const statsB = formatTeamStats('B');

  return (
    <View>
      {(['points', 'serve', 'sideOut'] as const).map((metric) => (
        <View key={metric} style={styles.row}>
          <Text
            variant="number"
            size={22}
            color="accentText"
            allowFontScaling={false}
            style={styles.value}
          >
            {statsA[metric]}
          </Text>
          <Text variant="secondaryStrong" color="textMuted" allowFontScaling={false}>
            {t(`metric.${metric}`)}
          </Text>
          <Text
            variant="number"
            size={22}
            color="teamBText"
            align="right"
            allowFontScaling={false}
            style={styles.value}
          >
            {statsB[metric]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', height: 28 },
  value: { flex: 1 },
});
