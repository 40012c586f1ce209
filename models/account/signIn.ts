import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 15;
export const SIGN_IN_CODE_MAX_ATTEMPTS = 5;

const EMAIL_MAX_LENGTH = 254;

export const emailSchema = z
  .string()
  .overwrite((text) => text.trim().replace(/İ/g, 'i').toLowerCase())
  .pipe(z.email('email-invalid').max(EMAIL_MAX_LENGTH, 'email-invalid'));

export const signInCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'code-format');
