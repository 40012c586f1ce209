import '../../dev/emulatorEnvironment';
import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { callFunction } from '../../app/api/callFunction';
import { writeLeague, type LeagueSeed, type SeedTeam } from '../../dev/seed/leagueWriter';
import { firestore } from '../../functions/src/firebase';
import {
  getFixtureReference,
  getFixturesCollection,
  getMemberReference,
  getMembersCollection,
  leagues,
} from '../../functions/src/leagues/documents';
import type { CallableDefinition } from '../../models/callable';
import {
  answerFixtureResultCallable,
  fixtureSchema,
  getFixtureKey,
  leagueSchema,
  memberSchema,
  reportFixtureResultCallable,
  type FixtureKey,
} from '../../models/leagues';
import { parseSets } from '../../models/leagues/testing';
import { SAMPLE_SETUP } from '../../models/matches/testing';
import type { MatchCommandInput, MatchFormat } from '../../models/scoring';
import { createCommand, createMatchInputs, type SetPoints } from '../../models/scoring/testing';
import { syncMatchCallable } from '../../models/sync';
import { createUniqueName, type TestAccount, type TestUser } from './users';

export const WEEKLY_ROUND_ROBIN = {
  legCount: 1,
  startDate: '2040-03-03',
  intervalDays: 7,
} as const;

export function callAs<Request extends z.ZodType, Response extends z.ZodType>(
  user: TestUser,
  definition: CallableDefinition<Request, Response>,
  input: z.input<Request>,
) {
  return callFunction(user.backend, definition, input);
}

/** Creates teams that have no account. */
export function createFillerTeams(count: number): SeedTeam[] {
  return Array.from({ length: count }, () => ({
    userId: createUniqueName(),
    displayName: createUniqueName(),
  }));
}

/** Writes a league with a round robin, and returns the fixture of `home` against `away`. */
export async function writeFixtureLeague(
  home: TestAccount,
  away: TestAccount,
  seed: Partial<LeagueSeed> = {},
) {
  const isPair = (playerIds: string[]) =>
    playerIds.includes(home.userId) && playerIds.includes(away.userId);
  const sides = {
    homeId: home.userId,
    homeName: home.displayName,
    awayId: away.userId,
    awayName: away.displayName,
  };
  const { league, fixtures } = await writeLeague({
    teams: [home, away],
    roundRobin: WEEKLY_ROUND_ROBIN,
    ...seed,
    updateFixture: (fixture, index) => {
      if (!isPair(fixture.playerIds)) return fixture;
      return seed.updateFixture?.({ ...fixture, ...sides }, index) ?? { ...fixture, ...sides };
    },
  });
  return {
    league,
    leagueId: league.id,
    key: getFixtureKey(fixtures.find(({ playerIds }) => isPair(playerIds))!),
  };
}

export async function getLeague(leagueId: string) {
  return leagueSchema.optional().parse((await leagues.doc(leagueId).get()).data());
}

export async function getMember(leagueId: string, { userId }: { userId: string }) {
  return memberSchema.optional().parse((await getMemberReference(leagueId, userId).get()).data());
}

export async function listMembers(leagueId: string) {
  return (await getMembersCollection(leagueId).get()).docs.map((snapshot) =>
    memberSchema.parse(snapshot.data()),
  );
}

export async function getFixture(key: FixtureKey) {
  return fixtureSchema.optional().parse((await getFixtureReference(key).get()).data());
}

export async function listFixtures(leagueId: string) {
  return (await getFixturesCollection(leagueId).get()).docs.map((snapshot) =>
    fixtureSchema.parse(snapshot.data()),
  );
}

export async function listNotificationTypes(
  { userId }: TestAccount,
  leagueId: string,
): Promise<string[]> {
  const { docs } = await firestore
    .collection('notifications')
    .where('userId', '==', userId)
    .where('leagueId', '==', leagueId)
    .get();
  return docs.map((snapshot) => snapshot.get('type')).sort();
}

export function reportSheet(user: TestUser, key: FixtureKey, score = '25-20 25-18') {
  return callAs(user, reportFixtureResultCallable, {
    ...key,
    entry: { source: 'sheet', sets: parseSets(score) },
  });
}

/** Answers the result that the fixture holds now. */
export async function answerResult(
  user: TestUser,
  key: FixtureKey,
  answer: 'confirm' | 'dispute' | 'withdraw',
) {
  const resultId = (await getFixture(key))!.result!.id;
  return callAs(user, answerFixtureResultCallable, { ...key, resultId, answer });
}

/** Scores `sets`, the user's points first, through syncMatch. */
export async function scoreMatch(
  user: TestUser,
  leagueFixture: FixtureKey | null,
  sets: SetPoints[],
  format: MatchFormat = 'bo3',
) {
  const matchId = randomUUID();
  const setup = { ...SAMPLE_SETUP, format, leagueFixture };
  let baseVersion = 0;

  async function sendCommands(inputs: MatchCommandInput[]) {
    const commands = inputs.map((input) => createCommand(input, { createdAt: Date.now() }));
    const request = {
      matchId,
      deviceId: 'test-device',
      baseVersion,
      commands,
      setup: baseVersion === 0 ? setup : undefined,
    };
    baseVersion = (await callAs(user, syncMatchCallable, request)).version;
  }

  await sendCommands(createMatchInputs(sets, setup));
  return { matchId, sendCommands };
}
