import '../../../dev/emulatorEnvironment';
import { randomUUID } from 'node:crypto';
import { firestore } from '../../../functions/src/firebase';
import { createInvite } from '../../../functions/src/sharing/invites';
import { matchDocumentSchema, type MatchDocument } from '../../../models/matches';
import { buildMatchDocument } from '../../../models/matches/testing';
import { createLogWithSets } from '../../../models/scoring/testing';
import type { InviteRole } from '../../../models/sharing/invites';

export const FINISHED_LOG = createLogWithSets([
  [25, 20],
  [25, 18],
]);

export async function writeMatch(
  ownerId: string,
  overrides: Partial<MatchDocument> = {},
): Promise<MatchDocument> {
  const match = buildMatchDocument({
    id: randomUUID(),
    ownerId,
    startedAt: Date.now(),
    ...overrides,
  });
  await firestore.doc(`matches/${match.id}`).set(match);
  return match;
}

export async function readStoredMatch(matchId: string): Promise<MatchDocument> {
  return matchDocumentSchema.parse((await firestore.doc(`matches/${matchId}`).get()).data());
}

/** Writes an invite as the server would, and returns its token. */
export function writeInvite(match: MatchDocument, role: InviteRole): Promise<string> {
  return firestore.runTransaction(async (transaction) => createInvite(transaction, match, role));
}
