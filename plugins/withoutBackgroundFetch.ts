import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-task-manager adds the `fetch` background mode, but the app's task needs only `processing`. */
export const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
