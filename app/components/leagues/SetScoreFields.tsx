import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import {
  getTeamName,
  MAX_SET_POINTS,
  SIDES,
  type Fixture,
  type SheetProblem,
  type Side,
  type TypedSet,
} from '../../../models/leagues';
import { getSetTarget } from '../../../models/scoring';
import { typography } from '../../config/theme';
import { Text, TextField } from '../common';

const MAX_DIGIT_COUNT = String(MAX_SET_POINTS).length;

interface SetScoreFieldsProps {
  fixture: Fixture;
  sets: readonly TypedSet[];
  problem: SheetProblem | null;
  onChange(sets: TypedSet[]): void;
}

/** A paper sheet: two numbers for each possible set. A full number moves on to the next field. */
export function SetScoreFields({ fixture, sets, problem, onChange }: SetScoreFieldsProps) {
  const { t } = useTranslation('leagues');
  const inputs = useRef<(TextInput | null)[]>([]);

  function changePoints(index: number, side: Side, text: string) {
    const digits = text.replace(/\D/g, '');
    onChange(
      sets.map((set, setOffset) => (setOffset === index ? { ...set, [side]: digits } : set)),
    );
    if (digits.length === MAX_DIGIT_COUNT) inputs.current[getInputIndex(index, side) + 1]?.focus();
  }

  function describeProblem(setIndex: number): string | null {
    if (problem?.setIndex !== setIndex) return null;
    if (problem.reason === 'sheet-set-invalid')
      return t('report.setInvalid', { target: getSetTarget(fixture.format, setIndex) });
    return t(`errors.${problem.reason}`);
  }

  return (
    <View style={styles.sheet}>
      <View style={styles.row}>
        <View style={styles.setName} />
        {SIDES.map((side) => (
          <Text
            key={side}
            variant="secondaryStrong"
            align="center"
            numberOfLines={3}
            style={styles.cell}
          >
            {getTeamName(fixture, side)}
          </Text>
        ))}
      </View>
      {sets.map((set, index) => {
        const setName = t('report.set', { index: index + 1 });
        const message = describeProblem(index + 1);
        return (
          <View key={setName} style={styles.sheet}>
            <View style={styles.row}>
              <Text
                variant="secondaryStrong"
                color={message ? 'danger' : 'textMuted'}
                style={styles.setName}
              >
                {setName}
              </Text>
              {SIDES.map((side) => (
                <View key={side} style={styles.cell}>
                  <TextField
                    ref={(input) => void (inputs.current[getInputIndex(index, side)] = input)}
                    label={`${setName}, ${getTeamName(fixture, side)}`}
                    isLabelHidden
                    value={set[side]}
                    placeholder="–"
                    inputMode="numeric"
                    maxLength={MAX_DIGIT_COUNT}
                    selectTextOnFocus
                    onChangeText={(text) => changePoints(index, side, text)}
                    style={styles.input}
                  />
                </View>
              ))}
            </View>
            {message ? (
              <Text variant="secondary" color="danger" role="alert">
                {message}
              </Text>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}

function getInputIndex(index: number, side: Side): number {
  return index * SIDES.length + SIDES.indexOf(side);
}

const styles = StyleSheet.create({
  sheet: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  setName: { width: 56 },
  cell: { flex: 1, minWidth: 0 },
  input: {
    fontFamily: typography.number.fontFamily,
    fontSize: typography.number.fontSize,
    textAlign: 'center',
  },
});
