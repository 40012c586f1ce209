import { receiveScore } from '../../../models/sync';
import { ApiError } from '../../api/apiError';
import { reconnectFirestore, type Backend } from '../../api/backend';
import { requestServerTime, requestTakeOver } from '../../api/matches/requests';
import type { Network } from '../../services/core/network';
import type { Device } from './device';
import { startDownloader } from './downloader';
import type { MatchData } from './matchState';
import { createMatchWatcher } from './matchWatcher';
import type { RecordTable } from './recordTable';
import { createUploader } from './uploader';
import type { WriteQueue } from './writeQueue';

/** A deliberate reconnect interrupts the listeners for less than this. */
const STREAM_GRACE_MS = 4000;
const PROBE_INTERVAL_MS = 10_000;

interface ConnectionOptions {
  backend: Backend;
  network: Network;
  device: Device;
  queue: WriteQueue;
  table: RecordTable;
  publish(data: Partial<MatchData>): void;
}

/** Connects a signed-in account's records to the server, until `close` is called. */
export function openConnection({
  backend,
  network,
  device,
  queue,
  table,
  publish,
}: ConnectionOptions) {
  const faults = { isNetworkDown: false, isUploadStalled: false, isStreamDown: false };
  const unreadableIds = new Set<string>();
  let streamTimer: ReturnType<typeof setTimeout> | undefined;
  let hasDownloaderFailed = false;
  let isClosed = false;
  /** True from a reconnect's resend until it fails or the stream is current. */
  let isResending = false;

  function setFault(name: keyof typeof faults, isPresent: boolean): void {
    if (isClosed || faults[name] === isPresent) return;
    faults[name] = isPresent;
    publish({ isOffline: Object.values(faults).some(Boolean) });
  }

  /** Corrects the clock offset, and returns whether the server answered. */
  function probeServer(): Promise<boolean> {
    return device
      .measureClock(() => requestServerTime(backend))
      .then(
        () => true,
        () => false,
      );
  }

  async function reopenStream(): Promise<void> {
    if (isClosed) return;
    if (hasDownloaderFailed) {
      hasDownloaderFailed = false;
      stopDownloader();
      stopDownloader = startAccountDownloader();
    }
    await reconnectFirestore(backend);
  }

  /**
   * Without a network event, Firestore's own backoff would leave a viewer behind for up to 90 s.
   * The stream is reopened once each time the server returns, so a slow link has time to connect.
   */
  async function recoverStream(hasReopened: boolean): Promise<void> {
    const expiredTimer = streamTimer;
    setFault('isStreamDown', true);
    const isReachable = !faults.isNetworkDown && (await probeServer());
    if (isClosed || streamTimer !== expiredTimer) return;
    streamTimer = setTimeout(() => recoverStream(isReachable), PROBE_INTERVAL_MS);
    if (isReachable && (!hasReopened || hasDownloaderFailed)) await reopenStream();
  }

  function handleCurrentChange(isCurrent: boolean): void {
    if (!isCurrent) {
      streamTimer ??= setTimeout(() => recoverStream(false), STREAM_GRACE_MS);
      return;
    }
    if (hasDownloaderFailed) return;
    clearTimeout(streamTimer);
    streamTimer = undefined;
    // A duplicate of a request in flight would contend with it for the match's lock.
    if (faults.isStreamDown && faults.isUploadStalled && !isResending) uploader.resendAll();
    isResending = false;
    setFault('isStreamDown', false);
    publish({ isDownloaded: true });
  }

  function startAccountDownloader() {
    return startDownloader({
      backend,
      table,
      queue,
      onCurrentChange: handleCurrentChange,
      onUnreadable(matchIds) {
        if (matchIds.length === 0) return;
        matchIds.forEach((id) => unreadableIds.add(id));
        publish({ unreadableCount: table.storage.unreadableCount + unreadableIds.size });
      },
      onError() {
        hasDownloaderFailed = true;
        handleCurrentChange(false);
      },
    });
  }

  function handleStalledChange(isStalled: boolean): void {
    isResending = false;
    if (faults.isUploadStalled && !isStalled && faults.isStreamDown) void reopenStream();
    setFault('isUploadStalled', isStalled);
  }

  async function reconnect(): Promise<void> {
    isResending = true;
    uploader.resendAll();
    watcher.restartFailedListeners();
    await Promise.all([reopenStream(), probeServer()]);
  }

  function handleNetworkChange(isConnected: boolean): void {
    const hasReturned = isConnected && faults.isNetworkDown;
    if (hasReturned && table.listUnsent().length > 0) setFault('isUploadStalled', true);
    setFault('isNetworkDown', !isConnected);
    if (hasReturned) void reconnect();
  }

  async function takeOver(matchId: string, baseVersion: number): Promise<void> {
    const request = { matchId, deviceId: table.scorer.deviceId, baseVersion };
    const response = await device.measureClock(() => requestTakeOver(backend, request));
    table.update(matchId, (record) => receiveScore(record, response, table.scorer));
    if (response.outcome === 'conflict') {
      throw new ApiError(
        'score-changed',
        `takeOver: baseVersion=${baseVersion} is not version=${response.version}`,
      );
    }
  }

  const uploader = createUploader({ backend, device, table, onStalledChange: handleStalledChange });
  const watcher = createMatchWatcher(backend, table, (watchErrors) => publish({ watchErrors }));
  let stopDownloader = startAccountDownloader();
  const unsubscribeFromNetwork = network.subscribe(handleNetworkChange);
  uploader.sendAll();
  void probeServer();

  return {
    reconnect,
    takeOver,
    sendChanges: uploader.sendAll,
    updateWatchedMatches: watcher.update,
    close(): void {
      isClosed = true;
      clearTimeout(streamTimer);
      unsubscribeFromNetwork();
      stopDownloader();
      uploader.stop();
      watcher.stop();
      publish({ isOffline: false });
    },
  };
}

export type Connection = ReturnType<typeof openConnection>;
