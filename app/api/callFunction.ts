import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';
import type { CallableDefinition } from '../../models/callable';
import { ApiError, getErrorReason } from './apiError';
import type { Backend } from './backend';

const DEFAULT_TIMEOUT_MS = 30_000;

/** Calls a Cloud Function and parses its response. A failed call throws an `ApiError`. */
export async function callFunction<Request extends z.ZodType, Response extends z.ZodType>(
  backend: Backend,
  definition: CallableDefinition<Request, Response>,
  input: z.input<Request>,
  { timeoutMs = DEFAULT_TIMEOUT_MS } = {},
): Promise<z.output<Response>> {
  const sendRequest = httpsCallable(backend.functions, definition.name, { timeout: timeoutMs });
  // The SDK sends an undefined property as null, which an optional field's schema refuses.
  const payload: unknown = JSON.parse(JSON.stringify(input));
  const { data } = await sendRequest(payload).catch((cause: unknown) => {
    throw new ApiError(getErrorReason(cause), `${definition.name}: ${String(cause)}`, { cause });
  });
  return definition.response.parse(data);
}
