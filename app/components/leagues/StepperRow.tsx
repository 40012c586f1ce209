import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, ListRow, Text } from '../common';

interface StepperRowProps {
  title: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function StepperRow({ title, value, min, max, onChange }: StepperRowProps) {
  const { t } = useTranslation('leagues');
  return (
    <ListRow
      title={title}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            background="raised"
            label={t('stepper.decrease', { title })}
            disabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <Text variant="number" align="center" aria-live="polite" style={styles.value}>
            {value}
          </Text>
          <IconButton
            icon="add"
            background="raised"
            label={t('stepper.increase', { title })}
            disabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 36 },
});
