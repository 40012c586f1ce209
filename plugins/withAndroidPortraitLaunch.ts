import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Starts Android in portrait: expo-screen-orientation's `initialOrientation` covers only iOS. */
export const withAndroidPortraitLaunch: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity.$['android:screenOrientation'] = 'portrait';
    return modConfig;
  });
