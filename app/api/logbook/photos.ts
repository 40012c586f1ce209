import {
  collection,
  collectionGroup,
  doc,
  getDocsFromServer,
  query,
  type Query,
  runTransaction,
  type Transaction,
  where,
} from 'firebase/firestore';

import {
  MAX_PHOTO_COUNT,
  PHOTO_SLOTS,
  type PhotoDocument,
  photoDocumentSchema,
  photoImageDocumentSchema,
  type PhotoReference,
} from '../../../models/logbook/photos';
import { ApiError } from '../apiError';
import type { Backend } from '../backend';

// Writes are transactions because those fail while offline. A plain write would stay pending in
// memory, where the upload queue could neither observe nor cancel it.

function getPhotos({ firestore }: Backend, matchId: string) {
  return collection(firestore, 'matches', matchId, 'photos');
}

function getImages({ firestore }: Backend, matchId: string) {
  return collection(firestore, 'matches', matchId, 'photoImages');
}

function readSlots(backend: Backend, transaction: Transaction, matchId: string) {
  const photos = getPhotos(backend, matchId);
  return Promise.all(PHOTO_SLOTS.map((slot) => transaction.get(doc(photos, slot))));
}

async function fetchPhotoDocuments(photosQuery: Query): Promise<PhotoDocument[]> {
  const { docs } = await getDocsFromServer(photosQuery);
  return docs.map((snapshot) => photoDocumentSchema.parse(snapshot.data()));
}

export function fetchMatchPhotos(backend: Backend, matchId: string): Promise<PhotoDocument[]> {
  return fetchPhotoDocuments(getPhotos(backend, matchId));
}

export function fetchOwnPhotos(backend: Backend, ownerId: string): Promise<PhotoDocument[]> {
  return fetchPhotoDocuments(
    query(collectionGroup(backend.firestore, 'photos'), where('ownerId', '==', ownerId)),
  );
}

/** Returns the full image as base64. */
export async function fetchPhotoImage(
  backend: Backend,
  { matchId, id }: PhotoReference,
): Promise<string> {
  const { docs } = await getDocsFromServer(
    query(getImages(backend, matchId), where('id', '==', id)),
  );
  const [snapshot] = docs;
  if (!snapshot) {
    throw new ApiError(
      'photo-missing',
      `fetchPhotoImage: matchId=${matchId} has no photo id=${id}`,
    );
  }
  return photoImageDocumentSchema.parse(snapshot.data()).image;
}

/** Writes the photo to the first free slot. A repeated call with the same `photo.id` is a no-op. */
export function createPhoto(backend: Backend, photo: PhotoDocument, image: string): Promise<void> {
  return runTransaction(backend.firestore, async (transaction) => {
    const slots = await readSlots(backend, transaction, photo.matchId);
    if (slots.some((slot) => slot.get('id') === photo.id)) return;

    const freeSlot = slots.find((slot) => !slot.exists());
    if (!freeSlot) {
      const message = `createPhoto: matchId=${photo.matchId} has ${MAX_PHOTO_COUNT} photos`;
      throw new ApiError('photo-limit', message);
    }
    transaction.set(freeSlot.ref, photo);
    transaction.set(doc(getImages(backend, photo.matchId), freeSlot.id), { id: photo.id, image });
  });
}

/** Frees the photo's slot. A photo that the server does not hold is a no-op. */
export function deletePhoto(backend: Backend, { matchId, id }: PhotoReference): Promise<void> {
  return runTransaction(backend.firestore, async (transaction) => {
    const slots = await readSlots(backend, transaction, matchId);
    const photoSlot = slots.find((slot) => slot.get('id') === id);
    if (!photoSlot) return;
    transaction.delete(photoSlot.ref);
    transaction.delete(doc(getImages(backend, matchId), photoSlot.id));
  });
}
