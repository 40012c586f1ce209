import { z } from 'zod';
import { idSchema } from '../../../models/text';
import type { Services } from '../../services';
import type { BaseStores } from '../baseStores';
import { createPersistedStore } from '../persistedStore';

export function createScoringStores({ storage }: Services, _stores: BaseStores) {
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
