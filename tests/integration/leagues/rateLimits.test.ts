import { randomUUID } from 'node:crypto';
import { writeLeague } from '../../../dev/seed/leagueWriter';
import {
  CREATION_LIMIT,
  REQUEST_LIMIT,
  ROUND_ROBIN_LIMIT,
  SEARCH_LIMIT,
} from '../../../functions/src/leagues/limits';
import { exportLeaguesData } from '../../../functions/src/leagues/userData';
import { consumeRateLimit, type RateLimit } from '../../../functions/src/rateLimit';
import {
  createLeagueCallable,
  DEFAULT_POINTS_RULE,
  findLeaguesCallable,
  generateRoundRobinCallable,
  sendLeagueRequestCallable,
  startLeagueSeasonCallable,
  type LeagueSetup,
} from '../../../models/leagues';
import { callAs, createFillerTeams, WEEKLY_ROUND_ROBIN } from '../../support/leagues';
import { createTestAccount, createTestUser, type TestUser } from '../../support/users';

const SETUP: LeagueSetup = {
  name: 'Cup',
  kind: 'friends',
  town: '',
  format: 'bo3',
  teamName: 'Riverside',
  ...DEFAULT_POINTS_RULE,
};

type SendRequest = (organiser: TestUser, leagueId: string) => Promise<unknown>;

test.each<[string, RateLimit, SendRequest]>([
  [
    'findLeagues',
    SEARCH_LIMIT,
    (organiser) => callAs(organiser, findLeaguesCallable, { by: 'text', text: 'bristol' }),
  ],
  [
    'createLeague',
    CREATION_LIMIT,
    (organiser) =>
      callAs(organiser, createLeagueCallable, { leagueId: randomUUID(), setup: SETUP }),
  ],
  [
    'startLeagueSeason',
    CREATION_LIMIT,
    (organiser, leagueId) => callAs(organiser, startLeagueSeasonCallable, { leagueId }),
  ],
  [
    'generateRoundRobin',
    ROUND_ROBIN_LIMIT,
    (organiser, leagueId) =>
      callAs(organiser, generateRoundRobinCallable, { leagueId, options: WEEKLY_ROUND_ROBIN }),
  ],
  [
    'sendLeagueRequest',
    REQUEST_LIMIT,
    async (organiser, leagueId) => {
      const { userId: recipientId } = await createTestAccount();
      return callAs(organiser, sendLeagueRequestCallable, {
        type: 'invitation',
        leagueId,
        recipientId,
      });
    },
  ],
])(
  '%s refuses a call past its rate limit, and writes nothing',
  async (_name, limit, sendRequest) => {
    const organiser = await createTestUser({ hasPass: true });
    const { league } = await writeLeague({ teams: [organiser, ...createFillerTeams(1)] });
    const initialData = await exportLeaguesData(organiser.userId);
    // The longer window keeps the counter from expiring on a slow machine.
    for (let count = 0; count < limit.maxCount; count++)
      await consumeRateLimit({ ...limit, windowMs: limit.windowMs * 10 }, organiser.userId);

    await expect(sendRequest(organiser, league.id)).rejects.toMatchObject({
      reason: 'rate-limited',
    });
    expect(await exportLeaguesData(organiser.userId)).toEqual(initialData);
  },
);
