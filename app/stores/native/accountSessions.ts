import { z } from 'zod';
import type { DeviceStorage } from '../../services/core';
import { createPersistedStore } from '../persistedStore';

const MAX_SESSION_COUNT = 20;

const sessionSchema = z.object({
  /** Null once the account is deleted. */
  userId: z.string().nullable(),
  /** Server time. */
  endedAt: z.number(),
});
type AccountSession = z.infer<typeof sessionSchema>;

/**
 * The sign-ins that have ended on this phone, oldest first. The watch knows no accounts, so the
 * start time of its match determines the owner.
 */
export function createAccountSessions(storage: DeviceStorage) {
  const store = createPersistedStore<AccountSession[]>(storage, {
    key: 'native/accountSessions',
    schema: z.array(sessionSchema),
    initialValue: [],
  });

  async function updateSessions(update: (sessions: AccountSession[]) => AccountSession[]) {
    await store.getState().loading;
    const { value, setValue } = store.getState();
    await setValue(update(value));
  }

  return {
    store,
    addSession: (session: AccountSession) =>
      updateSessions((sessions) => [...sessions, session].slice(-MAX_SESSION_COUNT)),
    markDeleted: (userId: string) =>
      updateSessions((sessions) =>
        sessions.map((session) =>
          session.userId === userId ? { ...session, userId: null } : session,
        ),
      ),
    /** Returns undefined if no session has ended since `startedAt`. */
    findSession: (startedAt: number): AccountSession | undefined =>
      store.getState().value.find(({ endedAt }) => startedAt < endedAt),
  };
}

export type AccountSessions = ReturnType<typeof createAccountSessions>;
