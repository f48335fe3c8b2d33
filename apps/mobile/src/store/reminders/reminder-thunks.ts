import { createAction } from '@reduxjs/toolkit';

import type { AppThunk } from '../create-store';
import { updateSettings } from '../settings/settings';
import { isPermissionMissing } from './reminders-slice';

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

/** Asks for permission first if it may. Resolves to false if the permission is missing. */
export function sendTestNotification(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services: { notifications } }) => {
    if ((await notifications.getPermission()) === 'prompt') {
      await dispatch(requestNotificationPermission());
    }
    if (isPermissionMissing(await notifications.getPermission())) return false;
    await notifications.displayNotification({
      identifier: 'test',
      title: 'Reminders are working',
      body: 'This is how your pets’ reminders will look.',
      data: null,
    });
    return true;
  };
}
