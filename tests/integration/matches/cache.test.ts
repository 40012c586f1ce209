import { randomUUID } from 'node:crypto';
import { doc, onSnapshot } from 'firebase/firestore';
import type { Cursors } from '../../../app/stores/matches/accountStorage';
import {
  getMatchReference,
  getNotesCollection,
  readMatch,
} from '../../../functions/src/matches/matchDocuments';
import { buildMatchDocument } from '../../../models/matches/testing';
import { closePhones, openOwnerPhone, openPhone, type Phone } from '../../support/matchPhone';
import { createTestAccount } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

const HOUR_MS = 3_600_000;

let owner: Phone;
let ownerId: string;
let matchId: string;

beforeEach(async () => {
  ({ owner, ownerId, matchId } = await openOwnerPhone());
});
afterEach(closePhones);

async function openSecondPhone(): Promise<Phone> {
  const phone = await openPhone({ userId: ownerId });
  await phone.waitForMatch(matchId);
  return phone;
}

function waitForCursor(name: keyof Cursors, minUpdatedAt = 0): Promise<void> {
  return waitUntil(async () => {
    const text = await owner.services.storage.getItem(`matches/${ownerId}/cursors`);
    expect(JSON.parse(text ?? '{}').updatedAt[name]).toBeGreaterThan(minUpdatedAt);
  });
}

/** Resolves once Firestore has reported the phone's unacknowledged write to its listeners. */
function waitForLocalWrite({ services }: Phone, path: string): Promise<void> {
  return new Promise((resolve) => {
    const reference = doc(services.backend.firestore, path);
    const unsubscribe = onSnapshot(reference, { source: 'cache' }, ({ metadata }) => {
      if (!metadata.hasPendingWrites) return;
      unsubscribe();
      resolve();
    });
  });
}

test("a new phone downloads the account's matches with their notes", async () => {
  owner.getState().updateNotes(matchId, { notes: 'Good block' });
  await owner.waitForSync(matchId);

  const secondPhone = await openSecondPhone();

  expect(await secondPhone.waitForMatch(matchId, ({ notes }) => notes !== '')).toMatchObject({
    notes: 'Good block',
    isController: false,
  });
});

test('a restart downloads only the matches updated since the last run', async () => {
  await waitForCursor('matches');
  owner.setOnline(false);
  const [oldId, newId] = [randomUUID(), randomUUID()];
  await getMatchReference(oldId).set(
    buildMatchDocument({ id: oldId, ownerId, updatedAt: Date.now() - HOUR_MS }),
  );
  await getMatchReference(newId).set(buildMatchDocument({ id: newId, ownerId }));
  await owner.restart();

  owner.setOnline(true);

  await owner.waitForMatch(newId);
  expect(owner.getMatch(oldId)).toBeUndefined();
});

test('edits made offline survive a restart and reach the other phone', async () => {
  const secondPhone = await openSecondPhone();
  owner.setOnline(false);
  owner.getState().updateDetails(matchId, { opponent: 'Old Town', visibility: 'public' });
  owner.getState().updateNotes(matchId, { goals: 'Serve deep' });
  await owner.getState().flushMatch(matchId);
  await owner.restart();
  expect(owner.getMatch(matchId)).toMatchObject({ opponent: 'Old Town', goals: 'Serve deep' });

  owner.setOnline(true);

  expect(await secondPhone.waitForMatch(matchId, ({ goals }) => goals !== '')).toMatchObject({
    opponent: 'Old Town',
    visibility: 'public',
  });
});

test('editing the notes of an old match offline keeps its goals', async () => {
  const notes = getNotesCollection(ownerId);
  const recentMatchId = owner.startMatch({ goals: 'Block the line' });
  await notes.doc(matchId).set({ goals: 'Serve deep', updatedAt: Date.now() - HOUR_MS });
  await owner.waitForMatch(matchId, ({ goals }) => goals !== '');
  await owner.waitForSync(recentMatchId);
  await waitForCursor('notes', Date.now() - HOUR_MS);
  owner.getApp().stop();
  // Unlike `restart`, a new client starts with an empty Firestore cache.
  const phone = await openPhone({ userId: ownerId, storage: owner.services.storage });
  await notes.doc(recentMatchId).update({ goals: 'Block the angle' });
  await phone.waitForMatch(recentMatchId, ({ goals }) => goals === 'Block the angle');
  phone.setOnline(false);

  phone.getState().updateNotes(matchId, { notes: 'Good block' });

  await waitForLocalWrite(phone, notes.doc(matchId).path);
  expect(phone.getMatch(matchId)).toMatchObject({ notes: 'Good block', goals: 'Serve deep' });
});

