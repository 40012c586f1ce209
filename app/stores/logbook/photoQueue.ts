import { getErrorReason } from '../../api/apiError';
import type { Services } from '../../services';
import type { PhotoRecord } from './photoRecords';
import type { PhotoStore } from './photoStore';

const INITIAL_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface PhotoQueueSource {
  getUserId(): string | null;
  /** The rules accept a photo only once its match exists on the server. */
  isMatchUploaded(matchId: string): boolean;
  /** Calls `listener` when either answer may have changed; returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

interface PhotoQueue {
  /** Sends queued uploads and deletions until the returned function is called. */
  start(): () => void;
  /** Sends the failed ones again without waiting for the retry delay. */
  retry(): void;
}

export function createPhotoQueue(
  { mediaStore, network }: Pick<Services, 'mediaStore' | 'network'>,
  photos: PhotoStore,
  source: PhotoQueueSource,
): PhotoQueue {
  const { markUploaded, dropRecords } = photos.getState();
  // Records are immutable, so a photo that is deleted after a failed upload leaves this set.
  const failedRecords = new Set<PhotoRecord>();
  let canSend = false;
  let isSending = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function findNextRecord(userId: string): PhotoRecord | undefined {
    const dueRecords = photos
      .getState()
      .records.filter(
        (record) =>
          record.status !== 'uploaded' &&
          record.ownerId === userId &&
          source.isMatchUploaded(record.photo.matchId) &&
          !failedRecords.has(record),
      );
    // Deletions go first, because an upload may need the slot that they free.
    return dueRecords.find(({ status }) => status === 'removing') ?? dueRecords[0];
  }

  async function sendRecord({ photo, status }: PhotoRecord, ownerId: string): Promise<void> {
    if (status === 'removing') {
      await mediaStore.removeUpload(photo.storageKey);
      await dropRecords((record) => record.photo.id === photo.id);
      // The freed slot may let a refused upload through.
      failedRecords.clear();
      return;
    }
    await mediaStore.upload(photo, ownerId);
    await markUploaded(photo.id);
  }

  function setFailureReason(photoId: string, reason: string | undefined): void {
    photos.setState(({ failureReasons }) => ({
      failureReasons: { ...failureReasons, [photoId]: reason },
    }));
  }

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  function scheduleRetry(): void {
    if (!canSend || retryTimer !== undefined) return;
    retryTimer = setTimeout(retry, retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  async function sendNextRecord(): Promise<void> {
    const userId = source.getUserId();
    if (!canSend || isSending || userId === null) return;
    const record = findNextRecord(userId);
    if (!record) {
      if (failedRecords.size === 0) retryDelayMs = INITIAL_RETRY_DELAY_MS;
      return;
    }

    isSending = true;
    try {
      setFailureReason(record.photo.id, undefined);
      await sendRecord(record, userId);
    } catch (error) {
      failedRecords.add(record);
      setFailureReason(record.photo.id, getErrorReason(error));
      scheduleRetry();
    }
    isSending = false;
    void sendNextRecord();
  }

  function retry(): void {
    cancelRetry();
    failedRecords.clear();
    void sendNextRecord();
  }

  function start(): () => void {
    const unsubscribes = [
      photos.subscribe(() => void sendNextRecord()),
      source.subscribe(() => void sendNextRecord()),
      network.subscribe((isConnected) => {
        canSend = isConnected;
        retry();
      }),
    ];
    return () => {
      canSend = false;
      cancelRetry();
      unsubscribes.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { start, retry };
}
