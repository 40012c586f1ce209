import {
  collection,
  doc,
  endAt,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAt,
  type DocumentSnapshot,
} from 'firebase/firestore';
import { playerSchema, type Player } from '../../../models/community';
import type { Backend } from '../backend';

const MAX_SEARCH_RESULT_COUNT = 20;

function parsePlayer(snapshot: DocumentSnapshot): Player {
  return playerSchema.parse({ ...snapshot.data(), id: snapshot.id });
}

/** Returns null when the account is deleted. */
export async function fetchPlayer({ firestore }: Backend, userId: string): Promise<Player | null> {
  const snapshot = await getDocFromServer(doc(firestore, 'publicProfiles', userId));
  return snapshot.exists() ? parsePlayer(snapshot) : null;
}

export async function searchPlayers(
  { firestore }: Backend,
  usernamePrefix: string,
): Promise<Player[]> {
  const { docs } = await getDocsFromServer(
    query(
      collection(firestore, 'publicProfiles'),
      orderBy('username'),
      startAt(usernamePrefix),
      endAt(`${usernamePrefix}\uf8ff`),
      limit(MAX_SEARCH_RESULT_COUNT),
    ),
  );
  return docs.map(parsePlayer);
}
