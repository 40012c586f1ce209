import { decideTakeOver, SyncRefusalError, takeOverCallable } from '../../../models/sync';
import { createCallable } from '../callable';
import { firestore } from '../firebase';
import { createResponse, rethrowRefusal } from './decisions';
import { getMatchReference, readMatch } from './matchDocuments';

export const takeOver = createCallable(takeOverCallable, (request, userId) =>
  firestore
    .runTransaction(async (transaction) => {
      const match = await readMatch(request.matchId, transaction);
      if (!match)
        throw new SyncRefusalError(
          'not-participant',
          `userId=${userId} has not joined matchId=${request.matchId}`,
        );
      const decision = decideTakeOver(match, userId, request);
      if (decision.score.version !== match.version) {
        transaction.update(getMatchReference(match.id), {
          ...decision.score,
          updatedAt: Date.now(),
        });
      }
      return decision;
    })
    .then(createResponse, rethrowRefusal),
);
