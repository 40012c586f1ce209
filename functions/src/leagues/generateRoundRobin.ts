import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { Transaction } from 'firebase-admin/firestore';

import {
  BULK_WRITE_TIMEOUT_SECONDS,
  countRoundRobin,
  generateRoundRobinCallable,
  type League,
  type RoundRobinOptions,
  type RoundRobinPlan,
} from '../../../models/leagues';
import { createCallable, createRequestError } from '../callable';
import { firestore } from '../firebase';
import { consumeRateLimit } from '../rateLimit';
import { hasDocuments, leagues } from './documents';
import { requireOwnedLeague } from './guards';
import { ROUND_ROBIN_LIMIT } from './limits';
import { queryPlayedRoundFixtures, writeRoundRobin } from './roundRobinWriter';

/** Stores a new plan. Once the round robin has a result, only its pending plan can be resumed. */
async function preparePlan(
  transaction: Transaction,
  { id: leagueId, memberIds, pendingRoundRobin }: League,
  options: RoundRobinOptions,
): Promise<RoundRobinPlan> {
  if (await hasDocuments(transaction, queryPlayedRoundFixtures(leagueId))) {
    if (pendingRoundRobin && isDeepStrictEqual(pendingRoundRobin.options, options))
      return pendingRoundRobin;
    throw createRequestError(
      'failed-precondition',
      'round-robin-started',
      `the round robin of leagueId=${leagueId} has a result`,
    );
  }
  if (memberIds.length < 2) {
    throw createRequestError(
      'failed-precondition',
      'round-robin-too-few-teams',
      `leagueId=${leagueId} has one member`,
    );
  }
  const plan = { id: randomUUID(), teamIds: memberIds, options };
  const { roundCount } = countRoundRobin(memberIds.length, options.legCount);
  transaction.update(leagues.doc(leagueId), { roundCount, pendingRoundRobin: plan });
  return plan;
}

export const generateRoundRobin = createCallable(
  generateRoundRobinCallable,
  async ({ leagueId, options }, userId) => {
    await consumeRateLimit(ROUND_ROBIN_LIMIT, userId);
    const plan = await firestore.runTransaction(async (transaction) =>
      preparePlan(transaction, await requireOwnedLeague(transaction, leagueId, userId), options),
    );
    await writeRoundRobin(leagueId, plan);
    return null;
  },
  { timeoutSeconds: BULK_WRITE_TIMEOUT_SECONDS },
);
