import { addMinutes, MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import { isAnyOf } from '@reduxjs/toolkit';

import { addAppListener, type AppThunk } from '../create-store';
import { environmentRefreshed } from '../environment/environment-slice';
import { getWriteTime } from '../household/household-time';
import { storeLoaded } from '../persistence/storage-slice';
import { enqueueWrite } from '../persistence/write-queue';
import { selectAllPetRecords } from '../pets/pet-selectors';
import { buildUpdate } from '../tables/row-thunks';

/** Two devices' clocks differ by less than this unless one is wrong. */
const TOLERANCE_MINUTES = 5;

function resetFutureTracking(): AppThunk<Promise<void>> {
  return enqueueWrite((writer) => {
    const { now } = getWriteTime(writer);
    const limit = addMinutes(now, TOLERANCE_MINUTES);
    const entries = selectAllPetRecords(writer.getState())
      .flatMap((records) => records.healthEntries)
      // A clock that is set far back precedes the start too, and must not reset anything.
      .filter(({ start }) => start <= limit)
      .filter(({ trackedFrom, createdAt }) =>
        trackedFrom === null
          ? Date.parse(createdAt) > writer.nowMs + TOLERANCE_MINUTES * MS_PER_MINUTE
          : trackedFrom > limit,
      );
    return writer.writeRows(
      entries.flatMap((entry) => buildUpdate(writer, 'healthEntries', entry, { trackedFrom: now })),
    );
  });
}

/** An entry that was created under a clock set ahead would otherwise never be overdue. */
export function startTrackingResets(): AppThunk {
  const isClockRead = isAnyOf(storeLoaded, environmentRefreshed);
  return (dispatch) => {
    dispatch(
      addAppListener({
        predicate: (action, state) => isClockRead(action) && state.storage.status === 'ready',
        effect: () =>
          dispatch(resetFutureTracking()).catch((error: unknown) =>
            console.warn('Resetting trackedFrom failed', error),
          ),
      }),
    );
  };
}
