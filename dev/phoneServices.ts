import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { createPhoneServices } from '../app/services/createPhoneServices';
import { DEV_ENVIRONMENT } from './config';
import type { DevAppProps } from './DevApp';
import { createEmulatorBackend } from './emulatorBackend';
import { createStandInServices } from './services';
import { createCoreStandIns } from './services/core';

export function createDevServices(): DevAppProps {
  // The emulators run on the computer that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.split(':')[0];
  const backend = createEmulatorBackend({
    appName: 'dev',
    host,
    persistence: getReactNativePersistence(AsyncStorage),
  });
  const phoneServices = createPhoneServices(DEV_ENVIRONMENT, backend);
  const standIns = createStandInServices(
    createCoreStandIns({
      backend,
      storage: AsyncStorage,
      languageTags: phoneServices.getLanguageTags(),
    }),
  );
  // The stores and identity providers know no development build.
  const { billing, platformSignIn } = standIns;
  return { services: { ...phoneServices, billing, platformSignIn }, standIns, hasDevTools: true };
}
