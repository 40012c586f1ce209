import { createHash } from 'node:crypto';
import { z } from 'zod';
import { createRequestError } from './callable';
import { firestore } from './firebase';

export interface RateLimit {
  action: string;
  maxCount: number;
  windowMs: number;
}

const counterSchema = z.object({ count: z.number(), windowEndsAt: z.number() });

/** Hashes a user id or address, so that no counter stores it. */
function hashSubject(subject: string): string {
  return createHash('sha256').update(subject).digest('hex');
}

/** Counts one attempt by `subject`, and throws once it exceeds the limit within one window. */
export async function consumeRateLimit(limit: RateLimit, subject: string): Promise<void> {
  const subjectHash = hashSubject(subject);
  const reference = firestore.doc(`rateLimits/${limit.action}_${subjectHash}`);
  await firestore.runTransaction(async (transaction) => {
    const now = Date.now();
    const stored = counterSchema.optional().parse((await transaction.get(reference)).data());
    const { count, windowEndsAt } =
      stored && stored.windowEndsAt > now
        ? stored
        : { count: 0, windowEndsAt: now + limit.windowMs };
    if (count >= limit.maxCount) {
      throw createRequestError(
        'resource-exhausted',
        'rate-limited',
        `${limit.action}: exceeded maxCount=${limit.maxCount} in windowMs=${limit.windowMs}`,
      );
    }
    // deleteAt is a Timestamp because Firestore's TTL policy accepts no other type.
    transaction.set(reference, {
      subjectHash,
      count: count + 1,
      windowEndsAt,
      deleteAt: new Date(windowEndsAt),
    });
  });
}

export async function deleteRateLimits(subject: string): Promise<void> {
  const counters = await firestore
    .collection('rateLimits')
    .where('subjectHash', '==', hashSubject(subject))
    .get();
  await Promise.all(counters.docs.map((counter) => counter.ref.delete()));
}
