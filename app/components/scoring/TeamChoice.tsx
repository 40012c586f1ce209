import { StyleSheet, View } from 'react-native';
import { TEAMS, type Team } from '../../../models/scoring';
import { radius, sizes, useColors, type ColorName } from '../../config/theme';
import type { TeamNames } from '../../hooks/scoring/teamNames';
import { Icon, Text, Touchable } from '../common';
import { TEAM_COLORS } from './teamColors';

const LONG_NAME_LENGTH = 16;

interface TeamChoiceProps {
  label: string;
  names: TeamNames;
  value: Team | null;
  onChange(team: Team): void;
  /** The colour of the team that is not chosen. */
  background?: ColorName;
}

export function TeamChoice({
  label,
  names,
  value,
  onChange,
  background = 'surface',
}: TeamChoiceProps) {
  const colors = useColors();
  const hasLongName = Math.max(names.A.length, names.B.length) > LONG_NAME_LENGTH;
  return (
    <View style={styles.field}>
      <Text variant="secondaryStrong" color="textMuted">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {TEAMS.map((team) => {
          const isSelected = team === value;
          const { fill, onFill } = TEAM_COLORS[team];
          return (
            <Touchable
              key={team}
              role="radio"
              aria-label={names[team]}
              aria-checked={isSelected}
              onPress={() => onChange(team)}
              style={[styles.option, { backgroundColor: colors[isSelected ? fill : background] }]}
            >
              {isSelected && <Icon name="checkmark-circle" size={20} color={onFill} />}
              <Text
                variant="bodyStrong"
                size={hasLongName ? 14 : 16}
                color={isSelected ? onFill : 'text'}
                align="center"
                numberOfLines={2}
                style={styles.name}
              >
                {names[team]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexGrow: 1,
    flexBasis: 112,
    minWidth: 0,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radius.medium,
  },
  name: { flexShrink: 1, minWidth: 0 },
});
