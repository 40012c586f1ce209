import type { Query } from 'firebase-admin/firestore';
import { firestore } from './firebase';

/** Deletes every document that `query` matches, without their subcollections. */
export async function deleteQueryResults(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  const writer = firestore.bulkWriter();
  // close() never rejects, so the individual writes are awaited too.
  await Promise.all([...docs.map((snapshot) => writer.delete(snapshot.ref)), writer.close()]);
}
