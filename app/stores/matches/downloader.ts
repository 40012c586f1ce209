import type { MatchDocument, MatchNotesDocument } from '../../../models/matches';
import {
  createRecordFromDocument,
  receiveDocument,
  receiveNotes,
  type StoredRecord,
} from '../../../models/sync';
import type { Backend } from '../../api/backend';
import {
  listenToJoinedMatches,
  listenToNotes,
  listenToOwnMatches,
  listenToTombstones,
  type Observer,
  type QueryUpdate,
} from '../../api/matches/listeners';
import type { Cursors } from './accountStorage';
import type { RecordTable } from './recordTable';
import type { WriteQueue } from './writeQueue';

/** Exceeds twice the distance from the server's time that the rules allow in `updatedAt`. */
const CURSOR_OVERLAP_MS = 5 * 60_000;
/** Keeps a live match from rewriting the cursors after every rally. */
const MIN_CURSOR_STEP_MS = 60_000;

interface DownloaderOptions {
  backend: Backend;
  table: RecordTable;
  queue: WriteQueue;
  onCurrentChange(isCurrent: boolean): void;
  onUnreadable(matchIds: string[]): void;
  /** A listener has ended, and the downloader must be replaced. */
  onError(): void;
}

export function storeDocuments(table: RecordTable, matches: MatchDocument[]): void {
  const changes = new Map<string, StoredRecord>();
  for (const match of matches.filter(({ id }) => !table.isDeleted(id))) {
    const record = table.getMatch(match.id);
    changes.set(
      match.id,
      record ? receiveDocument(record, match, table.scorer) : createRecordFromDocument(match),
    );
  }
  table.applyChanges(changes);
}

/** Keeps the table current with the account's own and joined matches. Returns the stop function. */
export function startDownloader({
  backend,
  table,
  queue,
  onCurrentChange,
  onUnreadable,
  onError,
}: DownloaderOptions): () => void {
  const { userId } = table.scorer;
  const getLowerBound = (name: keyof Cursors) =>
    table.storage.getCursors()[name] - CURSOR_OVERLAP_MS;

  /** Stores a cursor only after the changes that it covers. If they fail, it stays behind. */
  async function advanceCursor(name: keyof Cursors, updatedAt: number): Promise<void> {
    if (updatedAt < table.storage.getCursors()[name] + MIN_CURSOR_STEP_MS) return;
    const [flushResult] = await Promise.allSettled([queue.flush()]);
    if (flushResult.status === 'rejected' || table.isClosed()) return;
    table.storage.writeCursors({ ...table.storage.getCursors(), [name]: updatedAt });
  }

  function observeWithCursor<Data extends { updatedAt: number }>(
    name: keyof Cursors,
    storeUpdate: (update: QueryUpdate<Data>) => void,
    isStored = () => true,
  ): Observer<QueryUpdate<Data>> {
    let maxUpdatedAt = 0;
    let hasSkippedDocuments = false;
    return {
      onError,
      onNext(update) {
        storeUpdate(update);
        onUnreadable(update.unreadableIds);
        // The cursor stays before an unreadable document, so that an updated app downloads it.
        hasSkippedDocuments ||= update.unreadableIds.length > 0;
        maxUpdatedAt = update.changes.reduce(
          (max, { data }) => Math.max(max, data.updatedAt),
          maxUpdatedAt,
        );
        if (update.isCurrent && !hasSkippedDocuments && isStored())
          void advanceCursor(name, maxUpdatedAt);
      },
    };
  }

  /** Notes are stored in their match's record, so they wait here until it exists. */
  const pendingNotes = new Map<string, MatchNotesDocument>();

  function storePendingNotes(): void {
    const changes = new Map<string, StoredRecord>();
    for (const [id, notes] of pendingNotes) {
      const record = table.getMatch(id);
      if (record) changes.set(id, receiveNotes(record, notes));
      if (record || table.isDeleted(id)) pendingNotes.delete(id);
    }
    table.applyChanges(changes);
  }

  function storeNotes({ changes }: QueryUpdate<MatchNotesDocument>): void {
    for (const { id, data } of changes) pendingNotes.set(id, data);
    storePendingNotes();
  }

  function storeOwnMatches({ changes, isCurrent }: QueryUpdate<MatchDocument>): void {
    storeDocuments(
      table,
      changes.map(({ data }) => data),
    );
    storePendingNotes();
    onCurrentChange(isCurrent);
  }

  function storeJoinedMatches({
    changes,
    getIds,
    unreadableIds,
    isCurrent,
  }: QueryUpdate<MatchDocument>): void {
    storeDocuments(
      table,
      changes.map(({ data }) => data),
    );
    onUnreadable(unreadableIds);
    if (!isCurrent) return;
    const joinedIds = new Set(getIds());
    // A record with unsent commands stays, until the scorer has been told of the refusal.
    const leftRecords = table
      .list()
      .filter(
        (record) =>
          record.kind === 'match' &&
          !record.outbox &&
          record.info.participantIds.includes(userId) &&
          !joinedIds.has(record.id),
      );
    table.remove(leftRecords.map(({ id }) => id));
  }

  const stopFunctions = [
    listenToOwnMatches(
      backend,
      userId,
      getLowerBound('matches'),
      observeWithCursor('matches', storeOwnMatches),
    ),
    listenToNotes(
      backend,
      userId,
      getLowerBound('notes'),
      observeWithCursor('notes', storeNotes, () => pendingNotes.size === 0),
    ),
    listenToJoinedMatches(backend, userId, { onNext: storeJoinedMatches, onError }),
    listenToTombstones(
      backend,
      userId,
      getLowerBound('tombstones'),
      observeWithCursor('tombstones', ({ changes }) => {
        // A tombstone precedes the clean-up, so a pending deletion waits for its own response.
        table.removeDeleted(changes.map(({ id }) => id).filter((id) => !table.isDeleted(id)));
      }),
    ),
  ];

  return () => stopFunctions.forEach((stop) => stop());
}
