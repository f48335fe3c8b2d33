import * as v from 'valibot';

import { idSchema } from '../schemas/fields';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter an email address, such as name@example.com.';

/** One bare mailbox: no display name, list or line break. */
const emailSchema = v.pipe(
  v.string(EMAIL_MESSAGE),
  v.trim(),
  v.maxLength(MAX_EMAIL_LENGTH, EMAIL_MESSAGE),
  v.rfcEmail(EMAIL_MESSAGE),
  v.regex(/@.+\./, EMAIL_MESSAGE),
  v.toLowerCase(),
);

const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the email.`;

export const signInCodeSchema = v.pipe(
  v.string(CODE_MESSAGE),
  v.trim(),
  v.digits(CODE_MESSAGE),
  v.length(SIGN_IN_CODE_LENGTH, CODE_MESSAGE),
);

export const codeRequestSchema = v.object({ email: emailSchema });

export const verifyRequestSchema = v.object({ email: emailSchema, code: signInCodeSchema });

export const sessionResponseSchema = v.object({ userId: idSchema, email: v.string() });
export type SessionResponse = v.InferOutput<typeof sessionResponseSchema>;

export const verifyResponseSchema = v.object({
  ...sessionResponseSchema.entries,
  token: v.string(),
});
export type VerifyResponse = v.InferOutput<typeof verifyResponseSchema>;
