import { randomUUID } from 'node:crypto';
import { withResult, writeLeague } from '../../../dev/seed/leagueWriter';
import { firestore } from '../../../functions/src/firebase';
import {
  createLeagueCallable,
  DEFAULT_POINTS_RULE,
  deleteLeagueCallable,
  EMPTY_RECORD,
  inviteCodeSchema,
  joinLeagueCallable,
  renewLeagueCodeCallable,
  sendLeagueRequestCallable,
  startLeagueSeasonCallable,
  transferLeagueCallable,
  type LeagueSetup,
} from '../../../models/leagues';
import {
  callAs,
  getLeague,
  getMember,
  listFixtures,
  listMembers,
  listNotificationTypes,
  reportSheet,
  writeFixtureLeague,
} from '../../support/leagues';
import { createTestUser, type TestUser } from '../../support/users';

const SETUP: LeagueSetup = {
  name: ' Winter Cup ',
  kind: 'friends',
  town: '',
  format: 'bo5',
  teamName: 'Hosts',
  ...DEFAULT_POINTS_RULE,
};

let passHolder: TestUser, freeUser: TestUser, applicant: TestUser;

beforeAll(async () => {
  [passHolder, freeUser, applicant] = await Promise.all([
    createTestUser({ hasPass: true }),
    createTestUser(),
    createTestUser(),
  ]);
});

describe('createLeague', () => {
  test('makes a pass holder the organiser and only member', async () => {
    const { leagueId } = await callAs(passHolder, createLeagueCallable, {
      leagueId: randomUUID(),
      setup: SETUP,
    });

    expect(await getLeague(leagueId)).toMatchObject({
      name: 'Winter Cup',
      format: 'bo5',
      ownerId: passHolder.userId,
    });
    expect(await listMembers(leagueId)).toMatchObject([
      { userId: passHolder.userId, role: 'owner', teamName: 'Hosts' },
    ]);
  });

  test('refuses a user without the pass', async () => {
    const leagueId = randomUUID();

    await expect(
      callAs(freeUser, createLeagueCallable, { leagueId, setup: SETUP }),
    ).rejects.toMatchObject({ reason: 'league-pass-required' });
    expect(await getLeague(leagueId)).toBeUndefined();
  });

  test('refuses a user whose pass has expired', async () => {
    const user = await createTestUser({ hasPass: true });
    await firestore
      .doc(`entitlements/${user.userId}`)
      .update({ product: 'monthly', expiresAt: Date.now() - 1 });

    await expect(
      callAs(user, createLeagueCallable, { leagueId: randomUUID(), setup: SETUP }),
    ).rejects.toMatchObject({ reason: 'league-pass-required' });
  });

  test('leaves the league unchanged when the request is repeated', async () => {
    const request = { leagueId: randomUUID(), setup: SETUP };
    await callAs(passHolder, createLeagueCallable, request);
    const league = await getLeague(request.leagueId);

    await callAs(passHolder, createLeagueCallable, request);

    expect(await getLeague(request.leagueId)).toEqual(league);
  });

  test("does not overwrite another organiser's league", async () => {
    const { league } = await writeLeague({ teams: [freeUser] });

    await expect(
      callAs(passHolder, createLeagueCallable, { leagueId: league.id, setup: SETUP }),
    ).rejects.toMatchObject({ reason: 'invalid-input' });
    expect(await getLeague(league.id)).toEqual(league);
  });
});

describe('renewLeagueCode', () => {
  test('gives an organiser without a pass a new valid code', async () => {
    const { league } = await writeLeague({ teams: [freeUser] });

    await callAs(freeUser, renewLeagueCodeCallable, { leagueId: league.id });

    expect(inviteCodeSchema.parse((await getLeague(league.id))!.inviteCode)).not.toBe(
      league.inviteCode,
    );
  });

  test('stops the old code from working', async () => {
    const { league } = await writeLeague({ teams: [freeUser] });
    await callAs(freeUser, renewLeagueCodeCallable, { leagueId: league.id });

    const request = callAs(applicant, joinLeagueCallable, {
      by: 'code',
      code: league.inviteCode,
      teamName: 'Late',
    });

    await expect(request).rejects.toMatchObject({ reason: 'league-code-unknown' });
  });
});

