import type { PullResponse } from '@pet-records/domain/api/sync';
import type { Instant } from '@pet-records/domain/calendar/calendar-date';

import type { PullOptions } from '../../services/api-client';
import { selectAccount } from '../account/account-selectors';
import type { AppThunk } from '../create-store';

interface PageRequest {
  page: Promise<PullResponse>;
  /** It can resolve before `page`. It is `null` for the last page, and if the request has failed. */
  nextCursor: Promise<Instant | null>;
}

export function fetchPage(
  cursor: Instant | null,
  options: PullOptions,
): AppThunk<Promise<PullResponse>> {
  return (_dispatch, getState, { services }) => {
    const { checkpoint } = selectAccount(getState());
    return services.api.pullChanges(cursor, { ...options, checkpoint });
  };
}

function getNextCursor({ hasMore, nextCursor }: PullResponse): Instant | null {
  return hasMore ? nextCursor : null;
}

export function requestPage(cursor: Instant | null, signal: AbortSignal): AppThunk<PageRequest> {
  return (dispatch) => {
    let onNextCursor: (nextCursor: Instant | null) => void = () => {};
    const nextCursor = new Promise<Instant | null>((resolve) => (onNextCursor = resolve));
    const page = dispatch(fetchPage(cursor, { signal, onNextCursor }));
    void page.then(getNextCursor, () => null).then(onNextCursor);
    return { page, nextCursor };
  };
}

export function toCompletedRequest(page: PullResponse): PageRequest {
  return { page: Promise.resolve(page), nextCursor: Promise.resolve(getNextCursor(page)) };
}
