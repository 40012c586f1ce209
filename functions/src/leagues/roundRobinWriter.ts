import { createHash } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import {
  buildFixture,
  createRoundRobin,
  RESULT_STATUSES,
  type League,
  type Pairing,
  type RoundRobinPlan,
} from '../../../models/leagues';
import { firestore } from '../firebase';
import { getFixturesCollection, leagues, readMembers, writeFixture } from './documents';
import { requireLeague } from './guards';

/**
 * A transaction holds 10 MiB of documents and index entries, and a fixture takes about 5 KiB, so
 * the 4,032 fixtures of 64 teams need several.
 */
const CHUNK_SIZE = 500;

type WriteStep = (transaction: Transaction, league: League) => Promise<unknown>;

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

export function queryPlayedRoundFixtures(leagueId: string) {
  return queryRoundFixtures(leagueId).where('status', 'in', RESULT_STATUSES);
}

/** Players can report while the schedule is being written, and those fixtures must not change. */
async function readPlayedIds(transaction: Transaction, leagueId: string): Promise<Set<string>> {
  const { docs } = await transaction.get(queryPlayedRoundFixtures(leagueId).select());
  return new Set(docs.map(({ id }) => id));
}

function createDeletionStep(fixtureIds: readonly string[]): WriteStep {
  return async (transaction, league) => {
    const playedIds = await readPlayedIds(transaction, league.id);
    for (const id of fixtureIds) {
      if (!playedIds.has(id)) transaction.delete(getFixturesCollection(league.id).doc(id));
    }
  };
}

function createPairingStep(pairings: readonly Pairing[]): WriteStep {
  return async (transaction, league) => {
    const playedIds = await readPlayedIds(transaction, league.id);
    const members = await readMembers(transaction, league.id);
    const teamNames = new Map(members.map(({ userId, teamName }) => [userId, teamName]));
    for (const pairing of pairings) {
      const id = getPairingId(pairing);
      // A member who has left since the plan was made has no team name.
      const homeName = teamNames.get(pairing.homeId);
      const awayName = teamNames.get(pairing.awayId);
      if (playedIds.has(id) || !homeName || !awayName) continue;
      const fixture = buildFixture({
        ...pairing,
        id,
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
  };
}

/**
 * Replaces the league's round robin with `plan`, and then clears `pendingRoundRobin`. Stops when
 * another run has finished or replaced the plan.
 */
export async function writeRoundRobin(leagueId: string, plan: RoundRobinPlan): Promise<void> {
  const pairings = createRoundRobin(plan.teamIds, plan.options);
  const pairingIds = new Set(pairings.map(getPairingId));
  const { docs } = await queryRoundFixtures(leagueId).select().get();
  const obsoleteIds = docs.map(({ id }) => id).filter((id) => !pairingIds.has(id));
  const steps: WriteStep[] = [
    ...splitIntoChunks(obsoleteIds).map(createDeletionStep),
    ...splitIntoChunks(pairings).map(createPairingStep),
    async (transaction) => transaction.update(leagues.doc(leagueId), { pendingRoundRobin: null }),
  ];

  for (const runStep of steps) {
    const isCurrentPlan = await firestore.runTransaction(async (transaction) => {
      const league = await requireLeague(transaction, leagueId);
      if (league.pendingRoundRobin?.id !== plan.id) return false;
      await runStep(transaction, league);
      return true;
    });
    if (!isCurrentPlan) return;
  }
}
