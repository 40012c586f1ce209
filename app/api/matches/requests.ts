import { doc, setDoc, updateDoc } from 'firebase/firestore';
import type { MatchDetails, MatchNotes } from '../../../models/matches';
import {
  deleteMatchCallable,
  getServerTimeCallable,
  syncMatchCallable,
  takeOverCallable,
  type SyncRequest,
  type TakeOverRequest,
} from '../../../models/sync';
import { ApiError } from '../apiError';
import type { Backend } from '../backend';
import { callFunction } from '../callFunction';

/** Long enough for a cold start. Every request here is safe to repeat. */
const SYNC_OPTIONS = { timeoutMs: 8000 };

/** Keeps one account's queued work from being sent with the next account's token. */
async function requireCurrentUser({ auth }: Backend, userId: string): Promise<void> {
  await auth.authStateReady();
  if (auth.currentUser?.uid !== userId)
    throw new ApiError('signed-out', `userId=${userId} is not signed in`);
}

export async function requestSync(backend: Backend, userId: string, request: SyncRequest) {
  await requireCurrentUser(backend, userId);
  return callFunction(backend, syncMatchCallable, request, SYNC_OPTIONS);
}

export function requestTakeOver(backend: Backend, request: TakeOverRequest) {
  return callFunction(backend, takeOverCallable, request, SYNC_OPTIONS);
}

export async function requestDeletion(
  backend: Backend,
  userId: string,
  matchId: string,
): Promise<void> {
  await requireCurrentUser(backend, userId);
  await callFunction(backend, deleteMatchCallable, { matchId });
}

export function requestServerTime(backend: Backend) {
  return callFunction(backend, getServerTimeCallable, {}, SYNC_OPTIONS);
}

/** Stays pending while offline. The rules refuse an `updatedAt` far from the server's time. */
export function writeDetails(
  { firestore }: Backend,
  matchId: string,
  details: Partial<MatchDetails>,
  updatedAt: number,
): Promise<void> {
  return updateDoc(doc(firestore, 'matches', matchId), { ...details, updatedAt });
}

export function writeNotes(
  { firestore }: Backend,
  userId: string,
  matchId: string,
  notes: Partial<MatchNotes>,
  updatedAt: number,
): Promise<void> {
  return setDoc(
    doc(firestore, 'profiles', userId, 'matchNotes', matchId),
    { ...notes, updatedAt },
    { merge: true },
  );
}
