import { matchDocumentSchema, matchNotesDocumentSchema } from '../../../models/matches';
import { deleteQueryResults } from '../deleteQueryResults';
import { firestore } from '../firebase';
import { deleteMatchContents } from './deleteMatch';
import { getNotesCollection } from './matchDocuments';

const DELETION_BATCH_SIZE = 20;

/** Leaves out the ids of other users and of devices. */
const exportedMatchSchema = matchDocumentSchema.omit({
  participantIds: true,
  coScorerIds: true,
  recipientIds: true,
  controllerUserId: true,
  controllerDeviceId: true,
  lastCommandIds: true,
});

function queryOwnMatches(userId: string) {
  return firestore.collection('matches').where('ownerId', '==', userId);
}

export async function exportMatchesData(userId: string): Promise<Record<string, unknown>> {
  const [matches, notes] = await Promise.all([
    queryOwnMatches(userId).get(),
    getNotesCollection(userId).get(),
  ]);
  const notesByMatchId = new Map(
    notes.docs.map((snapshot) => [snapshot.id, matchNotesDocumentSchema.parse(snapshot.data())]),
  );
  return {
    matches: matches.docs.map((snapshot) => ({
      ...exportedMatchSchema.parse(snapshot.data()),
      notes: notesByMatchId.get(snapshot.id)?.notes ?? '',
      goals: notesByMatchId.get(snapshot.id)?.goals ?? '',
    })),
  };
}

export async function deleteMatchesData(userId: string): Promise<void> {
  const tombstones = firestore.collection('matchTombstones').where('ownerId', '==', userId);
  // A tombstone may belong to a deletion whose clean-up was interrupted.
  const results = await Promise.all([
    queryOwnMatches(userId).select().get(),
    tombstones.select().get(),
  ]);
  const matchIds = results.flatMap(({ docs }) => docs.map(({ id }) => id));
  for (let offset = 0; offset < matchIds.length; offset += DELETION_BATCH_SIZE) {
    await Promise.all(
      matchIds.slice(offset, offset + DELETION_BATCH_SIZE).map(deleteMatchContents),
    );
  }
  await Promise.all([
    deleteQueryResults(getNotesCollection(userId)),
    deleteQueryResults(tombstones),
  ]);
}
