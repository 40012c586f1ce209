import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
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

export function InlinePicker({
  mode,
  label,
  value,
  locale,
  accentColor,
  onChange,
}: DateTimePickerProps) {
  // It has no OK button and reports only changes, so the value that it opens with counts as chosen.
  const acceptInitialValue = useEffectEvent(() => onChange(value));
  useEffect(() => void acceptInitialValue(), []);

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

/** Opens the dialog once. The library's component resets the user's selection on every render. */
export function DialogPicker({ mode, value, onChange, onClose }: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      onDismiss: onClose,
      onError: onClose,
      onValueChange: (_event, date) => {
        onClose();
        onChange(date);
      },
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

/** While mounted, shows the system's picker: inline on iOS, and as a dialog on Android. */
export const DateTimePicker = Platform.OS === 'ios' ? InlinePicker : DialogPicker;
