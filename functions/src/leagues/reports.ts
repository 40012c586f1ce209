import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { Transaction } from 'firebase-admin/firestore';

import {
  findSide,
  getOtherSide,
  getPlayerId,
  toResultSets,
  UNREPORTED_STATE,
  type Fixture,
  type FixtureResult,
  type PlayerResult,
  type ReportedFixture,
  type ResultSet,
} from '../../../models/leagues';
import type { MatchDocument } from '../../../models/matches';
import { getMatchReference } from '../matches/matchDocuments';
import { createNotification, deleteNotification } from '../notifications/notifications';
import { writeFixture } from './documents';

export function buildScore(
  source: FixtureResult['source'],
  sets: ResultSet[],
): Omit<FixtureResult, 'reporterSide'> {
  return { id: randomUUID(), source, sets, reportedAt: Date.now() };
}

export function getNotificationSubject({ leagueId, leagueName, id }: Fixture) {
  return { leagueId, leagueName, fixtureId: id };
}

/** Addresses a notification from the reporter to the opponent. */
function addressOpponent(fixture: Fixture, { reporterSide }: PlayerResult) {
  return {
    ...getNotificationSubject(fixture),
    userId: getPlayerId(fixture, getOtherSide(reporterSide)),
    actorId: getPlayerId(fixture, reporterSide),
  };
}

/** Returns the result that `match` gives the fixture, or null unless a player has finished it. */
export function deriveMatchResult(
  fixture: Fixture,
  match: MatchDocument | null,
): PlayerResult | null {
  if (match?.status !== 'finished' || match.format !== fixture.format) return null;
  const scorerSide = findSide(fixture, match.ownerId);
  return (
    scorerSide && {
      ...buildScore('match', toResultSets(match.sets, scorerSide)),
      reporterSide: scorerSide,
    }
  );
}

export function hasSameScore(reported: FixtureResult, other: FixtureResult | null): boolean {
  return isDeepStrictEqual(reported.sets, other?.sets);
}

/** Stores a player's result and asks the opponent to confirm it. */
export function reportResult(
  transaction: Transaction,
  fixture: Fixture,
  result: PlayerResult,
  matchId: string | null,
): void {
  writeFixture(transaction, { ...fixture, status: 'reported', isDisputed: false, result, matchId });
  const address = addressOpponent(fixture, result);
  deleteNotification(transaction, { ...address, type: 'resultWithdrawn' });
  createNotification(transaction, { ...address, type: 'resultReported' });
}

export function deleteConfirmationRequest(
  transaction: Transaction,
  fixture: ReportedFixture,
): void {
  deleteNotification(transaction, {
    ...addressOpponent(fixture, fixture.result),
    type: 'resultReported',
  });
}

/** Returns the fixture to scheduled and tells the opponent. */
export function withdrawResult(transaction: Transaction, fixture: ReportedFixture): void {
  writeFixture(transaction, { ...fixture, ...UNREPORTED_STATE });
  deleteConfirmationRequest(transaction, fixture);
  createNotification(transaction, {
    ...addressOpponent(fixture, fixture.result),
    type: 'resultWithdrawn',
  });
}

export function unlinkMatch(transaction: Transaction, match: MatchDocument): void {
  transaction.update(getMatchReference(match.id), { leagueFixture: null, updatedAt: Date.now() });
}
