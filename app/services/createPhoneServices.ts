import type { Backend } from '../api/backend';
import type { Environment } from '../config/environment';
import type { Services } from '.';
import { createCoreServices } from './core';
import { createAccountServices } from './account';
import { createPassServices } from './pass';
import { createScoringServices } from './scoring';
import { createSharingServices } from './sharing';
import { createCourtsServices } from './courts';
import { createLogbookServices } from './logbook';
import { createLeaguesServices } from './leagues';
import { createNotificationsServices } from './notifications';
import { createNativeServices } from './native';

export function createPhoneServices(environment: Environment, backend: Backend): Services {
  const core = createCoreServices(environment, backend);
  return {
    ...core,
    ...createAccountServices(core),
    ...createPassServices(core),
    ...createScoringServices(),
    ...createSharingServices(),
    ...createCourtsServices(core),
    ...createLogbookServices(core),
    ...createLeaguesServices(),
    ...createNotificationsServices(core),
    ...createNativeServices(core),
  };
}
