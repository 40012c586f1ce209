import { StyleSheet, View } from 'react-native';
import { TEAMS, type Team } from '../../../models/scoring';
import { radius, sizes, useColors, type ColorName } from '../../config/theme';
import type { TeamNames } from '../../hooks/scoring/teamNames';
import { Icon, Text, Touchable } from '../common';
import { TEAM_COLORS } from './teamColors';

interface TeamChoiceProps {
  label: string;
  names: TeamNames;
  value: Team | null;
  onChange(team: Team): void;
  /** The colour of the team that is not chosen. */
  background?: ColorName;
}

/** Two options side by side, or one above the other when a name needs the full width. */
export function TeamChoice({
  label,
  names,
  value,
  onChange,
  background = 'surface',
}: TeamChoiceProps) {
  const colors = useColors();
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
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={20}
                color={isSelected ? onFill : 'textMuted'}
              />
              <Text
                variant="bodyStrong"
                color={isSelected ? onFill : 'text'}
                numberOfLines={1}
                ellipsizeMode="middle"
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
    minWidth: '48%',
    maxWidth: '100%',
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 12,
    paddingRight: 6,
    paddingVertical: 4,
    borderRadius: radius.medium,
  },
  name: { flexShrink: 1, minWidth: 0 },
});
