import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { darkColors, lightColors } from './app/config/colors';
import usageDescriptions from './assets/usageDescriptions.json';
import { LANGUAGES } from './models/language';
import { APP_SCHEME, LINK_SEGMENTS } from './models/sharing/links';
import { withAndroidPortraitLaunch } from './plugins/withAndroidPortraitLaunch';
import { withAsyncStorageSize } from './plugins/withAsyncStorageSize';
import { withoutBackgroundFetch } from './plugins/withoutBackgroundFetch';
import { withoutRemotePush } from './plugins/withoutRemotePush';

const bundleId = process.env.APP_BUNDLE_ID || 'com.rallyline.app';
const linkOrigin = process.env.EXPO_PUBLIC_LINK_ORIGIN;
const linkHost = linkOrigin ? new URL(linkOrigin).hostname : null;

function createAppLinkFilter(host: string) {
  return {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: Object.values(LINK_SEGMENTS).map((segment) => ({
      scheme: 'https',
      host,
      pathPrefix: `/${segment}/`,
    })),
  };
}

const config: ExpoConfig = {
  name: 'Rallyline',
  slug: 'rallyline',
  version: '1.0.0',
  scheme: APP_SCHEME,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  // The app starts in portrait. Only the live match unlocks rotation.
  orientation: 'default',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, { ios: usageDescriptions[language] }]),
  ),
  ios: {
    bundleIdentifier: bundleId,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    // EAS numbers only the phone app by itself, and the App Store requires the watch app to match.
    buildNumber: process.env.EAS_BUILD_IOS_BUILD_NUMBER,
    usesAppleSignIn: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...usageDescriptions.en, LSApplicationQueriesSchemes: ['instagram-stories'] },
  },
  android: {
    package: bundleId,
    // A restored backup would copy this phone's device id, which identifies the scorer, to another.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: lightColors.text,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: linkHost ? [createAppLinkFilter(linkHost)] : undefined,
  },
  plugins: [
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    ['expo-localization', { supportedLocales: [...LANGUAGES] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: lightColors.background,
        dark: { image: './assets/splash-icon.png', backgroundColor: darkColors.background },
      },
    ],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown, but App Store Connect rejects a binary that links Core Motion without it.
        motionUsagePermission: usageDescriptions.en.NSMotionUsageDescription,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: lightColors.accent }],
    'expo-apple-authentication',
    'expo-background-task',
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY }],
    [
      'expo-build-properties',
      { android: { manifestQueries: { package: ['com.instagram.android'] } } },
    ],
    [
      'expo-widgets',
      { bundleIdentifier: `${bundleId}.live-activity`, groupIdentifier: `group.${bundleId}` },
    ],
    '@bacons/apple-targets',
  ],
};

export default withoutRemotePush(
  withoutBackgroundFetch(withAndroidPortraitLaunch(withAsyncStorageSize(config))),
);
