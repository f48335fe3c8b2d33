import type { PlannedNotification, ReminderData } from './notifications';

type PlannedReminder = PlannedNotification & { data: ReminderData };

interface PlanSummary {
  /** The plan without its capacity notice. */
  reminders: PlannedReminder[];
  /** True if the platform's capacity left reminders out. */
  isTruncated: boolean;
  /** No reminder before this time is left out. `undefined` for an empty plan. */
  completeUntilMs: number | undefined;
}

/** A truncated plan can hold a yearly reminder long after the first one that it omits. */
export function summarizePlan(plan: readonly PlannedNotification[]): PlanSummary {
  const notice = plan.find(({ data }) => data === null);
  return {
    reminders: plan.filter((item): item is PlannedReminder => item.data !== null),
    isTruncated: notice !== undefined,
    completeUntilMs: (notice ?? plan.at(-1))?.triggerMs,
  };
}
