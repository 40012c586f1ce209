import { createLiveActivity } from 'expo-widgets';
import { AppState } from 'react-native';
import { darkColors } from '../../config/colors';
import type { CoreServices } from '../core';
import { layOutLiveActivity } from './liveActivityLayout';
import type { LiveStatus } from './types';

/** An activity's link is fixed at its start and cannot be read back after a relaunch. */
const LINK_STORAGE_KEY = 'liveStatus/link';

export function createLiveActivityStatus({ storage }: Pick<CoreServices, 'storage'>): LiveStatus {
  const factory = createLiveActivity('LiveScore', layOutLiveActivity);

  async function hide(): Promise<void> {
    await Promise.all(factory.getInstances().map((activity) => activity.end('immediate')));
  }

  return {
    async show(score) {
      const props = { score, colors: darkColors };
      const staleDate = new Date(score.staleAt);
      const [activity] = factory.getInstances();
      if (activity && (await storage.getItem(LINK_STORAGE_KEY)) === score.link) {
        await activity.update(props, staleDate);
        return;
      }
      await hide();
      // iOS starts an activity only in the foreground. The caller shows the score again there.
      if (AppState.currentState !== 'active') return;
      factory.start(props, score.link, staleDate);
      await storage.setItem(LINK_STORAGE_KEY, score.link);
    },
    hide,
  };
}
