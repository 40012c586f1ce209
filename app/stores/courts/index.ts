import type { Services } from '../../services';
import type { BaseStores } from '../baseStores';
import { createSavedCourtsStore } from './savedCourtsStore';

export function createCourtsStores(services: Services, { deviceData }: BaseStores) {
  const savedCourts = createSavedCourtsStore(services);
  deviceData.register('courts', {
    countUnsent: (userId) => savedCourts.getSaved(userId).unsentIds.length,
    clear: savedCourts.clearUser,
  });
  return { savedCourts };
}
