import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

const KEEP_AWAKE_TAG = 'scoreboard';

export interface ScoreboardDisplay {
  /** Locks the screen to portrait, as every screen but the scoreboard needs. */
  lockPortrait(): Promise<void>;
  /** Keeps the screen on and lets it rotate. */
  activate(): Promise<unknown>;
  /** Lets the screen sleep and returns it to portrait. */
  deactivate(): Promise<unknown>;
}

function lockPortrait(): Promise<void> {
  return lockAsync(OrientationLock.PORTRAIT_UP);
}

export const scoreboardDisplay: ScoreboardDisplay = {
  lockPortrait,
  activate: () =>
    Promise.all([activateKeepAwakeAsync(KEEP_AWAKE_TAG), lockAsync(OrientationLock.DEFAULT)]),
  deactivate: () => Promise.all([deactivateKeepAwake(KEEP_AWAKE_TAG), lockPortrait()]),
};
