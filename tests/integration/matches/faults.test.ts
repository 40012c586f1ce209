import { getMatchReference, readMatch } from '../../../functions/src/matches/matchDocuments';
import { createMatchInputs } from '../../../models/scoring/testing';
import {
  closePhones,
  openOwnerPhone,
  openParticipantPhone,
  readRallies,
  readServerWinners,
  type Phone,
} from '../../support/matchPhone';
import { waitUntil } from '../../support/waitUntil';

let owner: Phone;
let matchId: string;

beforeEach(async () => {
  ({ owner, matchId } = await openOwnerPhone());
});
afterEach(closePhones);

test('acceptance check 7: Two phones in sync', async () => {
  const viewer = await openParticipantPhone(matchId, 'viewer');

  owner.scoreRallies(matchId, 'A');

  expect(await viewer.waitForRallies(matchId, 'A')).toMatchObject({
    isController: false,
    canScore: false,
  });
});

test('acceptance check 8: Offline rallies upload in order', async () => {
  owner.setOnline(false);
  owner.scoreRallies(matchId, 'ABBAB');
  expect(owner.getState().isOffline).toBe(true);

  owner.setOnline(true);

  await waitUntil(() => expect(owner.getState().isOffline).toBe(false));
  expect(await readServerWinners(matchId)).toBe('ABBAB');
});

test('reports offline while the server does not answer, and recovers without a network event', async () => {
  owner.proxy.setBlocked({ functions: true });
  owner.scoreRallies(matchId, 'AB');
  await waitUntil(() => expect(owner.getState().isOffline).toBe(true));

  owner.proxy.setBlocked({ functions: false });

  await waitUntil(() => expect(owner.getState().isOffline).toBe(false));
  expect(await readServerWinners(matchId)).toBe('AB');
});

test('brings a viewer up to date after an outage without a network event', async () => {
  const viewer = await openParticipantPhone(matchId, 'viewer');
  viewer.proxy.setBlocked({ functions: true, firestore: true });
  owner.scoreRallies(matchId, 'AB');
  await waitUntil(() => expect(viewer.getState().isOffline).toBe(true));

  viewer.proxy.setBlocked({ functions: false, firestore: false });

  await viewer.waitForRallies(matchId, 'AB');
  await waitUntil(() => expect(viewer.getState().isOffline).toBe(false));
});

test('resends on reconnect without waiting for a request that hangs', async () => {
  const requestArrival = new Promise<void>((resolve) => {
    owner.proxy.interceptNext('syncMatch', () => new Promise(() => resolve()));
  });
  owner.scoreRallies(matchId, 'A');
  await requestArrival;

  await owner.getState().refresh();

  await owner.waitForSync(matchId);
  expect(await readServerWinners(matchId)).toBe('A');
});

test('counts a rally once when its response is lost', async () => {
  // Without the listener, only a response can acknowledge the rally.
  owner.proxy.setBlocked({ firestore: true });
  const requestHandling = new Promise<unknown>((resolve) => {
    owner.proxy.interceptNext('syncMatch', (forward) =>
      forward()
        .then(resolve)
        .then(() => null),
    );
  });
  owner.scoreRallies(matchId, 'A');
  await requestHandling;

  owner.scoreRallies(matchId, 'B');

  await owner.waitForSync(matchId);
  expect(await readServerWinners(matchId)).toBe('AB');
});

test('counts a rally once when its request arrives twice', async () => {
  const requestHandling = new Promise<unknown>((resolve) => {
    owner.proxy.interceptNext('syncMatch', async (forward) => {
      const [response] = await Promise.all([forward(), forward()]);
      resolve(response);
      return response;
    });
  });

  owner.scoreRallies(matchId, 'A');

  await requestHandling;
  expect(await readServerWinners(matchId)).toBe('A');
});

test('ignores a request that arrives after its rally was uploaded and undone', async () => {
  const heldRequest = owner.proxy.holdNext('syncMatch');
  owner.scoreRallies(matchId, 'A');
  const deliverLate = await heldRequest;
  owner.getState().applyCommand(matchId, { type: 'undoLastAction' });
  await owner.waitForSync(matchId);

  await deliverLate();

  expect(await readServerWinners(matchId)).toBe('');
});

