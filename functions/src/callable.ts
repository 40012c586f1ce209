import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { z } from 'zod';
import type { CallableDefinition } from '../../models/callable';

/** Creates an error whose `reason` the app shows as the locale key `errors.<reason>`. */
export function createRequestError(
  code: FunctionsErrorCode,
  reason: string,
  message: string,
): HttpsError {
  return new HttpsError(code, message, { reason });
}

function parseRequest<Request extends z.ZodType>(
  definition: CallableDefinition<Request, z.ZodType>,
  data: unknown,
): z.output<Request> {
  const result = definition.request.safeParse(data);
  if (result.success) return result.data;
  const message = `${definition.name}: ${z.prettifyError(result.error)}`;
  throw createRequestError('invalid-argument', 'invalid-input', message);
}

/** Creates a callable for signed-in users, whose handler receives validated input. */
export function createCallable<Request extends z.ZodType, Response extends z.ZodType>(
  definition: CallableDefinition<Request, Response>,
  handleRequest: (input: z.output<Request>, userId: string) => Promise<z.input<Response>>,
  options: CallableOptions = {},
) {
  return onCall(options, async (request) => {
    if (!request.auth) {
      throw createRequestError(
        'unauthenticated',
        'signed-out',
        `${definition.name}: request.auth is missing`,
      );
    }
    return handleRequest(parseRequest(definition, request.data), request.auth.uid);
  });
}

/** Creates a callable that needs no sign-in. */
export function createPublicCallable<Request extends z.ZodType, Response extends z.ZodType>(
  definition: CallableDefinition<Request, Response>,
  handleRequest: (input: z.output<Request>, request: CallableRequest) => Promise<z.input<Response>>,
  options: CallableOptions = {},
) {
  return onCall(options, async (request) =>
    handleRequest(parseRequest(definition, request.data), request),
  );
}
