import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  deriveMatchState,
  getPoints,
  TEAMS,
  type MatchLog,
  type Team,
} from '../../../models/scoring';
import { radius, useColors } from '../../config/theme';
import { Icon, Text, Touchable } from '../common';

const TEAM_COLORS = { A: 'accent', B: 'teamB' } as const;

interface ScoreOptionCardProps {
  label: string;
  log: MatchLog;
  teamNames: Record<Team, string>;
  isSelected: boolean;
  /** Absent if this score can be seen but not chosen. */
  onSelect?(): void;
}

/** One version of a match's score, as a small scoreboard with a row for each team. */
export function ScoreOptionCard({
  label,
  log,
  teamNames,
  isSelected,
  onSelect,
}: ScoreOptionCardProps) {
  const { t } = useTranslation(['matches', 'common']);
  const colors = useColors();
  const { sets, currentSet, rallyCount } = deriveMatchState(log);
  const rallyText = t('conflict.rallyCount', { count: rallyCount });
  const setTexts = sets.map(({ index, pointsA, pointsB }) =>
    t('common:setScore', { index, pointsA, pointsB }),
  );
  const description = [label, ...setTexts, rallyText].join('. ');
  const cardStyle = [
    styles.card,
    {
      backgroundColor: isSelected ? colors.accentSurface : colors.surface,
      borderColor: isSelected ? colors.accent : colors.surface,
    },
  ];

  const content = (
    <>
      <View style={styles.row}>
        {onSelect && (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            color={isSelected ? 'accentText' : 'textMuted'}
          />
        )}
        <Text variant="bodyStrong" style={styles.name}>
          {label}
        </Text>
        <Text variant="secondary" color="textMuted">
          {rallyText}
        </Text>
      </View>
      {TEAMS.map((team) => (
        <View key={team} style={styles.row}>
          <View style={[styles.teamMark, { backgroundColor: colors[TEAM_COLORS[team]] }]} />
          <Text numberOfLines={1} style={styles.name}>
            {teamNames[team]}
          </Text>
          {sets.slice(0, -1).map((set) => (
            <Text
              key={set.index}
              variant="number"
              size={17}
              color="textMuted"
              align="right"
              style={styles.setPoints}
            >
              {getPoints(set, team)}
            </Text>
          ))}
          <Text variant="number" size={28} align="right" style={styles.currentPoints}>
            {getPoints(currentSet, team)}
          </Text>
        </View>
      ))}
    </>
  );

  if (!onSelect)
    return (
      <View accessible role="img" aria-label={description} style={cardStyle}>
        {content}
      </View>
    );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={description}
      onPress={onSelect}
      style={cardStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 12, borderWidth: 2, borderRadius: radius.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  teamMark: { width: 10, height: 10, marginHorizontal: 6, borderRadius: radius.pill },
  name: { flex: 1 },
  setPoints: { minWidth: 18 },
  currentPoints: { minWidth: 32 },
});
