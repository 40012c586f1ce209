import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { profileSchema } from '../../../models/account';
import { createMatchDocument, getRallyChanges, type MatchDocument } from '../../../models/matches';
import { FREE_MATCH_LIMIT } from '../../../models/pass';
import {
  decideSync,
  syncMatchCallable,
  SyncRefusalError,
  type SyncDecision,
  type SyncRequest,
} from '../../../models/sync';
import { createCallable, createRequestError } from '../callable';
import { firestore } from '../firebase';
import { readFixture } from '../leagues/documents';
import { updateLinkedFixture } from '../leagues/handleLinkedMatchChange';
import { hasActivePass } from '../pass/hasActivePass';
import { createResponse, rethrowRefusal } from './decisions';
import {
  getMatchReference,
  getProfileReference,
  getTombstoneReference,
  readMatch,
} from './matchDocuments';

/** Returns the match that `request` asks to create, if the free limit or a pass admits it. */
async function admitNewMatch(
  transaction: Transaction,
  userId: string,
  { matchId, deviceId, setup }: SyncRequest,
): Promise<MatchDocument> {
  const [tombstone, profile] = await transaction.getAll(
    getTombstoneReference(matchId),
    getProfileReference(userId),
  );
  if (tombstone?.exists)
    throw createRequestError('not-found', 'match-deleted', `matchId=${matchId} has been deleted`);
  if (!setup)
    throw new SyncRefusalError(
      'not-participant',
      `userId=${userId} has not joined matchId=${matchId}`,
    );
  if (!profile?.exists)
    throw createRequestError('unauthenticated', 'signed-out', `userId=${userId} has no profile`);

  const { matchesStarted } = profileSchema.parse(profile.data());
  if (matchesStarted >= FREE_MATCH_LIMIT && !(await hasActivePass(userId, transaction))) {
    throw new SyncRefusalError(
      'free-limit',
      `userId=${userId} has matchesStarted=${matchesStarted} and no active pass`,
    );
  }
  return createMatchDocument(matchId, { userId, deviceId }, setup, Date.now());
}

function writeRallies(
  transaction: Transaction,
  match: MatchDocument,
  { appliedCommands }: SyncDecision,
): void {
  const rallies = getMatchReference(match.id).collection('rallies');
  const { writes, deletedSeqs } = getRallyChanges(match.id, match.log, appliedCommands);
  for (const rally of writes)
    transaction.set(rallies.doc(String(rally.seq)), rally, { merge: true });
  for (const seq of deletedSeqs) transaction.delete(rallies.doc(String(seq)));
}

/**
 * For a match that exists, this reads one document and writes the match and its changed rallies.
 * A linked fixture changes in the same transaction: once a snapshot has emptied the phone's outbox,
 * no request would repeat a later step that failed.
 */
export async function writeScore(
  transaction: Transaction,
  userId: string,
  request: SyncRequest,
): Promise<SyncDecision> {
  const storedMatch = await readMatch(request.matchId, transaction);
  const match = storedMatch ?? (await admitNewMatch(transaction, userId, request));
  const decision = decideSync(match, userId, request);
  const { score } = decision;
  if (storedMatch && score.version === match.version) return decision;

  const affectsFixture = !storedMatch || match.status === 'finished' || score.status === 'finished';
  const link = affectsFixture ? match.leagueFixture : null;
  const fixture = link && (await readFixture(transaction, link));

  const changedFields = { ...score, firstServer: score.log.firstServer, updatedAt: Date.now() };
  const updatedMatch = { ...match, ...changedFields };
  if (storedMatch) {
    transaction.update(getMatchReference(match.id), changedFields);
  } else {
    transaction.create(getMatchReference(match.id), updatedMatch);
    transaction.update(getProfileReference(userId), { matchesStarted: FieldValue.increment(1) });
  }
  writeRallies(transaction, match, decision);
  if (link)
    updateLinkedFixture(transaction, {
      matchId: match.id,
      link,
      fixture,
      storedMatch: updatedMatch,
    });
  return decision;
}

export const syncMatch = createCallable(
  syncMatchCallable,
  (request, userId) =>
    firestore
      .runTransaction((transaction) => writeScore(transaction, userId, request))
      .then(createResponse, rethrowRefusal),
  // A cold start would use up most of the two seconds in which a point must reach a viewer.
  { minInstances: 1 },
);
