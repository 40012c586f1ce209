import { onSnapshot, type Query } from 'firebase/firestore';

import type { Backend } from '../backend';
import { queryOpenFixtures } from './fixtures';
import { queryOwnLeagues, queryRequests } from './leagues';

function subscribeToChanges(source: Query, onChange: () => void): () => void {
  let isInitialSnapshot = true;
  return onSnapshot(
    source,
    () => {
      if (!isInitialSnapshot) onChange();
      isInitialSnapshot = false;
    },
    // Reloading runs the same query, and its screen shows the error.
    onChange,
  );
}

/** Calls `onChange` when one of the user's leagues, open fixtures or requests changes. */
export function subscribeToLeagueChanges(
  backend: Backend,
  userId: string,
  onChange: () => void,
): () => void {
  const unsubscribes = [queryOwnLeagues, queryOpenFixtures, queryRequests].map((buildQuery) =>
    subscribeToChanges(buildQuery(backend, userId), onChange),
  );
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
