import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

const KEEP_AWAKE_TAG = 'scoreboard';

export interface ScoreboardDisplay {
  /** Keeps the screen on and lets it rotate. */
  activate(): Promise<unknown>;
  /** Lets the screen sleep and returns it to portrait. */
  deactivate(): Promise<unknown>;
}

export const scoreboardDisplay: ScoreboardDisplay = {
  activate: () =>
    Promise.all([activateKeepAwakeAsync(KEEP_AWAKE_TAG), lockAsync(OrientationLock.DEFAULT)]),
  deactivate: () =>
    Promise.all([deactivateKeepAwake(KEEP_AWAKE_TAG), lockAsync(OrientationLock.PORTRAIT_UP)]),
};
