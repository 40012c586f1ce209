import { format, parse } from 'date-fns';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useColors } from '../../config/theme';
import { useServices } from '../../context/ServicesContext';
import { useFormatters } from '../../hooks/common/useFormatters';
import { Icon, IconButton, ListRow } from '../common';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const ICONS = { date: 'calendar-outline', time: 'time-outline' } as const;

interface DateTimeRowProps {
  mode: 'date' | 'time';
  title: string;
  /** YYYY-MM-DD or HH:mm, by mode. */
  value: string;
  valueLabel: string;
  onChange(value: string): void;
  removal?: { label: string; onPress(): void };
}

export function formatPickerDate(date: Date): string {
  return format(date, PATTERNS.date);
}

/** A list row that opens the system's date or time picker. */
export function DateTimeRow({
  mode,
  title,
  value,
  valueLabel,
  onChange,
  removal,
}: DateTimeRowProps) {
  const { locale } = useFormatters();
  const colors = useColors();
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function removeValue() {
    setIsOpen(false);
    removal?.onPress();
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <ListRow
            icon={ICONS[mode]}
            title={title}
            subtitle={valueLabel}
            aria-expanded={isOpen}
            trailing={
              removal ? null : (
                <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
              )
            }
            onPress={togglePicker}
          />
        </View>
        {removal && (
          <IconButton
            icon="close-circle"
            label={removal.label}
            color="textMuted"
            background={null}
            onPress={removeValue}
            style={styles.removal}
          />
        )}
      </View>
      {isOpen && (
        <View style={styles.picker}>
          <DateTimePicker
            mode={mode}
            label={title}
            value={parse(value, PATTERNS[mode], new Date())}
            locale={locale}
            accentColor={colors.accentText}
            onChange={(date) => onChange(format(date, PATTERNS[mode]))}
            onClose={() => setIsOpen(false)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  removal: { marginRight: -12 },
  picker: { paddingBottom: 8 },
});
