import { listDiscardedNotifications } from '@pet-records/domain/reminders/discarded-notifications';
import { planRemindersIncrementally } from '@pet-records/domain/reminders/plan-reminders';
import {
  type DisplayChanges,
  reconcileDisplay,
  reconcileSchedule,
  type ScheduleChanges,
} from '@pet-records/domain/reminders/reconcile-reminders';
import { runWithProgress } from '@pet-records/domain/utilities/incremental-task';

import type { Services } from '../../services/services';
import type { AppThunk } from '../create-store';
import { selectTimeZone } from '../household/household-settings';
import { selectLookupIndex } from '../lookups/lookup-selectors';
import { selectAllPetRecords } from '../pets/pet-selectors';
import { selectFormatter } from '../settings/settings';
import { planApplied, schedulingFailed } from './reminders-slice';

/** Attempts every change, soonest first, and resolves to the errors. */
async function applyChanges(
  { notifications, clock }: Services,
  changes: DisplayChanges & ScheduleChanges,
): Promise<unknown[]> {
  const errors: unknown[] = [];
  async function submitEach<Item>(
    items: Item[],
    submit: (item: Item) => Promise<void>,
  ): Promise<void> {
    for (const item of items) await submit(item).catch((error: unknown) => errors.push(error));
  }

  await submitEach(changes.identifiersToCancel, notifications.cancelNotification);
  await submitEach(changes.identifiersToDismiss, notifications.dismissNotification);
  await submitEach(changes.notificationsToUpdate, (item) =>
    notifications.displayNotification(item, { isSilent: true }),
  );
  await submitEach(changes.notificationsToDisplay, notifications.displayNotification);
  // A trigger time can pass during the run. iOS would reject it, and Android would discard it.
  await submitEach(changes.notificationsToSchedule, (item) =>
    item.triggerMs > clock.getEpochMs()
      ? notifications.scheduleNotification(item)
      : notifications.displayNotification(item),
  );
  return errors;
}

/**
 * Makes the platform's pending and displayed notifications match the state. It reports its outcome
 * through `state.reminders` and never rejects. Calls must not overlap.
 *
 * @param yieldBetweenSteps Must never reject. By default, the plan waits for no timer.
 */
export function applyReminderPlan(
  reschedulesAll: boolean,
  yieldBetweenSteps = (): Promise<void> => Promise.resolve(),
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    // The empty tables of a store that has not loaded would cancel every reminder.
    if (getState().storage.status !== 'ready') return;
    const { notifications, clock } = services;
    try {
      await notifications.registerLabels(selectFormatter(getState()).formatMessage);
      const permission = await notifications.getPermission();
      const displayedNotifications = await notifications.listDisplayedNotifications();
      const scheduledNotifications = await notifications.listScheduledNotifications();
      const beforeRebootMs = await notifications
        .detectReboot?.()
        .catch((error: unknown) => console.warn('Detecting a reboot failed', error));
      const state = getState();
      const options = {
        pets: selectAllPetRecords(state),
        snoozes: state.documents.reminders.snoozes,
        nowMs: clock.getEpochMs(),
        timeZone: selectTimeZone(state),
        deviceTimeZone: clock.getTimeZone(),
        lookupIndex: selectLookupIndex(state),
        formatter: selectFormatter(state),
        capacity: notifications.capacity,
        maxDeliveryDelayMs: notifications.maxDeliveryDelayMs,
        // At launch, the previous `permission` is `null` and so differs.
        reschedulesAll:
          reschedulesAll || state.reminders.hasFailed || state.reminders.permission !== permission,
      };
      const task = planRemindersIncrementally(options.pets, options);
      const plan = await runWithProgress(task, yieldBetweenSteps);
      const remainingNotifications = [...displayedNotifications, ...scheduledNotifications];
      const discardedNotifications = beforeRebootMs
        ? listDiscardedNotifications(options.pets, beforeRebootMs, remainingNotifications, options)
        : [];
      // Also without permission, which the user can grant in the system's settings at any time.
      const errors = await applyChanges(services, {
        ...reconcileDisplay(plan, displayedNotifications, options),
        ...reconcileSchedule(plan, scheduledNotifications, options, discardedNotifications),
      });
      const hasFailed = errors.length > 0 && permission === 'granted';
      if (hasFailed) console.warn(`${errors.length} notification requests failed`, errors[0]);
      const deliveryRisks = (await notifications.deliverySettings?.listRisks()) ?? [];
      dispatch(planApplied({ permission, plan, hasFailed, deliveryRisks }));
    } catch (error) {
      console.warn('Applying the reminder plan failed', error);
      dispatch(schedulingFailed());
    }
  };
}
