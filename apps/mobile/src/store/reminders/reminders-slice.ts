import type { PlannedNotification } from '@pet-records/domain/reminders/reminder-data';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DeliveryRisk, NotificationPermission } from '../../services/notification-scheduler';

/** The outcome of the latest attempt to hand the plan to the platform. */
interface RemindersState {
  /** `null` until the first attempt. */
  permission: NotificationPermission | null;
  plan: PlannedNotification[];
  hasFailed: boolean;
  deliveryRisks: DeliveryRisk[];
}

const initialState: RemindersState = {
  permission: null,
  plan: [],
  hasFailed: false,
  deliveryRisks: [],
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    planApplied: (_state, action: PayloadAction<RemindersState>) => action.payload,
    schedulingFailed(state) {
      state.hasFailed = true;
    },
  },
});

export const { planApplied, schedulingFailed } = remindersSlice.actions;

export function isPermissionMissing(
  permission: NotificationPermission | null,
): permission is 'prompt' | 'denied' {
  return permission === 'prompt' || permission === 'denied';
}
