import { withResult, writeLeague } from '../../../dev/seed/leagueWriter';
import {
  getFixtureReference,
  getFixturesCollection,
  leagues,
} from '../../../functions/src/leagues/documents';
import { writeRoundRobin } from '../../../functions/src/leagues/roundRobinWriter';
import { deleteLeaguesData } from '../../../functions/src/leagues/userData';
import {
  generateRoundRobinCallable,
  getFixtureKey,
  saveFixtureCallable,
} from '../../../models/leagues';
import {
  callAs,
  getFixture,
  getLeague,
  createFillerTeams,
  listFixtures,
  WEEKLY_ROUND_ROBIN,
  writeFixtureLeague,
} from '../../support/leagues';
import { createTestUser, type TestUser } from '../../support/users';

let organiser: TestUser, member: TestUser;

beforeEach(async () => {
  [organiser, member] = await Promise.all([createTestUser(), createTestUser()]);
});

describe('generateRoundRobin', () => {
  test('gives 5 teams 10 fixtures in 5 rounds', async () => {
    const { league } = await writeLeague({ teams: [organiser, ...createFillerTeams(4)] });

    await callAs(organiser, generateRoundRobinCallable, {
      leagueId: league.id,
      options: WEEKLY_ROUND_ROBIN,
    });

    expect((await listFixtures(league.id)).map(({ round }) => round)).toEqual([
      1, 1, 2, 2, 3, 3, 4, 4, 5, 5,
    ]);
    expect((await getLeague(league.id))!.roundCount).toBe(5);
  });

  test('writes a schedule that needs several transactions', async () => {
    const { league } = await writeLeague({ teams: [organiser, ...createFillerTeams(23)] });

    await callAs(organiser, generateRoundRobinCallable, {
      leagueId: league.id,
      options: { ...WEEKLY_ROUND_ROBIN, legCount: 2 },
    });

    expect((await getFixturesCollection(league.id).count().get()).data().count).toBe(24 * 23);
  });

  test('replaces an unplayed round robin and keeps added fixtures', async () => {
    const { leagueId } = await writeFixtureLeague(organiser, member);
    await callAs(organiser, saveFixtureCallable, {
      leagueId,
      fixtureId: 'extra',
      draft: {
        homeId: organiser.userId,
        awayId: member.userId,
        dueDate: '2040-05-01',
        dueTime: null,
        venue: '',
      },
    });

    await callAs(organiser, generateRoundRobinCallable, {
      leagueId,
      options: { ...WEEKLY_ROUND_ROBIN, startDate: '2041-01-01' },
    });

    expect((await listFixtures(leagueId)).map(({ dueDate }) => dueDate)).toEqual([
      '2041-01-01',
      '2040-05-01',
    ]);
  });

  test('refuses to replace a round robin that has a result', async () => {
    const { leagueId } = await writeFixtureLeague(organiser, member, {
      updateFixture: (fixture) => withResult(fixture, 'reported', '25-1 25-1'),
    });

    await expect(
      callAs(organiser, generateRoundRobinCallable, { leagueId, options: WEEKLY_ROUND_ROBIN }),
    ).rejects.toMatchObject({ reason: 'round-robin-started' });
  });

  test('refuses a league with one member', async () => {
    const { league } = await writeLeague({ teams: [organiser] });

    await expect(
      callAs(organiser, generateRoundRobinCallable, {
        leagueId: league.id,
        options: WEEKLY_ROUND_ROBIN,
      }),
    ).rejects.toMatchObject({ reason: 'round-robin-too-few-teams' });
  });

  test('clears the pending plan once every fixture is written', async () => {
    const { league } = await writeLeague({ teams: [organiser, ...createFillerTeams(2)] });

    await callAs(organiser, generateRoundRobinCallable, {
      leagueId: league.id,
      options: WEEKLY_ROUND_ROBIN,
    });

    expect((await getLeague(league.id))!.pendingRoundRobin).toBeNull();
  });
});

describe('an interrupted round robin that has a result', () => {
  async function writeInterruptedLeague() {
    const teams = [organiser, member, ...createFillerTeams(2)];
    const { league } = await writeLeague({ teams });
    const leagueId = league.id;
    await callAs(organiser, generateRoundRobinCallable, { leagueId, options: WEEKLY_ROUND_ROBIN });
    const [playedFixture, ...otherFixtures] = await listFixtures(leagueId);
    const key = getFixtureKey(playedFixture);
    await getFixtureReference(key).set(withResult(playedFixture, 'reported', '25-20 25-20'));
    await Promise.all(
      otherFixtures.map((fixture) => getFixtureReference(getFixtureKey(fixture)).delete()),
    );
    const plan = { id: 'plan', teamIds: league.memberIds, options: WEEKLY_ROUND_ROBIN };
    await leagues.doc(leagueId).update({ pendingRoundRobin: plan });
    return { leagueId, key };
  }

  test('is completed by repeating the request', async () => {
    const { leagueId } = await writeInterruptedLeague();

    await callAs(organiser, generateRoundRobinCallable, { leagueId, options: WEEKLY_ROUND_ROBIN });

    expect(await listFixtures(leagueId)).toHaveLength(6);
  });

  test('keeps the result when it is completed', async () => {
    const { leagueId, key } = await writeInterruptedLeague();

    await callAs(organiser, generateRoundRobinCallable, { leagueId, options: WEEKLY_ROUND_ROBIN });

    expect(await getFixture(key)).toMatchObject({ status: 'reported' });
  });

  test('refuses other options', async () => {
    const { leagueId } = await writeInterruptedLeague();
    const options = { ...WEEKLY_ROUND_ROBIN, legCount: 2 } as const;

    await expect(
      callAs(organiser, generateRoundRobinCallable, { leagueId, options }),
    ).rejects.toMatchObject({ reason: 'round-robin-started' });
  });

  test('keeps no id of a member who deletes their account', async () => {
    const { leagueId } = await writeInterruptedLeague();

    await deleteLeaguesData(member.userId);

    expect(JSON.stringify(await getLeague(leagueId))).not.toContain(member.userId);
  });
});

test('a run whose plan was replaced writes no fixture', async () => {
  const { league } = await writeLeague({ teams: [organiser, member] });
  const plan = { id: 'replaced', teamIds: league.memberIds, options: WEEKLY_ROUND_ROBIN };
  await leagues.doc(league.id).update({ pendingRoundRobin: { ...plan, id: 'current' } });

  await writeRoundRobin(league.id, plan);

  expect(await listFixtures(league.id)).toEqual([]);
});
