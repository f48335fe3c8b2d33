import * as v from 'valibot';

import { encodeMessage } from '../messages/message';
import { idSchema } from '../schemas/fields';
import { schemaVersionSchema } from './sync';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = encodeMessage('server.validation.email');

/** One bare mailbox: no display name, list or line break. */
const emailSchema = v.pipe(
  v.string(EMAIL_MESSAGE),
  v.trim(),
  v.maxLength(MAX_EMAIL_LENGTH, EMAIL_MESSAGE),
  v.rfcEmail(EMAIL_MESSAGE),
  v.regex(/@.+\./, EMAIL_MESSAGE),
  v.toLowerCase(),
);

const CODE_MESSAGE = encodeMessage('server.validation.code', { length: SIGN_IN_CODE_LENGTH });

export const signInCodeSchema = v.pipe(
  v.string(CODE_MESSAGE),
  v.trim(),
  v.digits(CODE_MESSAGE),
  v.length(SIGN_IN_CODE_LENGTH, CODE_MESSAGE),
);

export const codeRequestSchema = v.object({ email: emailSchema });

export const verifyRequestSchema = v.object({ email: emailSchema, code: signInCodeSchema });

export const userSchema = v.object({ userId: idSchema, email: v.string() });
export type User = v.InferOutput<typeof userSchema>;

export const sessionResponseSchema = v.object({
  ...userSchema.entries,
  schemaVersion: schemaVersionSchema,
});
export type SessionResponse = v.InferInput<typeof sessionResponseSchema>;

export const verifyResponseSchema = v.object({ ...userSchema.entries, token: v.string() });
export type VerifyResponse = v.InferOutput<typeof verifyResponseSchema>;
