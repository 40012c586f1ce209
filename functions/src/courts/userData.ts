import type { Query } from 'firebase-admin/firestore';
import { deleteQueryResults } from '../deleteQueryResults';
import { firestore } from '../firebase';

function queryAddedCourts(userId: string): Query {
  return firestore.collection('courts').where('createdBy', '==', userId);
}

function querySavedCourts(userId: string): Query {
  return firestore.collection(`profiles/${userId}/savedCourts`);
}

async function listCourts(query: Query) {
  const { docs } = await query.get();
  return docs.map((court) => ({ id: court.id, ...court.data() }));
}

export async function exportCourtsData(userId: string): Promise<Record<string, unknown>> {
  return {
    addedCourts: await listCourts(queryAddedCourts(userId)),
    savedCourts: await listCourts(querySavedCourts(userId)),
  };
}

export async function deleteCourtsData(userId: string): Promise<void> {
  await deleteQueryResults(queryAddedCourts(userId));
  await deleteQueryResults(querySavedCourts(userId));
}
