import type { StoreApi } from 'zustand';
import type { MatchView } from '../../../models/matches';
import {
  adoptRecord,
  createMatchView,
  GUEST_USER_ID,
  type StoredRecord,
} from '../../../models/sync';
import type { CoreServices } from '../../services/core';
import { clearAccountStorage, loadAccountStorage, type AccountStorage } from './accountStorage';
import { openConnection, type Connection } from './connection';
import { createDevice } from './device';
import { EMPTY_ACCOUNT_DATA, type MatchData } from './matchState';
import { createRecordTable, type RecordChanges, type RecordTable } from './recordTable';
import { createWriteQueue } from './writeQueue';

const LOAD_RETRY_DELAY_MS = 2000;

export type MatchServices = Pick<CoreServices, 'backend' | 'storage' | 'network' | 'createId'>;

/** Holds the current account's records and connection, and publishes them to `store`. */
export function createMatchSession(
  { backend, storage, network, createId }: MatchServices,
  store: StoreApi<MatchData>,
) {
  const deletionListeners = new Set<(matchId: string) => void>();
  const queue = createWriteQueue(storage, {
    onWritten() {
      if (store.getState().storageFailure === 'write') store.setState({ storageFailure: null });
      connection?.sendChanges();
    },
    onFailure: () => store.setState({ storageFailure: 'write' }),
  });
  const device = createDevice(queue, createId);
  let table: RecordTable | null = null;
  let connection: Connection | null = null;
  /** The account that is open or loading. A new object cancels the load of the previous one. */
  let target: { userId: string } | null = null;
  let loadRetryTimer: ReturnType<typeof setTimeout> | undefined;

  function updateWatchedMatches(): void {
    connection?.updateWatchedMatches(store.getState().watchedMatchIds);
  }

  function publishChanges(changes: RecordChanges): void {
    if (!table) return;
    const matches = new Map(store.getState().matches);
    const deletedIds: string[] = [];
    for (const [id, record] of changes) {
      if (record?.kind === 'match') {
        matches.set(id, createMatchView(record, table.scorer));
        continue;
      }
      if (matches.get(id)?.role === 'owner') deletedIds.push(id);
      matches.delete(id);
    }
    store.setState({ matches });
    updateWatchedMatches();
    for (const id of deletedIds) deletionListeners.forEach((listener) => listener(id));
  }

  function connect(): void {
    if (!table || connection || table.scorer.userId === GUEST_USER_ID) return;
    connection = openConnection({
      backend,
      network,
      device,
      queue,
      table,
      publish: store.setState,
    });
    updateWatchedMatches();
  }

  function disconnect(): void {
    connection?.close();
    connection = null;
  }

  function closeTable(): void {
    disconnect();
    table?.close();
    table = null;
  }

  function openTable(
    userId: string,
    accountStorage: AccountStorage,
    guestRecords: StoredRecord[],
  ): RecordTable {
    const scorer = { userId, deviceId: device.getDeviceId() };
    const openedTable = createRecordTable(scorer, accountStorage, publishChanges);
    for (const record of guestRecords) {
      if (record.kind === 'match' && !openedTable.getMatch(record.id))
        openedTable.put(adoptRecord(record, scorer));
    }
    for (const record of openedTable.listUnsent()) {
      if (record.kind !== 'match') continue;
      // The device id changes if its own key was lost.
      const isForeign =
        !record.isUploaded && record.serverScore.controllerDeviceId !== scorer.deviceId;
      if (isForeign) openedTable.put(adoptRecord(record, scorer));
    }
    return openedTable;
  }

  function clearReadFailure(): void {
    if (store.getState().storageFailure === 'read') store.setState({ storageFailure: null });
  }

  function publishTable(openedTable: RecordTable): void {
    const { scorer, storage: accountStorage } = openedTable;
    const isGuest = scorer.userId === GUEST_USER_ID;
    const matches = new Map<string, MatchView>();
    for (const record of openedTable.list()) {
      if (record.kind === 'match') matches.set(record.id, createMatchView(record, scorer));
    }
    clearReadFailure();
    store.setState({
      userId: isGuest ? null : scorer.userId,
      isLoaded: true,
      isDownloaded: isGuest || accountStorage.getCursors().matches > 0,
      matches,
      unreadableCount: accountStorage.unreadableCount,
    });
  }

  /** A guest's table stays open while the account loads, so that a live match is not interrupted. */
  async function loadAccount(requested: { userId: string }): Promise<void> {
    const isGuest = requested.userId === GUEST_USER_ID;
    await device.load();
    const accountStorage = await loadAccountStorage(queue, requested.userId);
    const guestStorage = isGuest
      ? null
      : (table?.storage ?? (await loadAccountStorage(queue, GUEST_USER_ID)));
    if (target !== requested) return;

    const guestRecords = table?.list() ?? guestStorage?.records ?? [];
    closeTable();
    table = openTable(requested.userId, accountStorage, guestRecords);
    for (const { id } of guestRecords) guestStorage?.writeRecord(id, null);
    publishTable(table);
    connect();
  }

  /** Switches to the matches of `userId`, or of the guest if it is null. */
  function openAccount(userId: string | null): void {
    const requested = { userId: userId ?? GUEST_USER_ID };
    target = requested;
    clearTimeout(loadRetryTimer);
    if (table?.scorer.userId === requested.userId) {
      clearReadFailure();
      return connect();
    }
    if (table && table.scorer.userId !== GUEST_USER_ID) {
      closeTable();
      store.setState(EMPTY_ACCOUNT_DATA);
    }
    loadAccount(requested).catch(() => {
      if (target !== requested) return;
      store.setState({ storageFailure: 'read' });
      loadRetryTimer = setTimeout(() => openAccount(userId), LOAD_RETRY_DELAY_MS);
    });
  }

  return {
    queue,
    device,
    deletionListeners,
    openAccount,
    updateWatchedMatches,
    getTable: () => table,
    getConnection: () => connection,
    async clearAccount(userId: string): Promise<void> {
      if (table?.scorer.userId === userId) {
        closeTable();
        store.setState(EMPTY_ACCOUNT_DATA);
      }
      await clearAccountStorage(queue, userId);
    },
    /** Ends listeners and timers. The records stay in memory for the next `openAccount`. */
    suspend(): void {
      target = null;
      clearTimeout(loadRetryTimer);
      queue.cancelRetry();
      disconnect();
    },
  };
}

export type MatchSession = ReturnType<typeof createMatchSession>;
