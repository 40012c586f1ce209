import type { z } from 'zod';

/** The contract of one Cloud Function, shared by the app that calls it and the server. */
export interface CallableDefinition<Request extends z.ZodType, Response extends z.ZodType> {
  name: string;
  request: Request;
  response: Response;
}

export function defineCallable<Request extends z.ZodType, Response extends z.ZodType>(
  definition: CallableDefinition<Request, Response>,
): CallableDefinition<Request, Response> {
  return definition;
}