describe('startLeagueSeason', () => {
  test('keeps the members and rules, with an empty table and no fixtures', async () => {
    const { leagueId, league } = await writeFixtureLeague(passHolder, freeUser, {
      pointsSystem: 'setScore',
      updateFixture: (fixture) => withResult(fixture, 'confirmed', '25-20 25-20'),
    });

    const season = await callAs(passHolder, startLeagueSeasonCallable, { leagueId });

    expect(await getLeague(season.leagueId)).toMatchObject({
      season: 2,
      pointsSystem: 'setScore',
      memberIds: league.memberIds,
      roundCount: 0,
    });
    expect(await listMembers(season.leagueId)).toMatchObject([
      { record: EMPTY_RECORD },
      { record: EMPTY_RECORD },
    ]);
    expect(await listFixtures(season.leagueId)).toEqual([]);
  });

  test('starts one season on a double tap', async () => {
    const { leagueId } = await writeFixtureLeague(passHolder, freeUser);

    const [first, second] = await Promise.all(
      [1, 2].map(() => callAs(passHolder, startLeagueSeasonCallable, { leagueId })),
    );

    expect(second).toEqual(first);
  });

  test('needs the pass', async () => {
    const { leagueId } = await writeFixtureLeague(freeUser, passHolder);

    await expect(callAs(freeUser, startLeagueSeasonCallable, { leagueId })).rejects.toMatchObject({
      reason: 'league-pass-required',
    });
  });
});

describe('transferLeague', () => {
  test('swaps the roles, even for a member without the pass', async () => {
    const { leagueId } = await writeFixtureLeague(passHolder, freeUser);

    await callAs(passHolder, transferLeagueCallable, { leagueId, memberId: freeUser.userId });

    expect((await getLeague(leagueId))!.ownerId).toBe(freeUser.userId);
    expect([
      await getMember(leagueId, passHolder),
      await getMember(leagueId, freeUser),
    ]).toMatchObject([{ role: 'member' }, { role: 'owner' }]);
  });

  test('forwards an open join request to the new organiser', async () => {
    const { leagueId } = await writeFixtureLeague(passHolder, freeUser, { town: randomUUID() });
    const { requestId } = await callAs(applicant, sendLeagueRequestCallable, {
      type: 'joinRequest',
      leagueId,
      teamName: 'New',
    });

    await callAs(passHolder, transferLeagueCallable, { leagueId, memberId: freeUser.userId });

    expect((await firestore.doc(`leagueRequests/${requestId}`).get()).get('userIds')).toEqual([
      applicant.userId,
      freeUser.userId,
    ]);
  });

  test('refuses a player who is not a member', async () => {
    const { leagueId } = await writeFixtureLeague(passHolder, freeUser);

    await expect(
      callAs(passHolder, transferLeagueCallable, { leagueId, memberId: applicant.userId }),
    ).rejects.toMatchObject({ reason: 'league-not-member' });
  });
});

test('deleteLeague removes the league with its members, fixtures, requests and notifications', async () => {
  const { leagueId, key } = await writeFixtureLeague(passHolder, freeUser);
  const { requestId } = await callAs(passHolder, sendLeagueRequestCallable, {
    type: 'invitation',
    leagueId,
    recipientId: applicant.userId,
  });
  await reportSheet(passHolder, key);

  await callAs(passHolder, deleteLeagueCallable, { leagueId });

  expect({
    league: await getLeague(leagueId),
    members: await listMembers(leagueId),
    fixtures: await listFixtures(leagueId),
    request: (await firestore.doc(`leagueRequests/${requestId}`).get()).data(),
    notifications: await listNotificationTypes(freeUser, leagueId),
  }).toEqual({
    league: undefined,
    members: [],
    fixtures: [],
    request: undefined,
    notifications: [],
  });
});
