import {
  type ClockTime,
  countMinutesBetween,
  getTimePart,
  joinDateTime,
  MIN_DATE,
  MINUTES_PER_DAY,
  pickEarlier,
} from '../calendar/calendar-date';
import { listDailyTimes } from '../calendar/recurrence';
import type { Prescription } from '../schemas/schedule-fields';
import type { HealthLog } from '../tables/tables';
import { groupByKey } from '../utilities/group-by-key';
import { memoizeWeakly } from '../utilities/memoize';
import { getLogDueTime, listLogsBetween } from './dose-logs';
import type { Phase } from './phases';
import { getScheduledAmount } from './prescriptions';
import type { Treatment } from './treatment';

type LoggedAmount = Pick<HealthLog, 'amount' | 'doseUnit'>;

/** The logs of given doses that have one time of day and one amount. */
interface AmountGroup {
  logs: [HealthLog, ...HealthLog[]];
  /** A dose that two devices logged counts once. */
  doseCount: number;
}

export interface LogCorrection extends AmountGroup {
  changes: LoggedAmount;
}

/** The nearest of `times` to `time`, across midnight. */
function findNearestTime(times: readonly ClockTime[], time: ClockTime): ClockTime | undefined {
  function measureDistance(other: ClockTime): number {
    const minuteCount = Math.abs(
      countMinutesBetween(joinDateTime(MIN_DATE, time), joinDateTime(MIN_DATE, other)),
    );
    return Math.min(minuteCount, MINUTES_PER_DAY - minuteCount);
  }
  return [...times].sort((first, second) => measureDistance(first) - measureDistance(second))[0];
}

/** What marking the dose at `time`, or an unscheduled one, copies into its log. */
function getCopiedAmount(prescription: Prescription, time?: ClockTime): LoggedAmount {
  const amount = getScheduledAmount(prescription, time);
  return { amount, doseUnit: amount === null ? null : prescription.doseUnit };
}

function isEqualAmount(first: LoggedAmount, second: LoggedAmount): boolean {
  return first.amount === second.amount && first.doseUnit === second.doseUnit;
}

function getScheduledTime({ occurrenceStart }: HealthLog): ClockTime | undefined {
  return occurrenceStart === null ? undefined : getTimePart(occurrenceStart);
}

/** Cached, because a form previews its correction after each keystroke. */
const getAmountGroupLookup = memoizeWeakly(({ phases, logGroups }: Treatment) =>
  memoizeWeakly((phase: Phase): AmountGroup[] => {
    // The first dose of a phase can precede its `effectiveFrom`.
    const nextFirstDose = phases[phases.indexOf(phase) + 1]?.firstDose ?? phase.effectiveUntil;
    const from = pickEarlier(phase.effectiveFrom, phase.firstDose);
    const until = pickEarlier(phase.effectiveUntil, nextFirstDose);
    const groups = groupByKey(
      listLogsBetween(logGroups, from, until, getLogDueTime).filter((log) => log.status === 'done'),
      (log) => `${getScheduledTime(log)}/${log.amount}/${log.doseUnit ?? ''}`,
    );
    return [...groups.values()].map((logs) => ({
      logs,
      doseCount: new Set(logs.map((log) => log.occurrenceStart ?? log.id)).size,
    }));
  }),
);

/**
 * The given doses of `phase` whose amount was copied from its schedule and differs in `corrected`.
 * An amount that the user stated for one dose stays, as does that of a time which is removed.
 */
export function listLogCorrections(
  treatment: Treatment,
  phase: Phase,
  corrected: Prescription,
): LogCorrection[] {
  const oldTimes = listDailyTimes(phase.prescription);
  const newTimes = listDailyTimes(corrected);
  return getAmountGroupLookup(treatment)(phase).flatMap((group) => {
    const [log] = group.logs;
    const logTime = getScheduledTime(log);
    const oldTime = logTime && findNearestTime(oldTimes, logTime);
    const successors = newTimes.filter((time) => time === oldTime || !oldTimes.includes(time));
    const newTime = oldTime && findNearestTime(successors, oldTime);
    const copied = getCopiedAmount(phase.prescription, oldTime);
    const changes = oldTime && !newTime ? copied : getCopiedAmount(corrected, newTime);
    return isEqualAmount(log, copied) && !isEqualAmount(log, changes)
      ? [{ ...group, changes }]
      : [];
  });
}

export function countCorrectedDoses(corrections: readonly LogCorrection[]): number {
  return corrections.reduce((sum, { doseCount }) => sum + doseCount, 0);
}
