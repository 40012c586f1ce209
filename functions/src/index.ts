import { createFunctions } from './createFunctions';
import { productionDependencies } from './productionDependencies';

// Firebase deploys each property of the module's exports, so the object is not nested under a name.
module.exports = createFunctions(productionDependencies);
