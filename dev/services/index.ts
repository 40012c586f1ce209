import type { Services } from '../../app/services';
import type { createCoreStandIns } from './core';
import { createAccountStandIns } from './account';
import { createPassStandIns } from './pass';
import { createScoringStandIns } from './scoring';
import { createSharingStandIns } from './sharing';
import { createCourtsStandIns } from './courts';
import { createLogbookStandIns } from './logbook';
import { createLeaguesStandIns } from './leagues';
import { createNotificationsStandIns } from './notifications';
import { createNativeStandIns } from './native';

/** Creates services that need no phone, for the browser preview and for tests. */
export function createStandInServices(core: ReturnType<typeof createCoreStandIns>) {
  return {
    ...core,
    ...createAccountStandIns(),
    ...createPassStandIns(core),
    ...createScoringStandIns(),
    ...createSharingStandIns(),
    ...createCourtsStandIns(),
    ...createLogbookStandIns(core),
    ...createLeaguesStandIns(),
    ...createNotificationsStandIns(core),
    ...createNativeStandIns(core),
  } satisfies Services;
}

export type StandInServices = ReturnType<typeof createStandInServices>;
