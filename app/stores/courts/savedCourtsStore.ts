import { z } from 'zod';
import { courtSchema, type Court } from '../../../models/courts/court';
import { fetchSavedCourts, writeSavedCourt } from '../../api/courts/savedCourts';
import type { Services } from '../../services';
import { createPersistedStore } from '../persistedStore';

const savedCourtsSchema = z.object({
  courts: z.array(courtSchema),
  /** Ids whose presence or absence in `courts` the server has not acknowledged. */
  unsentIds: z.array(z.string()),
});
type SavedCourts = z.infer<typeof savedCourtsSchema>;

export const NO_SAVED_COURTS: SavedCourts = { courts: [], unsentIds: [] };

/** Keeps each user's saved courts on the phone, with changes that wait for a connection. */
export function createSavedCourtsStore({
  storage,
  backend,
}: Pick<Services, 'storage' | 'backend'>) {
  const byUserId = createPersistedStore(storage, {
    key: 'savedCourts',
    schema: z.record(z.string(), savedCourtsSchema),
    initialValue: {},
  });

  function getSaved(userId: string): SavedCourts {
    return byUserId.getState().value[userId] ?? NO_SAVED_COURTS;
  }

  function findCourt(userId: string, courtId: string): Court | null {
    return getSaved(userId).courts.find(({ id }) => id === courtId) ?? null;
  }

  async function updateSaved(
    userId: string,
    update: (saved: SavedCourts) => SavedCourts,
  ): Promise<void> {
    await byUserId.getState().loading;
    const { value, setValue } = byUserId.getState();
    await setValue({ ...value, [userId]: update(getSaved(userId)) });
  }

  async function uploadChange(userId: string, courtId: string): Promise<void> {
    const court = findCourt(userId, courtId);
    await writeSavedCourt(backend, userId, courtId, court);
    const hasChangedAgain = findCourt(userId, courtId) !== court;
    if (hasChangedAgain) return;
    await updateSaved(userId, (saved) => ({
      ...saved,
      unsentIds: saved.unsentIds.filter((id) => id !== courtId),
    }));
  }

  return {
    byUserId,
    getSaved,

    /** Changes the phone's list at once, and resolves when the server has the change. */
    async setCourtSaved(userId: string, court: Court, isSaved: boolean): Promise<void> {
      await updateSaved(userId, ({ courts, unsentIds }) => ({
        courts: [...courts.filter(({ id }) => id !== court.id), ...(isSaved ? [court] : [])],
        unsentIds: [...new Set([...unsentIds, court.id])],
      }));
      await uploadChange(userId, court.id);
    },

    /** Uploads the unsent changes, then takes over those made on other phones. */
    async syncCourts(userId: string): Promise<void> {
      await byUserId.getState().loading;
      await Promise.all(getSaved(userId).unsentIds.map((courtId) => uploadChange(userId, courtId)));
      const serverCourts = await fetchSavedCourts(backend, userId);
      await updateSaved(userId, ({ courts, unsentIds }) => ({
        courts: [
          ...serverCourts.filter(({ id }) => !unsentIds.includes(id)),
          ...courts.filter(({ id }) => unsentIds.includes(id)),
        ],
        unsentIds,
      }));
    },

    async clearUser(userId: string): Promise<void> {
      await byUserId.getState().loading;
      const { value, setValue } = byUserId.getState();
      await setValue(Object.fromEntries(Object.entries(value).filter(([id]) => id !== userId)));
    },
  };
}
