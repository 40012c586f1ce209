import { File } from 'expo-file-system';
import type { RefObject } from 'react';
import { Linking, PixelRatio, Platform, type View } from 'react-native';
import Share, { Social } from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

import { getSharingDirectory } from './imageCache';

export interface PixelSize {
  width: number;
  height: number;
}

export interface ImageSharing {
  /** Renders the view to a temporary PNG file of `size` pixels and returns its URI. */
  captureView(view: RefObject<View | null>, size: PixelSize): Promise<string>;
  /** Opens the system's share sheet. Dismissing it is not an error. */
  shareImage(uri: string, mimeType: string): Promise<void>;
  canPostStory(): Promise<boolean>;
  /** Opens Instagram's story editor. Requires `canPostStory`. */
  postStory(uri: string): Promise<void>;
}

// react-native-share reports success on iOS even where Instagram is missing.
async function isInstagramInstalled(): Promise<boolean> {
  if (Platform.OS === 'ios') return Linking.canOpenURL('instagram-stories://share');
  return (await Share.isPackageInstalled('com.instagram.android')).isInstalled;
}

/**
 * Returns a URI that another app can read. On Android, react-native-share's FileProvider serves
 * the internal cache, but neither the photos' directory nor the external cache that a capture may
 * use. The library writes a data URI to that cache itself.
 */
async function createShareableUri(uri: string): Promise<string> {
  if (!uri.startsWith('file://')) return uri;
  const source = new File(uri);
  const directory = getSharingDirectory();
  directory.create({ idempotent: true });
  const copy = new File(directory, `Rallyline${source.extension}`);
  await source.copy(copy, { overwrite: true });
  return copy.uri;
}

export function createImageSharing(facebookAppId: string | null): ImageSharing {
  return {
    async captureView(view, { width, height }) {
      // react-native-view-shot takes points on iOS and pixels on Android.
      const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      const path = await captureRef(view, { width: width / scale, height: height / scale });
      return path.startsWith('file://') ? path : `file://${path}`;
    },
    async shareImage(uri, mimeType) {
      const url = await createShareableUri(uri);
      await Share.open({ url, type: mimeType, failOnCancel: false, useInternalStorage: true });
    },
    canPostStory: async () => facebookAppId !== null && isInstagramInstalled(),
    async postStory(uri) {
      if (facebookAppId === null) throw new Error('postStory: facebookAppId is not configured');
      await Share.shareSingle({
        social: Social.InstagramStories,
        appId: facebookAppId,
        backgroundImage: await createShareableUri(uri),
      });
    },
  };
}
