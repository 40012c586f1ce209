import '../../../dev/emulatorEnvironment';
import { randomUUID } from 'node:crypto';
import { geohashForLocation } from 'geofire-common';
import { firestore } from '../../../functions/src/firebase';
import type { Coordinates, Court, CourtFields } from '../../../models/courts/court';

const KM_PER_LATITUDE_DEGREE = 111.195;
const writtenCourtIds: string[] = [];

export function moveNorth({ lat, lon }: Coordinates, distanceKm: number): Coordinates {
  return { lat: lat + distanceKm / KM_PER_LATITUDE_DEGREE, lon };
}

export async function writeCourt(
  overrides: Coordinates & Partial<CourtFields>,
  createdBy = 'test-creator',
): Promise<Court> {
  const fields = { name: 'Test Hall', surface: 'indoor' as const, ...overrides, createdBy };
  const id = randomUUID();
  writtenCourtIds.push(id);
  await firestore
    .doc(`courts/${id}`)
    .set({ ...fields, geohash: geohashForLocation([fields.lat, fields.lon]) });
  return { ...fields, id };
}

/** Courts are visible to every user, so each test removes its own. */
export async function deleteWrittenCourts(): Promise<void> {
  await Promise.all(writtenCourtIds.splice(0).map((id) => firestore.doc(`courts/${id}`).delete()));
}
