import { getServerTimeCallable } from '../../../models/sync';
import { createCallable } from '../callable';

export const getServerTime = createCallable(getServerTimeCallable, async () => ({
  serverTime: Date.now(),
}));
