import { buildJpegDataUri, type Photo, type PhotoDocument } from '../../../models/logbook/photos';
import type { PhotoState } from '../../stores/logbook/photoStore';

export interface MatchPhoto extends Photo {
  /** Null for a photo whose file is on this device. */
  thumbnailUri: string | null;
  /** `saved`: uploaded, or a guest's photo, which is never uploaded. */
  status: 'saved' | 'queued' | 'failed';
  failureReason?: string;
}

/** Returns the server's photos with the device's unsent changes applied, oldest first. */
export function mergePhotos(
  serverPhotos: readonly PhotoDocument[],
  {
    records,
    removedIds,
    failureReasons,
  }: Pick<PhotoState, 'records' | 'removedIds' | 'failureReasons'>,
): MatchPhoto[] {
  const recordIds = new Set(records.map(({ photo }) => photo.id));
  const remotePhotos = serverPhotos
    .filter(({ id }) => !recordIds.has(id) && !removedIds.has(id))
    .map((photo): MatchPhoto => ({
      ...photo,
      thumbnailUri: buildJpegDataUri(photo.thumbnail),
      status: 'saved',
    }));

  const devicePhotos = records
    .filter(({ status }) => status !== 'removing')
    .map(({ photo, ownerId, status }): MatchPhoto => {
      if (ownerId === null || status === 'uploaded')
        return { ...photo, thumbnailUri: null, status: 'saved' };
      const failureReason = failureReasons[photo.id];
      return {
        ...photo,
        thumbnailUri: null,
        status: failureReason ? 'failed' : 'queued',
        failureReason,
      };
    });

  return [...remotePhotos, ...devicePhotos].sort(
    (first, second) => first.createdAt - second.createdAt || first.id.localeCompare(second.id),
  );
}
