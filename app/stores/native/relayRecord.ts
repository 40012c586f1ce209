import { z } from 'zod';
import { receiptSchema, revisionSchema, type Receipt } from '../../../models/native';
import { idSchema } from '../../../models/text';

const MAX_RECEIPT_COUNT = 50;

/** What the phone remembers about its watch across a restart. */
export const relayRecordSchema = z.object({
  /** The sequence number of the last snapshot. */
  sequence: z.int(),
  /** Newest first. */
  receipts: z.array(receiptSchema),
  lastReport: z
    .object({ watchId: idSchema, revision: revisionSchema, isHealthDenied: z.boolean() })
    .nullable(),
});
export type RelayRecord = z.infer<typeof relayRecordSchema>;

export const EMPTY_RELAY_RECORD: RelayRecord = { sequence: 0, receipts: [], lastReport: null };

export function findReceipt({ receipts }: RelayRecord, matchId: string): Receipt | undefined {
  return receipts.find((receipt) => receipt.matchId === matchId);
}

export function putReceipt(record: RelayRecord, receipt: Receipt): RelayRecord {
  const otherReceipts = record.receipts.filter(({ matchId }) => matchId !== receipt.matchId);
  return { ...record, receipts: [receipt, ...otherReceipts].slice(0, MAX_RECEIPT_COUNT) };
}

export function hasWatchControl(record: RelayRecord, matchId: string): boolean {
  return findReceipt(record, matchId)?.hasWatchControl ?? false;
}
