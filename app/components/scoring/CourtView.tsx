import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSlotAtPosition, type Team } from '../../../models/scoring';
import { radius, sizes, useColors } from '../../config/theme';
import type { CourtPlayer, Scoreboard } from '../../hooks/scoring/useScoreboard';
import { Text, Touchable } from '../common';
import { TEAM_COLORS } from './teamColors';

/** Court positions as the scorer's table sees them: columns from left to right, top to bottom. */
const COLUMNS = [
  { side: 0, positions: [5, 6, 1], isBackRow: true },
  { side: 0, positions: [4, 3, 2], isBackRow: false },
  { side: 1, positions: [2, 3, 4], isBackRow: false },
  { side: 1, positions: [1, 6, 5], isBackRow: true },
] as const;
const NET_COLUMN_INDEX = 2;

interface CourtViewProps {
  board: Scoreboard;
  selectedPlayer?: CourtPlayer;
  /** Without it the court is a picture. */
  onSelectPlayer?(player: CourtPlayer): void;
}

export function CourtView(props: CourtViewProps) {
  const colors = useColors();
  return (
    <View style={[styles.court, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      {COLUMNS.map(({ side, positions, isBackRow }, index) => (
        <View
          key={index}
          style={[
            isBackRow ? styles.backRow : styles.frontRow,
            index > 0 && [styles.attackLine, { borderColor: colors.border }],
            index === NET_COLUMN_INDEX && [styles.net, { borderColor: colors.textMuted }],
          ]}
        >
          {positions.map((position) => (
            <PlayerMarker
              key={position}
              {...props}
              team={props.board.sides[side]}
              position={position}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

interface PlayerMarkerProps extends CourtViewProps {
  team: Team;
  position: number;
}

function PlayerMarker({
  board: { state, names },
  team,
  position,
  selectedPlayer,
  onSelectPlayer,
}: PlayerMarkerProps) {
  const { t } = useTranslation('scoring');
  const colors = useColors();
  const slot = getSlotAtPosition(position, state.rotations[team]);
  const playerNumber = state.lineups[team][slot - 1] ?? null;
  const isServing = position === 1 && state.servingTeam === team;
  const isSelected = selectedPlayer?.team === team && selectedPlayer.slot === slot;
  const { fill, onFill } = TEAM_COLORS[team];

  const fields = { team: names[team], position, number: playerNumber };
  const playerLabel =
    playerNumber === null ? t('lineup.position', fields) : t('court.player', fields);
  const label = isServing ? `${playerLabel}, ${t('court.serving')}` : playerLabel;
  const isDimmed = selectedPlayer !== undefined && !isSelected;

  const marker = (
    <View style={[styles.ring, isServing && { borderColor: colors.text }]}>
      <View
        style={[
          styles.shirt,
          { borderColor: colors[fill] },
          playerNumber !== null && !isDimmed && { backgroundColor: colors[fill] },
          isSelected && { backgroundColor: colors[fill] },
        ]}
      >
        <Text
          variant="number"
          size={18}
          color={isDimmed ? 'textMuted' : onFill}
          allowFontScaling={false}
        >
          {playerNumber}
        </Text>
      </View>
    </View>
  );

  if (!onSelectPlayer)
    return (
      <View accessible role="img" aria-label={label} style={styles.target}>
        {marker}
      </View>
    );
  return (
    <Touchable
      aria-label={label}
      onPress={() => onSelectPlayer({ team, slot })}
      style={styles.target}
    >
      {marker}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  court: {
    flexDirection: 'row',
    borderWidth: 1.5,
    borderRadius: radius.medium,
    overflow: 'hidden',
  },
  backRow: { flex: 3 },
  frontRow: { flex: 2 },
  attackLine: { borderLeftWidth: 1.5 },
  net: { borderLeftWidth: 3 },
  target: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.pill },
  shirt: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
});
