import { buildJpegDataUri, type Photo, photoSchema } from '../../../models/logbook/photos';
import { getErrorReason } from '../../api/apiError';
import { fetchOwnPhotos } from '../../api/logbook/photos';
import type { PhotoRecord } from './photoRecords';
import type { PhotoServices } from './photoStore';

// The export is built as one string in memory. This is about 100 photos.
const MAX_EXPORTED_IMAGE_LENGTH = 50_000_000;

/** `image` is a data URI; null if it is lost, or once the export's size limit is reached. */
type ExportedPhoto = Photo & { image: string | null };

async function readImage(
  mediaStore: PhotoServices['mediaStore'],
  photo: Photo,
): Promise<string | null> {
  try {
    return buildJpegDataUri(await mediaStore.read(photo.storageKey));
  } catch (error) {
    // Neither the device nor the server has the image. That must not block the rest of the export.
    if (['photo-missing', 'forbidden'].includes(getErrorReason(error))) return null;
    throw error;
  }
}

/** Returns the photos of `userId` from the device's `records` and the server, newest first. */
export async function exportPhotos(
  { backend, mediaStore }: Pick<PhotoServices, 'backend' | 'mediaStore'>,
  records: readonly PhotoRecord[],
  userId: string | null,
): Promise<ExportedPhoto[]> {
  const serverPhotos = userId === null ? [] : await fetchOwnPhotos(backend, userId);
  const photosById = new Map(serverPhotos.map((photo) => [photo.id, photoSchema.parse(photo)]));
  for (const { photo, status } of records.filter(({ ownerId }) => ownerId === userId)) {
    if (status === 'removing') photosById.delete(photo.id);
    else photosById.set(photo.id, photo);
  }

  const photos = [...photosById.values()].sort(
    (first, second) => second.createdAt - first.createdAt,
  );
  const exportedPhotos: ExportedPhoto[] = [];
  let totalLength = 0;
  for (const photo of photos) {
    const isWithinLimit = totalLength < MAX_EXPORTED_IMAGE_LENGTH;
    const image = isWithinLimit ? await readImage(mediaStore, photo) : null;
    totalLength += image?.length ?? 0;
    exportedPhotos.push({ ...photo, image });
  }
  return exportedPhotos;
}
