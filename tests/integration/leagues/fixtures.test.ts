import {
  fetchCurrentRound,
  fetchFixturePage,
  fetchOpenFixtures,
} from '../../../app/api/leagues/fixtures';
import { withResult, writeLeague } from '../../../dev/seed/leagueWriter';
import { firestore } from '../../../functions/src/firebase';
import { getFixturesCollection } from '../../../functions/src/leagues/documents';
import {
  deleteFixtureCallable,
  MAX_EXTRA_FIXTURE_COUNT,
  saveFixtureCallable,
} from '../../../models/leagues';
import {
  callAs,
  createFillerTeams,
  getFixture,
  WEEKLY_ROUND_ROBIN,
  writeFixtureLeague,
} from '../../support/leagues';
import { createTestUser, type TestUser } from '../../support/users';

const SCHEDULE = { dueDate: '2040-05-01', dueTime: '19:30', venue: 'Harbour Hall' };

let organiser: TestUser, member: TestUser;

beforeEach(async () => {
  [organiser, member] = await Promise.all([createTestUser(), createTestUser()]);
});

function buildDraft() {
  return { ...SCHEDULE, homeId: organiser.userId, awayId: member.userId };
}

describe('saveFixture', () => {
  test("adds a fixture with the league's format and team names", async () => {
    const { league } = await writeLeague({ teams: [organiser, member], format: 'bo5' });
    const key = { leagueId: league.id, fixtureId: 'extra' };

    await callAs(organiser, saveFixtureCallable, { ...key, draft: buildDraft() });

    expect(await getFixture(key)).toMatchObject({
      ...SCHEDULE,
      format: 'bo5',
      status: 'scheduled',
      awayName: member.displayName,
    });
  });

  test('reschedules a fixture and keeps its round', async () => {
    const { key } = await writeFixtureLeague(organiser, member);

    await callAs(organiser, saveFixtureCallable, { ...key, draft: buildDraft() });

    expect(await getFixture(key)).toMatchObject({ ...SCHEDULE, round: 1 });
  });

  test('refuses a team that is not a member', async () => {
    const { league } = await writeLeague({ teams: [organiser] });

    await expect(
      callAs(organiser, saveFixtureCallable, {
        leagueId: league.id,
        fixtureId: 'extra',
        draft: buildDraft(),
      }),
    ).rejects.toMatchObject({ reason: 'league-not-member' });
  });

  test('refuses a fixture past the limit', async () => {
    const { leagueId, key } = await writeFixtureLeague(organiser, member);
    const fixture = (await getFixture(key))!;
    const batch = firestore.batch();
    for (let index = 0; index < MAX_EXTRA_FIXTURE_COUNT; index++) {
      batch.set(getFixturesCollection(leagueId).doc(`extra-${index}`), {
        ...fixture,
        id: `extra-${index}`,
        round: null,
      });
    }
    await batch.commit();

    await expect(
      callAs(organiser, saveFixtureCallable, {
        leagueId,
        fixtureId: 'surplus',
        draft: buildDraft(),
      }),
    ).rejects.toMatchObject({ reason: 'fixture-limit' });
  });
});

describe('deleteFixture', () => {
  test('deletes a scheduled fixture', async () => {
    const { key } = await writeFixtureLeague(organiser, member);

    await callAs(organiser, deleteFixtureCallable, key);

    expect(await getFixture(key)).toBeUndefined();
  });

  test.each(['reported', 'confirmed'] as const)('refuses a %s fixture', async (status) => {
    const { key } = await writeFixtureLeague(organiser, member, {
      updateFixture: (fixture) => withResult(fixture, status, '1-25 1-25'),
    });

    await expect(callAs(organiser, deleteFixtureCallable, key)).rejects.toMatchObject({
      reason: 'fixture-has-result',
    });
  });
});

describe('reading', () => {
  test('the current round is the earliest with an unconfirmed fixture', async () => {
    const { league } = await writeLeague({
      teams: [organiser, ...createFillerTeams(3)],
      roundRobin: WEEKLY_ROUND_ROBIN,
      updateFixture: (fixture, index) =>
        index < 3 ? withResult(fixture, 'confirmed', '25-1 25-1') : fixture,
    });

    expect(await fetchCurrentRound(organiser.backend, league.id)).toBe(2);
  });

  test('pages return every upcoming fixture once, in order of date', async () => {
    const { league, fixtures } = await writeLeague({
      teams: [organiser, ...createFillerTeams(9)],
      roundRobin: WEEKLY_ROUND_ROBIN,
    });
    const filter = { stage: 'upcoming', playerId: null } as const;

    const first = await fetchFixturePage(organiser.backend, league.id, filter, null);
    const second = await fetchFixturePage(organiser.backend, league.id, filter, first.nextCursor);

    const items = [...first.items, ...second.items];
    expect(items.map(({ dueDate }) => dueDate)).toEqual(fixtures.map(({ dueDate }) => dueDate));
    expect(new Set(items.map(({ id }) => id)).size).toBe(fixtures.length);
  });

  test("a member's open fixtures span their leagues, earliest first", async () => {
    const later = await writeFixtureLeague(organiser, member);
    const earlier = await writeFixtureLeague(organiser, member, {
      roundRobin: { ...WEEKLY_ROUND_ROBIN, startDate: '2039-01-01' },
    });

    expect(
      (await fetchOpenFixtures(member.backend, member.userId)).map(({ leagueId }) => leagueId),
    ).toEqual([earlier.leagueId, later.leagueId]);
  });
});
