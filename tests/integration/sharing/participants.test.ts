import { doc, getDocFromServer } from 'firebase/firestore';
import { callFunction } from '../../../app/api/callFunction';
import { createTestBackend } from '../../support/backend';
import { createTestUser, type TestUser } from '../../support/users';
import { readStoredMatch, writeInvite, writeMatch } from './sharedMatch';
import { queryMatchInvites } from '../../../functions/src/sharing/invites';
import { deleteSharingData, exportSharingData } from '../../../functions/src/sharing/userData';
import type { MatchDocument } from '../../../models/matches';
import {
  joinMatchCallable,
  leaveMatchCallable,
  removeParticipantCallable,
  resetMatchInviteCallable,
  setParticipantRoleCallable,
  type LiveRole,
} from '../../../models/sharing/invites';

const OWNER_DEVICE_ID = 'owner-tablet';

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

function writeMatchWithViewer(overrides: Partial<MatchDocument> = {}) {
  return writeMatch(owner.userId, { participantIds: [friend.userId], ...overrides });
}

function writeMatchControlledByFriend() {
  return writeMatchWithViewer({
    coScorerIds: [friend.userId],
    controllerUserId: friend.userId,
    controllerDeviceId: 'friend-phone',
    version: 7,
  });
}

function createRequest(match: MatchDocument) {
  return { matchId: match.id, userId: friend.userId, deviceId: OWNER_DEVICE_ID };
}

function setFriendRole(match: MatchDocument, role: LiveRole) {
  return callFunction(owner.backend, setParticipantRoleCallable, { ...createRequest(match), role });
}

function removeFriend(match: MatchDocument) {
  return callFunction(owner.backend, removeParticipantCallable, createRequest(match));
}

describe('setParticipantRole', () => {
  test('makes a viewer a co-scorer', async () => {
    const match = await writeMatchWithViewer();

    await setFriendRole(match, 'coScorer');

    expect((await readStoredMatch(match.id)).coScorerIds).toEqual([friend.userId]);
  });

  test('keeps the version when the withdrawn co-scorer is not in control', async () => {
    const match = await writeMatchWithViewer({ coScorerIds: [friend.userId], version: 7 });

    await setFriendRole(match, 'viewer');

    expect(await readStoredMatch(match.id)).toMatchObject({
      coScorerIds: [],
      version: 7,
      controllerDeviceId: match.controllerDeviceId,
    });
  });

  test('returns control to the owner’s device when the controller is withdrawn', async () => {
    const match = await writeMatchControlledByFriend();

    await setFriendRole(match, 'viewer');

    expect(await readStoredMatch(match.id)).toMatchObject({
      controllerUserId: owner.userId,
      controllerDeviceId: OWNER_DEVICE_ID,
      version: 8,
    });
  });

  test('stops a withdrawn co-scorer from reusing their token', async () => {
    const match = await writeMatch(owner.userId);
    const token = await writeInvite(match, 'coScorer');
    await callFunction(friend.backend, joinMatchCallable, { token });

    await setFriendRole(match, 'viewer');

    await expect(callFunction(friend.backend, joinMatchCallable, { token })).rejects.toMatchObject({
      reason: 'invite-used',
    });
  });

  test('refuses a user who is not a participant', async () => {
    const match = await writeMatch(owner.userId);

    await expect(setFriendRole(match, 'coScorer')).rejects.toMatchObject({
      reason: 'participant-left',
    });
  });
});

describe.each([setParticipantRoleCallable, removeParticipantCallable])('$name', (definition) => {
  test.each([
    ['a signed-out caller', () => createTestBackend(), {}, 'signed-out'],
    ['a stranger', () => stranger.backend, {}, 'not-match-owner'],
    ['a participant', () => friend.backend, {}, 'not-match-owner'],
    ['an empty deviceId', () => owner.backend, { deviceId: '' }, 'invalid-input'],
  ])('refuses %s and writes nothing', async (_, getBackend, overrides, reason) => {
    const match = await writeMatchWithViewer();
    const request = { ...createRequest(match), role: 'coScorer', ...overrides };

    await expect(
      callFunction(getBackend(), { ...removeParticipantCallable, name: definition.name }, request),
    ).rejects.toMatchObject({ reason });
    expect(await readStoredMatch(match.id)).toEqual(match);
  });
});

