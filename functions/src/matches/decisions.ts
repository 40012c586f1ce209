import type { FunctionsErrorCode } from 'firebase-functions/https';
import type { RefusalReason } from '../../../models/matches';
import { SyncRefusalError, type SyncDecision, type SyncResponse } from '../../../models/sync';
import { createRequestError } from '../callable';

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  'free-limit': 'resource-exhausted',
  'not-participant': 'permission-denied',
  'not-scorer': 'permission-denied',
  'invalid-command': 'invalid-argument',
};

/** Rethrows `error`, as a request error if it is a refusal. */
export function rethrowRefusal(error: unknown): never {
  if (error instanceof SyncRefusalError)
    throw createRequestError(ERROR_CODES[error.reason], error.reason, error.message);
  throw error;
}

export function createResponse({ outcome, score }: SyncDecision): SyncResponse {
  return { outcome, ...score, serverTime: Date.now() };
}
