import {
  collection,
  doc,
  endAt,
  getDocsFromServer,
  orderBy,
  query,
  startAt,
  type QuerySnapshot,
} from 'firebase/firestore';
import { geohashForLocation, geohashQueryBounds } from 'geofire-common';
import {
  courtFieldsSchema,
  courtSchema,
  type Coordinates,
  type Court,
} from '../../../models/courts/court';
import type { Backend } from '../backend';
import { writeOwnDocument } from '../writeOwnDocument';
import { getDistanceKm, sortCourtsByDistance } from './distance';

export const MAX_SEARCH_RADIUS_KM = 50;
/** Tried in order, so that a dense city costs no more reads than it needs. */
const SEARCH_RADII_KM = [2, 10, MAX_SEARCH_RADIUS_KM];
const MIN_RESULT_COUNT = 10;
const MAX_RESULT_COUNT = 50;

/** Leaves out a document that fails the schema, so that one user's entry cannot break the list. */
export function parseCourts({ docs }: QuerySnapshot): Court[] {
  return docs.flatMap(
    (snapshot) => courtSchema.safeParse({ ...snapshot.data(), id: snapshot.id }).data ?? [],
  );
}

async function fetchCourtsWithinRadius(
  { firestore }: Backend,
  center: Coordinates,
  radiusKm: number,
): Promise<Court[]> {
  const snapshots = await Promise.all(
    geohashQueryBounds([center.lat, center.lon], radiusKm * 1000).map(([start, end]) =>
      getDocsFromServer(
        query(collection(firestore, 'courts'), orderBy('geohash'), startAt(start), endAt(end)),
      ),
    ),
  );
  // Geohash ranges can overlap, and they cover more than the circle.
  const courtsById = new Map(snapshots.flatMap(parseCourts).map((court) => [court.id, court]));
  return [...courtsById.values()].filter((court) => getDistanceKm(center, court) <= radiusKm);
}

/** Returns the courts nearest to `center`, nearest first. */
export async function fetchNearbyCourts(backend: Backend, center: Coordinates): Promise<Court[]> {
  let courts: Court[] = [];
  for (const radiusKm of SEARCH_RADII_KM) {
    courts = await fetchCourtsWithinRadius(backend, center, radiusKm);
    if (courts.length >= MIN_RESULT_COUNT) break;
  }
  return sortCourtsByDistance(courts, center).slice(0, MAX_RESULT_COUNT);
}

export function addCourt({ firestore }: Backend, court: Court, userId: string): Promise<void> {
  const fields = courtFieldsSchema.parse(court);
  const geohash = geohashForLocation([fields.lat, fields.lon]);
  return writeOwnDocument(doc(firestore, 'courts', court.id), {
    ...fields,
    geohash,
    createdBy: userId,
  });
}

export function deleteCourt({ firestore }: Backend, courtId: string): Promise<void> {
  return writeOwnDocument(doc(firestore, 'courts', courtId), null);
}
