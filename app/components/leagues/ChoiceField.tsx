import { StyleSheet, View } from 'react-native';

import { SegmentedControl, Text } from '../common';

interface ChoiceFieldProps<Value> {
  label: string;
  hint?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A segmented control with a visible label, and a hint that explains the chosen option. */
export function ChoiceField<Value extends string | number>({
  hint,
  ...props
}: ChoiceFieldProps<Value>) {
  return (
    <View style={styles.field}>
      <Text variant="secondaryStrong" color="textMuted">
        {props.label}
      </Text>
      <SegmentedControl {...props} />
      {hint ? (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
