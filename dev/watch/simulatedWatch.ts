import { createStore } from 'zustand';
import type { WatchLink, WatchStatus } from '../../app/services/native/types';
import type { PhoneSnapshot } from '../../models/native';
import { teamSchema, type MatchSetup } from '../../models/scoring';
import type { WatchAction } from './watchActions';
import {
  applyWatchEvent,
  createReport,
  createWatchState,
  getCurrentMatch,
  type WatchEvent,
} from './watchState';

/** An Apple Watch in memory, and the phone's link to it. It outlives a restart of the app. */
export function createSimulatedWatch(createId: () => string) {
  const store = createStore(() => ({
    status: 'connected' as WatchStatus,
    watch: createWatchState('simulated-watch'),
  }));
  const reportListeners = new Set<(json: string) => void>();
  /** Every report that the watch has produced, for tests that repeat or reorder them. */
  const reportHistory: string[] = [];
  let queuedSnapshotJson: string | null = null;

  const isConnected = () => store.getState().status === 'connected';
  const deliverReport = (json: string) => reportListeners.forEach((listener) => listener(json));

  function sendReport(): void {
    const json = JSON.stringify(createReport(store.getState().watch));
    reportHistory.push(json);
    if (isConnected()) deliverReport(json);
  }

  function dispatchEvent(event: WatchEvent): void {
    const previous = store.getState().watch;
    const watch = applyWatchEvent(
      previous,
      event,
      Date.now() + (previous.snapshot?.clockOffsetMs ?? 0),
    );
    store.setState({ watch });
    if (watch.drafts.length > 0 || watch.revision !== previous.revision) sendReport();
  }

  function deliverQueuedSnapshot(): void {
    if (!isConnected() || queuedSnapshotJson === null) return;
    const snapshot: PhoneSnapshot = JSON.parse(queuedSnapshotJson);
    queuedSnapshotJson = null;
    dispatchEvent({ type: 'receiveSnapshot', snapshot });
  }

  const link: WatchLink = {
    subscribeToStatus(listener) {
      listener(store.getState().status);
      return store.subscribe(
        ({ status }, previous) => status !== previous.status && listener(status),
      );
    },
    subscribeToReports(listener) {
      reportListeners.add(listener);
      return () => void reportListeners.delete(listener);
    },
    sendSnapshot(json) {
      queuedSnapshotJson = json;
      deliverQueuedSnapshot();
    },
  };

  const performAction = (action: WatchAction) => dispatchEvent({ type: 'score', action });

  return {
    link,
    store,
    reportHistory,
    deliverReport,
    performAction,
    getMatch: () => getCurrentMatch(store.getState().watch),
    startMatch: (setup: MatchSetup = { format: 'bo3', firstServer: 'A' }) =>
      dispatchEvent({ type: 'startMatch', matchId: createId(), setup }),
    takeOver: () => dispatchEvent({ type: 'takeOver' }),
    /** `winners` is a string such as `'AAB'`. */
    scoreRallies: (winners: string) =>
      [...winners].forEach((winner) =>
        performAction({ type: 'addRally', team: teamSchema.parse(winner) }),
      ),
    setHealthDenied: (isHealthDenied: boolean) =>
      dispatchEvent({ type: 'setHealthDenied', isHealthDenied }),
    setStatus(status: WatchStatus) {
      store.setState({ status });
      deliverQueuedSnapshot();
      if (isConnected()) sendReport();
    },
  };
}

export type SimulatedWatch = ReturnType<typeof createSimulatedWatch>;
