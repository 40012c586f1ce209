import type { ExpoConfig } from 'expo/config';

// Metro needs only the app's identity. Native projects are generated from the root config.
const config: ExpoConfig = {
  name: 'Rallyline',
  slug: 'rallyline',
  scheme: 'rallyline',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
};

export default config;
