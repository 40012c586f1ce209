import { z } from 'zod';
import { entitlementSchema, type Entitlement } from '../../../models/pass';
import type { AccountDocuments } from '../../api/account/accountDocuments';
import type { AuthUser } from '../../api/account/authentication';
import type { DeviceStorage } from '../../services/core';
import { createPersistedStore, type PersistedStore } from '../persistedStore';

/** What the phone remembers of its account, so that the app opens without a connection. */
const sessionSchema = z.object({
  isGuest: z.boolean(),
  guestMatchesStarted: z.number(),
  /** Set from the start of a deletion until the phone is cleared. */
  deletingUserId: z.string().nullable(),
  user: z
    .object({
      id: z.string(),
      email: z.string().nullable(),
      username: z.string().nullable(),
      displayName: z.string().nullable(),
      matchesStarted: z.number(),
      entitlement: entitlementSchema.nullable(),
    })
    .nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

const EMPTY_SESSION: Session = {
  isGuest: false,
  guestMatchesStarted: 0,
  deletingUserId: null,
  user: null,
};

export function createSessionStore(storage: DeviceStorage): PersistedStore<Session> {
  return createPersistedStore(storage, {
    key: 'account/session',
    schema: sessionSchema,
    initialValue: EMPTY_SESSION,
  });
}

export type AccountStatus = 'loading' | 'signedOut' | 'guest' | 'needsUsername' | 'signedIn';

export interface Account {
  status: AccountStatus;
  /** Non-null only while `status` is `signedIn`. */
  userId: string | null;
  email: string | null;
  username: string | null;
  displayName: string | null;
  matchesStarted: number;
  entitlement: Entitlement | null;
}

export function deriveAccount({ isGuest, guestMatchesStarted, user }: Session): Account {
  if (!user) {
    return {
      status: isGuest ? 'guest' : 'signedOut',
      userId: null,
      email: null,
      username: null,
      displayName: null,
      matchesStarted: guestMatchesStarted,
      entitlement: null,
    };
  }
  const { id, ...details } = user;
  return user.username === null
    ? { ...details, status: 'needsUsername', userId: null }
    : { ...details, status: 'signedIn', userId: id };
}

export function applyAccountDocuments(
  session: Session,
  authUser: AuthUser,
  { profile, publicProfile, entitlement }: AccountDocuments,
): Session {
  // The phone's count is ahead of the server's until a match started offline is uploaded.
  const localMatchesStarted = session.user?.id === authUser.id ? session.user.matchesStarted : 0;
  return {
    ...session,
    isGuest: session.isGuest && profile === null,
    user: {
      ...authUser,
      username: profile?.username ?? null,
      displayName: publicProfile?.displayName ?? profile?.username ?? null,
      matchesStarted: Math.max(localMatchesStarted, profile?.matchesStarted ?? 0),
      entitlement,
    },
  };
}

export function countMatchStart(session: Session): Session {
  const { user, guestMatchesStarted } = session;
  return user?.username
    ? { ...session, user: { ...user, matchesStarted: user.matchesStarted + 1 } }
    : { ...session, guestMatchesStarted: guestMatchesStarted + 1 };
}
