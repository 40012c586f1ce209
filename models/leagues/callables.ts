import { z } from 'zod';

import { defineCallable } from '../callable';
import { idSchema, nameSchema } from '../text';
import { fixtureDraftSchema, fixtureKeySchema, roundRobinOptionsSchema } from './fixture';
import { inviteCodeSchema } from './inviteCode';
import { leaguePreviewSchema, leagueSetupSchema, WORLD_LEAGUE_ID } from './league';
import { challengeTermsSchema } from './request';
import { sheetSetSchema, sideSchema } from './result';

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 80;
/** For the callables that write or delete a whole schedule: up to 4,032 fixtures. */
export const BULK_WRITE_TIMEOUT_SECONDS = 300;
const MAX_SET_COUNT = 5;

const leagueKeySchema = z.object({ leagueId: idSchema });
const memberKeySchema = leagueKeySchema.extend({ memberId: idSchema });

export const createLeagueCallable = defineCallable({
  name: 'createLeague',
  // The phone chooses leagueId, so that a retry cannot create a second league.
  request: z.object({
    leagueId: idSchema.refine((id) => id !== WORLD_LEAGUE_ID),
    setup: leagueSetupSchema,
  }),
  response: leagueKeySchema,
});

export const startLeagueSeasonCallable = defineCallable({
  name: 'startLeagueSeason',
  request: leagueKeySchema,
  response: leagueKeySchema,
});

export const renewLeagueCodeCallable = defineCallable({
  name: 'renewLeagueCode',
  request: leagueKeySchema,
  response: z.null(),
});

export const transferLeagueCallable = defineCallable({
  name: 'transferLeague',
  request: memberKeySchema,
  response: z.null(),
});

export const deleteLeagueCallable = defineCallable({
  name: 'deleteLeague',
  request: leagueKeySchema,
  response: z.null(),
});

export const findLeaguesCallable = defineCallable({
  name: 'findLeagues',
  request: z.discriminatedUnion('by', [
    z.object({ by: z.literal('code'), code: inviteCodeSchema }),
    z.object({
      by: z.literal('text'),
      text: z.string().trim().min(MIN_SEARCH_LENGTH).max(MAX_SEARCH_LENGTH),
    }),
  ]),
  response: z.array(leaguePreviewSchema),
});

export const joinLeagueCallable = defineCallable({
  name: 'joinLeague',
  request: z.discriminatedUnion('by', [
    z.object({ by: z.literal('code'), code: inviteCodeSchema, teamName: nameSchema }),
    z.object({ by: z.literal('invitation'), leagueId: idSchema, teamName: nameSchema }),
    z.object({ by: z.literal('worldRanking'), teamName: nameSchema }),
  ]),
  response: leagueKeySchema,
});

export const renameLeagueTeamCallable = defineCallable({
  name: 'renameLeagueTeam',
  request: leagueKeySchema.extend({ teamName: nameSchema }),
  response: z.null(),
});

/** A member who names their own id leaves. */
export const removeLeagueMemberCallable = defineCallable({
  name: 'removeLeagueMember',
  request: memberKeySchema,
  response: z.null(),
});

export const sendLeagueRequestCallable = defineCallable({
  name: 'sendLeagueRequest',
  request: z.discriminatedUnion('type', [
    z.object({ type: z.literal('invitation'), leagueId: idSchema, recipientId: idSchema }),
    z.object({ type: z.literal('joinRequest'), leagueId: idSchema, teamName: nameSchema }),
    z.object({ type: z.literal('challenge'), recipientId: idSchema, terms: challengeTermsSchema }),
  ]),
  response: z.object({ requestId: idSchema }),
});

/** `decline` by the sender cancels the request. An invitation is accepted through joinLeague. */
export const answerLeagueRequestCallable = defineCallable({
  name: 'answerLeagueRequest',
  request: z.object({ requestId: idSchema, answer: z.enum(['accept', 'decline']) }),
  response: z.null(),
});

/** Adds the fixture, or reschedules it when fixtureId exists. */
export const saveFixtureCallable = defineCallable({
  name: 'saveFixture',
  request: fixtureKeySchema.extend({ draft: fixtureDraftSchema }),
  response: z.null(),
});

export const deleteFixtureCallable = defineCallable({
  name: 'deleteFixture',
  request: fixtureKeySchema,
  response: z.null(),
});

export const generateRoundRobinCallable = defineCallable({
  name: 'generateRoundRobin',
  request: leagueKeySchema.extend({ options: roundRobinOptionsSchema }),
  response: z.null(),
});

const resultEntrySchema = z.discriminatedUnion('source', [
  z.object({ source: z.literal('sheet'), sets: z.array(sheetSetSchema).max(MAX_SET_COUNT) }),
  z.object({ source: z.literal('forfeit'), forfeitingSide: sideSchema }),
]);

export type ResultEntry = z.infer<typeof resultEntrySchema>;

/** A player's entry awaits confirmation; that of an organiser who does not play is final. */
export const reportFixtureResultCallable = defineCallable({
  name: 'reportFixtureResult',
  request: fixtureKeySchema.extend({ entry: resultEntrySchema }),
  response: z.null(),
});

export const answerFixtureResultCallable = defineCallable({
  name: 'answerFixtureResult',
  request: fixtureKeySchema.extend({
    resultId: idSchema,
    answer: z.enum(['confirm', 'dispute', 'withdraw']),
  }),
  response: z.null(),
});

export const linkMatchToFixtureCallable = defineCallable({
  name: 'linkMatchToFixture',
  request: fixtureKeySchema.extend({ matchId: idSchema }),
  response: z.null(),
});
