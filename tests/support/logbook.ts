import '../../dev/emulatorEnvironment';

import { randomUUID } from 'node:crypto';

import { getMatchReference } from '../../functions/src/matches/matchDocuments';
import type { MatchDocument } from '../../models/matches';
import { buildMatchDocument } from '../../models/matches/testing';
import { WON_LOG } from '../../models/stats/testing';

const DAY_MS = 24 * 60 * 60 * 1000;

export function getTimeDaysAgo(dayCount: number): number {
  return Date.now() - dayCount * DAY_MS;
}

/** Writes a match to the emulator, by default a win over Old Town that has just started. */
export async function writeMatch(
  ownerId: string,
  overrides: Partial<MatchDocument> = {},
): Promise<string> {
  const { opponent = 'Old Town' } = overrides;
  const match = buildMatchDocument({
    id: randomUUID(),
    ownerId,
    opponent,
    teamBName: opponent,
    log: WON_LOG,
    startedAt: Date.now(),
    ...overrides,
  });
  await getMatchReference(match.id).set(match);
  return match.id;
}

export async function countMatchDocuments(
  matchId: string,
  collectionName: string,
): Promise<number> {
  return (await getMatchReference(matchId).collection(collectionName).select().get()).size;
}