test('notes that arrive before their match can be read are shown with it', async () => {
  const newerId = randomUUID();
  const match = buildMatchDocument({ id: newerId, ownerId });
  await getMatchReference(newerId).set({ ...match, schemaVersion: 2 });
  for (const id of [newerId, matchId])
    await getNotesCollection(ownerId).doc(id).set({ notes: 'Good block', updatedAt: Date.now() });
  await owner.waitForMatch(matchId, ({ notes }) => notes !== '');

  await getMatchReference(newerId).set(match);

  expect((await owner.waitForMatch(newerId)).notes).toBe('Good block');
});

test('edits of different fields on two phones both survive', async () => {
  const secondPhone = await openSecondPhone();
  owner.setOnline(false);
  owner.getState().updateDetails(matchId, { teamAName: 'Harbour II' });
  secondPhone.getState().updateDetails(matchId, { venueText: 'Main Hall' });
  await secondPhone.waitForSync(matchId);

  owner.setOnline(true);

  await owner.waitForSync(matchId);
  expect(await readMatch(matchId)).toMatchObject({
    teamAName: 'Harbour II',
    venueText: 'Main Hall',
  });
});

test('a deletion made offline survives a restart and reaches the server', async () => {
  owner.setOnline(false);
  owner.getState().deleteMatch(matchId);
  await owner.getState().flushMatch(matchId);
  await owner.restart();
  expect(owner.getMatch(matchId)).toBeUndefined();

  owner.setOnline(true);

  await waitUntil(async () => expect(await readMatch(matchId)).toBeNull());
  expect(owner.getMatch(matchId)).toBeUndefined();
});

test('a phone that was offline learns of a deletion, and reports it', async () => {
  const secondPhone = await openSecondPhone();
  const deletedIds: string[] = [];
  secondPhone.getState().subscribeToDeletions((id) => deletedIds.push(id));
  secondPhone.setOnline(false);
  owner.getState().deleteMatch(matchId);
  await waitUntil(async () => expect(await readMatch(matchId)).toBeNull());

  secondPhone.setOnline(true);

  await waitUntil(() => expect(deletedIds).toEqual([matchId]));
  expect(secondPhone.getMatch(matchId)).toBeUndefined();
});

test("an unreadable record is kept while the server's copy is downloaded again", async () => {
  const { storage } = owner.services;
  const key = `matches/${ownerId}/records/${matchId}`;
  await waitForCursor('matches');
  await getMatchReference(matchId).update({ updatedAt: Date.now() - HOUR_MS });
  await waitUntil(() =>
    expect(owner.getMatch(matchId)?.updatedAt).toBeLessThan(Date.now() - HOUR_MS),
  );
  await owner.getState().flushMatch(matchId);
  await storage.setItem(key, '{"truncated');

  await owner.restart();

  await owner.waitForMatch(matchId);
  await owner.getState().flushMatch(matchId);
  expect([owner.getState().unreadableCount, await storage.getItem(key)]).toEqual([
    1,
    '{"truncated',
  ]);
});

test('a document of a newer schema version is reported, and the rest still loads', async () => {
  const newerId = randomUUID();
  await getMatchReference(newerId).set({
    ...buildMatchDocument({ id: newerId, ownerId }),
    schemaVersion: 2,
  });

  const secondPhone = await openSecondPhone();

  expect(secondPhone.getState().unreadableCount).toBe(1);
});

describe("another user's public match", () => {
  let stranger: Phone;

  beforeEach(async () => {
    owner.getState().updateDetails(matchId, { visibility: 'public' });
    await owner.waitForSync(matchId);
    stranger = await openPhone({ userId: (await createTestAccount()).userId });
    stranger.getState().watchMatch(matchId);
    await stranger.waitForMatch(matchId);
  });

  test('is followed without being stored', async () => {
    owner.scoreRallies(matchId, 'B');

    await stranger.waitForRallies(matchId, 'B');
    expect(
      (await stranger.services.storage.getAllKeys()).filter((key) => key.includes(matchId)),
    ).toEqual([]);
  });

  test('disappears when it is made private', async () => {
    owner.getState().updateDetails(matchId, { visibility: 'private' });

    await waitUntil(() => expect(stranger.getState().watchErrors.get(matchId)).toBe('unavailable'));
    expect(stranger.getMatch(matchId)).toBeUndefined();
  });
});
