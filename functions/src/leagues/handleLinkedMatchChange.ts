import type { Transaction } from 'firebase-admin/firestore';

import {
  findSide,
  isReported,
  isSameFixture,
  type Fixture,
  type FixtureKey,
} from '../../../models/leagues';
import type { MatchDocument } from '../../../models/matches';
import { firestore } from '../firebase';
import { readMatch } from '../matches/matchDocuments';
import { readFixture } from './documents';
import {
  deriveMatchResult,
  hasSameScore,
  reportResult,
  unlinkMatch,
  withdrawResult,
} from './reports';

function canLink(fixture: Fixture, match: MatchDocument): boolean {
  return findSide(fixture, match.ownerId) !== null && match.format === fixture.format;
}

interface LinkedMatchState {
  matchId: string;
  link: FixtureKey;
  fixture: Fixture | null;
  /** The match as `transaction` leaves it, or null once it is deleted. */
  storedMatch: MatchDocument | null;
}

/** Reports or withdraws the fixture's result to agree with the match. It only writes. */
export function updateLinkedFixture(
  transaction: Transaction,
  { matchId, link, fixture, storedMatch }: LinkedMatchState,
): void {
  const isLinked = storedMatch?.leagueFixture && isSameFixture(storedMatch.leagueFixture, link);
  const match = isLinked ? storedMatch : null;
  if (match && !(fixture && canLink(fixture, match))) return unlinkMatch(transaction, match);
  if (!fixture) return;

  const result = deriveMatchResult(fixture, match);
  if (fixture.status === 'scheduled' && result)
    return reportResult(transaction, fixture, result, matchId);
  if (!isReported(fixture) || fixture.matchId !== matchId || hasSameScore(fixture.result, result))
    return;
  withdrawResult(transaction, fixture);
  if (result) reportResult(transaction, fixture, result, matchId);
}

/** Reads the match and its fixture again, so calls may repeat or arrive in any order. */
export async function handleLinkedMatchChange(matchId: string, link: FixtureKey): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const [fixture, storedMatch] = await Promise.all([
      readFixture(transaction, link),
      readMatch(matchId, transaction),
    ]);
    updateLinkedFixture(transaction, { matchId, link, fixture, storedMatch });
  });
}
