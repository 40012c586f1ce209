import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Period, PERIODS } from '../../../models/stats';
import { Chip } from '../common';

interface PeriodPickerProps {
  value: Period;
  onChange(period: Period): void;
}

export function PeriodPicker({ value, onChange }: PeriodPickerProps) {
  const { t } = useTranslation('stats');
  return (
    <View role="radiogroup" aria-label={t('period.label')} style={styles.row}>
      {PERIODS.map((period) => (
        <Chip
          key={period}
          role="radio"
          label={t(`period.short.${period}`)}
          aria-label={t(`period.long.${period}`)}
          isSelected={period === value}
          onPress={() => onChange(period)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  chip: { flexGrow: 1, flexShrink: 1 },
});
