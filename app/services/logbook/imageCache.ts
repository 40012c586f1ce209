import { Directory, Paths } from 'expo-file-system';

// Written by expo-camera and expo-image-picker. These originals still carry their metadata.
const ORIGINAL_DIRECTORY_NAMES = ['Camera', 'ImagePicker'];

export function getSharingDirectory(): Directory {
  return new Directory(Paths.cache, 'sharedImages');
}

export function clearImageCache(): void {
  const originalDirectories = ORIGINAL_DIRECTORY_NAMES.map(
    (name) => new Directory(Paths.cache, name),
  );
  for (const directory of [...originalDirectories, getSharingDirectory()]) {
    if (directory.exists) directory.delete();
  }
}
