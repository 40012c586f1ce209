// Writes leagues in any state straight to Firestore, for sample data, tests and benchmarks.
import { randomUUID } from 'node:crypto';

import type { DocumentReference } from 'firebase-admin/firestore';

import { firestore } from '../../functions/src/firebase';
import {
  getFixturesCollection,
  getMemberReference,
  leagues,
} from '../../functions/src/leagues/documents';
import { createUnusedInviteCode } from '../../functions/src/leagues/inviteCodes';
import { buildSearchTerms } from '../../functions/src/leagues/searchTerms';
import {
  addResult,
  buildFixture,
  buildMember,
  createRoundRobin,
  DEFAULT_POINTS_RULE,
  getOtherSide,
  getPlayerId,
  getWinningSide,
  SIDES,
  WORLD_LEAGUE_ID,
  type Fixture,
  type FixtureResult,
  type League,
  type Member,
  type RoundRobinOptions,
} from '../../models/leagues';
import { parseSets } from '../../models/leagues/testing';

export interface SeedTeam {
  userId: string;
  displayName: string;
}

export interface LeagueSeed extends Partial<League> {
  /** The first team is the organiser. */
  teams: readonly SeedTeam[];
  roundRobin?: RoundRobinOptions;
  /** Changes each fixture of the round robin. Confirmed results are added to the table. */
  updateFixture?(fixture: Fixture, index: number): Fixture;
}

/** Returns `fixture` with a score such as `'25-20 25-18'`, by default from the home team's sheet. */
export function withResult(
  fixture: Fixture,
  status: 'reported' | 'confirmed',
  score: string,
  overrides: Partial<FixtureResult> = {},
): Fixture {
  const result: FixtureResult = {
    id: randomUUID(),
    source: 'sheet',
    sets: parseSets(score),
    reporterSide: 'home',
    reportedAt: Date.now(),
    ...overrides,
  };
  return { ...fixture, status, result };
}

function addToTable(league: League, members: Map<string, Member>, fixture: Fixture): void {
  if (fixture.status !== 'confirmed' || !fixture.result) return;
  const { sets } = fixture.result;
  for (const side of SIDES) {
    const member = members.get(getPlayerId(fixture, side));
    if (!member) continue;
    const opponentId = getPlayerId(fixture, getOtherSide(side));
    member.record = addResult(member.record, league, sets, side);
    if (getWinningSide(sets) === side)
      member.winCountsByOpponent[opponentId] = (member.winCountsByOpponent[opponentId] ?? 0) + 1;
  }
}

async function buildLeague(memberIds: string[], overrides: Partial<League>): Promise<League> {
  const [ownerId] = memberIds;
  if (!ownerId) throw new Error('buildLeague: memberIds is empty');
  const { name = 'City League', town = null } = overrides;
  return {
    id: randomUUID(),
    name,
    kind: town ? 'local' : 'friends',
    town,
    format: 'bo3',
    ...DEFAULT_POINTS_RULE,
    ownerId,
    memberIds,
    inviteCode: await firestore.runTransaction(createUnusedInviteCode, { readOnly: true }),
    season: 1,
    nextSeasonId: null,
    roundCount: 0,
    pendingRoundRobin: null,
    searchTerms: town ? buildSearchTerms(`${name} ${town}`) : {},
    createdAt: Date.now(),
    ...overrides,
  };
}

type SeedDocument = [DocumentReference, object];

async function writeDocuments(documents: SeedDocument[]): Promise<void> {
  const batchSize = 500;
  for (let start = 0; start < documents.length; start += batchSize) {
    const batch = firestore.batch();
    for (const [reference, data] of documents.slice(start, start + batchSize))
      batch.set(reference, data);
    await batch.commit();
  }
}

export async function writeLeague({
  teams,
  roundRobin,
  updateFixture = (fixture) => fixture,
  ...overrides
}: LeagueSeed) {
  const memberIds = teams.map(({ userId }) => userId);
  const pairings = roundRobin ? createRoundRobin(memberIds, roundRobin) : [];
  const league = await buildLeague(memberIds, {
    roundCount: pairings.at(-1)?.round ?? 0,
    ...overrides,
  });
  const members = new Map(
    teams.map(({ userId, displayName }, index) => [
      userId,
      buildMember({
        userId,
        teamName: displayName,
        role: index === 0 ? 'owner' : 'member',
        joinedAt: league.createdAt + index,
      }),
    ]),
  );
  const fixtures = pairings
    .map((pairing, index) =>
      buildFixture({
        ...pairing,
        id: `fixture-${index + 1}`,
        leagueId: league.id,
        leagueName: league.name,
        format: league.format,
        homeName: members.get(pairing.homeId)?.teamName ?? null,
        awayName: members.get(pairing.awayId)?.teamName ?? null,
        dueTime: null,
        venue: '',
      }),
    )
    .map(updateFixture);
  for (const fixture of fixtures) addToTable(league, members, fixture);

  await writeDocuments([
    [leagues.doc(league.id), league],
    ...[...members.values()].map((member): SeedDocument => [
      getMemberReference(league.id, member.userId),
      member,
    ]),
    ...fixtures.map((fixture): SeedDocument => [
      getFixturesCollection(league.id).doc(fixture.id),
      fixture,
    ]),
  ]);
  return { league, fixtures };
}

export function writeWorldMembers(
  teams: readonly (SeedTeam & { rating: number; winCount?: number; lossCount?: number })[],
): Promise<void> {
  return writeDocuments(
    teams.map(({ userId, displayName, rating, winCount = 0, lossCount = 0 }) => {
      const member = buildMember({
        userId,
        teamName: displayName,
        role: 'member',
        joinedAt: Date.now(),
      });
      return [
        getMemberReference(WORLD_LEAGUE_ID, userId),
        { ...member, rating, record: { ...member.record, winCount, lossCount } },
      ];
    }),
  );
}
