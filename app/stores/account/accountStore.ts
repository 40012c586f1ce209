import { createStore } from 'zustand';
import { deleteAccountCallable } from '../../../models/account';
import type { Entitlement } from '../../../models/pass';
import { watchAccountDocuments, type AccountDocuments } from '../../api/account/accountDocuments';
import { signOutUser, watchAuthUser, type AuthUser } from '../../api/account/authentication';
import { callFunction } from '../../api/callFunction';
import type { CoreServices } from '../../services/core';
import type { DeviceDataRegistry } from './deviceDataRegistry';
import {
  applyAccountDocuments,
  countMatchStart,
  createSessionStore,
  deriveAccount,
  type Account,
  type Session,
} from './session';

const DELETION_TIMEOUT_MS = 540_000;

export interface AccountState extends Account {
  /** True between authentication and the first answer about the user's profile. */
  isProfileLoading: boolean;
  /** The latest failure of work that no screen awaits. */
  backgroundError: unknown;
  /** Loads the stored session, then follows the server. Returns the function that stops it. */
  start(): () => void;
  continueAsGuest(): void;
  recordMatchStart(): void;
  setEntitlement(userId: string, entitlement: Entitlement | null): void;
  signOut(): Promise<void>;
  deleteAccount(appleAuthorizationCode?: string): Promise<void>;
}

export function createAccountStore(
  { backend, storage }: Pick<CoreServices, 'backend' | 'storage'>,
  deviceData: DeviceDataRegistry,
) {
  return createStore<AccountState>((set, get) => {
    const sessionStore = createSessionStore(storage);
    const getSession = () => sessionStore.getState().value;
    let isDeletionInFlight = false;
    let stopWatchingDocuments: (() => void) | undefined;

    function reportError(backgroundError: unknown): void {
      set({ backgroundError, isProfileLoading: false });
    }

    function updateSession(changes: Partial<Session>): Promise<void> {
      const session = { ...getSession(), ...changes };
      const saving = sessionStore.getState().setValue(session);
      set(deriveAccount(session));
      return saving.catch(reportError);
    }

    async function endSession(): Promise<void> {
      const { user, deletingUserId } = getSession();
      if (user) await updateSession({ user: null });
      if (!deletingUserId) return;
      await deviceData.clear(deletingUserId);
      await updateSession({ deletingUserId: null });
    }

    async function handleDocuments(authUser: AuthUser, documents: AccountDocuments): Promise<void> {
      const isProfileDeleted = documents.profile === null && get().userId === authUser.id;
      if (!isProfileDeleted) {
        const saving = updateSession({
          ...applyAccountDocuments(getSession(), authUser, documents),
          // A profile that outlives its deletion request means that the request failed.
          ...(!isDeletionInFlight && { deletingUserId: null }),
        });
        set({ isProfileLoading: false });
        return saving;
      }
      // The phone that is deleting the account stays signed in, so that it can repeat the request.
      if (getSession().deletingUserId === authUser.id) return;
      await updateSession({ deletingUserId: authUser.id });
      await signOutUser(backend);
    }

    function handleAuthUser(authUser: AuthUser | null): void {
      stopWatchingDocuments?.();
      const isSameUser = authUser !== null && authUser.id === getSession().user?.id;
      set({ isProfileLoading: authUser !== null && !isSameUser });
      if (!isSameUser) endSession().catch(reportError);
      if (!authUser) return;
      stopWatchingDocuments = watchAccountDocuments(
        backend,
        authUser.id,
        (documents) => void handleDocuments(authUser, documents).catch(reportError),
        reportError,
      );
    }

    return {
      ...deriveAccount(getSession()),
      status: 'loading',
      isProfileLoading: false,
      backgroundError: null,

      start() {
        let isStopped = false;
        let stopWatchingAuth: (() => void) | undefined;
        void sessionStore
          .getState()
          .loading.catch(reportError)
          .then(() => {
            if (isStopped) return;
            // Firebase Auth starts with a request that can take a minute on a bad network.
            set(deriveAccount(getSession()));
            stopWatchingAuth = watchAuthUser(backend, handleAuthUser);
          });
        return () => {
          isStopped = true;
          stopWatchingAuth?.();
          stopWatchingDocuments?.();
        };
      },

      continueAsGuest: () => void updateSession({ isGuest: true }),

      recordMatchStart: () => void updateSession(countMatchStart(getSession())),

      setEntitlement(userId, entitlement) {
        const { user } = getSession();
        if (user?.id === userId) void updateSession({ user: { ...user, entitlement } });
      },

      async signOut() {
        const { userId } = get();
        if (userId) await deviceData.prepareSignOut(userId);
        await updateSession({ deletingUserId: null });
        await signOutUser(backend);
      },

      async deleteAccount(appleAuthorizationCode) {
        isDeletionInFlight = true;
        try {
          await updateSession({ deletingUserId: get().userId });
          await callFunction(
            backend,
            deleteAccountCallable,
            { appleAuthorizationCode },
            { timeoutMs: DELETION_TIMEOUT_MS },
          );
        } finally {
          isDeletionInFlight = false;
        }
        await signOutUser(backend);
      },
    };
  });
}

export type AccountStore = ReturnType<typeof createAccountStore>;
