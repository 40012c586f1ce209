import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
} from 'expo-image-picker';

export interface PhotoLibrary {
  isDenied(): Promise<boolean>;
  /** Opens the system's picker. Resolves to the chosen images' URIs, none if it was cancelled. */
  pickPhotos(selectionLimit: number): Promise<string[]>;
}

export const photoLibrary: PhotoLibrary = {
  async isDenied() {
    const { status, canAskAgain } = await getMediaLibraryPermissionsAsync();
    return status === PermissionStatus.DENIED && !canAskAgain;
  },
  async pickPhotos(selectionLimit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    });
    return assets?.map(({ uri }) => uri) ?? [];
  },
};
