import { Platform } from 'react-native';
import type { CourtFields } from '../../../models/courts/court';

/** Returns the URL that opens `court` in the phone's map app: Apple Maps, or any Android one. */
export function buildDirectionsUrl({ name, lat, lon }: CourtFields): string {
  const position = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  if (Platform.OS === 'ios') return `https://maps.apple.com/?daddr=${position}`;
  // A parenthesis in the label would end it, and encodeURIComponent leaves parentheses as they are.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:0,0?q=${position}(${label})`;
}
