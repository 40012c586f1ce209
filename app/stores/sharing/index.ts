import { z } from 'zod';
import type { Services } from '../../services';
import { createPersistedStore } from '../persistedStore';
import { createLaunchUrlStore } from './launchUrl';

const heldInviteSchema = z.object({ url: z.string(), receivedAt: z.number() }).nullable();

export function createSharingStores({ storage, incomingLinks }: Services) {
  return {
    launchUrl: createLaunchUrlStore(incomingLinks),
    /** Waits for sign-in, in storage since the system may end the app while the user reads mail. */
    heldInvite: createPersistedStore(storage, {
      key: 'heldInvite',
      schema: heldInviteSchema,
      initialValue: null,
    }),
  };
}
