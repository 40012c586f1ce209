import { z } from 'zod';
import type { AppNotification } from './notification';

/** Concurrent transactions can commit their notifications out of `createdAt` order. */
const MAX_COMMIT_DELAY_MS = 5 * 60_000;

/** The latest notifications that raised an alert. Any older one counts as delivered too. */
export const deliveryLogSchema = z.array(z.object({ id: z.string(), createdAt: z.number() }));
type DeliveryLog = z.infer<typeof deliveryLogSchema>;

type DeliveredNotification = Pick<AppNotification, 'id' | 'createdAt'>;

function getCutoffTime(log: DeliveryLog): number {
  return Math.max(...log.map((entry) => entry.createdAt)) - MAX_COMMIT_DELAY_MS;
}

/** A league event that happens again keeps its id, so `createdAt` is compared too. */
export function isDelivered(log: DeliveryLog, { id, createdAt }: DeliveredNotification): boolean {
  return (
    createdAt < getCutoffTime(log) ||
    log.some((entry) => entry.id === id && entry.createdAt === createdAt)
  );
}

export function addDelivery(
  log: DeliveryLog,
  { id, createdAt }: DeliveredNotification,
): DeliveryLog {
  const entries = [...log, { id, createdAt }];
  const cutoffTime = getCutoffTime(entries);
  return entries.filter((entry) => entry.createdAt >= cutoffTime);
}
