import { z } from 'zod';
import { hasUnsentChanges, storedRecordSchema, type StoredRecord } from '../../../models/sync';
import type { WriteQueue } from './writeQueue';

const cursorsSchema = z.object({
  schemaVersion: z.literal(1),
  /** The number of unreadable records when the cursors were stored. */
  unreadableCount: z.number(),
  updatedAt: z.object({ matches: z.number(), notes: z.number(), tombstones: z.number() }),
});

/** For each collection, the highest `updatedAt` whose changes are stored on the phone. */
export type Cursors = z.infer<typeof cursorsSchema>['updatedAt'];

const INITIAL_CURSORS: Cursors = { matches: 0, notes: 0, tombstones: 0 };

function getAccountPrefix(userId: string): string {
  return `matches/${userId}/`;
}

interface RecordEntry {
  key: string;
  record: StoredRecord;
}

/**
 * A record that an app update has made readable again meets the copy downloaded in its place.
 * Returns the one to use, and removes the other unless it also holds unsent changes.
 */
function resolveDuplicate(
  queue: WriteQueue,
  copy: RecordEntry,
  original?: RecordEntry,
): RecordEntry {
  if (!original) return copy;
  const [kept, other] = hasUnsentChanges(copy.record) ? [copy, original] : [original, copy];
  if (!hasUnsentChanges(other.record)) queue.write(other.key, null);
  return kept;
}

/** Reads one account's records, and returns them with the means to write that account's keys. */
export async function loadAccountStorage(queue: WriteQueue, userId: string) {
  const prefix = getAccountPrefix(userId);
  const cursorsKey = `${prefix}cursors`;
  const values = await queue.read(prefix);
  const storedCursors = cursorsSchema.safeParse(values.get(cursorsKey)).data;
  values.delete(cursorsKey);

  const entriesById = new Map<string, RecordEntry>();
  const unreadableKeys = new Set<string>();
  for (const [key, value] of values) {
    const { data: record } = storedRecordSchema.safeParse(value);
    if (record)
      entriesById.set(
        record.id,
        resolveDuplicate(queue, { key, record }, entriesById.get(record.id)),
      );
    else unreadableKeys.add(key);
  }
  const unreadableCount = unreadableKeys.size;

  /** The server's copy of an unreadable record gets a new key, so the original is never overwritten. */
  function getRecordKey(matchId: string): string {
    let key = entriesById.get(matchId)?.key ?? `${prefix}records/${matchId}`;
    while (unreadableKeys.has(key)) key += '+';
    return key;
  }

  // A newly unreadable record resets the cursors, so that the server's copy is downloaded again.
  let cursors =
    storedCursors?.unreadableCount === unreadableCount ? storedCursors.updatedAt : INITIAL_CURSORS;

  return {
    records: [...entriesById.values()].map(({ record }) => record),
    unreadableCount,
    writeRecord: (matchId: string, record: StoredRecord | null) =>
      queue.write(getRecordKey(matchId), record),
    isPersisted: (matchId: string) => !queue.isPending(getRecordKey(matchId)),
    getCursors: () => cursors,
    writeCursors(nextCursors: Cursors) {
      cursors = nextCursors;
      queue.write(cursorsKey, { schemaVersion: 1, unreadableCount, updatedAt: cursors });
    },
  };
}

export type AccountStorage = Awaited<ReturnType<typeof loadAccountStorage>>;

export async function clearAccountStorage(queue: WriteQueue, userId: string): Promise<void> {
  for (const key of (await queue.read(getAccountPrefix(userId))).keys()) queue.write(key, null);
  await queue.flush();
}
