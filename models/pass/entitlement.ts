import { z } from 'zod';

export const FREE_MATCH_LIMIT = 2;

export const passProductSchema = z.enum(['monthly', 'yearly', 'lifetime']);
export type PassProduct = z.infer<typeof passProductSchema>;

/** Names no app, so that every app on the same backend can honour it. */
export const entitlementSchema = z.object({
  product: passProductSchema,
  /** Null for the lifetime pass. */
  expiresAt: z.number().nullable(),
  sourceTransactionId: z.string(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function isPassActive(entitlement: Entitlement | null, now: number): boolean {
  if (entitlement === null) return false;
  return entitlement.expiresAt === null || entitlement.expiresAt > now;
}

export function getRemainingFreeMatchCount(matchesStarted: number): number {
  return Math.max(0, FREE_MATCH_LIMIT - matchesStarted);
}

export function canStartMatch(
  account: { entitlement: Entitlement | null; matchesStarted: number },
  now: number,
): boolean {
  return isPassActive(account.entitlement, now) || account.matchesStarted < FREE_MATCH_LIMIT;
}

/** Returns the entitlement that expires last, or null for an empty list. */
export function selectLongestEntitlement(entitlements: Entitlement[]): Entitlement | null {
  const getEndTime = ({ expiresAt }: Entitlement) => expiresAt ?? Number.MAX_SAFE_INTEGER;
  return [...entitlements].sort((a, b) => getEndTime(b) - getEndTime(a))[0] ?? null;
}
