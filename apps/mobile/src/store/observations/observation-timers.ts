import type { LocalDateTime } from '@pet-records/domain/calendar/calendar-date';
import { toInstant, toLocalDateTime } from '@pet-records/domain/calendar/time-zone';
import { deriveId } from '@pet-records/domain/tables/derive-id';

import type { AppThunk } from '../create-store';
import { enqueueWrite } from '../persistence/write-queue';
import type { RootState } from '../root-reducer';
import { selectSettings } from '../settings/settings';
import type { Settings } from '../settings/settings-schema';

/** A stopped timer is kept until the user saves or discards its observation. */
export type ObservationTimer = Settings['observationTimers'][number];

export interface Timing {
  start: LocalDateTime;
  durationSec: number;
}

export function selectTimers(state: RootState): readonly ObservationTimer[] {
  return selectSettings(state).observationTimers;
}

export function getTimerId({ petId, typeId, startedAt }: ObservationTimer): string {
  return deriveId(petId, typeId, startedAt);
}

export function countElapsedSeconds(
  { startedAt, stoppedAt }: ObservationTimer,
  nowMs: number,
): number {
  const endMs = stoppedAt === null ? nowMs : Date.parse(stoppedAt);
  return Math.max(0, Math.floor((endMs - Date.parse(startedAt)) / 1000));
}

export function getTiming(timer: ObservationTimer, nowMs: number, timeZone: string): Timing {
  return {
    start: toLocalDateTime(Date.parse(timer.startedAt), timeZone),
    durationSec: countElapsedSeconds(timer, nowMs),
  };
}

export function selectRunningTimer(
  state: RootState,
  petId: string,
  typeId?: string,
): ObservationTimer | undefined {
  return selectTimers(state).find(
    (timer) => timer.petId === petId && timer.typeId === typeId && timer.stoppedAt === null,
  );
}

function selectOtherTimers(state: RootState, timer: ObservationTimer): ObservationTimer[] {
  return selectTimers(state).filter((other) => getTimerId(other) !== getTimerId(timer));
}

function upsertTimer(timer: ObservationTimer): AppThunk<Promise<ObservationTimer>> {
  return enqueueWrite(async ({ getState, writeDocument }) => {
    await writeDocument('settings', {
      observationTimers: [timer, ...selectOtherTimers(getState(), timer)],
    });
    return timer;
  });
}

export function removeTimer(timer: ObservationTimer): AppThunk<Promise<void>> {
  return enqueueWrite(({ getState, writeDocument }) =>
    writeDocument('settings', { observationTimers: selectOtherTimers(getState(), timer) }),
  );
}

// Both read the clock before they queue their write, which can wait behind a long one.

/** Resolves to the running timer of the pet and type, if there is one already. */
export function startTimer(petId: string, typeId: string): AppThunk<Promise<ObservationTimer>> {
  return (dispatch, getState, { services }) => {
    const startedAt = toInstant(services.clock.getEpochMs());
    const runningTimer = selectRunningTimer(getState(), petId, typeId);
    return dispatch(upsertTimer(runningTimer ?? { petId, typeId, startedAt, stoppedAt: null }));
  };
}

export function stopTimer(timer: ObservationTimer): AppThunk<Promise<ObservationTimer>> {
  return (dispatch, _getState, { services }) =>
    dispatch(upsertTimer({ ...timer, stoppedAt: toInstant(services.clock.getEpochMs()) }));
}
