import { randomUUID } from 'node:crypto';
import { callFunction } from '../../../app/api/callFunction';
import { addComment, setLike } from '../../../app/api/community/reactions';
import { setFollowing } from '../../../app/api/community/relations';
import { addCourt } from '../../../app/api/courts/courts';
import { writeSavedCourt } from '../../../app/api/courts/savedCourts';
import { createPhoto } from '../../../app/api/logbook/photos';
import { writeNotes } from '../../../app/api/matches/requests';
import { encodeFakeTransaction } from '../../../dev/functions/fakeTransaction';
import { firestore } from '../../../functions/src/firebase';
import { sendSignInCodeCallable } from '../../../models/account';
import { blockPlayerCallable } from '../../../models/community/relations';
import { submitReportCallable } from '../../../models/community/reports';
import {
  answerFixtureResultCallable,
  createLeagueCallable,
  joinLeagueCallable,
  saveFixtureCallable,
  sendLeagueRequestCallable,
} from '../../../models/leagues';
import type { NewMatch } from '../../../models/matches';
import { SAMPLE_SETUP } from '../../../models/matches/testing';
import { verifyPurchaseCallable } from '../../../models/pass';
import { createCommand, createMatchInputs } from '../../../models/scoring/testing';
import { getMatchInviteCallable, joinMatchCallable } from '../../../models/sharing/invites';
import { deleteMatchCallable, syncMatchCallable, takeOverCallable } from '../../../models/sync';
import { createTestUser, type TestUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

const SCHEDULE = { dueDate: '2049-01-01', dueTime: null, venue: '' };
const POINTS_RULE = { pointsSystem: 'winLoss', pointsWin: 3, pointsLoss: 0 } as const;

async function uploadMatch(
  user: TestUser,
  setup: Partial<NewMatch> = {},
  inputs = createMatchInputs([[25, 0]]),
) {
  const matchId = randomUUID();
  const deviceId = randomUUID();
  const { version } = await callFunction(user.backend, syncMatchCallable, {
    matchId,
    deviceId,
    baseVersion: 0,
    setup: { ...SAMPLE_SETUP, visibility: 'public', ...setup },
    commands: inputs.map((input) => createCommand(input, { deviceId })),
  });
  return { matchId, version };
}

async function shareMatch(owner: TestUser, coScorer: TestUser): Promise<string> {
  const { matchId, version } = await uploadMatch(owner);
  const invite = await callFunction(owner.backend, getMatchInviteCallable, {
    matchId,
    role: 'coScorer',
  });
  await callFunction(coScorer.backend, joinMatchCallable, invite);
  const deviceId = randomUUID();
  await callFunction(coScorer.backend, takeOverCallable, {
    matchId,
    deviceId,
    baseVersion: version,
  });
  const commands = [createCommand({ type: 'addRally', winner: 'B' }, { deviceId })];
  await callFunction(coScorer.backend, syncMatchCallable, {
    matchId,
    deviceId,
    baseVersion: version + 1,
    commands,
  });
  return matchId;
}

async function addMatchContent({ backend, userId }: TestUser, matchId: string): Promise<void> {
  const id = randomUUID();
  await writeNotes(backend, userId, matchId, { notes: 'Serve deep' }, Date.now());
  await createPhoto(
    backend,
    {
      id,
      matchId,
      ownerId: userId,
      storageKey: `${matchId}/${id}`,
      width: 1,
      height: 1,
      createdAt: Date.now(),
      thumbnail: 'AA==',
    },
    'AA==',
  );
}

async function reactToMatch(actor: TestUser, owner: TestUser, matchId: string): Promise<void> {
  const { backend, userId } = actor;
  await setFollowing(backend, userId, owner.userId, true);
  await setLike(backend, matchId, userId, true);
  await addComment(backend, {
    id: randomUUID(),
    matchId,
    userId,
    body: 'Great match',
    createdAt: Date.now(),
  });
  await callFunction(backend, submitReportCallable, {
    subject: { kind: 'match', matchId },
    reason: 'spam',
    details: '',
  });
  // Triggers write the follow, like and comment notifications.
  const notifications = firestore.collection('notifications').where('actorId', '==', userId);
  await waitUntil(async () => expect((await notifications.get()).size).toBe(3));
}

async function playInLeague(organiser: TestUser, member: TestUser): Promise<string> {
  const leagueId = randomUUID();
  const setup = {
    name: 'City League',
    kind: 'friends',
    town: '',
    format: 'bo3',
    teamName: organiser.displayName,
    ...POINTS_RULE,
  } as const;
  await callFunction(organiser.backend, createLeagueCallable, { leagueId, setup });
  await callFunction(organiser.backend, sendLeagueRequestCallable, {
    type: 'invitation',
    leagueId,
    recipientId: member.userId,
  });
  await callFunction(member.backend, joinLeagueCallable, {
    by: 'invitation',
    leagueId,
    teamName: member.displayName,
  });

  const leagueFixture = { leagueId, fixtureId: randomUUID() };
  await callFunction(organiser.backend, saveFixtureCallable, {
    ...leagueFixture,
    draft: { ...SCHEDULE, homeId: organiser.userId, awayId: member.userId },
  });
  await uploadMatch(
    organiser,
    { leagueFixture },
    createMatchInputs([
      [25, 0],
      [25, 0],
    ]),
  );
  const fixture = await firestore
    .doc(`leagues/${leagueId}/fixtures/${leagueFixture.fixtureId}`)
    .get();
  await callFunction(member.backend, answerFixtureResultCallable, {
    ...leagueFixture,
    resultId: fixture.get('result.id'),
    answer: 'confirm',
  });
  return leagueId;
}

async function challengePlayer(challenger: TestUser, opponent: TestUser): Promise<void> {
  for (const { backend, displayName } of [challenger, opponent]) {
    await callFunction(backend, joinLeagueCallable, { by: 'worldRanking', teamName: displayName });
  }
  await callFunction(challenger.backend, sendLeagueRequestCallable, {
    type: 'challenge',
    recipientId: opponent.userId,
    terms: { ...SCHEDULE, format: 'bo3' },
  });
}

async function addPersonalData(user: TestUser): Promise<void> {
  const { backend, userId, email } = user;
  const court = {
    id: randomUUID(),
    name: 'Polar Hall',
    surface: 'indoor',
    lat: -80,
    lon: 0,
  } as const;
  const signedTransaction = encodeFakeTransaction({
    originalTransactionId: randomUUID(),
    product: 'lifetime',
    expiresAt: null,
    isRevoked: false,
  });
  await callFunction(backend, verifyPurchaseCallable, { signedTransaction });
  await callFunction(backend, sendSignInCodeCallable, { email, language: 'en' });
  await addCourt(backend, court, userId);
  await writeSavedCourt(backend, userId, court.id, court);
  await callFunction(backend, deleteMatchCallable, { matchId: (await uploadMatch(user)).matchId });
}

/** Creates a user who has used every feature that stores data, in both directions with a friend. */
export async function createUserOfEveryFeature() {
  const [user, friend, stranger] = await Promise.all([
    createTestUser(),
    createTestUser({ hasPass: true }),
    createTestUser(),
  ]);
  await addPersonalData(user);

  const ownMatchId = await shareMatch(user, friend);
  const friendMatchId = await shareMatch(friend, user);
  await addMatchContent(user, ownMatchId);
  await reactToMatch(friend, user, ownMatchId);
  await reactToMatch(user, friend, friendMatchId);

  const ownLeagueId = await playInLeague(user, friend);
  await playInLeague(friend, user);
  await challengePlayer(user, friend);

  await callFunction(user.backend, blockPlayerCallable, { userId: stranger.userId });
  await callFunction(stranger.backend, blockPlayerCallable, { userId: user.userId });
  return { user, friend, ownMatchId, friendMatchId, ownLeagueId };
}
