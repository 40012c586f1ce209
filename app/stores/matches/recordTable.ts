import { isOwnerOrParticipant, type Scorer } from '../../../models/matches';
import { hasUnsentChanges, type MatchRecord, type StoredRecord } from '../../../models/sync';
import type { AccountStorage } from './accountStorage';

/** Null removes the record. */
export type RecordChanges = ReadonlyMap<string, StoredRecord | null>;

/** One account's records in memory. Every change is queued for storage, then reported. */
export function createRecordTable(
  scorer: Scorer,
  storage: AccountStorage,
  onChange: (changes: RecordChanges) => void,
) {
  const records = new Map(storage.records.map((record) => [record.id, record]));
  const unsentIds = new Set(storage.records.filter(hasUnsentChanges).map((record) => record.id));
  const deletedIds = new Set<string>();
  let isClosed = false;

  /** A match that the user only looks at, from the feed or a profile, stays in memory. */
  function isStorable(record: StoredRecord | null | undefined): boolean {
    if (!record) return false;
    return (
      record.kind === 'deletion' ||
      hasUnsentChanges(record) ||
      isOwnerOrParticipant(record.info, scorer.userId)
    );
  }

  function applyChanges(requestedChanges: RecordChanges): void {
    // A response may arrive after the account has changed.
    if (isClosed) return;
    const changes = new Map(
      [...requestedChanges].filter(([id, record]) => record !== (records.get(id) ?? null)),
    );
    for (const [id, record] of changes) {
      if (isStorable(record)) storage.writeRecord(id, record);
      else if (isStorable(records.get(id))) storage.writeRecord(id, null);

      if (record) records.set(id, record);
      else records.delete(id);

      if (record && hasUnsentChanges(record)) unsentIds.add(id);
      else unsentIds.delete(id);
    }
    if (changes.size > 0) onChange(changes);
  }

  function getMatch(matchId: string): MatchRecord | undefined {
    const record = records.get(matchId);
    return record?.kind === 'match' ? record : undefined;
  }

  function put(record: StoredRecord): void {
    applyChanges(new Map([[record.id, record]]));
  }

  function remove(matchIds: string[]): void {
    applyChanges(new Map(matchIds.map((id) => [id, null])));
  }

  return {
    scorer,
    storage,
    applyChanges,
    getMatch,
    put,
    remove,
    list: () => [...records.values()],
    listUnsent: () => [...unsentIds].flatMap((id) => records.get(id) ?? []),
    /** Does nothing if the match has been removed meanwhile. */
    update(matchId: string, transform: (record: MatchRecord) => MatchRecord): void {
      const record = getMatch(matchId);
      if (record) put(transform(record));
    },
    /** Removes matches that the server has deleted, and keeps a late snapshot from restoring them. */
    removeDeleted(matchIds: string[]): void {
      for (const id of matchIds) deletedIds.add(id);
      remove(matchIds);
    },
    isDeleted: (matchId: string) =>
      deletedIds.has(matchId) || records.get(matchId)?.kind === 'deletion',
    isClosed: () => isClosed,
    close(): void {
      isClosed = true;
    },
  };
}

export type RecordTable = ReturnType<typeof createRecordTable>;
