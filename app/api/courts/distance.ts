import { distanceBetween } from 'geofire-common';
import type { Coordinates, Court } from '../../../models/courts/court';

export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return distanceBetween([from.lat, from.lon], [to.lat, to.lon]);
}

export function sortCourtsByDistance(courts: Court[], origin: Coordinates): Court[] {
  return courts
    .map((court) => ({ court, distanceKm: getDistanceKm(origin, court) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ court }) => court);
}
