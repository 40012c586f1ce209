import type { Transaction } from 'firebase-admin/firestore';

import {
  buildFixture,
  MAX_EXTRA_FIXTURE_COUNT,
  saveFixtureCallable,
  type Fixture,
  type FixtureDraft,
  type FixtureKey,
} from '../../../models/leagues';
import { createCallable, createRequestError } from '../callable';
import { firestore } from '../firebase';
import { getFixturesCollection, readFixture, writeFixture } from './documents';
import { requireFixtureManager, requireMember, requireOwnedLeague, requireStatus } from './guards';

async function addFixture(
  transaction: Transaction,
  { leagueId, fixtureId }: FixtureKey,
  draft: FixtureDraft,
  userId: string,
): Promise<void> {
  const league = await requireOwnedLeague(transaction, leagueId, userId);
  const home = await requireMember(transaction, leagueId, draft.homeId);
  const away = await requireMember(transaction, leagueId, draft.awayId);
  const extraFixtures = await transaction.get(
    getFixturesCollection(leagueId).where('round', '==', null).count(),
  );
  if (extraFixtures.data().count >= MAX_EXTRA_FIXTURE_COUNT) {
    throw createRequestError(
      'failed-precondition',
      'fixture-limit',
      `leagueId=${leagueId} has ${MAX_EXTRA_FIXTURE_COUNT} extra fixtures`,
    );
  }
  const fixture = buildFixture({
    ...draft,
    id: fixtureId,
    leagueId,
    leagueName: league.name,
    format: league.format,
    homeName: home.teamName,
    awayName: away.teamName,
    round: null,
  });
  writeFixture(transaction, fixture);
}

async function rescheduleFixture(
  transaction: Transaction,
  fixture: Fixture,
  draft: FixtureDraft,
  userId: string,
): Promise<void> {
  await requireFixtureManager(transaction, fixture, userId);
  requireStatus(fixture, ['scheduled']);
  if (draft.homeId !== fixture.homeId || draft.awayId !== fixture.awayId) {
    throw createRequestError(
      'invalid-argument',
      'invalid-input',
      `homeId and awayId of fixtureId=${fixture.id} cannot change`,
    );
  }
  writeFixture(transaction, { ...fixture, ...draft });
}

export const saveFixture = createCallable(
  saveFixtureCallable,
  async ({ draft, ...key }, userId) => {
    await firestore.runTransaction(async (transaction) => {
      const fixture = await readFixture(transaction, key);
      return fixture
        ? rescheduleFixture(transaction, fixture, draft, userId)
        : addFixture(transaction, key, draft, userId);
    });
    return null;
  },
);
