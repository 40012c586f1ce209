import { AppState } from 'react-native';
import {
  getIsPaired,
  getIsWatchAppInstalled,
  getReachability,
  sendMessage,
  updateApplicationContext,
  watchEvents,
  type WatchPayload,
} from 'react-native-watch-connectivity';
import type { WatchLink, WatchStatus } from './types';

async function readStatus(): Promise<WatchStatus> {
  const [isPaired, isInstalled, isReachable] = await Promise.all([
    getIsPaired(),
    getIsWatchAppInstalled(),
    getReachability(),
  ]);
  if (!isPaired) return 'notPaired';
  if (!isInstalled) return 'notInstalled';
  return isReachable ? 'connected' : 'outOfRange';
}

function combineSubscriptions(...unsubscribers: (() => void)[]): () => void {
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export const watchLink: WatchLink = {
  subscribeToStatus(listener) {
    let lastStatus: WatchStatus | null = null;
    async function reportStatus(): Promise<void> {
      const status = await readStatus();
      if (status === lastStatus) return;
      lastStatus = status;
      listener(status);
    }

    void reportStatus();
    // The session reads as unpaired until it is activated, and the library has no event for that.
    const appStateSubscription = AppState.addEventListener('change', reportStatus);
    return combineSubscriptions(
      () => appStateSubscription.remove(),
      watchEvents.addListener('message', reportStatus),
      watchEvents.addListener('paired', reportStatus),
      watchEvents.addListener('installed', reportStatus),
      watchEvents.addListener('reachability', reportStatus),
    );
  },

  subscribeToReports(listener) {
    function handlePayload({ json }: WatchPayload): void {
      if (typeof json === 'string') listener(json);
    }
    return combineSubscriptions(
      watchEvents.addListener('message', handlePayload),
      watchEvents.addListener('user-info', (payloads) => payloads.forEach(handlePayload)),
    );
  },

  sendSnapshot(json) {
    // The application context always arrives, but late. A message is immediate, and its failure
    // while the watch app is unreachable needs no handling.
    updateApplicationContext({ json });
    sendMessage({ json }, undefined, () => {});
  },
};
