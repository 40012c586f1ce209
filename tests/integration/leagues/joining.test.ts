import { writeLeague } from '../../../dev/seed/leagueWriter';
import { CODE_ATTEMPT_LIMIT } from '../../../functions/src/leagues/limits';
import { consumeRateLimit } from '../../../functions/src/rateLimit';
import {
  answerLeagueRequestCallable,
  findLeaguesCallable,
  formatInviteCode,
  joinLeagueCallable,
  MAX_MEMBER_COUNT,
  renameLeagueTeamCallable,
  sendLeagueRequestCallable,
  type League,
} from '../../../models/leagues';
import { writeBlock } from '../../support/community';
import {
  callAs,
  createFillerTeams,
  getFixture,
  getLeague,
  getMember,
  listNotificationTypes,
  writeFixtureLeague,
} from '../../support/leagues';
import { createTestUser, createUniqueName, type TestUser } from '../../support/users';

let organiser: TestUser, player: TestUser;

beforeEach(async () => {
  [organiser, player] = await Promise.all([
    createTestUser({ displayName: 'Çağlayan SK' }),
    createTestUser({ matchesStarted: 2 }),
  ]);
});

function joinByCode(user: TestUser, { inviteCode }: League, teamName = user.displayName) {
  return callAs(user, joinLeagueCallable, { by: 'code', code: inviteCode, teamName });
}

describe('by code', () => {
  test('admits a user without a pass or free matches, whatever the case and dashes', async () => {
    const { league } = await writeLeague({ teams: [organiser] });

    await callAs(player, joinLeagueCallable, {
      by: 'code',
      code: ` ${formatInviteCode(league.inviteCode).toLowerCase()} `,
      teamName: ' Blockers ',
    });

    expect(await getMember(league.id, player)).toMatchObject({
      role: 'member',
      teamName: 'Blockers',
    });
  });

  test('shows the league without its code or members before joining', async () => {
    const { league } = await writeLeague({ teams: [organiser] });

    expect(
      await callAs(player, findLeaguesCallable, { by: 'code', code: league.inviteCode }),
    ).toEqual([
      {
        id: league.id,
        name: league.name,
        kind: 'friends',
        town: null,
        format: 'bo3',
        season: 1,
        memberCount: 1,
        isMember: false,
      },
    ]);
  });

  test('adds one member on a double tap', async () => {
    const { league } = await writeLeague({ teams: [organiser] });

    await Promise.all([joinByCode(player, league), joinByCode(player, league)]);

    expect((await getLeague(league.id))!.memberIds).toEqual([organiser.userId, player.userId]);
  });

  test('refuses a team name that differs only in case and accents', async () => {
    const { league } = await writeLeague({ teams: [organiser] });

    await expect(joinByCode(player, league, 'caglayan  sk')).rejects.toMatchObject({
      reason: 'league-team-name-taken',
    });
  });

  test('admits only one of two players who ask for the last place', async () => {
    const { league } = await writeLeague({ teams: createFillerTeams(MAX_MEMBER_COUNT - 1) });

    const outcomes = await Promise.allSettled([
      joinByCode(player, league),
      joinByCode(organiser, league),
    ]);

    expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { reason: 'league-full' } },
    ]);
    expect((await getLeague(league.id))!.memberIds).toHaveLength(MAX_MEMBER_COUNT);
  });

  test('counts a failed lookup, and refuses even the right code past the limit', async () => {
    const { league } = await writeLeague({ teams: [organiser] });
    for (let count = 1; count < CODE_ATTEMPT_LIMIT.maxCount; count++)
      await consumeRateLimit(CODE_ATTEMPT_LIMIT, player.userId);
    await expect(
      callAs(player, findLeaguesCallable, { by: 'code', code: 'AAAAAAAA' }),
    ).rejects.toMatchObject({ reason: 'league-code-unknown' });

    await expect(joinByCode(player, league)).rejects.toMatchObject({ reason: 'rate-limited' });
  });
});

