import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  locale: string;
  accentColor: string;
  onChange(value: Date): void;
  onClose(): void;
}

/** While mounted, shows the system's picker: inline on iOS, and as a dialog on Android. */
export function DateTimePicker({
  mode,
  label,
  value,
  locale,
  accentColor,
  onChange,
  onClose,
}: DateTimePickerProps) {
  if (Platform.OS === 'ios') {
    return (
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        aria-label={label}
        value={value}
        locale={locale}
        accentColor={accentColor}
        onValueChange={(_event, date) => onChange(date)}
      />
    );
  }
  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        onClose();
        onChange(date);
      }}
    />
  );
}
