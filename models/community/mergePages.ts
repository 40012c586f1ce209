import type { PostCursor } from './posts';

/** Loads up to `limit` items after `cursor`, in the order of `compareNewestFirst`. */
export type PageSource<Item> = (cursor: PostCursor | null, limit: number) => Promise<Item[]>;

/** With many sources a share is about one item, and chance alone gives some sources several. */
const BATCH_MARGIN = 3;

/** Firestore's order for `startedAt` descending, then document id descending. */
export function compareNewestFirst(first: PostCursor, second: PostCursor): number {
  if (first.startedAt !== second.startedAt) return second.startedAt - first.startedAt;
  if (first.id === second.id) return 0;
  return first.id < second.id ? 1 : -1;
}

/**
 * Returns the newest `count` items of all sources after `cursor`.
 *
 * Reading `count` items from every source would mostly read items that are then discarded. So each
 * source first gives twice its share plus `BATCH_MARGIN`, and only one whose whole batch is on the
 * page is read again.
 */
export async function mergePages<Item extends PostCursor>(
  sources: PageSource<Item>[],
  cursor: PostCursor | null,
  count: number,
): Promise<Item[]> {
  const selectNewest = (items: Item[]) => [...items].sort(compareNewestFirst).slice(0, count);
  const batchSize = Math.min(count, Math.ceil((2 * count) / sources.length) + BATCH_MARGIN);
  const batches = await Promise.all(
    sources.map(async (load) => ({ load, items: await load(cursor, batchSize) })),
  );
  const candidates = selectNewest(batches.flatMap(({ items }) => items));

  const remainders = await Promise.all(
    batches.map(async ({ load, items }) => {
      const lastItem = items[batchSize - 1];
      if (!lastItem || !candidates.includes(lastItem)) return [];
      const remainingCount = count - 1 - candidates.indexOf(lastItem);
      return remainingCount > 0 ? load(lastItem, remainingCount) : [];
    }),
  );
  return selectNewest([...candidates, ...remainders.flat()]);
}
