import { onSnapshot, type Query } from 'firebase/firestore';

import type { Backend } from '../backend';
import { queryOpenFixtures } from './fixtures';
import { queryRequests } from './leagues';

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

/** Calls `onChange` when one of the user's open fixtures or requests changes. */
export function subscribeToLeagueChanges(
  backend: Backend,
  userId: string,
  onChange: () => void,
): () => void {
  const unsubscribes = [queryOpenFixtures(backend, userId), queryRequests(backend, userId)].map(
    (source) => subscribeToChanges(source, onChange),
  );
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
