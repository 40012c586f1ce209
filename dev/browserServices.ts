import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import type { DevAppProps } from './DevApp';
import { createEmulatorBackend, signInAsUser } from './emulatorBackend';
import { createStandInServices } from './services';
import { createCoreStandIns } from './services/core';

/** react-native-web ignores `thumbColor` on a switch that is on, and draws it teal. */
const PREVIEW_STYLE =
  'div:has(> input[role="switch"]) > div:nth-child(2) { background: white !important }';

export function createDevServices(): DevAppProps {
  document.head.insertAdjacentHTML('beforeend', `<style>${PREVIEW_STYLE}</style>`);

  const backend = createEmulatorBackend({ appName: 'dev', persistence: browserLocalPersistence });
  const standIns = createStandInServices(
    createCoreStandIns({ backend, storage: AsyncStorage, languageTags: navigator.languages }),
  );

  standIns.network.setConnected(navigator.onLine);
  window.addEventListener('online', () => standIns.network.setConnected(true));
  window.addEventListener('offline', () => standIns.network.setConnected(false));

  // End-to-end tests and screenshots control the stand-ins through these globals.
  Object.assign(window, {
    standIns,
    signInAsUser: (userId: string) => signInAsUser(backend, userId),
  });

  return {
    services: standIns,
    standIns,
    hasDevTools: !new URLSearchParams(location.search).has('hideDevTools'),
  };
}
