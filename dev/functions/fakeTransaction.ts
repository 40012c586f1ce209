import { z } from 'zod';
import { passProductSchema } from '../../models/pass';

const PREFIX = 'fake:';

const fakeTransactionSchema = z.object({
  originalTransactionId: z.string(),
  product: passProductSchema,
  expiresAt: z.number().nullable(),
  isRevoked: z.boolean(),
});
export type FakeTransaction = z.infer<typeof fakeTransactionSchema>;

/** Returns what the fake store sends in place of a signed transaction. */
export function encodeFakeTransaction(transaction: FakeTransaction): string {
  return PREFIX + JSON.stringify(transaction);
}

export function decodeFakeTransaction(text: string): FakeTransaction | null {
  return text.startsWith(PREFIX)
    ? fakeTransactionSchema.parse(JSON.parse(text.slice(PREFIX.length)))
    : null;
}
