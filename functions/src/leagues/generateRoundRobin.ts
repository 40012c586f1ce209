import { createHash } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import {
  buildFixture,
  countRoundRobin,
  createRoundRobin,
  generateRoundRobinCallable,
  RESULT_STATUSES,
  type League,
  type Pairing,
} from '../../../models/leagues';
import { createCallable, createRequestError } from '../callable';
import { firestore } from '../firebase';
import { consumeRateLimit } from '../rateLimit';
import {
  getFixturesCollection,
  hasDocuments,
  leagues,
  readMembers,
  writeFixture,
} from './documents';
import { requireOwnedLeague } from './guards';
import { ROUND_ROBIN_LIMIT } from './limits';

/** 64 teams play 4,032 fixtures, whose index entries would exceed one transaction's size limit. */
const CHUNK_SIZE = 500;

function splitIntoChunks<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / CHUNK_SIZE) }, (_, index) =>
    items.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
  );
}

/** The id follows from the pairing, so a repeated or resumed run writes the same documents. */
function getPairingId({ round, homeId, awayId }: Pairing): string {
  const teamsHash = createHash('sha256').update(`${homeId}/${awayId}`).digest('hex').slice(0, 16);
  return `${String(round).padStart(3, '0')}-${teamsHash}`;
}

function queryRoundFixtures(leagueId: string) {
  return getFixturesCollection(leagueId).where('round', '>=', 1);
}

async function requireReplaceableSchedule(
  transaction: Transaction,
  leagueId: string,
  userId: string,
): Promise<League> {
  const league = await requireOwnedLeague(transaction, leagueId, userId);
  if (
    await hasDocuments(
      transaction,
      queryRoundFixtures(leagueId).where('status', 'in', RESULT_STATUSES),
    )
  ) {
    throw createRequestError(
      'failed-precondition',
      'round-robin-started',
      `the round robin of leagueId=${leagueId} has a result`,
    );
  }
  return league;
}

async function writePairings(
  transaction: Transaction,
  league: League,
  pairings: readonly Pairing[],
): Promise<void> {
  const members = await readMembers(transaction, league.id);
  const teamNames = new Map(members.map(({ userId, teamName }) => [userId, teamName]));
  for (const pairing of pairings) {
    const homeName = teamNames.get(pairing.homeId);
    const awayName = teamNames.get(pairing.awayId);
    // A member may have left since the pairings were drawn.
    if (!homeName || !awayName) continue;
    const fixture = buildFixture({
      ...pairing,
      id: getPairingId(pairing),
      leagueId: league.id,
      leagueName: league.name,
      format: league.format,
      homeName,
      awayName,
      dueTime: null,
      venue: '',
    });
    writeFixture(transaction, fixture);
  }
}

/** Creates the league's round robin, replacing an earlier one that has no result yet. */
export const generateRoundRobin = createCallable(
  generateRoundRobinCallable,
  async ({ leagueId, options }, userId) => {
    function updateSchedule<Result>(
      update: (transaction: Transaction, league: League) => Result | Promise<Result>,
    ): Promise<Result> {
      return firestore.runTransaction(async (transaction) =>
        update(transaction, await requireReplaceableSchedule(transaction, leagueId, userId)),
      );
    }

    await consumeRateLimit(ROUND_ROBIN_LIMIT, userId);
    const pairings = await updateSchedule((transaction, { memberIds }) => {
      if (memberIds.length < 2) {
        throw createRequestError(
          'failed-precondition',
          'round-robin-too-few-teams',
          `leagueId=${leagueId} has one member`,
        );
      }
      const { roundCount } = countRoundRobin(memberIds.length, options.legCount);
      transaction.update(leagues.doc(leagueId), { roundCount });
      return createRoundRobin(memberIds, options);
    });

    const pairingIds = new Set(pairings.map(getPairingId));
    const { docs } = await queryRoundFixtures(leagueId).select().get();
    for (const chunk of splitIntoChunks(docs.filter(({ id }) => !pairingIds.has(id)))) {
      await updateSchedule((transaction) => chunk.forEach(({ ref }) => transaction.delete(ref)));
    }
    for (const chunk of splitIntoChunks(pairings)) {
      await updateSchedule((transaction, league) => writePairings(transaction, league, chunk));
    }
    return null;
  },
);
