import { firestore } from '../../functions/src/firebase';
import { getMatchReference, readMatch } from '../../functions/src/matches/matchDocuments';
import { buildStorageKey, type PhotoDocument } from '../../models/logbook/photos';
import SAMPLE_JPEGS from '../services/logbookSamplePhotos.json';
import { SAMPLE_ACCOUNTS } from './sampleAccounts';

/** Writes the drawn sample photos to the first slots of a match. */
export async function writeSamplePhotos(
  matchId: string,
  ownerId: string,
  photoCount = SAMPLE_JPEGS.length,
): Promise<void> {
  const batch = firestore.batch();
  const match = getMatchReference(matchId);
  for (let slot = 0; slot < photoCount; slot += 1) {
    const id = `${matchId}-photo-${slot}`;
    const image = SAMPLE_JPEGS[slot % SAMPLE_JPEGS.length] ?? '';
    const storageKey = buildStorageKey({ matchId, id });
    const photo: PhotoDocument = {
      id,
      matchId,
      ownerId,
      storageKey,
      width: 640,
      height: 480,
      createdAt: slot,
      thumbnail: image,
    };
    batch.set(match.collection('photos').doc(String(slot)), photo);
    batch.set(match.collection('photoImages').doc(String(slot)), { id, image });
  }
  await batch.commit();
}

export async function seedLogbook(): Promise<void> {
  const { userId } = SAMPLE_ACCOUNTS.harbour;
  const matchId = `${userId}-1`;
  const photos = await getMatchReference(matchId).collection('photos').limit(1).get();
  if (photos.empty && (await readMatch(matchId))) await writeSamplePhotos(matchId, userId);
}
