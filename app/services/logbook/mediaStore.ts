import {
  buildJpegDataUri,
  buildStorageKey,
  parseStorageKey,
  type Photo,
  type PhotoReference,
} from '../../../models/logbook/photos';
import type { Backend } from '../../api/backend';
import { createPhoto, deletePhoto, fetchPhotoImage } from '../../api/logbook/photos';
import type { PhotoFiles } from './photoFiles';

/** A JPEG and its thumbnail, both as base64. `width` and `height` are those of `image`. */
export interface EncodedPhoto {
  image: string;
  thumbnail: string;
  width: number;
  height: number;
}

export interface MediaStore {
  /** Saves the file on the device and returns its storage key. */
  put(file: PhotoReference & EncodedPhoto): Promise<string>;
  /** Returns a URI of the full image: the device's file if there is one, else the server's copy. */
  url(key: string): Promise<string>;
  /** Deletes the device's file. */
  remove(key: string): Promise<void>;
  /** Returns the full image as base64, from the same source as `url`. */
  read(key: string): Promise<string>;
  /** Copies the device's file to the server. Idempotent. */
  upload(photo: Photo, ownerId: string): Promise<void>;
  /** Deletes the server's copy. Idempotent. */
  removeUpload(key: string): Promise<void>;
}

function getFileNames(key: string) {
  const { matchId, id } = parseStorageKey(key);
  return { image: `${matchId}.${id}.jpg`, thumbnail: `${matchId}.${id}.thumbnail.jpg` };
}

export function createMediaStore(backend: Backend, files: PhotoFiles): MediaStore {
  const downloadImage = (key: string) => fetchPhotoImage(backend, parseStorageKey(key));

  return {
    async put(file) {
      const key = buildStorageKey(file);
      const names = getFileNames(key);
      files.write(names.thumbnail, file.thumbnail);
      files.write(names.image, file.image);
      return key;
    },
    async url(key) {
      return files.findUri(getFileNames(key).image) ?? buildJpegDataUri(await downloadImage(key));
    },
    async remove(key) {
      Object.values(getFileNames(key)).forEach((name) => files.remove(name));
    },
    read(key) {
      const name = getFileNames(key).image;
      return files.findUri(name) ? files.read(name) : downloadImage(key);
    },
    async upload(photo, ownerId) {
      const names = getFileNames(photo.storageKey);
      const thumbnail = await files.read(names.thumbnail);
      await createPhoto(backend, { ...photo, ownerId, thumbnail }, await files.read(names.image));
    },
    removeUpload: (key) => deletePhoto(backend, parseStorageKey(key)),
  };
}
