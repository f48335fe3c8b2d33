import { MS_PER_HOUR, MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import { createMessage, type Message, UserFacingError } from '@pet-records/domain/messages/message';

import { ApiError } from '../../services/api-client';

export function describeSignInError(error: unknown): Message {
  if (!(error instanceof ApiError)) return createMessage('common.saveFailed');
  if (error.status !== 429) return createMessage('account.signIn.unavailable');
  const delayMs = Math.max(error.retryAfterMs, 1);
  return delayMs > MS_PER_HOUR
    ? createMessage('account.signIn.retryInHours', { count: Math.ceil(delayMs / MS_PER_HOUR) })
    : createMessage('account.signIn.retryInMinutes', { count: Math.ceil(delayMs / MS_PER_MINUTE) });
}

export function toSubmitError(cause: unknown): UserFacingError {
  return new UserFacingError(describeSignInError(cause), { cause });
}
