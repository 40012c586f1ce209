import { REFUSAL_REASONS } from '../../../models/matches';
import {
  acknowledgeDetails,
  acknowledgeNotes,
  createSyncRequest,
  hasUnsentEdits,
  receiveScore,
  type MatchRecord,
  type StoredRecord,
  type SyncRequest,
} from '../../../models/sync';
import { getErrorReason } from '../../api/apiError';
import type { Backend } from '../../api/backend';
import {
  requestDeletion,
  requestServerTime,
  requestSync,
  writeDetails,
  writeNotes,
} from '../../api/matches/requests';
import type { Device } from './device';
import type { RecordTable } from './recordTable';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 10_000;

/** Uploads with the same `key` never overlap. */
interface Upload {
  key: string;
  send(): Promise<void>;
}

interface UploaderOptions {
  backend: Backend;
  device: Device;
  table: RecordTable;
  /** An upload is stalled from a failed request until nothing is left to send. */
  onStalledChange(isStalled: boolean): void;
}

/** Sends every persisted change of one account, and retries until the server answers. */
export function createUploader({ backend, device, table, onStalledChange }: UploaderOptions) {
  const { scorer } = table;
  /** Holds each upload from its start until it succeeds or its retry is due. */
  const activeUploads = new Map<string, Upload>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const failureCounts = new Map<string, number>();
  let isStopped = false;

  async function sendScore(request: SyncRequest): Promise<void> {
    try {
      const response = await device.measureClock(() =>
        requestSync(backend, scorer.userId, request),
      );
      // A database restored from a backup would answer every immediate resend in the same way.
      if (response.version < request.baseVersion)
        throw new Error(`version=${response.version} is below baseVersion=${request.baseVersion}`);
      table.update(request.matchId, (record) => receiveScore(record, response, scorer));
    } catch (error) {
      const reason = getErrorReason(error);
      if (reason === 'match-deleted') return table.removeDeleted([request.matchId]);
      const refusal =
        reason === 'invalid-input'
          ? 'invalid-command'
          : REFUSAL_REASONS.find((item) => item === reason);
      if (!refusal) throw error;
      table.update(request.matchId, (record) =>
        record.outbox || !record.isUploaded ? { ...record, refusal } : record,
      );
    }
  }

  async function sendDeletion(matchId: string): Promise<void> {
    try {
      await requestDeletion(backend, scorer.userId, matchId);
    } catch (error) {
      // Another account's match has this id, so this account has nothing on the server to delete.
      if (getErrorReason(error) !== 'not-match-owner') throw error;
    }
    table.removeDeleted([matchId]);
  }

  async function sendEdits({ id, unsentDetails, unsentNotes }: MatchRecord): Promise<void> {
    try {
      if (hasUnsentEdits(unsentDetails)) {
        await writeDetails(backend, id, unsentDetails, device.getServerTime());
        table.update(id, (record) => acknowledgeDetails(record, unsentDetails));
      } else {
        await writeNotes(backend, scorer.userId, id, unsentNotes, device.getServerTime());
        table.update(id, (record) => acknowledgeNotes(record, unsentNotes));
      }
    } catch (error) {
      // The rules refuse a write whose time is off: it waited offline, or the clock was changed.
      await device.measureClock(() => requestServerTime(backend));
      throw error;
    }
  }

  function getUploads(record: StoredRecord): Upload[] {
    const { id } = record;
    if (record.kind === 'deletion')
      return [{ key: `deletion/${id}`, send: () => sendDeletion(id) }];
    const uploads: Upload[] = [];
    const request = createSyncRequest(record, scorer);
    if (request) uploads.push({ key: `score/${id}`, send: () => sendScore(request) });
    if (
      record.isUploaded &&
      (hasUnsentEdits(record.unsentDetails) || hasUnsentEdits(record.unsentNotes))
    ) {
      uploads.push({ key: `edits/${id}`, send: () => sendEdits(record) });
    }
    return uploads;
  }

  function release(key: string): void {
    clearTimeout(retryTimers.get(key));
    retryTimers.delete(key);
    activeUploads.delete(key);
  }

  function scheduleRetry(key: string): void {
    const failureCount = failureCounts.get(key) ?? 0;
    failureCounts.set(key, failureCount + 1);
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    retryTimers.set(
      key,
      setTimeout(() => {
        release(key);
        sendAll();
      }, delayMs),
    );
    onStalledChange(true);
  }

  async function start(upload: Upload): Promise<void> {
    activeUploads.set(upload.key, upload);
    const hasSucceeded = await upload.send().then(
      () => true,
      () => false,
    );
    if (activeUploads.get(upload.key) !== upload) return;
    if (!hasSucceeded) return scheduleRetry(upload.key);
    failureCounts.delete(upload.key);
    release(upload.key);
    sendAll();
  }

  function sendAll(): void {
    if (isStopped) return;
    let isIdle = true;
    for (const record of table.listUnsent()) {
      for (const upload of getUploads(record)) {
        isIdle = false;
        // After a restart, a command that was sent but not persisted could be entered twice.
        if (table.storage.isPersisted(record.id) && !activeUploads.has(upload.key))
          void start(upload);
      }
    }
    if (isIdle) onStalledChange(false);
  }

  return {
    sendAll,
    /** Resends at once, without waiting for a retry or for a request on a lost connection. */
    resendAll(): void {
      // Firestore itself resends a pending edit when it reconnects.
      const keys = [...activeUploads.keys()].filter(
        (key) => retryTimers.has(key) || !key.startsWith('edits/'),
      );
      keys.forEach(release);
      failureCounts.clear();
      sendAll();
    },
    stop(): void {
      isStopped = true;
      [...activeUploads.keys()].forEach(release);
    },
  };
}
