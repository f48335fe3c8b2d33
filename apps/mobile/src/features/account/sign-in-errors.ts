import { MS_PER_HOUR, MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import { formatCount } from '@pet-records/domain/formatting/text';

import { SubmitError } from '../../shared/forms/use-validated-form';
import { WRITE_ERROR_MESSAGE } from '../../shared/actions/use-run-command';
import { ApiError } from '../../services/api-client';

function formatDelay(delayMs: number): string {
  return delayMs > MS_PER_HOUR
    ? formatCount(Math.ceil(delayMs / MS_PER_HOUR), 'hour')
    : formatCount(Math.max(1, Math.ceil(delayMs / MS_PER_MINUTE)), 'minute');
}

export function describeSignInError(error: unknown): string {
  if (!(error instanceof ApiError)) return WRITE_ERROR_MESSAGE;
  return error.status === 429
    ? `Too many tries. Try again in ${formatDelay(error.retryAfterMs)}.`
    : 'Can’t sign in right now. Everything still works on this device, so try again later.';
}

export function toSubmitError(cause: unknown): SubmitError {
  return new SubmitError(describeSignInError(cause), { cause });
}
