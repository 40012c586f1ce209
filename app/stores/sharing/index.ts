import { z } from 'zod';
import type { Services } from '../../services';
import { createPersistedStore } from '../persistedStore';

const heldInviteSchema = z.object({ url: z.string(), receivedAt: z.number() }).nullable();

export function createSharingStores({ storage }: Services) {
  return {
    /** An invite that waits for sign-in. It is stored, since the system may end the app while the user reads the sign-in mail. */
    heldInvite: createPersistedStore(storage, {
      key: 'heldInvite',
      schema: heldInviteSchema,
      initialValue: null,
    }),
  };
}
