import type { Transaction } from 'firebase-admin/firestore';

import {
  isSameFixture,
  linkMatchToFixtureCallable,
  type FixtureKey,
} from '../../../models/leagues';
import type { MatchDocument } from '../../../models/matches';
import { createCallable, createRequestError } from '../callable';
import { firestore } from '../firebase';
import { getMatchReference, readMatch } from '../matches/matchDocuments';
import { readFixture } from './documents';
import { requireFixture, requireSide, requireStatus } from './guards';
import { deriveMatchResult, reportResult } from './reports';

/** One match decides at most one fixture. */
async function requireUnusedMatch(
  transaction: Transaction,
  match: MatchDocument,
  key: FixtureKey,
): Promise<void> {
  if (!match.leagueFixture || isSameFixture(match.leagueFixture, key)) return;
  const linkedFixture = await readFixture(transaction, match.leagueFixture);
  if (!linkedFixture || linkedFixture.status === 'scheduled') return;
  throw createRequestError(
    'failed-precondition',
    'fixture-match-in-use',
    `matchId=${match.id} belongs to fixtureId=${linkedFixture.id}`,
  );
}

export const linkMatchToFixture = createCallable(
  linkMatchToFixtureCallable,
  async ({ matchId, ...key }, userId) => {
    await firestore.runTransaction(async (transaction) => {
      const fixture = await requireFixture(transaction, key);
      requireSide(fixture, userId);
      const match = await readMatch(matchId, transaction);
      if (match?.ownerId !== userId || match.origin !== 'scored') {
        throw createRequestError(
          'not-found',
          'fixture-match-not-found',
          `matchId=${matchId} is not a match that userId=${userId} scored`,
        );
      }
      if (fixture.matchId === matchId) return;
      requireStatus(fixture, ['scheduled']);
      await requireUnusedMatch(transaction, match, key);
      const result = deriveMatchResult(fixture, match);
      if (!result) {
        throw createRequestError(
          'failed-precondition',
          'fixture-match-unsuitable',
          `matchId=${matchId} must be finished and have format=${fixture.format}`,
        );
      }

      transaction.update(getMatchReference(matchId), { leagueFixture: key, updatedAt: Date.now() });
      reportResult(transaction, fixture, result, matchId);
    });
    return null;
  },
);
