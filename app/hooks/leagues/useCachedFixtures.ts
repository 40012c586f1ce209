import { useStore } from 'zustand';

import type { Fixture } from '../../../models/leagues';
import { useStores } from '../../context/StoresContext';
import { useAccount } from '../account/useAccount';

const NO_FIXTURES: Fixture[] = [];

/** Returns the user's open fixtures as they were last loaded on this phone. */
export function useCachedFixtures(): Fixture[] {
  const { userId } = useAccount();
  return useStore(useStores().cachedFixtures, ({ value }) =>
    value?.userId === userId ? value.fixtures : NO_FIXTURES,
  );
}
