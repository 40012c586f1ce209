import type { WatchLink } from './types';

/** Android has no watch app. iOS uses watchLink.ios.ts. */
export const watchLink: WatchLink = {
  subscribeToStatus(listener) {
    listener('unsupported');
    return () => {};
  },
  subscribeToReports: () => () => {},
  sendSnapshot() {
    throw new Error('sendSnapshot: the watch link is not supported on Android');
  },
};
