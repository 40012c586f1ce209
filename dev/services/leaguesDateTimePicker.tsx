import { format, isValid, parse } from 'date-fns';

import { TextField } from '../../app/components/common';
import type { DateTimePickerProps } from '../../app/services/leagues/DateTimePicker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Stands in for the system's picker with a text field. */
export function TextDateTimePicker({ mode, label, value, onChange, onClose }: DateTimePickerProps) {
  const pattern = PATTERNS[mode];

  function parseText(text: string) {
    const date = parse(text, pattern, value);
    if (text.length === pattern.length && isValid(date)) onChange(date);
  }

  return (
    <TextField
      label={`${label} (${pattern})`}
      defaultValue={format(value, pattern)}
      onChangeText={parseText}
      onSubmitEditing={onClose}
    />
  );
}
