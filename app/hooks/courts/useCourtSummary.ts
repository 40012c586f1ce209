import { useTranslation } from 'react-i18next';
import type { Coordinates, Court } from '../../../models/courts/court';
import { getDistanceKm } from '../../api/courts/distance';
import { useFormatters } from '../common/useFormatters';

/** Returns the court's surface and its distance from `origin`, such as "Beach · 1.2 km". */
export function useCourtSummary(court: Court, origin: Coordinates | null): string {
  const { t } = useTranslation('courts');
  const { formatNumber } = useFormatters();
  const surface = t(`surface.${court.surface}`);
  if (!origin) return surface;

  const distanceKm = getDistanceKm(origin, court);
  const meters = Math.round(distanceKm * 100) * 10;
  if (meters < 1000) return `${surface} · ${formatNumber(meters)} m`;
  return `${surface} · ${formatNumber(Number(distanceKm.toFixed(distanceKm < 10 ? 1 : 0)))} km`;
}
