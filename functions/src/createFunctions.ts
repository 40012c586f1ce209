import { createAccountFunctions } from './account';
import { createCommunityFunctions } from './community';
import type { FunctionDependencies } from './dependencies';
import { createLeaguesFunctions } from './leagues';
import { createMatchesFunctions } from './matches';
import { createPassFunctions } from './pass';
import { createSharingFunctions } from './sharing';

export function createFunctions(dependencies: FunctionDependencies) {
  return {
    ...createAccountFunctions(dependencies),
    ...createPassFunctions(dependencies),
    ...createMatchesFunctions(),
    ...createSharingFunctions(dependencies),
    ...createLeaguesFunctions(),
    ...createCommunityFunctions(),
  };
}