test('uploads a full outbox after the app is killed', async () => {
  owner.setOnline(false);
  owner.scoreRallies(matchId, 'AABAB');
  await owner.getState().flushMatch(matchId);
  await owner.restart();
  expect(owner.getMatch(matchId)).toMatchObject({
    log: { rallyWinners: 'AABAB' },
    isController: true,
  });

  owner.setOnline(true);

  await owner.waitForSync(matchId);
  expect(await readServerWinners(matchId)).toBe('AABAB');
});

test('counts rallies once when the app is killed between their upload and its response', async () => {
  owner.proxy.setBlocked({ firestore: true });
  const requestHandling = new Promise<unknown>((resolve) => {
    owner.proxy.interceptNext('syncMatch', (forward) =>
      forward()
        .then(resolve)
        .then(() => new Promise(() => undefined)),
    );
  });
  owner.scoreRallies(matchId, 'AAB');
  await requestHandling;

  await owner.restart();

  await owner.waitForSync(matchId);
  expect(await readServerWinners(matchId)).toBe('AAB');
});

test('removes an uploaded rally that was undone offline', async () => {
  owner.scoreRallies(matchId, 'AAB');
  await owner.waitForSync(matchId);
  owner.setOnline(false);
  owner.getState().applyCommand(matchId, { type: 'undoLastAction' });

  owner.setOnline(true);

  await owner.waitForSync(matchId);
  expect(await readServerWinners(matchId)).toBe('AA');
});

test('uploads a match that was started and finished offline in one request', async () => {
  owner.setOnline(false);
  const offlineMatchId = owner.startMatch({
    commands: createMatchInputs([
      [25, 20],
      [23, 25],
      [15, 13],
    ]),
  });
  await owner.getState().flushMatch(offlineMatchId);
  const requestCount = owner.proxy.getRequests('syncMatch').length;

  owner.setOnline(true);

  await owner.waitForSync(offlineMatchId);
  expect(await readMatch(offlineMatchId)).toMatchObject({
    status: 'finished',
    winner: 'A',
    endedAt: expect.any(Number),
  });
  expect(await readRallies(offlineMatchId)).toHaveLength(121);
  expect(owner.proxy.getRequests('syncMatch')[requestCount]?.commands).toHaveLength(122);
});

test('backs off and keeps its rallies when the server has returned to an older version', async () => {
  owner.scoreRallies(matchId, 'AB');
  await owner.waitForSync(matchId);
  await getMatchReference(matchId).update({ version: 0, lastCommandIds: {} });

  owner.scoreRallies(matchId, 'A');

  await waitUntil(() => expect(owner.getState().isOffline).toBe(true));
  expect(owner.getMatch(matchId)?.log.rallyWinners).toBe('ABA');
});

test('keeps a deleted match deleted when its first request arrives late', async () => {
  const heldRequest = owner.proxy.holdNext('syncMatch');
  const deletedMatchId = owner.startMatch();
  const deliverLate = await heldRequest;
  owner.getState().deleteMatch(deletedMatchId);
  await waitUntil(() =>
    expect(owner.getApp().deviceData.countUnsent(owner.getState().userId!)).toBe(0),
  );

  await deliverLate();

  expect(await readMatch(deletedMatchId)).toBeNull();
});

test('does not repeat the upload in flight when the stream returns after an outage', async () => {
  owner.proxy.setBlocked({ functions: true, firestore: true });
  await waitUntil(() => expect(owner.getState().isOffline).toBe(true));
  owner.setOnline(false);
  owner.scoreRallies(matchId, 'AB');
  await owner.getState().flushMatch(matchId);
  await getMatchReference(matchId).update({ opponent: 'Riverside', updatedAt: Date.now() });
  const previousRequestCount = owner.proxy.getRequests('syncMatch').length;
  owner.proxy.interceptNext('syncMatch', async (forward) => {
    await owner.waitForMatch(matchId, ({ opponent }) => opponent === 'Riverside');
    return forward();
  });

  owner.setOnline(true);
  await owner.waitForSync(matchId);

  expect(owner.proxy.getRequests('syncMatch')).toHaveLength(previousRequestCount + 1);
});
