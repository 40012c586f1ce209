import type { CoreServices } from '../core';
import { createLiveStatus } from './liveStatus';
import type { LiveStatus, WatchLink } from './types';
import { watchLink } from './watchLink';

export interface NativeServices {
  liveStatus: LiveStatus;
  watchLink: WatchLink;
}

export function createNativeServices(core: CoreServices): NativeServices {
  return { liveStatus: createLiveStatus(core), watchLink };
}
