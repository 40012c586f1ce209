import { millisecondsInHour } from 'date-fns/constants';
import { exportAccountCallable } from '../../../models/account';
import { createCallable } from '../callable';
import { consumeRateLimit, type RateLimit } from '../rateLimit';
import { DATA_AREAS } from './dataAreas';

const EXPORT_LIMIT: RateLimit = {
  action: 'exportAccount',
  maxCount: 10,
  windowMs: millisecondsInHour,
};

export const exportAccount = createCallable(
  exportAccountCallable,
  async (_input, userId) => {
    await consumeRateLimit(EXPORT_LIMIT, userId);
    const entries = await Promise.all(
      DATA_AREAS.map(async ({ name, exportData }) => [name, await exportData(userId)] as const),
    );
    return Object.fromEntries(entries);
  },
  { memory: '1GiB', timeoutSeconds: 300 },
);
