import { z } from 'zod';
import { idSchema } from '../../../models/text';
import type { Services } from '../../services';
import { createPersistedStore } from '../persistedStore';

export function createScoringStores({ storage }: Services) {
  return {
    voiceEnabled: createPersistedStore(storage, {
      key: 'settings/voice',
      schema: z.boolean(),
      initialValue: true,
    }),
    /** The match whose sides this phone shows mirrored. */
    mirroredMatchId: createPersistedStore(storage, {
      key: 'settings/mirroredMatchId',
      schema: idSchema.nullable(),
      initialValue: null,
    }),
  };
}

export type ScoringStores = ReturnType<typeof createScoringStores>;
