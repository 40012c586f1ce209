import { createHash, randomBytes, randomInt, scryptSync, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_CODE_MAX_ATTEMPTS,
} from '../../../models/account';
import { firestore } from '../firebase';

const HASH_BYTE_COUNT = 32;
const SALT_BYTE_COUNT = 16;

const storedCodeSchema = z.object({
  codeHash: z.string(),
  salt: z.string(),
  expiresAt: z.number(),
  attemptCount: z.number(),
});

export function getSignInCodeRef(email: string) {
  return firestore.doc(`signInCodes/${createHash('sha256').update(email).digest('hex')}`);
}

function hashCode(code: string, salt: string): Buffer {
  return scryptSync(code, salt, HASH_BYTE_COUNT);
}

/** Creates a code for `email`, which replaces any earlier one. */
export async function createSignInCode(email: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = randomBytes(SALT_BYTE_COUNT).toString('hex');
  const expiresAt = Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000;
  await getSignInCodeRef(email).set({
    codeHash: hashCode(code, salt).toString('hex'),
    salt,
    expiresAt,
    attemptCount: 0,
    deleteAt: new Date(expiresAt),
  });
  return code;
}

/** Deletes a correct code and counts a wrong one. It returns the outcome, because throwing would roll back the count. */
export function consumeSignInCode(
  email: string,
  code: string,
): Promise<'accepted' | 'wrong' | 'expired'> {
  const reference = getSignInCodeRef(email);
  return firestore.runTransaction(async (transaction) => {
    const stored = storedCodeSchema.optional().parse((await transaction.get(reference)).data());
    if (!stored || stored.expiresAt <= Date.now()) return 'expired';
    if (stored.attemptCount >= SIGN_IN_CODE_MAX_ATTEMPTS) return 'expired';
    if (!timingSafeEqual(hashCode(code, stored.salt), Buffer.from(stored.codeHash, 'hex'))) {
      transaction.update(reference, { attemptCount: stored.attemptCount + 1 });
      return 'wrong';
    }
    transaction.delete(reference);
    return 'accepted';
  });
}
