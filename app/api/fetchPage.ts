import {
  getDocsFromServer,
  limit,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';

const PAGE_SIZE = 30;

export type PageCursor = QueryDocumentSnapshot | null;

export interface Page<Item> {
  items: Item[];
  nextCursor: PageCursor;
}

/** Reads from the server, because the offline cache would answer with an empty page. */
export async function fetchPage<Item>(
  orderedQuery: Query,
  schema: z.ZodType<Item>,
  cursor: PageCursor,
): Promise<Page<Item>> {
  const remainder = cursor ? query(orderedQuery, startAfter(cursor)) : orderedQuery;
  // One document beyond the page tells whether another page exists.
  const { docs } = await getDocsFromServer(query(remainder, limit(PAGE_SIZE + 1)));
  const lastSnapshot = docs.length > PAGE_SIZE ? docs[PAGE_SIZE - 1] : undefined;
  return {
    items: docs.slice(0, PAGE_SIZE).map((snapshot) => schema.parse(snapshot.data())),
    nextCursor: lastSnapshot ?? null,
  };
}
