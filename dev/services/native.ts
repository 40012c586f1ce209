import { createStore } from 'zustand';
import type { CoreServices } from '../../app/services/core';
import type { LiveScore } from '../../app/services/native/types';
import { createSimulatedWatch } from '../watch/simulatedWatch';

/** Keeps what a lock screen would show in `store`, for the preview and for tests. */
function createFakeLiveStatus() {
  const store = createStore(() => ({ score: null as LiveScore | null, isAllowed: true }));
  return {
    store,
    async show(score: LiveScore) {
      if (!store.getState().isAllowed)
        throw new Error('LiveStatus.show: the fake has isAllowed=false');
      store.setState({ score });
    },
    hide: async () => store.setState({ score: null }),
  };
}

export function createNativeStandIns({ createId }: Pick<CoreServices, 'createId'>) {
  const simulatedWatch = createSimulatedWatch(createId);
  return { liveStatus: createFakeLiveStatus(), watchLink: simulatedWatch.link, simulatedWatch };
}
