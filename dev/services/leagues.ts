import { TextDateTimePicker } from './leaguesDateTimePicker';

export function createLeaguesStandIns() {
  return { DateTimePicker: TextDateTimePicker };
}
