import { z } from 'zod';

import { fixtureSchema } from '../../../models/leagues';
import type { Services } from '../../services';
import type { BaseStores } from '../baseStores';
import { createPersistedStore } from '../persistedStore';

export function createLeaguesStores({ storage }: Services, { deviceData }: BaseStores) {
  /** The open fixtures that were last loaded, so that one can be scored after an offline start. */
  const cachedFixtures = createPersistedStore(storage, {
    key: 'openFixtures',
    schema: z.object({ userId: z.string(), fixtures: z.array(fixtureSchema) }).nullable(),
    initialValue: null,
  });
  const clearCache = () => cachedFixtures.getState().setValue(null);
  deviceData.register('leagues', { prepareSignOut: clearCache, clear: clearCache });
  return { cachedFixtures };
}
