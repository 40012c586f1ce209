import { playerSchema, type Player } from '../../../models/community';
import { firestore } from '../firebase';

/** Returns the players by id, without those whose account is deleted. */
export async function readPlayers(userIds: string[]): Promise<Map<string, Player>> {
  if (userIds.length === 0) return new Map();
  const references = [...new Set(userIds)].map((userId) =>
    firestore.doc(`publicProfiles/${userId}`),
  );
  const snapshots = await firestore.getAll(...references);
  return new Map(
    snapshots
      .filter((snapshot) => snapshot.exists)
      .map((snapshot) => [
        snapshot.id,
        playerSchema.parse({ ...snapshot.data(), id: snapshot.id }),
      ]),
  );
}

export async function readPlayer(userId: string): Promise<Player | null> {
  return (await readPlayers([userId])).get(userId) ?? null;
}
