import { z } from 'zod';

import { type Photo, photoSchema } from '../../../models/logbook/photos';
import type { DeviceStorage } from '../../services/core';

const KEY_PREFIX = 'photo/';

const photoRecordSchema = z.object({
  schemaVersion: z.literal(1),
  photo: photoSchema,
  /** Null for a guest's photo. */
  ownerId: z.string().nullable(),
  /** `removing`: the file is gone, and the server has not yet confirmed the deletion. */
  status: z.enum(['queued', 'uploaded', 'removing']),
});

/** A photo that this device added or is deleting. */
export type PhotoRecord = z.infer<typeof photoRecordSchema>;

export function createPhotoRecord(
  photo: Photo,
  ownerId: string | null,
  status: PhotoRecord['status'],
): PhotoRecord {
  return { schemaVersion: 1, photo: photoSchema.parse(photo), ownerId, status };
}

function parseRecord(text: string | null): PhotoRecord | null {
  try {
    return photoRecordSchema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}

/** An unreadable record is counted and left in storage. */
export async function readPhotoRecords(storage: DeviceStorage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
  const records = entries.flatMap(([, text]) => parseRecord(text) ?? []);
  return { records, unreadableCount: keys.length - records.length };
}

export function writePhotoRecord(storage: DeviceStorage, record: PhotoRecord): Promise<void> {
  return storage.setItem(KEY_PREFIX + record.photo.id, JSON.stringify(record));
}

export function deletePhotoRecord(storage: DeviceStorage, photoId: string): Promise<void> {
  return storage.removeItem(KEY_PREFIX + photoId);
}
