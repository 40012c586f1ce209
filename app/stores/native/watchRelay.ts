import { shallow } from 'zustand/shallow';
import {
  WATCH_PROTOCOL_VERSION,
  watchReportSchema,
  type PhoneSnapshot,
  type WatchDraft,
} from '../../../models/native';
import type { Services } from '../../services';
import type { PersistedStore } from '../persistedStore';
import type { AccountSessions } from './accountSessions';
import { createPhoneState, isAccountReady, type WatchSources } from './phoneState';
import type { RelayRecord } from './relayRecord';
import { createSerialRunner } from './serialRunner';

/** Connects the watch link to the stores until the returned function is called. */
export function startWatchRelay(
  { watchLink }: Pick<Services, 'watchLink'>,
  stores: WatchSources,
  storedRecord: PersistedStore<RelayRecord>,
  sessions: AccountSessions,
): () => void {
  const { account, matches, watch, activeMatch, isHealthEnabled, language } = stores;
  let isStopped = false;
  let isRecordRestored = false;
  let sentStateJson: string | null = null;
  const receivedJsons: string[] = [];

  const findStartSession = ({ startedAt }: WatchDraft) =>
    startedAt === null ? undefined : sessions.findSession(startedAt);

  /** Such a draft stays on the watch until its account signs in again. */
  function belongsToOtherAccount(draft: WatchDraft): boolean {
    const { matchId } = draft;
    const { userId, matches: matchesById } = matches.getState();
    const historyEntry = activeMatch.getState().value.find((entry) => entry.matchId === matchId);
    const matchUserId = historyEntry?.userId ?? findStartSession(draft)?.userId;
    return !!matchUserId && matchUserId !== userId && !matchesById.has(matchId);
  }

  /** Without `startedAt`, a deleted account's draft is acknowledged and creates no match. */
  function preventOrphanCreation(draft: WatchDraft): WatchDraft {
    return findStartSession(draft)?.userId === null ? { ...draft, startedAt: null } : draft;
  }

  /** A report that cannot be applied is not acknowledged, so the watch keeps its drafts. */
  function processReport(json: string): void {
    try {
      const report = watchReportSchema.parse(JSON.parse(json));
      watch.getState().receiveReport({
        ...report,
        drafts: report.drafts
          .filter((draft) => !belongsToOtherAccount(draft))
          .map(preventOrphanCreation),
      });
      watch.setState({ hasRefusedReport: false });
    } catch {
      watch.setState({ hasRefusedReport: true });
    }
  }

  /** A match that another phone has taken over returns to this phone, not to the watch. */
  function revokeLostControl(): void {
    const { record, takeBackControl } = watch.getState();
    for (const { matchId, hasWatchControl } of record.receipts) {
      if (hasWatchControl && matches.getState().matches.get(matchId)?.isController === false)
        takeBackControl(matchId);
    }
  }

  /** Returns null if there is no watch app, or if it already has this state. */
  function createSnapshot(): PhoneSnapshot | null {
    const { status, record } = watch.getState();
    if (status !== 'connected' && status !== 'outOfRange') return null;
    const state = createPhoneState(stores);
    const stateJson = JSON.stringify(state);
    if (stateJson === sentStateJson) return null;

    sentStateJson = stateJson;
    // Starting from the clock keeps the sequence rising after the phone app is reinstalled.
    const sequence = Math.max(record.sequence + 1, Date.now());
    watch.setState({ record: { ...record, sequence } });
    const clockOffsetMs = Math.round(matches.getState().getServerTime() - Date.now());
    return { ...state, protocolVersion: WATCH_PROTOCOL_VERSION, sequence, clockOffsetMs };
  }

  /** The watch drops a draft once it is acknowledged, so the rallies have to be on disk first. */
  async function persistAndSend(): Promise<void> {
    const snapshot = createSnapshot();
    const { record } = watch.getState();
    if (record === storedRecord.getState().value && !snapshot) return;

    const { matches: matchesById, flushMatch } = matches.getState();
    await Promise.all(
      record.receipts
        .filter(({ matchId }) => matchesById.has(matchId))
        .map(({ matchId }) => flushMatch(matchId)),
    );
    await storedRecord.getState().setValue(record);
    if (snapshot && !isStopped) watchLink.sendSnapshot(JSON.stringify(snapshot));
  }

  function isStartingUp(): boolean {
    const areSettingsLoaded = [storedRecord, sessions.store, activeMatch, isHealthEnabled].every(
      (store) => store.getState().isLoaded,
    );
    return (
      !areSettingsLoaded || account.getState().status === 'loading' || !matches.getState().isLoaded
    );
  }

  const scheduleSync = createSerialRunner(async () => {
    if (isStopped || isStartingUp()) return;
    if (!isRecordRestored) watch.setState({ record: storedRecord.getState().value });
    isRecordRestored = true;
    if (isAccountReady(stores)) receivedJsons.splice(0).forEach(processReport);
    revokeLostControl();
    try {
      await persistAndSend();
      watch.setState({ hasStorageFailure: false });
    } catch {
      // Nothing was acknowledged, so the watch keeps its drafts and the next change retries.
      sentStateJson = null;
      watch.setState({ hasStorageFailure: true });
    }
  });

  language.i18n.on('languageChanged', scheduleSync);
  const unsubscribers = [
    () => language.i18n.off('languageChanged', scheduleSync),
    // A failed flush sets the same `storageFailure` again, which must not start another flush.
    matches.subscribe((current, previous) => {
      if (!shallow(current, previous)) scheduleSync();
    }),
    ...[account, activeMatch, isHealthEnabled, storedRecord, sessions.store].map((store) =>
      store.subscribe(scheduleSync),
    ),
    watch.subscribe((current, previous) => {
      if (current.record.receipts !== previous.record.receipts) scheduleSync();
    }),
    watchLink.subscribeToReports((json) => {
      receivedJsons.push(json);
      scheduleSync();
    }),
    watchLink.subscribeToStatus((status) => {
      sentStateJson = null;
      watch.setState({ status });
      scheduleSync();
    }),
  ];

  return () => {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
