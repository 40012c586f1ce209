import { z } from 'zod';
import { defineCallable } from '../callable';
import { languageSchema } from '../language';
import { emailSchema, signInCodeSchema } from './signIn';
import { usernameSchema } from './username';

const APPLE_CODE_MAX_LENGTH = 1000;

export const sendSignInCodeCallable = defineCallable({
  name: 'sendSignInCode',
  request: z.object({ email: emailSchema, language: languageSchema }),
  response: z.object({}),
});

export const redeemSignInCodeCallable = defineCallable({
  name: 'redeemSignInCode',
  request: z.object({ email: emailSchema, code: signInCodeSchema }),
  response: z.object({ customToken: z.string() }),
});

export const checkUsernameCallable = defineCallable({
  name: 'checkUsername',
  request: z.object({ username: usernameSchema }),
  response: z.object({ isAvailable: z.boolean() }),
});

export const claimUsernameCallable = defineCallable({
  name: 'claimUsername',
  request: z.object({ username: usernameSchema, language: languageSchema }),
  response: z.object({}),
});

export const exportAccountCallable = defineCallable({
  name: 'exportAccount',
  request: z.object({}),
  response: z.record(z.string(), z.unknown()),
});

export const deleteAccountCallable = defineCallable({
  name: 'deleteAccount',
  request: z.object({
    appleAuthorizationCode: z.string().min(1).max(APPLE_CODE_MAX_LENGTH).optional(),
  }),
  response: z.object({}),
});
