import type { ComponentType } from 'react';

import type { CoreServices } from '../core';
import { DateTimePicker, type DateTimePickerProps } from './DateTimePicker';

export interface LeaguesServices {
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export function createLeaguesServices(_core: CoreServices): LeaguesServices {
  return { DateTimePicker };
}
