import { isOwnerOrParticipant } from '../../../models/matches';
import type { Backend } from '../../api/backend';
import { listenToMatch } from '../../api/matches/listeners';
import { storeDocuments } from './downloader';
import type { WatchError } from './matchState';
import type { RecordTable } from './recordTable';

/** Follows the matches on screen that the account's own and joined queries do not deliver. */
export function createMatchWatcher(
  backend: Backend,
  table: RecordTable,
  onErrorsChange: (errors: ReadonlyMap<string, WatchError>) => void,
) {
  const stopFunctions = new Map<string, () => void>();
  const errors = new Map<string, WatchError>();

  function isDeliveredByQueries(matchId: string): boolean {
    const record = table.getMatch(matchId);
    return record !== undefined && isOwnerOrParticipant(record.info, table.scorer.userId);
  }

  function setError(matchId: string, error: WatchError | null): void {
    if (error === (errors.get(matchId) ?? null)) return;
    if (error) errors.set(matchId, error);
    else errors.delete(matchId);
    onErrorsChange(new Map(errors));
  }

  function handleError(matchId: string, reason: string): void {
    setError(matchId, reason === 'forbidden' ? 'unavailable' : 'error');
    if (
      reason === 'forbidden' &&
      !isDeliveredByQueries(matchId) &&
      !table.getMatch(matchId)?.outbox
    )
      table.remove([matchId]);
  }

  function startListener(matchId: string): void {
    stopFunctions.set(
      matchId,
      listenToMatch(backend, matchId, {
        onNext: (match) => storeDocuments(table, [match]),
        onError: (reason) => handleError(matchId, reason),
      }),
    );
  }

  function stopListener(matchId: string): void {
    stopFunctions.get(matchId)?.();
    stopFunctions.delete(matchId);
    setError(matchId, null);
  }

  return {
    /** Starts and stops listeners to fit the watched ids and the table's records. */
    update(watchedIds: readonly string[]): void {
      const neededIds = new Set(watchedIds.filter((id) => !isDeliveredByQueries(id)));
      [...stopFunctions.keys()].filter((id) => !neededIds.has(id)).forEach(stopListener);
      [...neededIds].filter((id) => !stopFunctions.has(id)).forEach(startListener);
    },
    restartFailedListeners(): void {
      for (const matchId of [...errors.keys()]) {
        stopListener(matchId);
        startListener(matchId);
      }
    },
    stop: () => [...stopFunctions.keys()].forEach(stopListener),
  };
}
