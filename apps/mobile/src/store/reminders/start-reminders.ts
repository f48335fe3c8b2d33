import { MS_PER_HOUR } from '@pet-records/domain/calendar/calendar-date';
import type { TableName } from '@pet-records/domain/tables/tables';
import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import pLimit from 'p-limit';

import { addAppListener, type AppThunk } from '../create-store';
import { appForegrounded } from '../environment/track-environment';
import { storeLoaded } from '../persistence/storage-slice';
import type { RootState } from '../root-reducer';
import { selectFormatter } from '../settings/settings';
import { selectPendingCount } from '../sync/pending-rows';
import { pullOnce, pushOnce } from '../sync/sync-once';
import { activityChanged } from '../sync/sync-slice';
import { haveSameRows } from '../tables/partition';
import { selectPartition } from '../tables/row-selectors';
import { createTimeSlicer } from '../tasks/time-slicer';
import { applyReminderPlan } from './apply-reminder-plan';
import { rescheduleRequested } from './reminder-thunks';

/** Lets the screen that follows a save or a launch render first, and batches a burst of writes. */
const DEBOUNCE_DELAY_MS = 100;
const BACKGROUND_SYNC_TIMEOUT_MS = 10_000;
/** A hidden browser tab runs a timer once a second, or once a minute. */
const MAX_SLICED_DURATION_MS = 1000;

const PLAN_INPUT_TABLES: readonly TableName[] = [
  'pets',
  'lookupItems',
  'appointments',
  'healthEntries',
  'schedulePhases',
  'healthLogs',
  'householdSettings',
];

const isRunRequest = isAnyOf(storeLoaded, appForegrounded, rescheduleRequested);

function getHourIndex({ environment }: RootState): number {
  return Math.floor(environment.nowMs / MS_PER_HOUR);
}

function hasNewSnoozes(state: RootState, previousState: RootState): boolean {
  return state.documents.reminders !== previousState.documents.reminders;
}

/** A plan from part of a pull could remind of doses that a later page marks. Local edits never wait. */
function isAwaitingPages(state: RootState): boolean {
  return (
    state.sync.progress?.phase === 'pull' && selectPendingCount(state, PLAN_INPUT_TABLES) === 0
  );
}

/** The acknowledgment of a push changes only metadata, which no plan reads. */
function hasTableChanged(table: TableName, state: RootState, previousState: RootState): boolean {
  const partitions = state.tables[table];
  const previousPartitions = previousState.tables[table];
  if (partitions === previousPartitions) return false;
  return Object.keys({ ...previousPartitions, ...partitions }).some(
    (key) =>
      !haveSameRows(selectPartition(state, table, key), selectPartition(previousState, table, key)),
  );
}

function hasNewRows(state: RootState, previousState: RootState): boolean {
  if (isAwaitingPages(state)) return false;
  return (
    isAwaitingPages(previousState) ||
    PLAN_INPUT_TABLES.some((table) => hasTableChanged(table, state, previousState))
  );
}

function isPlanOutdated(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  if (state.storage.status !== 'ready') return false;
  const { environment, reminders } = state;
  // A delivery frees a slot, which matters in an app that stays open for days.
  const hasDelivered =
    environment !== previousState.environment &&
    (reminders.plan[0]?.triggerMs ?? Infinity) <= environment.nowMs;
  return (
    isRunRequest(action) ||
    hasDelivered ||
    // The horizon of the follow-ups moves with the clock.
    getHourIndex(state) !== getHourIndex(previousState) ||
    hasNewSnoozes(state, previousState) ||
    environment.timeZone !== previousState.environment.timeZone ||
    selectFormatter(state) !== selectFormatter(previousState) ||
    hasNewRows(state, previousState)
  );
}

function waitForAction(
  predicate: (action: UnknownAction, state: RootState, previousState: RootState) => boolean,
): AppThunk<Promise<void>> {
  return (dispatch) =>
    new Promise((resolve) => {
      dispatch(
        addAppListener({
          predicate,
          effect(_action, listener) {
            listener.unsubscribe();
            resolve();
          },
        }),
      );
    });
}

function waitUntilLoadSettles(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isSettled = (): boolean => getState().storage.status !== 'loading';
    if (!isSettled()) await dispatch(waitForAction(isSettled));
  };
}

/** A phone stops the timers of a hidden app, so hiding the app or a snooze ends all pauses. */
function runInSlices(
  task: (yieldBetweenSteps: () => Promise<void>) => Promise<void>,
): AppThunk<Promise<void>> {
  return (dispatch) => {
    const yieldToEventLoop = createTimeSlicer();
    const deadlineMs = performance.now() + MAX_SLICED_DURATION_MS;
    let isFinished = false;
    const interruption = dispatch(
      waitForAction(
        (action, state, previousState) =>
          isFinished || activityChanged.match(action) || hasNewSnoozes(state, previousState),
      ),
    );
    return task(async () => {
      if (performance.now() >= deadlineMs) return;
      await Promise.race([interruption, yieldToEventLoop('shell.controls.loading', 0)]);
    }).finally(() => (isFinished = true));
  };
}

/** Synchronizes the platform's notifications with the store. Nothing else schedules any. */
export function startReminders(): AppThunk {
  return (dispatch, _getState, { services }) => {
    const runQueue = pLimit(1);
    let isRescheduleRequested = false;

    function applyPlan(yieldBetweenSteps?: () => Promise<void>): Promise<void> {
      const reschedulesAll = isRescheduleRequested;
      isRescheduleRequested = false;
      return dispatch(applyReminderPlan(reschedulesAll, yieldBetweenSteps));
    }

    async function syncAndApplyPlan(): Promise<void> {
      await dispatch(waitUntilLoadSettles());
      await dispatch(pullOnce(BACKGROUND_SYNC_TIMEOUT_MS));
      await applyPlan();
      // A dose that was marked offline must not wait until the app is opened again.
      await dispatch(pushOnce(BACKGROUND_SYNC_TIMEOUT_MS));
    }

    dispatch(
      addAppListener({
        predicate: isPlanOutdated,
        async effect(action, listener) {
          isRescheduleRequested ||= rescheduleRequested.match(action);
          listener.cancelActiveListeners();
          // The user leaves right after a snooze, and a phone stops the timers of a hidden app.
          const isUrgent = hasNewSnoozes(listener.getState(), listener.getOriginalState());
          if (!isUrgent) await listener.delay(DEBOUNCE_DELAY_MS);
          // A run that has not started yet will read this change too.
          if (runQueue.pendingCount > 0) return;
          if (isUrgent) return runQueue(applyPlan);
          await dispatch(
            runInSlices((yieldBetweenSteps) => runQueue(applyPlan, yieldBetweenSteps)),
          );
        },
      }),
    );

    services.notifications
      .registerBackgroundTask?.(() => runQueue(syncAndApplyPlan))
      .catch((error: unknown) => console.warn('Registering the background task failed', error));
  };
}
