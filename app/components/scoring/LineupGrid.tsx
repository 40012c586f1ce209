import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import type { Team } from '../../../models/scoring';
import { fonts, radius, useColors } from '../../config/theme';
import { Text } from '../common';
import { TEAM_COLORS } from './teamColors';

/** One half of the court, seen from behind its end line. */
const ROWS = [
  [4, 3, 2],
  [5, 6, 1],
];
const MAX_DIGIT_COUNT = 2;

interface LineupGridProps {
  team: Team;
  teamName: string;
  /** The typed shirt numbers of positions 1 to 6. */
  value: string[];
  onChange(value: string[]): void;
  hasDuplicate: boolean;
}

export function LineupGrid({ team, teamName, value, onChange, hasDuplicate }: LineupGridProps) {
  const { t } = useTranslation('scoring');
  const colors = useColors();
  const inputs = useRef(new Map<number, TextInput | null>());
  const [focusedPosition, setFocusedPosition] = useState<number | null>(null);
  const { fill, onFill } = TEAM_COLORS[team];

  function changeNumber(position: number, text: string): void {
    const digits = text.replace(/\D/g, '');
    onChange(value.map((currentText, offset) => (offset === position - 1 ? digits : currentText)));
    // Focus follows the serve order, in which a line-up sheet lists the players.
    if (digits.length === MAX_DIGIT_COUNT) inputs.current.get(position + 1)?.focus();
  }

  function renderPosition(position: number) {
    const text = value[position - 1] ?? '';
    return (
      <View key={position} style={styles.position}>
        <Text variant="caption" color="textMuted" aria-hidden>
          {position}
        </Text>
        <TextInput
          ref={(input) => void inputs.current.set(position, input)}
          aria-label={t('lineup.position', { team: teamName, position })}
          value={text}
          onChangeText={(nextText) => changeNumber(position, nextText)}
          onFocus={() => setFocusedPosition(position)}
          onBlur={() => setFocusedPosition(null)}
          inputMode="numeric"
          maxLength={MAX_DIGIT_COUNT}
          selectTextOnFocus
          allowFontScaling={false}
          selectionColor={colors.textMuted}
          style={[
            styles.input,
            {
              color: colors[onFill],
              backgroundColor: text ? colors[fill] : colors.raised,
              borderColor: position === focusedPosition ? colors.text : colors[fill],
            },
          ]}
        />
      </View>
    );
  }

  return (
    <View style={styles.field}>
      <View style={styles.netRow}>
        <View style={[styles.net, { backgroundColor: colors.textMuted }]} />
        <Text variant="caption" color="textMuted">
          {t('lineup.net')}
        </Text>
        <View style={[styles.net, { backgroundColor: colors.textMuted }]} />
      </View>
      <View
        style={[
          styles.court,
          {
            backgroundColor: colors.surface,
            borderColor: hasDuplicate ? colors.danger : colors.border,
          },
        ]}
      >
        {ROWS.map((positions, index) => (
          <View
            key={index}
            style={[styles.row, index > 0 && styles.attackLine, { borderColor: colors.border }]}
          >
            {positions.map(renderPosition)}
          </View>
        ))}
      </View>
      {hasDuplicate && (
        <Text variant="secondary" color="danger" role="alert" aria-live="polite">
          {t('lineup.duplicate')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  netRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  net: { flex: 1, height: 3, borderRadius: radius.pill },
  court: { borderWidth: 1.5, borderRadius: radius.medium },
  row: { flexDirection: 'row', justifyContent: 'space-evenly', paddingVertical: 10 },
  attackLine: { borderTopWidth: 1.5 },
  position: { flexDirection: 'row', gap: 2, paddingRight: 8 },
  input: {
    width: 52,
    height: 52,
    padding: 0,
    borderWidth: 2,
    borderRadius: 26,
    fontFamily: fonts.condensedBold,
    fontSize: 24,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
