import type { Services } from '../services';
import { createLanguageStore } from './languageStore';
import { createAccountStores } from './account';
import { createMatchesStores } from './matches';
import { createPassStores } from './pass';
import { createScoringStores } from './scoring';
import { createSharingStores } from './sharing';
import { createCourtsStores } from './courts';
import { createLeaguesStores } from './leagues';
import { createLogbookStores } from './logbook';
import { createNotificationsStores } from './notifications';
import { createNativeStores } from './native';

/** Creates the stores of one app instance. */
export function createStores(services: Services) {
  const accountStores = createAccountStores(services);
  const baseStores = {
    language: createLanguageStore(services),
    ...accountStores,
    ...createMatchesStores(services, accountStores),
  };
  return {
    ...baseStores,
    ...createPassStores(),
    ...createScoringStores(services),
    ...createSharingStores(services),
    ...createCourtsStores(services, baseStores),
    ...createLogbookStores(services, baseStores),
    ...createLeaguesStores(services, baseStores),
    ...createNotificationsStores(services),
    ...createNativeStores(services, baseStores),
  };
}

export type Stores = ReturnType<typeof createStores>;
