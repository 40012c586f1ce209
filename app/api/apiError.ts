import { FirebaseError } from 'firebase/app';
import { z } from 'zod';
import { MatchRuleError } from '../../models/scoring';

/** A failed request. `reason` selects the locale key `errors.<reason>`. */
export class ApiError extends Error {
  readonly reason: string;

  constructor(reason: string, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ApiError';
    this.reason = reason;
  }
}

const serverErrorSchema = z.object({ details: z.object({ reason: z.string() }) });

const REASONS_BY_CODE: Record<string, string> = {
  // The Functions SDK reports a request that never reached the server as `internal`.
  'functions/internal': 'offline',
  'functions/unavailable': 'offline',
  'functions/deadline-exceeded': 'offline',
  'auth/network-request-failed': 'offline',
  'auth/user-disabled': 'account-disabled',
  'auth/account-exists-with-different-credential': 'account-uses-email',
  unavailable: 'offline',
  'deadline-exceeded': 'offline',
  'permission-denied': 'forbidden',
};

/** Classifies any error from a callable, Firestore, Authentication or the scoring engine. */
export function getErrorReason(error: unknown): string {
  if (error instanceof ApiError) return error.reason;
  if (error instanceof MatchRuleError) return error.code;
  if (!(error instanceof FirebaseError)) return 'unknown';
  const serverReason = serverErrorSchema.safeParse(error).data?.details.reason;
  return serverReason ?? REASONS_BY_CODE[error.code] ?? 'unknown';
}
