import { callFunction } from '../../../app/api/callFunction';
import { readMatch } from '../../../functions/src/matches/matchDocuments';
import {
  removeParticipantCallable,
  setParticipantRoleCallable,
} from '../../../models/sharing/invites';
import {
  closePhones,
  openOwnerPhone,
  openParticipantPhone,
  openPhone,
  readServerWinners,
  type Phone,
} from '../../support/matchPhone';
import { waitUntil } from '../../support/waitUntil';

let owner: Phone;
let coScorer: Phone;
let ownerId: string;
let matchId: string;

beforeEach(async () => {
  ({ owner, ownerId, matchId } = await openOwnerPhone());
  coScorer = await openParticipantPhone(matchId, 'coScorer');
});
afterEach(closePhones);

function getParticipantRequest() {
  return { matchId, userId: coScorer.getState().userId!, deviceId: owner.getState().getDeviceId() };
}

function keepLocalScore(phone: Phone): void {
  const { sync } = phone.getMatch(matchId)!;
  if (sync.status !== 'conflict')
    throw new Error(`Expected a conflict, received status=${sync.status}`);
  phone.getState().keepLocalScore(matchId, sync.serverVersion);
}

test('a takeover makes the other phone a viewer and tells it', async () => {
  await coScorer.getState().takeOver(matchId);
  coScorer.scoreRallies(matchId, 'B');

  expect(await owner.waitForRallies(matchId, 'B')).toMatchObject({
    isController: false,
    hasLostControl: true,
  });
});

test('a phone without control cannot apply a command', () => {
  expect(() => coScorer.scoreRallies(matchId, 'B')).toThrow('does not control');
});

test('a takeover fails offline and changes nothing', async () => {
  coScorer.setOnline(false);

  await expect(coScorer.getState().takeOver(matchId)).rejects.toMatchObject({ reason: 'offline' });
  expect(coScorer.getMatch(matchId)?.isController).toBe(false);
});

test('a takeover from a phone that is behind brings it the current score instead', async () => {
  coScorer.proxy.setBlocked({ firestore: true });
  owner.scoreRallies(matchId, 'AA');
  await owner.waitForSync(matchId);

  await expect(coScorer.getState().takeOver(matchId)).rejects.toMatchObject({
    reason: 'score-changed',
  });
  expect(coScorer.getMatch(matchId)).toMatchObject({
    log: { rallyWinners: 'AA' },
    isController: false,
  });
});

test('one of two phones that take over at once gets control', async () => {
  const secondPhone = await openPhone({ userId: ownerId });
  await secondPhone.waitForMatch(matchId);

  const results = await Promise.allSettled(
    [coScorer, secondPhone].map((phone) => phone.getState().takeOver(matchId)),
  );

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  await waitUntil(() =>
    expect(
      [owner, coScorer, secondPhone].filter((phone) => phone.getMatch(matchId)?.isController),
    ).toHaveLength(1),
  );
});

describe('a takeover while the other phone holds unsent rallies', () => {
  beforeEach(async () => {
    owner.setOnline(false);
    owner.scoreRallies(matchId, 'AAB');
    await coScorer.getState().takeOver(matchId);
    coScorer.scoreRallies(matchId, 'AB');
    await coScorer.waitForSync(matchId);
    owner.setOnline(true);
    await owner.waitForSync(matchId, 'conflict');
  });

  test('shows both scores and merges neither', async () => {
    expect(owner.getMatch(matchId)).toMatchObject({
      log: { rallyWinners: 'AAB' },
      sync: { serverLog: { rallyWinners: 'AB' } },
    });
    expect(await readServerWinners(matchId)).toBe('AB');
  });

  test('still shows both scores after a restart', async () => {
    await owner.getState().flushMatch(matchId);

    await owner.restart();

    expect(owner.getMatch(matchId)).toMatchObject({
      log: { rallyWinners: 'AAB' },
      sync: { status: 'conflict' },
    });
  });

  test("gives everyone this phone's score, and it control, when that is chosen", async () => {
    keepLocalScore(owner);

    expect(await coScorer.waitForRallies(matchId, 'AAB')).toMatchObject({ isController: false });
    expect(await readServerWinners(matchId)).toBe('AAB');
  });

  test("follows the other phone's score when that is chosen", () => {
    owner.getState().discardLocalScore(matchId);

    expect(owner.getMatch(matchId)).toMatchObject({
      log: { rallyWinners: 'AB' },
      isController: false,
      sync: { status: 'synced' },
    });
  });

  test('asks again if the other phone scores before the choice arrives', async () => {
    owner.setOnline(false);
    keepLocalScore(owner);
    coScorer.scoreRallies(matchId, 'B');
    await coScorer.waitForSync(matchId);

    owner.setOnline(true);

    expect((await owner.waitForSync(matchId, 'conflict')).sync).toMatchObject({
      serverLog: { rallyWinners: 'ABB' },
    });
  });
});

describe('a co-scorer with unsent rallies', () => {
  beforeEach(async () => {
    await coScorer.getState().takeOver(matchId);
    coScorer.setOnline(false);
    coScorer.scoreRallies(matchId, 'BB');
  });

  test('sees both scores, but may not keep their own, once the role is withdrawn', async () => {
    await callFunction(owner.services.backend, setParticipantRoleCallable, {
      ...getParticipantRequest(),
      role: 'viewer',
    });

    coScorer.setOnline(true);

    expect(await coScorer.waitForMatch(matchId, ({ canScore }) => !canScore)).toMatchObject({
      log: { rallyWinners: 'BB' },
      sync: { status: 'conflict' },
    });
    expect(await readMatch(matchId)).toMatchObject({
      controllerUserId: ownerId,
      log: { rallyWinners: '' },
    });
  });

  test('keeps them, marked as refused, once removed from the match', async () => {
    await callFunction(owner.services.backend, removeParticipantCallable, getParticipantRequest());

    coScorer.setOnline(true);

    expect(await coScorer.waitForSync(matchId, 'refused')).toMatchObject({
      log: { rallyWinners: 'BB' },
      sync: { reason: 'not-participant' },
    });
  });
});

test('a removed participant who is watching loses the match', async () => {
  coScorer.getState().watchMatch(matchId);

  await callFunction(owner.services.backend, removeParticipantCallable, getParticipantRequest());

  await waitUntil(() => expect(coScorer.getState().watchErrors.get(matchId)).toBe('unavailable'));
  expect(coScorer.getMatch(matchId)).toBeUndefined();
});
