import { createStore } from 'zustand';

import { ApiError } from '../../app/api/apiError';
import type { CoreServices, DeviceStorage } from '../../app/services/core';
import type { LogbookServices } from '../../app/services/logbook';
import { createMediaStore } from '../../app/services/logbook/mediaStore';
import type { PhotoFiles } from '../../app/services/logbook/photoFiles';
import { buildJpegDataUri } from '../../models/logbook/photos';
import SAMPLE_JPEGS from './logbookSamplePhotos.json';

/** Three drawn pictures of 640 by 480 pixels. */
export const SAMPLE_PHOTO_URIS = SAMPLE_JPEGS.map(buildJpegDataUri);

// Files live as long as the storage does, so they survive a simulated restart.
const filesByStorage = new WeakMap<DeviceStorage, Map<string, string>>();

function createMemoryPhotoFiles(contents: Map<string, string>): PhotoFiles {
  return {
    write: (name, content) => void contents.set(name, content),
    async read(name) {
      const content = contents.get(name);
      if (content === undefined) throw new Error(`read: no file with name=${name}`);
      return content;
    },
    findUri(name) {
      const content = contents.get(name);
      return content === undefined ? null : buildJpegDataUri(content);
    },
    remove: (name) => void contents.delete(name),
  };
}

/** The media store is the production one over in-memory files. `photoSettings` switches faults. */
export function createMediaStandIns({
  backend,
  storage,
}: Pick<CoreServices, 'backend' | 'storage'>) {
  const photoFileContents = filesByStorage.get(storage) ?? new Map<string, string>();
  filesByStorage.set(storage, photoFileContents);
  const mediaStore = createMediaStore(backend, createMemoryPhotoFiles(photoFileContents));
  const photoSettings = createStore(() => ({
    isCameraDenied: false,
    isLibraryDenied: false,
    isUploadFailing: false,
    isInstagramInstalled: true,
  }));

  const services = {
    mediaStore: {
      ...mediaStore,
      async upload(photo, ownerId) {
        if (photoSettings.getState().isUploadFailing) {
          throw new ApiError('unknown', `upload: isUploadFailing is set, photo id=${photo.id}`);
        }
        await mediaStore.upload(photo, ownerId);
      },
    },
    clearImageCache: () => undefined,
    async encodePhoto(uri) {
      const image = SAMPLE_JPEGS[SAMPLE_PHOTO_URIS.indexOf(uri)];
      if (!image) throw new Error('encodePhoto: uri is not one of SAMPLE_PHOTO_URIS');
      return { image, thumbnail: image, width: 640, height: 480 };
    },
  } satisfies Partial<LogbookServices>;
  return { ...services, photoSettings, photoFileContents };
}
