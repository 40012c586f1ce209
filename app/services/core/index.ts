import AsyncStorage, { type AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { Backend } from '../../api/backend';
import type { Environment } from '../../config/environment';
import { dialogs, type Dialogs } from './dialogs';
import { haptics, type Haptics } from './haptics';
import { network, type Network } from './network';
import { shareSheet, type ShareSheet } from './shareSheet';
import { openSettings, openURL } from 'expo-linking';

export type DeviceStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

export interface CoreServices {
  environment: Environment;
  backend: Backend;
  storage: DeviceStorage;
  network: Network;
  dialogs: Dialogs;
  haptics: Haptics;
  shareSheet: ShareSheet;
  /** Returns a random UUID. */
  createId(): string;
  /** Returns the device's BCP 47 language tags in order of preference. */
  getLanguageTags(): string[];
  openUrl(url: string): Promise<unknown>;
  openSystemSettings(): Promise<void>;
}

export function createCoreServices(environment: Environment, backend: Backend): CoreServices {
  return {
    environment,
    backend,
    storage: AsyncStorage,
    network,
    dialogs,
    haptics,
    shareSheet,
    createId: randomUUID,
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    openUrl: openURL,
    openSystemSettings: openSettings,
  };
}
