import { createStore } from 'zustand';

import { MAX_PHOTO_COUNT, type Photo, type PhotoDocument } from '../../../models/logbook/photos';
import { ApiError } from '../../api/apiError';
import { fetchMatchPhotos } from '../../api/logbook/photos';
import type { Services } from '../../services';
import {
  createPhotoRecord,
  deletePhotoRecord,
  type PhotoRecord,
  readPhotoRecords,
  writePhotoRecord,
} from './photoRecords';

export type PhotoServices = Pick<
  Services,
  'backend' | 'createId' | 'encodePhoto' | 'mediaStore' | 'storage'
>;

export interface PhotoState {
  records: readonly PhotoRecord[];
  /** Photos deleted since launch. A list that was fetched earlier may still hold them. */
  removedIds: ReadonlySet<string>;
  /** The reason for each photo's last failed upload or deletion, by photo id. */
  failureReasons: Readonly<Record<string, string | undefined>>;
  /** True if a stored record could not be read or cleaned up. */
  hasStorageFault: boolean;

  addPhoto(matchId: string, ownerId: string | null, uri: string): Promise<void>;
  /** Deletes the file, and queues the deletion of the server's copy unless `ownerId` is null. */
  removePhoto(photo: Photo, ownerId: string | null): Promise<void>;
  /** Returns the server's photos, and drops the files of those that another device deleted. */
  refreshPhotos(matchId: string): Promise<PhotoDocument[]>;
  /** A no-op if the photo was deleted during its upload. */
  markUploaded(photoId: string): Promise<void>;
  adoptGuestPhotos(userId: string): Promise<void>;
  /** Deletes the selected records and their files from the device only. */
  dropRecords(isSelected: (record: PhotoRecord) => boolean): Promise<void>;
}

export function createPhotoStore({
  backend,
  createId,
  encodePhoto,
  mediaStore,
  storage,
}: PhotoServices) {
  return createStore<PhotoState>((set, get) => {
    async function loadRecords(): Promise<void> {
      const { records, unreadableCount } = await readPhotoRecords(storage);
      set({ records, hasStorageFault: unreadableCount > 0 });
    }

    // Changes run in sequence, so a deletion cannot interleave with the end of an upload.
    let lastChange: Promise<unknown> = loadRecords().catch(() => set({ hasStorageFault: true }));
    function runExclusively(change: () => Promise<void>): Promise<void> {
      const result = lastChange.then(change);
      lastChange = Promise.allSettled([result]);
      return result;
    }

    const getOtherRecords = (photoId: string) =>
      get().records.filter(({ photo }) => photo.id !== photoId);

    async function saveRecord(record: PhotoRecord): Promise<void> {
      await writePhotoRecord(storage, record);
      set({ records: [...getOtherRecords(record.photo.id), record] });
    }

    async function dropRecord({ id, storageKey }: Photo): Promise<void> {
      await mediaStore.remove(storageKey);
      await deletePhotoRecord(storage, id);
      set({ records: getOtherRecords(id) });
    }

    function assertBelowLimit(matchId: string): void {
      const photoCount = get().records.filter(
        ({ photo, status }) => photo.matchId === matchId && status !== 'removing',
      ).length;
      if (photoCount < MAX_PHOTO_COUNT) return;
      throw new ApiError('photo-limit', `addPhoto: matchId=${matchId} has ${photoCount} photos`);
    }

    return {
      records: [],
      removedIds: new Set(),
      failureReasons: {},
      hasStorageFault: false,

      async addPhoto(matchId, ownerId, uri) {
        const file = { id: createId(), matchId, ...(await encodePhoto(uri)) };
        await runExclusively(async () => {
          assertBelowLimit(matchId);
          const storageKey = await mediaStore.put(file);
          const photo = { ...file, storageKey, createdAt: Date.now() };
          try {
            await saveRecord(createPhotoRecord(photo, ownerId, 'queued'));
          } catch (error) {
            await mediaStore.remove(storageKey);
            throw error;
          }
        });
      },

      removePhoto: (photo, ownerId) =>
        runExclusively(async () => {
          if (ownerId === null) return dropRecord(photo);
          // Also for a queued photo: its upload may have succeeded without an acknowledgement.
          await saveRecord(createPhotoRecord(photo, ownerId, 'removing'));
          set({ removedIds: new Set(get().removedIds).add(photo.id) });
          await mediaStore.remove(photo.storageKey);
        }),

      async refreshPhotos(matchId) {
        // Taken before the request, whose response may lack an upload that finishes meanwhile.
        const uploadedRecords = get().records.filter(
          ({ photo, status }) => photo.matchId === matchId && status === 'uploaded',
        );
        const photos = await fetchMatchPhotos(backend, matchId);
        await get().dropRecords(
          (record) =>
            uploadedRecords.includes(record) && !photos.some(({ id }) => id === record.photo.id),
        );
        return photos;
      },

      markUploaded: (photoId) =>
        runExclusively(async () => {
          const record = get().records.find(({ photo }) => photo.id === photoId);
          if (record?.status === 'queued') await saveRecord({ ...record, status: 'uploaded' });
        }),

      adoptGuestPhotos: (userId) =>
        runExclusively(async () => {
          const guestRecords = get().records.filter(({ ownerId }) => ownerId === null);
          for (const record of guestRecords) await saveRecord({ ...record, ownerId: userId });
        }),

      dropRecords: (isSelected) =>
        runExclusively(async () => {
          for (const { photo } of get().records.filter(isSelected)) await dropRecord(photo);
        }),
    };
  });
}

export type PhotoStore = ReturnType<typeof createPhotoStore>;
