import { format, parse } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useColors } from '../../config/theme';
import { useServices } from '../../context/ServicesContext';
import { Icon, IconButton, ListRow } from '../common';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const ICONS = { date: 'calendar-outline', time: 'time-outline' } as const;

interface DateTimeRowProps {
  mode: 'date' | 'time';
  title: string;
  /** YYYY-MM-DD or HH:mm, by mode. */
  value: string;
  valueLabel: string;
  /** Runs when the picker opens, so that an empty field can take the value that the picker shows. */
  onOpen?(): void;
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
  onOpen,
  onChange,
  removal,
}: DateTimeRowProps) {
  const { i18n } = useTranslation();
  const colors = useColors();
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    if (!isOpen) onOpen?.();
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
            locale={i18n.language}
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
