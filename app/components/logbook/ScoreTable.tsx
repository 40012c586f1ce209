import { StyleSheet, View } from 'react-native';

import type { MatchView } from '../../../models/matches';
import { deriveMatchState, getPoints, getSetWinner, TEAMS } from '../../../models/scoring';
import { radius, useColors } from '../../config/theme';
import { Text } from '../common';

const MARK_COLORS = { A: 'teamA', B: 'teamBText' } as const;

interface ScoreTableProps {
  match: Pick<MatchView, 'log' | 'teamAName' | 'teamBName'>;
  maxFontSizeMultiplier: number;
}

/** One row per team: its name, its points in each set, and the sets it won. */
export function ScoreTable({ match, maxFontSizeMultiplier }: ScoreTableProps) {
  const colors = useColors();
  const { sets, setsWon, winner } = deriveMatchState(match.log);
  const names = { A: match.teamAName, B: match.teamBName };
  const textProps = { maxFontSizeMultiplier };

  return (
    <View style={styles.table}>
      {TEAMS.map((team) => (
        <View key={team} style={styles.row}>
          <View style={[styles.mark, { backgroundColor: colors[MARK_COLORS[team]] }]} />
          <Text {...textProps} variant="bodyStrong" size={17} numberOfLines={2} style={styles.name}>
            {names[team]}
          </Text>
          {sets.map((set) => (
            <Text
              {...textProps}
              key={set.index}
              variant="number"
              size={18}
              align="center"
              color={getSetWinner(set) === team ? 'text' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.points}
            >
              {getPoints(set, team)}
            </Text>
          ))}
          <Text
            {...textProps}
            variant="number"
            size={38}
            align="right"
            color={winner === team ? 'accentText' : 'text'}
            style={styles.setsWon}
          >
            {setsWon[team]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center' },
  mark: { width: 4, height: 28, marginRight: 8, borderRadius: radius.pill },
  name: { flex: 1, marginRight: 4 },
  points: { width: 25 },
  setsWon: { minWidth: 28 },
});
