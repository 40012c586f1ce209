import { z } from 'zod';
import { createStore } from 'zustand';
import type { Services } from '../../services';
import type { BaseStores } from '../baseStores';
import { createPersistedStore } from '../persistedStore';
import { createAccountSessions } from './accountSessions';
import { advanceHistory, createActiveMatchStore } from './activeMatchStore';
import { EMPTY_RELAY_RECORD, relayRecordSchema } from './relayRecord';
import { startWatchRelay } from './watchRelay';
import { createWatchStore } from './watchStore';

export function createNativeStores(services: Services, baseStores: BaseStores) {
  const { storage } = services;
  const { account, matches, deviceData } = baseStores;
  const activeMatch = createActiveMatchStore(storage);
  const isHealthEnabled = createPersistedStore(storage, {
    key: 'settings/health',
    schema: z.boolean(),
    initialValue: true,
  });
  const storedRecord = createPersistedStore(storage, {
    key: 'native/watchRelay',
    schema: relayRecordSchema,
    initialValue: EMPTY_RELAY_RECORD,
  });
  const sessions = createAccountSessions(storage);
  const watch = createWatchStore(services, matches);
  const lockScreen = createStore(() => ({ isRefused: false }));
  const reportStorageFailure = () => watch.setState({ hasStorageFailure: true });

  account.subscribe((current, { userId }) => {
    if (userId === null || userId === current.userId) return;
    const endedAt = matches.getState().getServerTime();
    sessions.addSession({ userId, endedAt }).catch(reportStorageFailure);
  });

  deviceData.register('native', {
    async clear(userId) {
      const { value: history, setValue: setHistory } = activeMatch.getState();
      const record = { ...watch.getState().record, receipts: [] };
      watch.setState({ record, conflicts: [] });
      await Promise.all([
        storedRecord.getState().setValue(record),
        sessions.markDeleted(userId),
        setHistory(history.filter((entry) => entry.userId !== userId)),
      ]);
    },
  });

  /** Tracks the active match and talks to the watch until the returned function is called. */
  function startNativeSync(): () => void {
    const stopTracking = matches.subscribe((current, previous) => {
      const { value: history, setValue } = activeMatch.getState();
      const nextHistory = advanceHistory(history, current, previous);
      if (nextHistory !== history) setValue(nextHistory).catch(reportStorageFailure);
    });
    const stopRelay = startWatchRelay(
      services,
      { ...baseStores, activeMatch, isHealthEnabled, watch },
      storedRecord,
      sessions,
    );
    return () => {
      stopTracking();
      stopRelay();
    };
  }

  return { activeMatch, isHealthEnabled, watch, lockScreen, startNativeSync };
}
