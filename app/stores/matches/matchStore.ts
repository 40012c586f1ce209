import { createStore } from 'zustand';
import { canStartMatch } from '../../../models/pass';
import { ApiError } from '../../api/apiError';
import type { AccountStores } from '../account';
import type { AccountState } from '../account/accountStore';
import { createMatchSession, type MatchServices } from './matchSession';
import { EMPTY_ACCOUNT_DATA, type MatchState } from './matchState';
import { createRecordActions } from './recordActions';
import { selectOwnMatches } from './selectors';

export function createMatchStore(services: MatchServices, { account, deviceData }: AccountStores) {
  return createStore<MatchState>((set, get, store) => {
    const session = createMatchSession(services, store);
    const recordActions = createRecordActions({
      session,
      createId: services.createId,
      onMatchStart: () => account.getState().recordMatchStart(),
    });

    deviceData.register('matches', {
      countUnsent: () => session.getTable()?.listUnsent().length ?? 0,
      clear: session.clearAccount,
      // The server's export holds the rest.
      exportData: () => selectOwnMatches(get()).filter((match) => match.sync.status !== 'synced'),
    });

    function retryMatchesOverLimit(): void {
      if (!canStartMatch(account.getState(), Date.now())) return;
      for (const { id, sync } of get().matches.values()) {
        if (sync.status === 'refused' && sync.reason === 'free-limit')
          recordActions.retryUpload(id);
      }
    }

    function handleAccountChange(current: AccountState, previous: AccountState): void {
      if (current.status === 'loading') return;
      if (previous.status === 'loading' || current.userId !== previous.userId)
        session.openAccount(current.userId);
      else if (current.entitlement !== previous.entitlement) retryMatchesOverLimit();
    }

    return {
      ...EMPTY_ACCOUNT_DATA,
      watchedMatchIds: [],
      storageFailure: null,
      ...recordActions,
      getDeviceId: session.device.getDeviceId,
      getServerTime: session.device.getServerTime,
      dismissUnreadable: () => set({ unreadableCount: 0 }),

      start() {
        const { status, userId } = account.getState();
        if (status !== 'loading') session.openAccount(userId);
        session.queue.startWriting();
        const unsubscribeFromAccount = account.subscribe(handleAccountChange);
        // The account may have got its pass on another phone, before its matches were loaded here.
        const unsubscribeFromLoad = store.subscribe((current, previous) => {
          if (current.userId !== previous.userId) retryMatchesOverLimit();
        });
        return () => {
          unsubscribeFromAccount();
          unsubscribeFromLoad();
          session.suspend();
        };
      },

      async flushMatch(matchId) {
        if (!session.getTable()?.storage.isPersisted(matchId)) await session.queue.flush();
      },

      async takeOver(matchId) {
        const record = session.getTable()?.getMatch(matchId);
        const connection = session.getConnection();
        if (!record || !connection)
          throw new ApiError('match-deleted', `takeOver: matchId=${matchId} is not loaded`);
        await connection.takeOver(matchId, record.serverScore.version);
      },

      watchMatch(matchId) {
        set({ watchedMatchIds: [...get().watchedMatchIds, matchId] });
        session.updateWatchedMatches();
        return () => {
          const index = get().watchedMatchIds.indexOf(matchId);
          set({
            watchedMatchIds: get().watchedMatchIds.filter((_, otherIndex) => otherIndex !== index),
          });
          session.updateWatchedMatches();
        };
      },

      async refresh() {
        if (get().storageFailure === 'read') session.openAccount(account.getState().userId);
        session.queue.startWriting();
        await session.getConnection()?.reconnect();
      },

      subscribeToDeletions(listener) {
        session.deletionListeners.add(listener);
        return () => void session.deletionListeners.delete(listener);
      },
    };
  });
}

export type MatchStore = ReturnType<typeof createMatchStore>;
