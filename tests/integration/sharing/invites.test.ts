import { doc, getDocFromServer } from 'firebase/firestore';
import { callFunction } from '../../../app/api/callFunction';
import { createTestBackend } from '../../support/backend';
import { createTestUser, type TestUser } from '../../support/users';
import { FINISHED_LOG, readStoredMatch, writeInvite, writeMatch } from './sharedMatch';
import { firestore } from '../../../functions/src/firebase';
import { queryMatchInvites } from '../../../functions/src/sharing/invites';
import {
  getMatchInviteCallable,
  joinMatchCallable,
  resetMatchInviteCallable,
  type InviteRole,
} from '../../../models/sharing/invites';
import { MAX_PARTICIPANT_COUNT } from '../../../models/sharing/participants';
import { deleteMatchCallable } from '../../../models/sync';

let owner: TestUser;
let friend: TestUser;
let stranger: TestUser;

beforeAll(async () => {
  [owner, friend, stranger] = await Promise.all([
    createTestUser(),
    createTestUser(),
    createTestUser(),
  ]);
});

async function getToken(matchId: string, role: InviteRole): Promise<string> {
  return (await callFunction(owner.backend, getMatchInviteCallable, { matchId, role })).token;
}

function joinMatch(user: TestUser, token: string) {
  return callFunction(user.backend, joinMatchCallable, { token });
}

function createUserIds(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `viewer-${index}`);
}

describe('getMatchInvite', () => {
  test('returns a 128-bit token', async () => {
    const match = await writeMatch(owner.userId);

    expect(await getToken(match.id, 'viewer')).toMatch(/^[0-9a-f]{32}$/);
  });

  test('returns the same token on a second request', async () => {
    const match = await writeMatch(owner.userId);

    expect(await getToken(match.id, 'viewer')).toBe(await getToken(match.id, 'viewer'));
  });

  test('returns separate tokens for separate roles', async () => {
    const match = await writeMatch(owner.userId);

    expect(await getToken(match.id, 'viewer')).not.toBe(await getToken(match.id, 'coScorer'));
  });

  test('returns a new co-scorer token after the last one was used', async () => {
    const match = await writeMatch(owner.userId);
    const usedToken = await getToken(match.id, 'coScorer');
    await joinMatch(friend, usedToken);

    expect(await getToken(match.id, 'coScorer')).not.toBe(usedToken);
  });
});

describe.each([getMatchInviteCallable, resetMatchInviteCallable])('$name', (definition) => {
  test.each([
    ['a signed-out caller', () => createTestBackend(), {}, 'signed-out'],
    ['a stranger', () => stranger.backend, {}, 'not-match-owner'],
    ['a co-scorer', () => friend.backend, {}, 'not-match-owner'],
    ['an unknown match', () => owner.backend, { matchId: 'unknown-match' }, 'not-match-owner'],
    ['an unknown role', () => owner.backend, { role: 'owner' as InviteRole }, 'invalid-input'],
    ['a path as matchId', () => owner.backend, { matchId: 'a/b' }, 'invalid-input'],
  ])('refuses %s and writes nothing', async (_, getBackend, overrides, reason) => {
    const match = await writeMatch(owner.userId, {
      participantIds: [friend.userId],
      coScorerIds: [friend.userId],
    });

    const response = callFunction(getBackend(), definition, {
      matchId: match.id,
      role: 'viewer',
      ...overrides,
    });

    await expect(response).rejects.toMatchObject({ reason });
    expect((await queryMatchInvites(match.id).get()).empty).toBe(true);
  });

  test('refuses a live invite for a finished match', async () => {
    const match = await writeMatch(owner.userId, { log: FINISHED_LOG });

    await expect(
      callFunction(owner.backend, definition, { matchId: match.id, role: 'viewer' }),
    ).rejects.toMatchObject({ reason: 'invite-match-over' });
  });
});

describe('resetMatchInvite', () => {
  test('revokes the old token', async () => {
    const match = await writeMatch(owner.userId);
    const oldToken = await writeInvite(match, 'viewer');

    await callFunction(owner.backend, resetMatchInviteCallable, {
      matchId: match.id,
      role: 'viewer',
    });

    await expect(joinMatch(friend, oldToken)).rejects.toMatchObject({ reason: 'invite-revoked' });
  });

  test('keeps the other role’s token', async () => {
    const match = await writeMatch(owner.userId);
    const coScorerToken = await writeInvite(match, 'coScorer');

    await callFunction(owner.backend, resetMatchInviteCallable, {
      matchId: match.id,
      role: 'viewer',
    });

    expect(await joinMatch(friend, coScorerToken)).toEqual({ matchId: match.id, role: 'coScorer' });
  });
});

