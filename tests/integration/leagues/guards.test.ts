import { httpsCallable } from 'firebase/functions';
import { withResult } from '../../../dev/seed/leagueWriter';
import * as leagues from '../../../models/leagues';
import { parseSets } from '../../../models/leagues/testing';
import { createTestBackend } from '../../support/backend';
import {
  getLeague,
  listFixtures,
  listMembers,
  WEEKLY_ROUND_ROBIN,
  writeFixtureLeague,
} from '../../support/leagues';
import { createTestUser, type TestUser } from '../../support/users';

let organiser: TestUser, member: TestUser, outsider: TestUser;

beforeAll(async () => {
  [organiser, member, outsider] = await Promise.all([
    createTestUser({ hasPass: true }),
    createTestUser({ hasPass: true }),
    createTestUser(),
  ]);
});

function readLeagueState(leagueId: string) {
  return Promise.all([getLeague(leagueId), listMembers(leagueId), listFixtures(leagueId)]);
}

const draft = { homeId: 'a', awayId: 'b', dueDate: '2040-01-01', dueTime: null, venue: '' };
const key = { leagueId: 'league', fixtureId: 'fixture' };
const setup = {
  name: 'Cup',
  kind: 'friends',
  town: '',
  format: 'bo3',
  teamName: 'Team',
  ...leagues.DEFAULT_POINTS_RULE,
};

const MALFORMED_INPUTS: [{ name: string }, object[]][] = [
  [
    leagues.createLeagueCallable,
    [
      { leagueId: 'world', setup },
      { leagueId: 'league', setup: { ...setup, name: 'x'.repeat(41) } },
      { leagueId: 'league', setup: { ...setup, kind: 'local', town: ' ' } },
      { leagueId: 'league', setup: { ...setup, pointsWin: 1, pointsLoss: 1 } },
    ],
  ],
  [leagues.startLeagueSeasonCallable, [{}]],
  [leagues.renewLeagueCodeCallable, [{ leagueId: 'league/members' }]],
  [leagues.transferLeagueCallable, [{ leagueId: 'league' }]],
  [leagues.deleteLeagueCallable, [{ leagueId: '' }]],
  [
    leagues.findLeaguesCallable,
    [
      { by: 'code', code: 'ABC' },
      { by: 'text', text: 'x'.repeat(81) },
    ],
  ],
  [leagues.joinLeagueCallable, [{ by: 'worldRanking', teamName: '  ' }]],
  [leagues.renameLeagueTeamCallable, [{ leagueId: 'league', teamName: 'x'.repeat(41) }]],
  [leagues.removeLeagueMemberCallable, [{ leagueId: 'league', memberId: 7 }]],
  [leagues.sendLeagueRequestCallable, [{ type: 'challenge', recipientId: 'a' }]],
  [leagues.answerLeagueRequestCallable, [{ requestId: 'request', answer: 'maybe' }]],
  [
    leagues.saveFixtureCallable,
    [
      { ...key, draft: { ...draft, awayId: 'a' } },
      { ...key, draft: { ...draft, dueDate: '2041-02-29' } },
      { ...key, draft: { ...draft, dueTime: '24:00' } },
    ],
  ],
  [leagues.deleteFixtureCallable, [{ leagueId: 'league' }]],
  [
    leagues.generateRoundRobinCallable,
    [{ leagueId: 'league', options: { ...WEEKLY_ROUND_ROBIN, intervalDays: 0 } }],
  ],
  [
    leagues.reportFixtureResultCallable,
    [{ ...key, entry: { source: 'sheet', sets: [{ home: 25, away: -1 }] } }],
  ],
  [leagues.answerFixtureResultCallable, [{ ...key, answer: 'confirm' }]],
  [leagues.linkMatchToFixtureCallable, [key]],
];

describe.each(MALFORMED_INPUTS.map(([{ name }, inputs]) => [name, inputs] as const))(
  '%s',
  (name, inputs) => {
    test('refuses a signed-out caller', async () => {
      await expect(httpsCallable(createTestBackend().functions, name)({})).rejects.toMatchObject({
        details: { reason: 'signed-out' },
      });
    });

    test.each(inputs)('refuses malformed input %#', async (input) => {
      await expect(httpsCallable(outsider.backend.functions, name)(input)).rejects.toMatchObject({
        details: { reason: 'invalid-input' },
      });
    });
  },
);

test.each([
  ['startLeagueSeason', () => ({})],
  ['renewLeagueCode', () => ({})],
  ['deleteLeague', () => ({})],
  ['deleteFixture', () => ({})],
  ['transferLeague', () => ({ memberId: member.userId })],
  ['removeLeagueMember', () => ({ memberId: organiser.userId })],
  ['generateRoundRobin', () => ({ options: WEEKLY_ROUND_ROBIN })],
  ['sendLeagueRequest', () => ({ type: 'invitation', recipientId: outsider.userId })],
  ['saveFixture', () => ({ draft: { ...draft, homeId: organiser.userId, awayId: member.userId } })],
  [
    'saveFixture',
    () => ({
      fixtureId: 'new',
      draft: { ...draft, homeId: organiser.userId, awayId: member.userId },
    }),
  ],
])('%s refuses a member who is not the organiser, and writes nothing', async (name, buildInput) => {
  const { key, leagueId } = await writeFixtureLeague(organiser, member);
  const before = await readLeagueState(leagueId);

  const request = httpsCallable(member.backend.functions, name)({ ...key, ...buildInput() });

  await expect(request).rejects.toMatchObject({ details: { reason: 'league-not-organiser' } });
  expect(await readLeagueState(leagueId)).toEqual(before);
});

test.each([
  ['renameLeagueTeam', { teamName: 'Outsiders' }, 'league-not-member'],
  ['joinLeague', { by: 'invitation', teamName: 'Outsiders' }, 'league-request-not-found'],
  ['sendLeagueRequest', { type: 'joinRequest', teamName: 'Outsiders' }, 'league-invitation-only'],
  [
    'reportFixtureResult',
    { entry: { source: 'sheet', sets: parseSets('25-1 25-1') } },
    'league-not-organiser',
  ],
  ['answerFixtureResult', { resultId: 'result', answer: 'confirm' }, 'fixture-not-player'],
  ['linkMatchToFixture', { matchId: 'match' }, 'fixture-not-player'],
])('%s refuses an outsider, and writes nothing', async (name, input, reason) => {
  const { key, leagueId } = await writeFixtureLeague(organiser, member, {
    updateFixture: (fixture) => withResult(fixture, 'reported', '25-20 25-20', { id: 'result' }),
  });
  const before = await readLeagueState(leagueId);

  await expect(
    httpsCallable(outsider.backend.functions, name)({ ...key, ...input }),
  ).rejects.toMatchObject({ details: { reason } });
  expect(await readLeagueState(leagueId)).toEqual(before);
});
