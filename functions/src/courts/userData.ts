import type { QuerySnapshot } from 'firebase-admin/firestore';
import { firestore } from '../firebase';

function readCourts(userId: string): Promise<[added: QuerySnapshot, saved: QuerySnapshot]> {
  return Promise.all([
    firestore.collection('courts').where('createdBy', '==', userId).get(),
    firestore.collection(`profiles/${userId}/savedCourts`).get(),
  ]);
}

function listCourts({ docs }: QuerySnapshot) {
  return docs.map((court) => ({ id: court.id, ...court.data() }));
}

export async function exportCourtsData(userId: string): Promise<Record<string, unknown>> {
  const [added, saved] = await readCourts(userId);
  return { addedCourts: listCourts(added), savedCourts: listCourts(saved) };
}

export async function deleteCourtsData(userId: string): Promise<void> {
  const [added, saved] = await readCourts(userId);
  await Promise.all([...added.docs, ...saved.docs].map((court) => court.ref.delete()));
}
