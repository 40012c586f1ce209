import type { ComponentType } from 'react';

import { DateTimePicker, type DateTimePickerProps } from './DateTimePicker';

export interface LeaguesServices {
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export function createLeaguesServices(): LeaguesServices {
  return { DateTimePicker };
}
