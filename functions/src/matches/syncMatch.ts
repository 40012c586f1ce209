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
import { handleLinkedMatchChange } from '../leagues/handleLinkedMatchChange';
import { hasActivePass } from '../pass/hasActivePass';
import { createResponse, rethrowRefusal } from './decisions';
import {
  getMatchReference,
  getProfileReference,
  getTombstoneReference,
  readMatch,
} from './matchDocuments';

/** Returns the match that `request` asks to create, after counting it against the free limit. */
async function admitNewMatch(
  transaction: Transaction,
  userId: string,
  { matchId, deviceId, setup }: SyncRequest,
): Promise<MatchDocument> {
  const profileReference = getProfileReference(userId);
  const [tombstone, profile] = await transaction.getAll(
    getTombstoneReference(matchId),
    profileReference,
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
  transaction.update(profileReference, { matchesStarted: FieldValue.increment(1) });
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

/** For a match that exists, this reads one document and writes the match and its changed rallies. */
export async function writeScore(transaction: Transaction, userId: string, request: SyncRequest) {
  const storedMatch = await readMatch(request.matchId, transaction);
  const match = storedMatch ?? (await admitNewMatch(transaction, userId, request));
  const decision = decideSync(match, userId, request);
  const { score } = decision;
  const changedFields = { ...score, firstServer: score.log.firstServer, updatedAt: Date.now() };
  if (!storedMatch) transaction.create(getMatchReference(match.id), { ...match, ...changedFields });
  else if (score.version !== match.version)
    transaction.update(getMatchReference(match.id), changedFields);
  writeRallies(transaction, match, decision);
  return { match, decision };
}

export const syncMatch = createCallable(
  syncMatchCallable,
  async (request, userId) => {
    const { match, decision } = await firestore
      .runTransaction((transaction) => writeScore(transaction, userId, request))
      .catch(rethrowRefusal);

    // A resent request repeats this step, which is idempotent, in case it failed the first time.
    const affectsFixture =
      request.setup !== undefined ||
      match.status === 'finished' ||
      decision.score.status === 'finished';
    if (match.leagueFixture && match.origin === 'scored' && affectsFixture) {
      await handleLinkedMatchChange(match.id, match.leagueFixture);
    }
    return createResponse(decision);
  },
  // A cold start would use up most of the two seconds in which a point must reach a viewer.
  { minInstances: 1 },
);
