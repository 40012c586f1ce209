import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MatchView } from '../../../models/matches';
import { computeRallyStats, TEAMS, type Team } from '../../../models/scoring';
import { radius, useColors } from '../../config/theme';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Text } from '../common';

interface Figure {
  text: string;
  detail: string;
  /** The filled part of the bar, from 0 to 1. */
  share: number;
}

interface TeamComparisonProps {
  match: Pick<MatchView, 'log' | 'teamAName' | 'teamBName'>;
}

/** Points, serve % and side-out % of both teams. */
export function TeamComparison({ match }: TeamComparisonProps) {
  const { t } = useTranslation('home');
  const { formatPercent, formatNumber } = useFormatters();
  const stats = { A: computeRallyStats(match.log, 'A'), B: computeRallyStats(match.log, 'B') };
  const rallyCount = stats.A.pointCount + stats.B.pointCount;

  const createRate = (count: number, total: number): Figure => ({
    text: formatPercent(count, total),
    detail: total ? `${count}/${total}` : '',
    share: count / (total || 1),
  });
  const rows = {
    points: (team: Team) => ({
      text: formatNumber(stats[team].pointCount),
      detail: '',
      share: stats[team].pointCount / (rallyCount || 1),
    }),
    serve: (team: Team) => createRate(stats[team].servePointCount, stats[team].serveCount),
    sideOut: (team: Team) => createRate(stats[team].sideOutCount, stats[team].receiveCount),
  };

  return (
    <View style={styles.rows}>
      {(['points', 'serve', 'sideOut'] as const).map((name) => (
        <ComparisonRow
          key={name}
          label={t(`summary.${name}`)}
          match={match}
          figures={{ A: rows[name]('A'), B: rows[name]('B') }}
        />
      ))}
    </View>
  );
}

interface ComparisonRowProps extends TeamComparisonProps {
  label: string;
  figures: Record<Team, Figure>;
}

function ComparisonRow({ label, match, figures }: ComparisonRowProps) {
  const colors = useColors();
  const barColors = { A: colors.teamA, B: colors.teamBText };
  return (
    <View
      accessible
      role="summary"
      aria-label={`${label}: ${match.teamAName} ${figures.A.text}, ${match.teamBName} ${figures.B.text}`}
      style={styles.row}
    >
      <View style={styles.line}>
        <View style={styles.figure}>
          <Text variant="number">{figures.A.text}</Text>
          <Text variant="secondary" color="textMuted">
            {figures.A.detail}
          </Text>
        </View>
        <Text variant="secondary" color="textMuted">
          {label}
        </Text>
        <View style={[styles.figure, styles.reversed]}>
          <Text variant="number">{figures.B.text}</Text>
          <Text variant="secondary" color="textMuted">
            {figures.B.detail}
          </Text>
        </View>
      </View>
      <View style={styles.line}>
        {TEAMS.map((team) => (
          <View
            key={team}
            style={[
              styles.track,
              team === 'A' && styles.reversed,
              { backgroundColor: colors.border },
            ]}
          >
            <View
              style={[
                styles.bar,
                { width: `${figures[team].share * 100}%`, backgroundColor: barColors[team] },
              ]}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 12 },
  row: { gap: 4 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  figure: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  track: { flex: 1, height: 6, flexDirection: 'row', borderRadius: radius.pill },
  reversed: { flexDirection: 'row-reverse' },
  bar: { borderRadius: radius.pill },
});
