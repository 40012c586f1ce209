import { geohashQueryBounds, type GeohashRange } from 'geofire-common';
import type { Coordinates, Court } from '../../../models/courts/court';
import { getDistanceKm, sortCourtsByDistance } from './distance';

export const MAX_SEARCH_RADIUS_KM = 50;
const INITIAL_RADIUS_KM = 2;
const MIN_RESULT_COUNT = 10;
const TARGET_RESULT_COUNT = 25;
const MAX_RESULT_COUNT = 50;

type FetchRange = (range: GeohashRange) => Promise<Court[]>;

async function fetchCourtsWithinRadius(
  fetchRange: FetchRange,
  center: Coordinates,
  radiusKm: number,
): Promise<Court[]> {
  const ranges = geohashQueryBounds([center.lat, center.lon], radiusKm * 1000);
  const courts = (await Promise.all(ranges.map(fetchRange))).flat();
  // Geohash ranges can overlap, and they cover more than the circle.
  const courtsById = new Map(courts.map((court) => [court.id, court]));
  return [...courtsById.values()].filter((court) => getDistanceKm(center, court) <= radiusKm);
}

/** Returns the radius that holds TARGET_RESULT_COUNT courts at the density found so far. */
function getNextRadius(radiusKm: number, courtCount: number): number {
  const growthFactor = Math.sqrt(TARGET_RESULT_COUNT / Math.max(courtCount, 1));
  return Math.min(radiusKm * growthFactor, MAX_SEARCH_RADIUS_KM);
}

/** Returns the courts nearest to `center`, nearest first, widening the radius until it has enough. */
export async function searchNearbyCourts(
  fetchRange: FetchRange,
  center: Coordinates,
): Promise<Court[]> {
  let radiusKm = INITIAL_RADIUS_KM;
  let courts = await fetchCourtsWithinRadius(fetchRange, center, radiusKm);
  while (courts.length < MIN_RESULT_COUNT && radiusKm < MAX_SEARCH_RADIUS_KM) {
    radiusKm = getNextRadius(radiusKm, courts.length);
    courts = await fetchCourtsWithinRadius(fetchRange, center, radiusKm);
  }
  return sortCourtsByDistance(courts, center).slice(0, MAX_RESULT_COUNT);
}
