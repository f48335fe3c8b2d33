import type { PlannedNotification } from '@pet-records/domain/reminders/notifications';
import { planReminders } from '@pet-records/domain/reminders/plan-reminders';
import {
  isOccurrencePending,
  reconcileReminders,
  type ReminderChanges,
} from '@pet-records/domain/reminders/reconcile-reminders';

import type { Services } from '../../services/services';
import type { AppThunk } from '../create-store';
import { selectLookupIndex } from '../lookups/lookup-selectors';
import { selectAllPetRecords } from '../pets/pet-selectors';
import { selectFormatter } from '../settings/settings';
import { planApplied, schedulingFailed } from './reminders-slice';

/** Attempts every change, soonest first, and resolves to the errors. */
async function applyChanges(
  { notifications, clock }: Services,
  { identifiersToCancel, notificationsToDisplay, notificationsToSchedule }: ReminderChanges,
): Promise<unknown[]> {
  const errors: unknown[] = [];
  const recordError = (error: unknown): void => void errors.push(error);
  // A trigger time can pass during the run. iOS would reject it, and Android would discard it.
  const submitNotification = (item: PlannedNotification): Promise<void> =>
    item.triggerMs > clock.getEpochMs()
      ? notifications.scheduleNotification(item)
      : notifications.displayNotification(item);

  for (const identifier of identifiersToCancel) {
    await notifications.cancelNotification(identifier).catch(recordError);
  }
  for (const item of notificationsToDisplay)
    await notifications.displayNotification(item).catch(recordError);
  for (const item of notificationsToSchedule) await submitNotification(item).catch(recordError);
  return errors;
}

/**
 * Makes the platform's pending notifications match the state. It reports its outcome through
 * `state.reminders` and never rejects. Calls must not overlap.
 */
export function applyReminderPlan(reschedulesAll: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    // The empty tables of a store that has not loaded would cancel every reminder.
    if (getState().storage.status !== 'ready') return;
    const { notifications, clock } = services;
    try {
      const permission = await notifications.getPermission();
      const scheduledNotifications = await notifications.listScheduledNotifications();
      const state = getState();
      const pets = selectAllPetRecords(state);
      const nowMs = clock.getEpochMs();
      const timeZone = clock.getTimeZone();
      const plan = planReminders(pets, {
        nowMs,
        timeZone,
        capacity: notifications.capacity,
        lookupIndex: selectLookupIndex(state),
        formatter: selectFormatter(state),
      });
      const previousResult = state.reminders;
      const changes = reconcileReminders(plan, scheduledNotifications, {
        pets,
        nowMs,
        timeZone,
        // At launch, `previousResult.permission` is `null` and so differs.
        reschedulesAll:
          reschedulesAll || previousResult.hasFailed || previousResult.permission !== permission,
      });
      // Also without permission, which the user can grant in the system's settings at any time.
      const errors = await applyChanges(services, changes);
      const hasFailed = errors.length > 0 && permission === 'granted';
      if (hasFailed) console.warn(`${errors.length} notification requests failed`, errors[0]);
      dispatch(planApplied({ permission, plan, hasFailed }));
      // A notification that stays on display for a dose already given invites a second dose.
      await notifications
        .dismissNotifications((data) => !isOccurrencePending(pets, data))
        .catch((error: unknown) => console.warn('Dismissing notifications failed', error));
    } catch (error) {
      console.warn('Applying the reminder plan failed', error);
      dispatch(schedulingFailed());
    }
  };
}
