import { collection, deleteDoc, doc, getDocsFromServer, setDoc } from 'firebase/firestore';
import { courtFieldsSchema, type Court } from '../../../models/courts/court';
import type { Backend } from '../backend';
import { parseCourts } from './courts';

function getSavedCourtsCollection({ firestore }: Backend, userId: string) {
  return collection(firestore, 'profiles', userId, 'savedCourts');
}

export async function fetchSavedCourts(backend: Backend, userId: string): Promise<Court[]> {
  return parseCourts(await getDocsFromServer(getSavedCourtsCollection(backend, userId)));
}

/** Saves a copy of `court`, or removes the saved copy if `court` is null. */
export function writeSavedCourt(
  backend: Backend,
  userId: string,
  courtId: string,
  court: Court | null,
): Promise<void> {
  const reference = doc(getSavedCourtsCollection(backend, userId), courtId);
  if (!court) return deleteDoc(reference);
  const ownership = court.createdBy === userId ? { createdBy: userId } : {};
  return setDoc(reference, { ...courtFieldsSchema.parse(court), ...ownership });
}
