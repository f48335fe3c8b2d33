import { MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import { createAction } from '@reduxjs/toolkit';

import type { AppThunk } from '../create-store';
import { environmentRefreshed, readEnvironment } from './environment-slice';

/** Dispatched after the environment has been refreshed. */
export const appForegrounded = createAction('environment/appForegrounded');

export function refreshEnvironment(): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(environmentRefreshed(readEnvironment(services)));
  };
}

/** Makes `selectLocalTime` current if the minute timer is late, and otherwise notifies no subscriber. */
export function refreshStaleMinute(): AppThunk {
  return (dispatch, getState, { services }) => {
    const currentMinute = Math.floor(services.clock.getEpochMs() / MS_PER_MINUTE);
    const storedMinute = Math.floor(getState().environment.nowMs / MS_PER_MINUTE);
    if (currentMinute !== storedMinute) dispatch(refreshEnvironment());
  };
}

export function startForegroundTracking(): AppThunk {
  return (dispatch, _getState, { services }) => {
    services.device.addForegroundListener(() => {
      dispatch(refreshEnvironment());
      dispatch(appForegrounded());
    });
  };
}

/** Refreshes the environment at the start of each minute. Returns a function that stops it. */
export function startMinuteTimer(): AppThunk<() => void> {
  return (dispatch, _getState, { services }) => {
    let timer: ReturnType<typeof setTimeout>;
    function handleTick(): void {
      dispatch(refreshEnvironment());
      timer = setTimeout(handleTick, MS_PER_MINUTE - (services.clock.getEpochMs() % MS_PER_MINUTE));
    }
    handleTick();
    return () => clearTimeout(timer);
  };
}
