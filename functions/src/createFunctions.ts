import { createAccountFunctions } from './account';
import { createCommunityFunctions } from './community';
import { createCourtsFunctions } from './courts';
import type { FunctionDependencies } from './dependencies';
import { createLeaguesFunctions } from './leagues';
import { createLogbookFunctions } from './logbook';
import { createMatchesFunctions } from './matches';
import { createNotificationsFunctions } from './notifications';
import { createPassFunctions } from './pass';
import { createSharingFunctions } from './sharing';

export function createFunctions(dependencies: FunctionDependencies) {
  return {
    ...createAccountFunctions(dependencies),
    ...createPassFunctions(dependencies),
    ...createMatchesFunctions(),
    ...createSharingFunctions(dependencies),
    ...createCourtsFunctions(dependencies),
    ...createLogbookFunctions(dependencies),
    ...createLeaguesFunctions(),
    ...createCommunityFunctions(dependencies),
    ...createNotificationsFunctions(dependencies),
  };
}
