import {
  addDays,
  addMinutes,
  type CalendarDate,
  getDatePart,
  MAX_DATE_TIME,
  MINUTES_PER_DAY,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { toLocalDateTime } from '../calendar/time-zone';
import { roundToDecimals } from '../numbers/decimal';
import { getLogDateTime } from '../tables/definitions/health-logs';
import type { HealthLog } from '../tables/tables';
import { groupByKey } from '../utilities/group-by-key';
import { compareByTimeGiven, getLogEpochMs, listLogsBetween } from './dose-logs';
import { type DoseAmount, getDoseAmount, iterateDoses } from './doses';
import { findPhaseAt } from './phases';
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
  /** True if a dose since the count was in another unit, which makes `value` meaningless. */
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

/** The amount at the last count, less the doses logged since. `null` if it was never counted. */
export function getSupply(treatment: Treatment, { timeZone }: LocalTime): Supply | null {
  const { supplyAmount, supplyCountedAt } = treatment.entry;
  if (supplyAmount === null || supplyCountedAt === null) return null;
  const countedAtMs = Date.parse(supplyCountedAt);
  const { prescription } = findPhaseAt(treatment.phases, toLocalDateTime(countedAtMs, timeZone));
  const unit = prescription.doseAmounts && prescription.doseUnit;
  const amounts = listLogsSinceCount(treatment, countedAtMs, timeZone).map((log) =>
    log.amount === null ? ONE_DOSE : { value: log.amount, unit: log.doseUnit },
  );
  const remainder = amounts.reduce((sum, { value }) => sum - value, supplyAmount);
  return {
    value: Math.max(0, roundToDecimals(remainder, SUPPLY_DECIMAL_COUNT)),
    unit,
    needsRecount: amounts.some((amount) => amount.unit !== unit),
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
