import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MatchView } from '../../../models/matches';
import { getSetWinner, TEAMS } from '../../../models/scoring';
import { useColors } from '../../config/theme';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Ball, ResultBadge, Text, Touchable } from '../common';
import type { TouchableProps } from '../common/Touchable';
import { UploadStatusBadge } from '../matches/UploadStatusBadge';

const RESULTS_BY_WINNER = { A: 'win', B: 'loss' } as const;

interface MatchRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  match: MatchView;
  onPress(): void;
}

/** One match in a list, as a win or a loss only for its owner. */
export function MatchRow({ match, onPress, ...props }: MatchRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDay } = useFormatters();
  const result = match.winner ? RESULTS_BY_WINNER[match.winner] : 'unfinished';
  const setWinners = match.sets.map(getSetWinner);
  const setsScore = TEAMS.map((team) => setWinners.filter((winner) => winner === team).length).join(
    '–',
  );
  const isOwn = match.role === 'owner';
  const title = isOwn ? match.opponent : `${match.teamAName} – ${match.teamBName}`;
  const day = formatDay(match.startedAt);
  const setScores = match.sets.map(({ pointsA, pointsB }) => `${pointsA}–${pointsB}`).join(', ');

  return (
    <Touchable
      aria-label={[title, isOwn && t(`result.${result}`), setsScore, day]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress()}
      {...props}
      style={[styles.row, { backgroundColor: colors.background }]}
    >
      {isOwn ? <ResultBadge result={result} /> : <Ball size={28} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={1}>
          {[day, match.winner ? null : t('result.unfinished'), setScores]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <UploadStatusBadge match={match} />
      </View>
      <Text variant="number" size={26} color={match.winner ? 'text' : 'textMuted'}>
        {setsScore}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  texts: { flex: 1 },
});
