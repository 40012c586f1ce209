import type { CoreServices } from '../../app/services/core';
import type { LogbookServices } from '../../app/services/logbook';
import type { PixelSize } from '../../app/services/logbook/imageSharing';
import { FakeViewfinder } from './logbookCamera';
import { createMediaStandIns, SAMPLE_PHOTO_URIS } from './logbookMedia';

export function createLogbookStandIns(core: CoreServices) {
  const media = createMediaStandIns(core);
  const getSettings = media.photoSettings.getState;
  const imageSharingCalls = {
    capturedSizes: [] as PixelSize[],
    sharedUris: [] as string[],
    storyUris: [] as string[],
  };

  const services = {
    photoCamera: {
      isDenied: async () => getSettings().isCameraDenied,
      requestPermission: async () => !getSettings().isCameraDenied,
      Viewfinder: FakeViewfinder,
    },
    photoLibrary: {
      isDenied: async () => getSettings().isLibraryDenied,
      pickPhotos: async (selectionLimit) => SAMPLE_PHOTO_URIS.slice(0, selectionLimit),
    },
    imageSharing: {
      captureView: async (_view, size) =>
        `file:///capture-${imageSharingCalls.capturedSizes.push(size)}.png`,
      shareImage: async (uri) => void imageSharingCalls.sharedUris.push(uri),
      canPostStory: async () => getSettings().isInstagramInstalled,
      postStory: async (uri) => void imageSharingCalls.storyUris.push(uri),
    },
  } satisfies Partial<LogbookServices>;
  return { ...media, ...services, imageSharingCalls };
}
