import { createAction } from '@reduxjs/toolkit';

import type { DeliverySetting } from '../../services/notification-scheduler';
import type { AppThunk } from '../create-store';
import { selectFormatter } from '../settings/settings';
import { isPermissionMissing } from './reminders-slice';

/** Schedules every planned notification again, including those that the platform already lists. */
export const rescheduleRequested = createAction('reminders/rescheduleRequested');

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.notifications.requestPermission();
    dispatch(rescheduleRequested());
  };
}

/** Only the alarms that are set after the user has allowed it are exact. */
export function openDeliverySetting(setting: DeliverySetting): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await services.notifications.deliverySettings?.openSetting(setting);
    dispatch(rescheduleRequested());
  };
}

/** Asks for permission first if it may. Resolves to false if the permission is missing. */
export function sendTestNotification(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services: { notifications, clock } }) => {
    if ((await notifications.getPermission()) === 'prompt') {
      await dispatch(requestNotificationPermission());
    }
    if (isPermissionMissing(await notifications.getPermission())) return false;
    const { formatMessage } = selectFormatter(getState());
    await notifications.displayNotification({
      identifier: 'test',
      triggerMs: clock.getEpochMs(),
      title: formatMessage('reminders.notification.testTitle'),
      body: formatMessage('reminders.notification.testBody'),
      reminders: [],
    });
    return true;
  };
}
