import {
  getDocFromServer,
  getDocsFromServer,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';

import { getErrorReason } from '../apiError';

/** Reads from the server, because the offline cache would answer with an empty list. */
export async function fetchDocuments<Item>(
  source: Query,
  schema: z.ZodType<Item>,
): Promise<Item[]> {
  const { docs } = await getDocsFromServer(source);
  return docs.map((snapshot) => schema.parse(snapshot.data()));
}

/** Returns null for a missing document. The rules refuse one that was deleted with its league. */
export async function fetchDocument<Item>(
  reference: DocumentReference,
  schema: z.ZodType<Item>,
): Promise<Item | null> {
  try {
    const snapshot = await getDocFromServer(reference);
    return snapshot.exists() ? schema.parse(snapshot.data()) : null;
  } catch (error) {
    if (getErrorReason(error) === 'forbidden') return null;
    throw error;
  }
}
