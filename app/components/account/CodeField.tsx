import { StyleSheet, TextInput, View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '../../../models/account';
import { radius, useColors } from '../../config/theme';
import { Text } from '../common';

interface CodeFieldProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** One input under a box for each digit, so that paste and the keyboard's code suggestion work. */
export function CodeField({ label, value, isInvalid, onChange }: CodeFieldProps) {
  const colors = useColors();

  function getBorderColor(index: number): string {
    if (isInvalid) return colors.danger;
    return index === value.length ? colors.accent : colors.border;
  }

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
            ]}
          >
            <Text variant="number" size={32} maxFontSizeMultiplier={1.3}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    height: 64,
    borderWidth: 2,
    borderRadius: radius.medium,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.011, color: 'transparent' },
});
