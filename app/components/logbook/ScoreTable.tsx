import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { MatchView } from '../../../models/matches';
import { deriveMatchState, getPoints, getSetWinner, TEAMS } from '../../../models/scoring';
import { radius, useColors } from '../../config/theme';
import { Text } from '../common';

const MARK_COLORS = { A: 'teamA', B: 'teamBText' } as const;
const TEXT_PROPS = { maxFontSizeMultiplier: 1.3 };

// Estimates in points, which decide whether a name fits beside its sets.
const SET_COLUMN_WIDTH = 32;
const CHARACTER_WIDTH = 9;
const MARGINS_AND_TOTAL_WIDTH = 110;

interface ScoreTableProps {
  match: Pick<MatchView, 'log' | 'teamAName' | 'teamBName'>;
}

/** One row per team: its name, its points in each set, and the sets it won. */
export function ScoreTable({ match }: ScoreTableProps) {
  const colors = useColors();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { sets, setsWon, winner } = deriveMatchState(match.log);
  const names = { A: match.teamAName, B: match.teamBName };
  const nameWidth = Math.max(names.A.length, names.B.length) * CHARACTER_WIDTH * fontScale;
  const fitsOneLine =
    nameWidth + sets.length * SET_COLUMN_WIDTH + MARGINS_AND_TOTAL_WIDTH <= windowWidth;

  return (
    <View style={fitsOneLine ? styles.table : styles.stackedTable}>
      {TEAMS.map((team) => (
        <View key={team} style={styles.row}>
          <View style={[styles.mark, { backgroundColor: colors[MARK_COLORS[team]] }]} />
          <View style={[styles.fill, fitsOneLine && styles.row]}>
            <Text
              {...TEXT_PROPS}
              variant="bodyStrong"
              size={17}
              numberOfLines={2}
              style={fitsOneLine && styles.fill}
            >
              {names[team]}
            </Text>
            <View style={styles.row}>
              {sets.map((set) => (
                <Text
                  {...TEXT_PROPS}
                  key={set.index}
                  variant="number"
                  size={20}
                  align={fitsOneLine ? 'center' : 'left'}
                  color={getSetWinner(set) === team ? 'text' : 'textMuted'}
                  style={styles.points}
                >
                  {getPoints(set, team)}
                </Text>
              ))}
            </View>
          </View>
          <Text
            {...TEXT_PROPS}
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
  stackedTable: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  mark: {
    alignSelf: 'stretch',
    width: 4,
    marginVertical: 6,
    marginRight: 8,
    borderRadius: radius.pill,
  },
  points: { minWidth: SET_COLUMN_WIDTH },
  setsWon: { minWidth: 28 },
});
