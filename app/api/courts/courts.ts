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
import { geohashForLocation } from 'geofire-common';
import {
  courtFieldsSchema,
  courtSchema,
  type Coordinates,
  type Court,
} from '../../../models/courts/court';
import type { Backend } from '../backend';
import { writeOwnDocument } from '../writeOwnDocument';
import { searchNearbyCourts } from './nearbySearch';

/** Leaves out a document that fails the schema, so that one user's entry cannot break the list. */
export function parseCourts({ docs }: QuerySnapshot): Court[] {
  return docs.flatMap(
    (snapshot) => courtSchema.safeParse({ ...snapshot.data(), id: snapshot.id }).data ?? [],
  );
}

/** Returns the courts nearest to `center`, nearest first. */
export function fetchNearbyCourts({ firestore }: Backend, center: Coordinates): Promise<Court[]> {
  const courtsByGeohash = query(collection(firestore, 'courts'), orderBy('geohash'));
  return searchNearbyCourts(
    ([start, end]) =>
      getDocsFromServer(query(courtsByGeohash, startAt(start), endAt(end))).then(parseCourts),
    center,
  );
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
