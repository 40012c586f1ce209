import { withResult, writeLeague, writeWorldMembers } from '../../../dev/seed/leagueWriter';
import { retainedRatings } from '../../../functions/src/leagues/documents';
import { deleteLeaguesData, exportLeaguesData } from '../../../functions/src/leagues/userData';
import { removeLeagueMemberCallable, WORLD_LEAGUE_ID } from '../../../models/leagues';
import {
  callAs,
  getFixture,
  getLeague,
  getMember,
  listFixtures,
  listMembers,
  listNotificationTypes,
  reportSheet,
  writeFixtureLeague,
} from '../../support/leagues';
import { createTestUser, type TestUser } from '../../support/users';

let organiser: TestUser, winner: TestUser, leaver: TestUser;

beforeEach(async () => {
  [organiser, winner, leaver] = await Promise.all([1, 2, 3].map(() => createTestUser()));
});

/** `winner` has beaten `leaver`; the other two fixtures are scheduled. */
function writePlayedLeague() {
  return writeFixtureLeague(winner, leaver, {
    teams: [organiser, winner, leaver],
    updateFixture: (fixture) => withResult(fixture, 'confirmed', '25-20 25-18'),
  });
}

describe.each([
  [
    'leaves',
    (leagueId: string) =>
      callAs(leaver, removeLeagueMemberCallable, { leagueId, memberId: leaver.userId }),
  ],
  [
    'is removed',
    (leagueId: string) =>
      callAs(organiser, removeLeagueMemberCallable, { leagueId, memberId: leaver.userId }),
  ],
  ['deletes their account', () => deleteLeaguesData(leaver.userId)],
])('when a member %s', (_, removeMember) => {
  test('confirmed results stay in the table', async () => {
    const { leagueId, key } = await writePlayedLeague();

    await removeMember(leagueId);

    const { awayId } = (await getFixture(key))!;
    expect(await getMember(leagueId, winner)).toMatchObject({
      record: { points: 3 },
      winCountsByOpponent: { [awayId]: 1 },
    });
    expect(await getMember(leagueId, { userId: awayId })).toMatchObject({
      role: 'former',
      teamName: null,
      record: { lossCount: 1 },
    });
  });

  test('the league holds neither their id nor their name', async () => {
    const { leagueId } = await writePlayedLeague();

    await removeMember(leagueId);

    const storedText = JSON.stringify([
      await getLeague(leagueId),
      await listMembers(leagueId),
      await listFixtures(leagueId),
    ]);
    expect(storedText).not.toMatch(new RegExp(`${leaver.userId}|${leaver.displayName}`));
  });

  test('only their open fixtures are deleted', async () => {
    const { leagueId } = await writePlayedLeague();

    await removeMember(leagueId);

    expect((await listFixtures(leagueId)).map(({ status }) => status).sort()).toEqual([
      'confirmed',
      'scheduled',
    ]);
  });
});

test('leaving deletes the request to confirm an open result', async () => {
  const { leagueId, key } = await writeFixtureLeague(winner, leaver);
  await reportSheet(leaver, key);

  await callAs(leaver, removeLeagueMemberCallable, { leagueId, memberId: leaver.userId });

  expect(await listNotificationTypes(winner, leagueId)).toEqual([]);
});

test('a member who never played leaves no row', async () => {
  const { leagueId } = await writeFixtureLeague(organiser, leaver);

  await callAs(leaver, removeLeagueMemberCallable, { leagueId, memberId: leaver.userId });

  expect(await listMembers(leagueId)).toMatchObject([{ userId: organiser.userId }]);
});

test('the organiser cannot leave without handing over', async () => {
  const { leagueId } = await writePlayedLeague();

  await expect(
    callAs(organiser, removeLeagueMemberCallable, { leagueId, memberId: organiser.userId }),
  ).rejects.toMatchObject({ reason: 'league-organiser-cannot-leave' });
});

describe('account deletion', () => {
  test("passes the organiser's league to its longest-standing member", async () => {
    const { leagueId } = await writePlayedLeague();

    await deleteLeaguesData(organiser.userId);

    expect(await getLeague(leagueId)).toMatchObject({
      ownerId: winner.userId,
      memberIds: [winner.userId, leaver.userId],
    });
    expect((await getMember(leagueId, winner))!.role).toBe('owner');
  });

  test('deletes a league that has no other member', async () => {
    const { league } = await writeLeague({ teams: [organiser] });

    await deleteLeaguesData(organiser.userId);

    expect([await getLeague(league.id), await listMembers(league.id)]).toEqual([undefined, []]);
  });

  test('keeps no rating, even when it runs twice', async () => {
    await writeWorldMembers([{ ...leaver, rating: 990 }]);

    await deleteLeaguesData(leaver.userId);
    await deleteLeaguesData(leaver.userId);

    expect([
      await getMember(WORLD_LEAGUE_ID, leaver),
      (await retainedRatings.doc(leaver.userId).get()).data(),
    ]).toEqual([undefined, undefined]);
  });
});

test("the export holds the user's memberships and own fixtures", async () => {
  const { leagueId } = await writePlayedLeague();

  expect(await exportLeaguesData(winner.userId)).toMatchObject({
    leagues: [
      { id: leagueId, membership: { teamName: winner.displayName, record: { points: 3 } } },
    ],
    fixtures: [{ leagueId }, { leagueId }],
    worldRanking: null,
  });
});
