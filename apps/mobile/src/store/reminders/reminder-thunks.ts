import { createAction } from '@reduxjs/toolkit';

import type { AppThunk } from '../create-store';
import { updateSettings } from '../settings/settings';

/** Schedules every planned notification again, including those that the platform already lists. */
export const rescheduleRequested = createAction('reminders/rescheduleRequested');

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.notifications.requestPermission();
    dispatch(rescheduleRequested());
  };
}

/** The setting cannot be read, so the visit is recorded. Only alarms set after it are exact. */
export function openExactAlarmSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.notifications.openExactAlarmSettings?.();
    dispatch(rescheduleRequested());
    await dispatch(updateSettings({ hasOpenedExactAlarmSettings: true }));
  };
}