describe('joinMatch', () => {
  test.each([
    ['viewer', false, false],
    ['coScorer', true, false],
    ['recipient', false, true],
  ] as const)('adds the caller as %s', async (role, isCoScorer, isRecipient) => {
    const match = await writeMatch(owner.userId);

    await joinMatch(friend, await writeInvite(match, role));

    expect(await readStoredMatch(match.id)).toMatchObject({
      participantIds: [friend.userId],
      coScorerIds: isCoScorer ? [friend.userId] : [],
      recipientIds: isRecipient ? [friend.userId] : [],
      version: match.version,
    });
  });

  test('lets the caller read a private match', async () => {
    const match = await writeMatch(owner.userId);

    await joinMatch(friend, await writeInvite(match, 'viewer'));

    expect(
      (await getDocFromServer(doc(friend.backend.firestore, 'matches', match.id))).exists(),
    ).toBe(true);
  });

  test('admits several viewers with one token at once', async () => {
    const match = await writeMatch(owner.userId);
    const token = await writeInvite(match, 'viewer');

    await Promise.all([joinMatch(friend, token), joinMatch(stranger, token)]);

    expect((await readStoredMatch(match.id)).participantIds).toHaveLength(2);
  });

  test('admits one of two users who use a co-scorer token at once', async () => {
    const match = await writeMatch(owner.userId);
    const token = await writeInvite(match, 'coScorer');

    const results = await Promise.allSettled([
      joinMatch(friend, token),
      joinMatch(stranger, token),
    ]);

    expect(results).toContainEqual({
      status: 'rejected',
      reason: expect.objectContaining({ reason: 'invite-used' }),
    });
    expect((await readStoredMatch(match.id)).coScorerIds).toHaveLength(1);
  });

  test('accepts the co-scorer’s retry of a used token', async () => {
    const match = await writeMatch(owner.userId);
    const token = await writeInvite(match, 'coScorer');
    await joinMatch(friend, token);

    expect(await joinMatch(friend, token)).toEqual({ matchId: match.id, role: 'coScorer' });
  });

  test('leaves a co-scorer token unused when the owner opens it', async () => {
    const match = await writeMatch(owner.userId);
    const token = await writeInvite(match, 'coScorer');
    await joinMatch(owner, token);

    await joinMatch(friend, token);

    expect((await readStoredMatch(match.id)).participantIds).toEqual([friend.userId]);
  });

  test('keeps the role of a co-scorer who opens the viewer link', async () => {
    const match = await writeMatch(owner.userId, {
      participantIds: [friend.userId],
      coScorerIds: [friend.userId],
    });

    await joinMatch(friend, await writeInvite(match, 'viewer'));

    expect((await readStoredMatch(match.id)).coScorerIds).toEqual([friend.userId]);
  });

  test('admits a recipient to a finished match', async () => {
    const match = await writeMatch(owner.userId, { log: FINISHED_LOG });

    expect(await joinMatch(friend, await writeInvite(match, 'recipient'))).toEqual({
      matchId: match.id,
      role: 'recipient',
    });
  });

  test('admits the last participant within the limit', async () => {
    const match = await writeMatch(owner.userId, {
      participantIds: createUserIds(MAX_PARTICIPANT_COUNT - 1),
    });

    await joinMatch(friend, await writeInvite(match, 'viewer'));

    expect((await readStoredMatch(match.id)).participantIds).toHaveLength(MAX_PARTICIPANT_COUNT);
  });

  test.each([
    ['a finished match', { log: FINISHED_LOG }, 'invite-match-over'],
    ['an abandoned match', { status: 'abandoned' as const }, 'invite-match-over'],
    ['a full match', { participantIds: createUserIds(MAX_PARTICIPANT_COUNT) }, 'match-full'],
  ])('refuses %s and writes nothing', async (_, overrides, reason) => {
    const match = await writeMatch(owner.userId, overrides);

    await expect(joinMatch(friend, await writeInvite(match, 'viewer'))).rejects.toMatchObject({
      reason,
    });
    expect(await readStoredMatch(match.id)).toEqual(match);
  });

  test.each([
    ['f'.repeat(32), 'invite-revoked'],
    ['a/b', 'invalid-input'],
  ])('refuses the token %p', async (token, reason) => {
    await expect(joinMatch(friend, token)).rejects.toMatchObject({ reason });
  });

  test('refuses a signed-out caller', async () => {
    const token = await writeInvite(await writeMatch(owner.userId), 'viewer');

    await expect(
      callFunction(createTestBackend(), joinMatchCallable, { token }),
    ).rejects.toMatchObject({ reason: 'signed-out' });
  });

  test('refuses a blocked player without disclosing the block', async () => {
    const blockedUser = await createTestUser();
    await firestore
      .doc(`blocks/${owner.userId}_${blockedUser.userId}`)
      .set({ blockerId: owner.userId, blockedId: blockedUser.userId, createdAt: 0 });
    const token = await writeInvite(await writeMatch(owner.userId), 'viewer');

    await expect(joinMatch(blockedUser, token)).rejects.toMatchObject({ reason: 'invite-revoked' });
  });

  test('refuses a caller whose profile was deleted', async () => {
    const deletedUser = await createTestUser();
    await firestore.doc(`profiles/${deletedUser.userId}`).delete();
    const token = await writeInvite(await writeMatch(owner.userId), 'viewer');

    await expect(joinMatch(deletedUser, token)).rejects.toMatchObject({ reason: 'signed-out' });
  });
});

test('deleting a match deletes its invites', async () => {
  const match = await writeMatch(owner.userId);
  await writeInvite(match, 'viewer');

  await callFunction(owner.backend, deleteMatchCallable, { matchId: match.id });

  expect((await queryMatchInvites(match.id).get()).empty).toBe(true);
});
