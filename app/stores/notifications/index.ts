import { createStore } from 'zustand';
import { z } from 'zod';
import type { Services } from '../../services';
import { createPersistedStore } from '../persistedStore';

export function createNotificationsStores({ storage }: Services) {
  return {
    unreadCount: createStore(() => 0),
    /** Android allows a second prompt, which only the user's own request should use. */
    hasAskedForPush: createPersistedStore(storage, {
      key: 'notifications/hasAsked',
      schema: z.boolean(),
      initialValue: false,
    }),
  };
}

export type NotificationsStores = ReturnType<typeof createNotificationsStores>;
