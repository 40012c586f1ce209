import type { AccountStores } from '../account';
import type { MatchServices } from './matchSession';
import { createMatchStore } from './matchStore';

export function createMatchesStores(services: MatchServices, accountStores: AccountStores) {
  return { matches: createMatchStore(services, accountStores) };
}

export type MatchesStores = ReturnType<typeof createMatchesStores>;
