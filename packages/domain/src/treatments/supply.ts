import {
  addDays,
  addMinutes,
  type CalendarDate,
  getDatePart,
  getTimePart,
  MAX_DATE_TIME,
  MINUTES_PER_DAY,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { toLocalDateTime } from '../calendar/time-zone';
import { roundToDecimals } from '../numbers/decimal';
import type { Prescription } from '../schemas/schedule-fields';
import { getLogDateTime } from '../tables/definitions/health-logs';
import type { HealthLog } from '../tables/tables';
import { groupByKey } from '../utilities/group-by-key';
import { compareByTimeGiven, getLogDueTime, getLogEpochMs, listLogsBetween } from './dose-logs';
import { type DoseAmount, getDoseAmount, iterateDoses } from './doses';
import { findPhaseAt, type Phase } from './phases';
import { getScheduledAmount } from './prescriptions';
import type { Treatment } from './treatment';
import { findOverdueDose } from './treatment-status';

export const RUN_OUT_NOTICE_DAY_COUNT = 7;
/** A run-out further ahead than this is not computed. */
const MAX_FORECAST_DAY_COUNT = 2 * 366;
/** Coarser than an amount's precision, so that three thirds use up one tablet exactly. */
const SUPPLY_DECIMAL_COUNT = 3;
/** A treatment without amounts is counted in doses. */
const ONE_DOSE: DoseAmount = { value: 1, unit: null };

export interface Supply extends DoseAmount {
  /** True if the unit of the doses has changed since the count, which makes `value` meaningless. */
  needsRecount: boolean;
}

function listLogsSinceCount(
  { logGroups }: Treatment,
  countedAtMs: number,
  timeZone: string,
): HealthLog[] {
  // Two days cover any change of zone since the count.
  const from = addMinutes(toLocalDateTime(countedAtMs, timeZone), -2 * MINUTES_PER_DAY);
  const logs = listLogsBetween(logGroups, from, MAX_DATE_TIME, getLogDateTime)
    .filter(({ status }) => status === 'done')
    .sort(compareByTimeGiven);
  // A dose that two devices logged counts once.
  return [...groupByKey(logs, (log) => log.occurrenceStart ?? log.id).values()]
    .map(([log]) => log)
    .filter((log) => getLogEpochMs(log, timeZone) >= countedAtMs);
}

/** A log without an amount used the one that was scheduled. */
function getLoggedAmount({ phases }: Treatment, log: HealthLog): DoseAmount {
  if (log.amount !== null) return { value: log.amount, unit: log.doseUnit };
  const dueTime = getLogDueTime(log);
  const { prescription } = findPhaseAt(phases, dueTime);
  const value =
    getScheduledAmount(prescription, getTimePart(dueTime)) ?? getScheduledAmount(prescription);
  return value === null ? ONE_DOSE : { value, unit: prescription.doseUnit };
}

/** The unit in which a supply for `prescription` is counted; `null` for a number of doses. */
export function getSupplyUnit({ doseAmounts, doseUnit }: Prescription): string | null {
  return doseAmounts && doseUnit;
}

/** The phase whose unit the last count is in. `null` if the supply was never counted. */
export function findCountedPhase({ entry, phases }: Treatment, timeZone: string): Phase | null {
  if (entry.supplyCountedAt === null) return null;
  return findPhaseAt(phases, toLocalDateTime(Date.parse(entry.supplyCountedAt), timeZone));
}

/** The amount at the last count, less the doses logged since. `null` if it was never counted. */
export function getSupply(treatment: Treatment, { now, timeZone }: LocalTime): Supply | null {
  const { supplyAmount, supplyCountedAt } = treatment.entry;
  const countedPhase = findCountedPhase(treatment, timeZone);
  if (supplyAmount === null || supplyCountedAt === null || !countedPhase) return null;
  const countedAtMs = Date.parse(supplyCountedAt);
  const unit = getSupplyUnit(countedPhase.prescription);
  const amounts = listLogsSinceCount(treatment, countedAtMs, timeZone).map((log) =>
    getLoggedAmount(treatment, log),
  );
  const remainder = amounts.reduce((sum, { value }) => sum - value, supplyAmount);
  return {
    value: Math.max(0, roundToDecimals(remainder, SUPPLY_DECIMAL_COUNT)),
    unit,
    needsRecount:
      getSupplyUnit(findPhaseAt(treatment.phases, now).prescription) !== unit ||
      amounts.some((amount) => amount.unit !== unit),
  };
}

/** The date of the first dose that the supply does not cover, if there is one through `lastDate`. */
export function findRunOutDate(
  treatment: Treatment,
  time: LocalTime,
  lastDate = addDays(time.today, MAX_FORECAST_DAY_COUNT),
): CalendarDate | null {
  const supply = getSupply(treatment, time);
  if (!supply || supply.needsRecount) return null;
  let remainder = supply.value;
  for (const dose of iterateDoses(
    treatment,
    findOverdueDose(treatment, time)?.start ?? time.now,
    time,
  )) {
    const date = getDatePart(dose.start);
    if (date > lastDate) break;
    if (dose.logs.length > 0) continue;
    const { value, unit } = getDoseAmount(dose) ?? ONE_DOSE;
    if (unit !== supply.unit) break;
    remainder -= value;
    if (roundToDecimals(remainder, SUPPLY_DECIMAL_COUNT) < 0)
      return date < time.today ? time.today : date;
  }
  return null;
}
