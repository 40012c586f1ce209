import {
  collection,
  doc,
  onSnapshot,
  query,
  where,
  type DocumentSnapshot,
  type Query,
  type Unsubscribe,
} from 'firebase/firestore';
import type { z } from 'zod';
import {
  matchDocumentSchema,
  matchNotesDocumentSchema,
  rallyDocumentSchema,
  tombstoneSchema,
  type MatchDocument,
  type MatchNotesDocument,
  type Tombstone,
} from '../../../models/matches';
import { getErrorReason } from '../apiError';
import type { Backend } from '../backend';

export interface QueryUpdate<Data> {
  /** The documents that the server has added or modified since the previous update. */
  changes: { id: string; data: Data }[];
  /** The ids among the changes that do not fit the schema, such as those of a newer app version. */
  unreadableIds: string[];
  /** Returns the id of every document that the query matches. */
  getIds(): string[];
  /** False while the client is disconnected or still catching up. */
  isCurrent: boolean;
}

export interface Observer<Value> {
  onNext(value: Value): void;
  /** The listener has ended. */
  onError(reason: string): void;
}

function listenToQuery<Data>(
  source: Query,
  schema: z.ZodType<Data>,
  observer: Observer<QueryUpdate<Data>>,
): Unsubscribe {
  return onSnapshot(
    source,
    { includeMetadataChanges: true },
    {
      next(snapshot) {
        // A document with an unacknowledged write is reported once the server has answered. Until
        // then it may lack the fields that the write leaves out, and carry a wrong `updatedAt`.
        const results = snapshot
          .docChanges({ includeMetadataChanges: true })
          .filter((change) => change.type !== 'removed' && !change.doc.metadata.hasPendingWrites)
          .map((change) => ({ id: change.doc.id, data: schema.safeParse(change.doc.data()).data }));
        observer.onNext({
          changes: results.flatMap(({ id, data }) => (data ? [{ id, data }] : [])),
          unreadableIds: results.filter(({ data }) => !data).map(({ id }) => id),
          getIds: () => snapshot.docs.map(({ id }) => id),
          isCurrent: !snapshot.metadata.fromCache,
        });
      },
      error: (error) => observer.onError(getErrorReason(error)),
    },
  );
}

export function listenToOwnMatches(
  { firestore }: Backend,
  userId: string,
  updatedAfter: number,
  observer: Observer<QueryUpdate<MatchDocument>>,
): Unsubscribe {
  const source = query(
    collection(firestore, 'matches'),
    where('ownerId', '==', userId),
    where('updatedAt', '>', updatedAfter),
  );
  return listenToQuery(source, matchDocumentSchema, observer);
}

export function listenToJoinedMatches(
  { firestore }: Backend,
  userId: string,
  observer: Observer<QueryUpdate<MatchDocument>>,
): Unsubscribe {
  const source = query(
    collection(firestore, 'matches'),
    where('participantIds', 'array-contains', userId),
  );
  return listenToQuery(source, matchDocumentSchema, observer);
}

export function listenToNotes(
  { firestore }: Backend,
  userId: string,
  updatedAfter: number,
  observer: Observer<QueryUpdate<MatchNotesDocument>>,
): Unsubscribe {
  const source = query(
    collection(firestore, 'profiles', userId, 'matchNotes'),
    where('updatedAt', '>', updatedAfter),
  );
  return listenToQuery(source, matchNotesDocumentSchema, observer);
}

export function listenToTombstones(
  { firestore }: Backend,
  userId: string,
  updatedAfter: number,
  observer: Observer<QueryUpdate<Tombstone>>,
): Unsubscribe {
  const source = query(
    collection(firestore, 'matchTombstones'),
    where('ownerId', '==', userId),
    where('updatedAt', '>', updatedAfter),
  );
  return listenToQuery(source, tombstoneSchema, observer);
}

/** Reports the reason `forbidden` for a match that is deleted or closed to the user. */
export function listenToMatch(
  { firestore }: Backend,
  matchId: string,
  observer: Observer<MatchDocument>,
): Unsubscribe {
  function handleSnapshot(snapshot: DocumentSnapshot) {
    if (!snapshot.exists()) {
      if (!snapshot.metadata.fromCache) observer.onError('forbidden');
      return;
    }
    const { data } = matchDocumentSchema.safeParse(snapshot.data());
    if (data) observer.onNext(data);
    else observer.onError('unreadable');
  }
  return onSnapshot(doc(firestore, 'matches', matchId), handleSnapshot, (error) =>
    observer.onError(getErrorReason(error)),
  );
}

/** Reports the time of each uploaded rally by its seq. */
export function listenToRallyTimes(
  { firestore }: Backend,
  matchId: string,
  observer: Observer<Map<number, number>>,
): Unsubscribe {
  return onSnapshot(collection(firestore, 'matches', matchId, 'rallies'), {
    next(snapshot) {
      const rallies = snapshot.docs.flatMap(
        (rally) => rallyDocumentSchema.safeParse(rally.data()).data ?? [],
      );
      observer.onNext(new Map(rallies.map(({ seq, createdAt }) => [seq, createdAt])));
    },
    error: (error) => observer.onError(getErrorReason(error)),
  });
}
