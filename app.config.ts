import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Rallyline',
  slug: 'rallyline',
  version: '1.0.0',
  scheme: 'rallyline',
  userInterfaceStyle: 'automatic',
  orientation: 'default',
  plugins: [['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }]],
};

export default config;
