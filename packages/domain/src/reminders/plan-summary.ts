import type { PlannedNotification } from './reminder-data';

interface PlanSummary {
  /** The plan without its follow-ups and its capacity notice. */
  reminders: PlannedNotification[];
  /** True if the platform's capacity left reminders out. */
  isTruncated: boolean;
  /** No reminder before this time is left out. `undefined` for an empty plan. */
  completeUntilMs: number | undefined;
}

/** A truncated plan can hold a yearly reminder long after the first one that it omits. */
export function summarizePlan(plan: readonly PlannedNotification[]): PlanSummary {
  const notice = plan.find(({ reminders }) => reminders.length === 0);
  return {
    reminders: plan.filter(({ reminders }) => reminders.some(({ kind }) => kind !== 'followUp')),
    isTruncated: notice !== undefined,
    completeUntilMs: (notice ?? plan.at(-1))?.triggerMs,
  };
}

/** The longest time for which `plan` gives the user no reason to open the app. */
export function getLongestIdleMs(plan: readonly PlannedNotification[], nowMs: number): number {
  const gaps = plan.map(
    ({ triggerMs }, index) => triggerMs - (plan[index - 1]?.triggerMs ?? nowMs),
  );
  return Math.max(0, ...gaps);
}