describe('removeParticipant', () => {
  test('ends the user’s read access', async () => {
    const match = await writeMatchWithViewer();

    await removeFriend(match);

    await expect(
      getDocFromServer(doc(friend.backend.firestore, 'matches', match.id)),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('returns control to the owner', async () => {
    const match = await writeMatchControlledByFriend();

    await removeFriend(match);

    expect(await readStoredMatch(match.id)).toMatchObject({
      participantIds: [],
      coScorerIds: [],
      controllerDeviceId: OWNER_DEVICE_ID,
      version: 8,
    });
  });

  test('excludes the user from the existing link', async () => {
    const match = await writeMatchWithViewer();
    const token = await writeInvite(match, 'viewer');

    await removeFriend(match);

    await expect(callFunction(friend.backend, joinMatchCallable, { token })).rejects.toMatchObject({
      reason: 'invite-revoked',
    });
  });

  test('keeps the existing link open for others', async () => {
    const match = await writeMatchWithViewer();
    const token = await writeInvite(match, 'viewer');
    await removeFriend(match);

    await callFunction(stranger.backend, joinMatchCallable, { token });

    expect((await readStoredMatch(match.id)).participantIds).toEqual([stranger.userId]);
  });

  test('admits the user again with a reset link', async () => {
    const match = await writeMatchWithViewer();
    await writeInvite(match, 'viewer');
    await removeFriend(match);

    const invite = await callFunction(owner.backend, resetMatchInviteCallable, {
      matchId: match.id,
      role: 'viewer',
    });
    await callFunction(friend.backend, joinMatchCallable, invite);

    expect((await readStoredMatch(match.id)).participantIds).toEqual([friend.userId]);
  });
});

describe('leaveMatch', () => {
  test('removes a recipient', async () => {
    const match = await writeMatchWithViewer({ recipientIds: [friend.userId] });

    await callFunction(friend.backend, leaveMatchCallable, { matchId: match.id });

    expect(await readStoredMatch(match.id)).toMatchObject({ participantIds: [], recipientIds: [] });
  });

  test('returns control to the owner', async () => {
    const match = await writeMatchControlledByFriend();

    await callFunction(friend.backend, leaveMatchCallable, { matchId: match.id });

    expect(await readStoredMatch(match.id)).toMatchObject({
      controllerUserId: owner.userId,
      version: 8,
    });
  });

  test('writes nothing for a stranger', async () => {
    const match = await writeMatchWithViewer();

    await callFunction(stranger.backend, leaveMatchCallable, { matchId: match.id });

    expect(await readStoredMatch(match.id)).toEqual(match);
  });

  test.each([
    ['a signed-out caller', () => createTestBackend(), 'match-1', 'signed-out'],
    ['a path as matchId', () => friend.backend, 'a/b', 'invalid-input'],
  ])('refuses %s', async (_, getBackend, matchId, reason) => {
    await expect(callFunction(getBackend(), leaveMatchCallable, { matchId })).rejects.toMatchObject(
      { reason },
    );
  });
});

describe('user data', () => {
  test('exports joined matches and invites without tokens', async () => {
    const { userId } = await createTestUser();
    const joinedMatch = await writeMatch(owner.userId, {
      participantIds: [userId],
      coScorerIds: [userId],
    });
    const ownMatch = await writeMatch(userId);
    await writeInvite(ownMatch, 'viewer');

    expect(await exportSharingData(userId)).toEqual({
      joinedMatches: [
        {
          matchId: joinedMatch.id,
          teamAName: 'Harbour VC',
          teamBName: 'North Stars',
          role: 'coScorer',
        },
      ],
      matchInvites: [
        { matchId: ownMatch.id, role: 'viewer', isUsed: false, createdAt: expect.any(Number) },
      ],
    });
  });

  test('deletes the user from a match that they control', async () => {
    const { userId } = await createTestUser();
    const match = await writeMatch(owner.userId, {
      participantIds: [userId],
      coScorerIds: [userId],
      controllerUserId: userId,
    });

    await deleteSharingData(userId);

    expect(JSON.stringify(await readStoredMatch(match.id))).not.toContain(userId);
  });

  test('deletes the user from other owners’ exclusions', async () => {
    const { userId } = await createTestUser();
    const match = await writeMatch(owner.userId, { participantIds: [userId] });
    await writeInvite(match, 'viewer');
    await callFunction(owner.backend, removeParticipantCallable, {
      ...createRequest(match),
      userId,
    });

    await deleteSharingData(userId);

    expect((await queryMatchInvites(match.id).get()).docs[0].get('excludedUserIds')).toEqual([]);
  });
});
