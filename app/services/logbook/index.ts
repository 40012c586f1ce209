import type { CoreServices } from '../core';
import { encodePhoto } from './encodePhoto';
import { clearImageCache } from './imageCache';
import { createImageSharing, type ImageSharing } from './imageSharing';
import { createMediaStore, type EncodedPhoto, type MediaStore } from './mediaStore';
import { type PhotoCamera, photoCamera } from './photoCamera';
import { photoFiles } from './photoFiles';
import { type PhotoLibrary, photoLibrary } from './photoLibrary';

export interface LogbookServices {
  mediaStore: MediaStore;
  photoCamera: PhotoCamera;
  photoLibrary: PhotoLibrary;
  imageSharing: ImageSharing;
  /** Resizes the image at `uri` and removes its metadata. */
  encodePhoto(uri: string): Promise<EncodedPhoto>;
  /** Deletes the originals that the camera and the picker wrote, and the copies made for sharing. */
  clearImageCache(): void;
}

export function createLogbookServices({ backend, environment }: CoreServices): LogbookServices {
  return {
    mediaStore: createMediaStore(backend, photoFiles),
    photoCamera,
    photoLibrary,
    imageSharing: createImageSharing(environment.facebookAppId),
    encodePhoto,
    clearImageCache,
  };
}
