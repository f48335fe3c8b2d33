import {
  addMinutes,
  compareChronologically,
  type LocalDateTime,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { toEpochMs } from '../calendar/time-zone';
import type { Formatter } from '../formatting/formatter';
import { getDefaultItemId } from '../lookups/default-items';
import type { LookupIndex } from '../lookups/labels';
import { getLogDateTime } from '../tables/definitions/health-logs';
import type { HealthLog, Observation, PetRecords } from '../tables/tables';
import {
  compareByTimeGiven,
  getLogDueTime,
  indexLogGroups,
  listLogsBetween,
} from '../treatments/dose-logs';
import { listDosesBetween } from '../treatments/doses';
import { findPhaseAt } from '../treatments/phases';
import { getTreatmentName } from '../treatments/prescription-text';
import { getTreatment, isSymptom, type Treatment } from '../treatments/treatment';

const GLUCOSE_TYPE_ID = getDefaultItemId('observationType', 'Glucose');

interface TimedDose {
  treatment: Treatment;
  log: HealthLog;
  givenAt: LocalDateTime;
}

interface PrecedingDose {
  treatment: Treatment;
  log: HealthLog;
  elapsedMinutes: number;
}

/** The dose given last in [`from`, `until`), unless its time is not recorded. */
function findLastDose(
  treatment: Treatment,
  from: LocalDateTime,
  until: LocalDateTime,
): TimedDose | null {
  const log = listLogsBetween(treatment.logGroups, from, until, getLogDateTime)
    .filter(({ status }) => status === 'done')
    .sort(compareByTimeGiven)
    .at(-1);
  const givenAt = log?.completedLocalDateTime;
  return givenAt ? { treatment, log, givenAt } : null;
}

/**
 * The dose given last in the 24 hours before `observation`, of the treatments whose record shows that
 * for certain. For glucose, insulin outranks other medicines.
 */
export function findPrecedingDose(
  records: PetRecords,
  { start, typeId }: Observation,
  time: LocalTime,
): PrecedingDose | null {
  const from = addMinutes(start, -MINUTES_PER_DAY);
  const until = addMinutes(start, 1);
  const isGlucose = typeId === GLUCOSE_TYPE_ID;
  // Insulin is recognized by being dosed in units, since its name is free text.
  const getRank = ({ log }: TimedDose): number => Number(isGlucose && log.doseUnit === 'unit');
  const isCertain = ({ treatment, givenAt }: TimedDose): boolean =>
    listDosesBetween(treatment, givenAt, start, time).every(({ state }) => state !== 'unmarked');
  const logGroupsByEntryId = indexLogGroups(records);
  const dose = records.healthEntries
    .filter((entry) => logGroupsByEntryId.has(entry.id) && !isSymptom(entry))
    .flatMap((entry) => findLastDose(getTreatment(records, entry), from, until) ?? [])
    .sort(
      (first, second) =>
        getRank(second) - getRank(first) || compareChronologically(second.givenAt, first.givenAt),
    )
    .find(isCertain);
  if (!dose) return null;
  // An observation has no instant, so both local times are read in one zone.
  const elapsedMs = toEpochMs(start, time.timeZone) - toEpochMs(dose.givenAt, time.timeZone);
  return { treatment: dose.treatment, log: dose.log, elapsedMinutes: elapsedMs / MS_PER_MINUTE };
}

/** "9 h after Insulin". */
export function formatPrecedingDose(
  { treatment, log, elapsedMinutes: minutes }: PrecedingDose,
  lookupIndex: LookupIndex,
  { formatMessage }: Formatter,
): string {
  const phase = findPhaseAt(treatment.phases, getLogDueTime(log));
  const name = getTreatmentName(treatment, phase, lookupIndex);
  if (minutes < 1) return formatMessage('observations.afterDose.sameTime', { name });
  return minutes < 60
    ? formatMessage('observations.afterDose.minutes', { minutes, name })
    : formatMessage('observations.afterDose.hours', { hours: Math.round(minutes / 60), name });
}
