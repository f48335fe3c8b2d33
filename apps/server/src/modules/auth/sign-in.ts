import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type VerifyResponse,
} from '@pet-records/domain/api/auth';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import type { Language } from '@pet-records/domain/messages/languages';

import type { ServerContext } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { acquireRateLimitPermit, deleteRateLimitEvent, type RateLimit } from './rate-limits';
import { createSignInMail } from './sign-in-mail';
import { issueToken } from './tokens';
import { findOrCreateUser } from './users';

const MAX_ATTEMPTS_PER_CODE = 5;
const CODES_PER_CLIENT: RateLimit = {
  name: 'codes per client address per hour',
  maxEventCount: 60,
  windowMs: MS_PER_HOUR,
};
const CODES_PER_EMAIL: RateLimit = {
  name: 'codes per email address per hour',
  maxEventCount: 5,
  windowMs: MS_PER_HOUR,
};
const FAILURES_PER_EMAIL: RateLimit = {
  name: 'failed attempts per email address per day',
  maxEventCount: 20,
  windowMs: MS_PER_DAY,
};

function computeCodeHmac(key: string, email: string, code: string): Buffer {
  return createHmac('sha256', key).update(`${email}:${code}`).digest();
}

/** Never reads `users`, so neither the response nor its timing reveals whether `email` is known. */
export async function sendSignInCode(
  { database, mailer, clock, configuration }: ServerContext,
  email: string,
  clientAddress: string,
  language: Language,
): Promise<void> {
  const nowMs = clock.getNowMs();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const emailEventId = await database.runTransaction(async (transaction) => {
    const clientPermit = await acquireRateLimitPermit(
      transaction,
      CODES_PER_CLIENT,
      clientAddress,
      nowMs,
    );
    const emailPermit = await acquireRateLimitPermit(transaction, CODES_PER_EMAIL, email, nowMs);
    await transaction.query(
      `INSERT INTO sign_in_codes (email, code_hmac, expires_at) VALUES ($1, $2, $3)
       ON CONFLICT (email) DO UPDATE SET code_hmac = $2, expires_at = $3, attempt_count = 0`,
      [
        email,
        computeCodeHmac(configuration.CODE_HMAC_KEY, email, code),
        new Date(nowMs + SIGN_IN_CODE_LIFETIME_MINUTES * MS_PER_MINUTE),
      ],
    );
    await clientPermit.recordEvent();
    return emailPermit.recordEvent();
  });
  try {
    await mailer.sendMail(await createSignInMail(email, code, language));
  } catch (error) {
    // Retries during a mail outage must not lock the address out once it is over.
    await deleteRateLimitEvent(database, emailEventId);
    throw error;
  }
}

/** Exchanges `code` for a session token. The first sign-in creates the account. */
export async function verifySignInCode(
  { database, clock, configuration }: ServerContext,
  email: string,
  code: string,
): Promise<VerifyResponse> {
  const nowMs = clock.getNowMs();
  // A failure returns `null` and does not throw, because its counters must be committed.
  const response = await database.runTransaction(async (transaction) => {
    const failurePermit = await acquireRateLimitPermit(
      transaction,
      FAILURES_PER_EMAIL,
      email,
      nowMs,
    );
    const [storedCode] = await transaction.query<{ hmac: Buffer }>(
      `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
       WHERE email = $1 AND expires_at > $2 AND attempt_count < $3 RETURNING code_hmac AS hmac`,
      [email, new Date(nowMs), MAX_ATTEMPTS_PER_CODE],
    );
    if (!storedCode) return null;
    const hmac = computeCodeHmac(configuration.CODE_HMAC_KEY, email, code);
    if (!timingSafeEqual(storedCode.hmac, hmac)) {
      await failurePermit.recordEvent();
      return null;
    }
    await transaction.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
    const userId = await findOrCreateUser(transaction, email);
    return { token: await issueToken(transaction, userId, 'session', nowMs), userId, email };
  });
  if (!response) throw new ApiError('invalid_code', 'code is wrong, used or expired.');
  return response;
}
