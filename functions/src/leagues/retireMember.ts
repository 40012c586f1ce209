import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import {
  countResults,
  getFixtureKey,
  isReported,
  WORLD_LEAGUE_ID,
  type Fixture,
  type League,
  type Member,
} from '../../../models/leagues';
import {
  getFixtureReference,
  getMemberReference,
  leagues,
  readMembers,
  readPlayerFixtures,
  retainedRatings,
  writeFixture,
} from './documents';
import { deleteConfirmationRequest } from './reports';
import { deleteRequest, leagueRequests, readRequests } from './requests';

function anonymizeFixture(fixture: Fixture, userId: string, formerId: string): Fixture {
  const side =
    fixture.homeId === userId
      ? { homeId: formerId, homeName: null }
      : { awayId: formerId, awayName: null };
  return { ...fixture, ...side, playerIds: fixture.playerIds.filter((id) => id !== userId) };
}

/**
 * Deletes the member with their requests and open fixtures, and moves their confirmed fixtures to
 * the returned random id.
 */
async function removeMemberDocuments(
  transaction: Transaction,
  leagueId: string,
  userId: string,
): Promise<string> {
  const fixtures = await readPlayerFixtures(transaction, leagueId, userId);
  const requests = await readRequests(
    transaction,
    leagueRequests.where('userIds', 'array-contains', userId),
  );
  const formerId = randomUUID();

  transaction.delete(getMemberReference(leagueId, userId));
  for (const fixture of fixtures) {
    if (isReported(fixture)) deleteConfirmationRequest(transaction, fixture);
    if (fixture.status === 'confirmed')
      writeFixture(transaction, anonymizeFixture(fixture, userId, formerId));
    else transaction.delete(getFixtureReference(getFixtureKey(fixture)));
  }
  for (const request of requests) {
    if (request.leagueId === leagueId) deleteRequest(transaction, request);
  }
  return formerId;
}

/** Removes a member who is not the organiser. Their confirmed results stay, without id or name. */
export async function retireLeagueMember(
  transaction: Transaction,
  league: League,
  member: Member,
): Promise<void> {
  const members = await readMembers(transaction, league.id);
  const formerId = await removeMemberDocuments(transaction, league.id, member.userId);

  const plan = league.pendingRoundRobin;
  transaction.update(leagues.doc(league.id), {
    memberIds: league.memberIds.filter((id) => id !== member.userId),
    pendingRoundRobin: plan && {
      ...plan,
      teamIds: plan.teamIds.map((id) => (id === member.userId ? formerId : id)),
    },
  });
  if (countResults(member.record) === 0) return;

  const formerMember: Member = { ...member, userId: formerId, role: 'former', teamName: null };
  transaction.create(getMemberReference(league.id, formerId), formerMember);
  for (const opponent of members) {
    const { [member.userId]: winCount, ...otherWinCounts } = opponent.winCountsByOpponent;
    if (winCount === undefined) continue;
    transaction.update(getMemberReference(league.id, opponent.userId), {
      winCountsByOpponent: { ...otherWinCounts, [formerId]: winCount },
    });
  }
}

export async function retireWorldMember(
  transaction: Transaction,
  { userId, rating, record }: Member,
): Promise<void> {
  await removeMemberDocuments(transaction, WORLD_LEAGUE_ID, userId);
  transaction.set(retainedRatings.doc(userId), { rating, record });
}
