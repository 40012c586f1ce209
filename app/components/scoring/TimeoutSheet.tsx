import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MatchCommandInput } from '../../../models/scoring';
import type { Scoreboard } from '../../hooks/scoring/useScoreboard';
import { Sheet, Text } from '../common';
import { TEAM_COLORS } from './teamColors';
import { TimeoutButton } from './TimeoutButton';

interface TimeoutSheetProps {
  board: Scoreboard;
}

/** The two timeout buttons, for which the landscape board has no room. */
export function TimeoutSheet({ board }: TimeoutSheetProps) {
  const { t } = useTranslation('scoring');

  function sendCommand(input: MatchCommandInput): boolean {
    board.closeSheet();
    return board.sendCommand(input);
  }

  return (
    <Sheet isVisible title={t('board.timeout')} onClose={board.closeSheet}>
      <View style={styles.row}>
        {board.sides.map((team) => (
          <View key={team} style={styles.team}>
            <Text variant="heading" color={TEAM_COLORS[team].text} align="center" numberOfLines={1}>
              {board.names[team]}
            </Text>
            <View style={styles.row}>
              <TimeoutButton board={{ ...board, sendCommand }} team={team} />
            </View>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  team: { flex: 1, gap: 8 },
});
