import type { Transaction } from 'firebase-admin/firestore';

import {
  findSide,
  MAX_MEMBER_COUNT,
  WORLD_LEAGUE_ID,
  type Fixture,
  type FixtureKey,
  type League,
  type Member,
  type Side,
} from '../../../models/leagues';
import { normalizeSearchText } from '../../../models/text';
import { createRequestError } from '../callable';
import { firestore } from '../firebase';
import { hasActivePass } from '../pass/hasActivePass';
import { readFixture, readLeague, readMember, readMembers } from './documents';

export async function requireProfile(transaction: Transaction, userId: string): Promise<void> {
  const profile = await transaction.get(firestore.doc(`publicProfiles/${userId}`));
  if (profile.exists) return;
  throw createRequestError(
    'not-found',
    'league-player-not-found',
    `userId=${userId} has no profile`,
  );
}

export async function requirePass(transaction: Transaction, userId: string): Promise<void> {
  if (await hasActivePass(userId, transaction)) return;
  throw createRequestError(
    'permission-denied',
    'league-pass-required',
    `userId=${userId} has no active pass`,
  );
}

export async function requireLeague(transaction: Transaction, leagueId: string): Promise<League> {
  const league = await readLeague(transaction, leagueId);
  if (league) return league;
  throw createRequestError('not-found', 'league-not-found', `leagueId=${leagueId} does not exist`);
}

export async function requireOwnedLeague(
  transaction: Transaction,
  leagueId: string,
  userId: string,
): Promise<League> {
  const league = await requireLeague(transaction, leagueId);
  if (league.ownerId === userId) return league;
  throw createRequestError(
    'permission-denied',
    'league-not-organiser',
    `userId=${userId} does not organise leagueId=${leagueId}`,
  );
}

export async function requireMember(
  transaction: Transaction,
  leagueId: string,
  userId: string,
): Promise<Member & { teamName: string }> {
  const member = await readMember(transaction, leagueId, userId);
  // A former member has no team name.
  if (member?.teamName) return { ...member, teamName: member.teamName };
  throw createRequestError(
    'failed-precondition',
    'league-not-member',
    `userId=${userId} is not a member of leagueId=${leagueId}`,
  );
}

export function requireVacancy(league: League): void {
  if (league.memberIds.length < MAX_MEMBER_COUNT) return;
  throw createRequestError(
    'failed-precondition',
    'league-full',
    `leagueId=${league.id} has ${MAX_MEMBER_COUNT} members`,
  );
}

/** Team names are unique within a league, but not in the world ranking. */
export async function requireUnusedTeamName(
  transaction: Transaction,
  leagueId: string,
  { userId, teamName }: { userId: string; teamName: string },
): Promise<void> {
  if (leagueId === WORLD_LEAGUE_ID) return;
  const members = await readMembers(transaction, leagueId);
  const isTaken = members.some(
    (member) =>
      member.userId !== userId &&
      member.teamName !== null &&
      normalizeSearchText(member.teamName) === normalizeSearchText(teamName),
  );
  if (!isTaken) return;
  throw createRequestError(
    'already-exists',
    'league-team-name-taken',
    `teamName is in use in leagueId=${leagueId}`,
  );
}

export async function requireFixture(transaction: Transaction, key: FixtureKey): Promise<Fixture> {
  const fixture = await readFixture(transaction, key);
  if (fixture) return fixture;
  throw createRequestError(
    'not-found',
    'fixture-not-found',
    `fixtureId=${key.fixtureId} does not exist in leagueId=${key.leagueId}`,
  );
}

export function requireSide(fixture: Fixture, userId: string): Side {
  const side = findSide(fixture, userId);
  if (side) return side;
  throw createRequestError(
    'permission-denied',
    'fixture-not-player',
    `userId=${userId} does not play in fixtureId=${fixture.id}`,
  );
}

export function requireStatus(
  fixture: Fixture,
  allowedStatuses: readonly Fixture['status'][],
): void {
  if (allowedStatuses.includes(fixture.status)) return;
  throw createRequestError(
    'failed-precondition',
    'fixture-has-result',
    `fixtureId=${fixture.id} has status=${fixture.status}`,
  );
}

/** The organiser manages a league's fixtures; in the world ranking, the two players do. */
export async function requireFixtureManager(
  transaction: Transaction,
  fixture: Fixture,
  userId: string,
): Promise<void> {
  if (fixture.leagueId === WORLD_LEAGUE_ID) requireSide(fixture, userId);
  else await requireOwnedLeague(transaction, fixture.leagueId, userId);
}
