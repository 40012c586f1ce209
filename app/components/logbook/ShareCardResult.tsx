import { StyleSheet, View } from 'react-native';

import type { MatchView } from '../../../models/matches';
import { deriveMatchState, TEAMS } from '../../../models/scoring';
import { radius, useColors } from '../../config/theme';
import { Icon, Text } from '../common';

const TEAM_COLORS = {
  A: { background: 'teamA', foreground: 'onTeamA' },
  B: { background: 'teamB', foreground: 'onTeamB' },
} as const;
const MAX_LARGE_NAME_LENGTH = 15;

interface ShareCardResultProps {
  match: MatchView;
  rowHeight: number;
}

/** One band per team in its colour, with the sets it won. */
export function ShareCardResult({ match, rowHeight }: ShareCardResultProps) {
  const colors = useColors();
  const { setsWon, winner } = deriveMatchState(match.log);
  const names = { A: match.teamAName, B: match.teamBName };
  const hasLongName = Math.max(names.A.length, names.B.length) > MAX_LARGE_NAME_LENGTH;
  const nameSize = hasLongName ? Math.min(21, rowHeight * 0.38) : Math.min(32, rowHeight * 0.6);

  return (
    <View style={styles.bands}>
      {TEAMS.map((team) => {
        const { background, foreground } = TEAM_COLORS[team];
        return (
          <View
            key={team}
            style={[styles.band, { height: rowHeight, backgroundColor: colors[background] }]}
          >
            <Text
              variant="title"
              size={nameSize}
              color={foreground}
              numberOfLines={2}
              allowFontScaling={false}
              style={styles.name}
            >
              {names[team]}
            </Text>
            {winner === team && <Icon name="trophy" size={nameSize * 0.7} color={foreground} />}
            <Text
              variant="number"
              size={rowHeight * 0.8}
              color={foreground}
              allowFontScaling={false}
            >
              {setsWon[team]}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bands: { overflow: 'hidden', borderRadius: radius.large },
  band: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 18 },
  name: { flex: 1 },
});
