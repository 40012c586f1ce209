import type { Transaction } from 'firebase-admin/firestore';

import {
  addResult,
  computeRatingChange,
  DEFAULT_POINTS_RULE,
  getOtherSide,
  getPlayerId,
  getWinningSide,
  WORLD_LEAGUE_ID,
  type Fixture,
  type FixtureResult,
  type Member,
  type ReportedFixture,
} from '../../../models/leagues';
import { getMatchReference, readMatch } from '../matches/matchDocuments';
import { getMemberReference, writeFixture } from './documents';
import { requireLeague, requireMember } from './guards';
import { buildOpponentMatch } from './opponentMatch';
import {
  deleteConfirmationRequest,
  deriveMatchResult,
  hasSameScore,
  withdrawResult,
} from './reports';

function countWin({ winCountsByOpponent }: Member, loserId: string): Member['winCountsByOpponent'] {
  return { ...winCountsByOpponent, [loserId]: (winCountsByOpponent[loserId] ?? 0) + 1 };
}

/**
 * Marks the fixture as confirmed and adds `result` to both members. The caller has read in the same
 * transaction that the fixture is not confirmed, so a result counts once.
 */
export async function applyResult(
  transaction: Transaction,
  fixture: Fixture,
  result: FixtureResult,
): Promise<void> {
  const { leagueId, format } = fixture;
  const isWorldRanking = leagueId === WORLD_LEAGUE_ID;
  const winningSide = getWinningSide(result.sets);
  const losingSide = getOtherSide(winningSide);
  const [rules, winner, loser] = await Promise.all([
    isWorldRanking ? { ...DEFAULT_POINTS_RULE, format } : requireLeague(transaction, leagueId),
    requireMember(transaction, leagueId, getPlayerId(fixture, winningSide)),
    requireMember(transaction, leagueId, getPlayerId(fixture, losingSide)),
  ]);
  const ratingChange = isWorldRanking ? computeRatingChange(winner.rating, loser.rating) : null;

  transaction.update(getMemberReference(leagueId, winner.userId), {
    record: addResult(winner.record, rules, result.sets, winningSide),
    rating: winner.rating + (ratingChange ?? 0),
    winCountsByOpponent: isWorldRanking ? {} : countWin(winner, loser.userId),
  });
  transaction.update(getMemberReference(leagueId, loser.userId), {
    record: addResult(loser.record, rules, result.sets, losingSide),
    rating: loser.rating - (ratingChange ?? 0),
  });
  writeFixture(transaction, {
    ...fixture,
    status: 'confirmed',
    isDisputed: false,
    result,
    ratingChange,
  });
}

/**
 * Confirms a reported result. If its match has changed and handleLinkedMatchChange has not run yet,
 * it withdraws the result instead and returns false.
 */
export async function confirmReport(
  transaction: Transaction,
  fixture: ReportedFixture,
): Promise<boolean> {
  const match = fixture.matchId === null ? null : await readMatch(fixture.matchId, transaction);
  if (
    fixture.matchId !== null &&
    !hasSameScore(fixture.result, deriveMatchResult(fixture, match))
  ) {
    withdrawResult(transaction, fixture);
    return false;
  }
  const opponentMatch = match && (await buildOpponentMatch(transaction, fixture, match));

  await applyResult(transaction, fixture, fixture.result);
  deleteConfirmationRequest(transaction, fixture);
  if (opponentMatch) transaction.create(getMatchReference(opponentMatch.id), opponentMatch);
  return true;
}
