import { z } from 'zod';

import { idSchema } from '../text';

export const MAX_PHOTO_COUNT = 10;

/** Document ids of a match's photos. The rules accept no other, which enforces MAX_PHOTO_COUNT. */
export const PHOTO_SLOTS = Array.from({ length: MAX_PHOTO_COUNT }, (_, index) => String(index));

// Lengths in base64 characters. A Firestore document holds at most 1,048,576 bytes.
export const MAX_IMAGE_LENGTH = 900_000;
export const MAX_THUMBNAIL_LENGTH = 60_000;

export const photoSchema = z.object({
  id: idSchema,
  matchId: idSchema,
  storageKey: z.string(),
  width: z.number().int().positive(),
  height: z.number().int().positive(),
  createdAt: z.number().int(),
});
export type Photo = z.infer<typeof photoSchema>;

/** `matches/{matchId}/photos/{slot}`: all that a photo grid downloads. */
export const photoDocumentSchema = photoSchema.extend({
  ownerId: idSchema,
  thumbnail: z.string().max(MAX_THUMBNAIL_LENGTH),
});
export type PhotoDocument = z.infer<typeof photoDocumentSchema>;

/** `matches/{matchId}/photoImages/{slot}`: the full image, downloaded when the viewer opens it. */
export const photoImageDocumentSchema = z.object({
  id: idSchema,
  image: z.string().max(MAX_IMAGE_LENGTH),
});

export interface PhotoReference {
  matchId: string;
  id: string;
}

export function buildStorageKey({ matchId, id }: PhotoReference): string {
  return `${matchId}/${id}`;
}

export function parseStorageKey(storageKey: string): PhotoReference {
  const [matchId, id] = z.tuple([idSchema, idSchema]).parse(storageKey.split('/'));
  return { matchId, id };
}

export function buildJpegDataUri(base64: string): string {
  return `data:image/jpeg;base64,${base64}`;
}
