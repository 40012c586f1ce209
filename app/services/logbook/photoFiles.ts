import { File, Paths } from 'expo-file-system';

/** The device's photo files, by name. Contents are base64. */
export interface PhotoFiles {
  write(name: string, content: string): void;
  read(name: string): Promise<string>;
  /** Returns a URI that an image view can load, or null if the file does not exist. */
  findUri(name: string): string | null;
  remove(name: string): void;
}

// iOS moves the app's container on update, so a path is resolved on each use and never stored.
function getFile(name: string): File {
  return new File(Paths.document, 'photos', name);
}

export const photoFiles: PhotoFiles = {
  write(name, content) {
    const file = getFile(name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content, { encoding: 'base64' });
  },
  read: (name) => getFile(name).base64(),
  findUri(name) {
    const file = getFile(name);
    return file.exists ? file.uri : null;
  },
  remove(name) {
    const file = getFile(name);
    if (file.exists) file.delete();
  },
};
