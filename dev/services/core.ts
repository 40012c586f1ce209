import type { Backend } from '../../app/api/backend';
import type { CoreServices, DeviceStorage } from '../../app/services/core';
import { DEV_ENVIRONMENT } from '../config';
import { createFakeDialogs } from './fakeDialogs';
import { createFakeNetwork } from './fakeNetwork';

interface CoreStandInOptions {
  backend: Backend;
  storage: DeviceStorage;
  languageTags: readonly string[];
}

/** Creates core services that record in `calls` what a phone would have done. */
export function createCoreStandIns({ backend, storage, languageTags }: CoreStandInOptions) {
  const calls = {
    haptics: [] as string[],
    sharedTexts: [] as string[],
    openedUrls: [] as string[],
  };
  const services = {
    environment: DEV_ENVIRONMENT,
    backend,
    storage,
    network: createFakeNetwork(),
    dialogs: createFakeDialogs(),
    haptics: {
      playTick: () => void calls.haptics.push('tick'),
      playSuccess: () => void calls.haptics.push('success'),
      playWarning: () => void calls.haptics.push('warning'),
    },
    shareSheet: { shareText: async (message) => calls.sharedTexts.push(message) },
    createId: (): string => crypto.randomUUID(),
    getLanguageTags: () => [...languageTags],
    openUrl: async (url) => calls.openedUrls.push(url),
    openSystemSettings: async () => void calls.openedUrls.push('app-settings:'),
  } satisfies CoreServices;
  return { ...services, calls };
}
