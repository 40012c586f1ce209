import type { CoreServices } from '../../app/services/core';
import { TextDateTimePicker } from './leaguesDateTimePicker';

export function createLeaguesStandIns(_core: CoreServices) {
  return { DateTimePicker: TextDateTimePicker };
}
