import '../../dev/emulatorEnvironment';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';
import type { DeviceStorage } from '../../app/services/core';
import { createAccountStores } from '../../app/stores/account';
import { createMatchesStores } from '../../app/stores/matches';
import type { StartMatchInput } from '../../app/stores/matches/matchState';
import { signInAsUser } from '../../dev/emulatorBackend';
import { createFakeNetwork } from '../../dev/services/fakeNetwork';
import { createMemoryStorage } from '../../dev/services/memoryStorage';
import { getMatchReference, readMatch } from '../../functions/src/matches/matchDocuments';
import { rallyDocumentSchema, type MatchView } from '../../models/matches';
import { SAMPLE_SETUP } from '../../models/matches/testing';
import { createRallyInputs } from '../../models/scoring/testing';
import { createTestBackend } from './backend';
import { startFaultProxy } from './faultProxy';
import { createTestAccount } from './users';
import { waitUntil } from './waitUntil';

const closeFunctions: (() => void)[] = [];

interface PhoneOptions {
  /** Without it, the phone is a guest's. */
  userId?: string;
  storage?: DeviceStorage;
  roundTripMs?: number;
}

/** Runs the app's account and match stores, without screens, behind a fault proxy. */
export async function openPhone({
  userId,
  storage = createMemoryStorage(),
  roundTripMs,
}: PhoneOptions = {}) {
  // The SDK logs each connection that the proxy cuts.
  setLogLevel('silent');
  const proxy = await startFaultProxy({ roundTripMs });
  const services = {
    backend: createTestBackend({ ports: proxy.ports }),
    storage,
    network: createFakeNetwork(),
    createId: randomUUID,
  };

  function launchApp() {
    const accountStores = createAccountStores(services);
    const { matches } = createMatchesStores(services, accountStores);
    const stopFunctions = [accountStores.account.getState().start(), matches.getState().start()];
    return { ...accountStores, matches, stop: () => stopFunctions.forEach((stop) => stop()) };
  }

  let app = launchApp();
  closeFunctions.push(() => {
    app.stop();
    proxy.close();
  });
  const getState = () => app.matches.getState();
  const waitForAccount = (expectedUserId: string | null) =>
    waitUntil(() =>
      assert.deepEqual([getState().isLoaded, getState().userId], [true, expectedUserId]),
    );

  const phone = {
    proxy,
    services,
    getState,
    getApp: () => app,
    getMatch: (matchId: string) => getState().matches.get(matchId),
    startMatch: (input: Partial<StartMatchInput> = {}) =>
      getState().startMatch({ ...SAMPLE_SETUP, startedAt: undefined, ...input }),
    scoreRallies: (matchId: string, winners: string) =>
      createRallyInputs(winners).forEach((input) => getState().applyCommand(matchId, input)),
    /** Switches airplane mode: the system reports it, and no traffic passes. */
    setOnline(isOnline: boolean): void {
      proxy.setBlocked({ functions: !isOnline, firestore: !isOnline });
      services.network.setConnected(isOnline);
    },
    async signIn(nextUserId: string): Promise<void> {
      await signInAsUser(services.backend, nextUserId);
      await waitForAccount(nextUserId);
    },
    async signOut(): Promise<void> {
      await app.account.getState().signOut();
      await waitForAccount(null);
    },
    /** Drops everything in memory and starts again from storage. */
    async restart(): Promise<void> {
      const previousUserId = getState().userId;
      app.stop();
      app = launchApp();
      await waitForAccount(previousUserId);
    },
    waitForMatch(
      matchId: string,
      isExpected: (match: MatchView) => boolean = () => true,
    ): Promise<MatchView> {
      return waitUntil(() => {
        const match = phone.getMatch(matchId);
        assert.ok(
          match && isExpected(match),
          `${isExpected} is false for match=${JSON.stringify(match)}`,
        );
        return match;
      });
    },
    waitForSync: (matchId: string, status: MatchView['sync']['status'] = 'synced') =>
      phone.waitForMatch(matchId, ({ sync }) => sync.status === status),
    waitForRallies: (matchId: string, winners: string) =>
      phone.waitForMatch(matchId, ({ log }) => log.rallyWinners === winners),
  };

  await (userId ? phone.signIn(userId) : waitForAccount(null));
  return phone;
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

export function closePhones(): void {
  closeFunctions.splice(0).forEach((close) => close());
}

/** Signs a new pass holder in, and uploads a match at 0-0. */
export async function openOwnerPhone(options: PhoneOptions = {}) {
  const { userId } = await createTestAccount({ hasPass: true });
  const owner = await openPhone({ ...options, userId });
  const matchId = owner.startMatch();
  await owner.waitForSync(matchId);
  return { owner, ownerId: userId, matchId };
}

/** Writes what accepting an invite would. */
export async function addParticipant(
  matchId: string,
  userId: string,
  role: 'viewer' | 'coScorer',
): Promise<void> {
  const coScorerFields = role === 'coScorer' ? { coScorerIds: FieldValue.arrayUnion(userId) } : {};
  await getMatchReference(matchId).update({
    participantIds: FieldValue.arrayUnion(userId),
    ...coScorerFields,
    updatedAt: Date.now(),
  });
}

export async function openParticipantPhone(
  matchId: string,
  role: 'viewer' | 'coScorer',
  options: PhoneOptions = {},
): Promise<Phone> {
  const { userId } = await createTestAccount();
  await addParticipant(matchId, userId, role);
  const phone = await openPhone({ ...options, userId });
  await phone.waitForMatch(matchId);
  return phone;
}

export async function readRallies(matchId: string) {
  const { docs } = await getMatchReference(matchId).collection('rallies').orderBy('seq').get();
  return docs.map((rally) => rallyDocumentSchema.parse(rally.data()));
}

/** Returns the server's rally winners, after checking that the log and the rally documents agree. */
export async function readServerWinners(matchId: string): Promise<string | undefined> {
  const [match, rallies] = await Promise.all([readMatch(matchId), readRallies(matchId)]);
  assert.equal(rallies.map(({ winner }) => winner).join(''), match?.log.rallyWinners ?? '');
  return match?.log.rallyWinners;
}