describe('by invitation', () => {
  async function invitePlayer() {
    const { league } = await writeLeague({ teams: [organiser] });
    const { requestId } = await callAs(organiser, sendLeagueRequestCallable, {
      type: 'invitation',
      leagueId: league.id,
      recipientId: player.userId,
    });
    return { leagueId: league.id, requestId };
  }

  test('notifies the invited player', async () => {
    const { leagueId } = await invitePlayer();

    expect(await listNotificationTypes(player, leagueId)).toEqual(['leagueInvite']);
  });

  test('admits the invited player', async () => {
    const { leagueId } = await invitePlayer();

    await callAs(player, joinLeagueCallable, { by: 'invitation', leagueId, teamName: 'Guests' });

    expect(await getMember(leagueId, player)).toMatchObject({ teamName: 'Guests' });
  });

  test('admits nobody once the organiser has cancelled it', async () => {
    const { leagueId, requestId } = await invitePlayer();
    await callAs(organiser, answerLeagueRequestCallable, { requestId, answer: 'decline' });

    await expect(
      callAs(player, joinLeagueCallable, { by: 'invitation', leagueId, teamName: 'Guests' }),
    ).rejects.toMatchObject({ reason: 'league-request-not-found' });
  });

  test('does not reach a player who has blocked the organiser', async () => {
    await writeBlock(player, organiser);

    await expect(invitePlayer()).rejects.toMatchObject({ reason: 'league-player-not-found' });
  });
});

describe('by search and request', () => {
  async function askToJoin() {
    const { league } = await writeLeague({ teams: [organiser], town: createUniqueName() });
    const { requestId } = await callAs(player, sendLeagueRequestCallable, {
      type: 'joinRequest',
      leagueId: league.id,
      teamName: 'Hopefuls',
    });
    return { leagueId: league.id, requestId };
  }

  test.each(['izmir', 'İZM', 'gece, ligi', 'LIGI izmir'])(
    'finds a local league by "%s"',
    async (text) => {
      const uniqueWord = createUniqueName();
      const { league } = await writeLeague({
        teams: [organiser],
        name: `Gece Ligi ${uniqueWord}`,
        town: 'İzmir',
      });

      expect(
        await callAs(player, findLeaguesCallable, { by: 'text', text: `${text} ${uniqueWord}` }),
      ).toMatchObject([{ id: league.id }]);
    },
  );

  test('never finds a friends league', async () => {
    const name = createUniqueName();
    await writeLeague({ teams: [organiser], name });

    expect(await callAs(player, findLeaguesCallable, { by: 'text', text: name })).toEqual([]);
  });

  test('finds nothing for text without letters or digits', async () => {
    expect(await callAs(player, findLeaguesCallable, { by: 'text', text: '*.*' })).toEqual([]);
  });

  test('admits and notifies the player when the organiser accepts', async () => {
    const { leagueId, requestId } = await askToJoin();

    await callAs(organiser, answerLeagueRequestCallable, { requestId, answer: 'accept' });

    expect(await getMember(leagueId, player)).toMatchObject({ teamName: 'Hopefuls' });
    expect(await listNotificationTypes(player, leagueId)).toEqual(['leagueJoinAccepted']);
  });

  test('does not let the player accept their own request', async () => {
    const { leagueId, requestId } = await askToJoin();

    await expect(
      callAs(player, answerLeagueRequestCallable, { requestId, answer: 'accept' }),
    ).rejects.toMatchObject({ reason: 'forbidden' });
    expect(await getMember(leagueId, player)).toBeUndefined();
  });

  test('does not let a third user answer', async () => {
    const { requestId } = await askToJoin();

    await expect(
      callAs(await createTestUser(), answerLeagueRequestCallable, { requestId, answer: 'decline' }),
    ).rejects.toMatchObject({ reason: 'league-request-not-found' });
  });
});

test('a renamed team has its new name in its fixtures', async () => {
  const { leagueId, key } = await writeFixtureLeague(organiser, player);

  await callAs(player, renameLeagueTeamCallable, { leagueId, teamName: 'Renamed' });

  expect(await getFixture(key)).toMatchObject({ homeName: 'Çağlayan SK', awayName: 'Renamed' });
});
