import {
  addMinutes,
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
import { compareByTimeGiven, getLogDueTime, listLogsBetween } from '../treatments/dose-logs';
import { listDosesBetween } from '../treatments/doses';
import { findPhaseAt } from '../treatments/phases';
import { getTreatmentName } from '../treatments/prescription-text';
import { getTreatment, isSymptom, type Treatment } from '../treatments/treatment';

interface PrecedingDose {
  treatment: Treatment;
  log: HealthLog;
  elapsedMinutes: number;
}

/** `null` unless the record shows for certain when the last dose of the preceding 24 hours was given. */
function findLastDose(
  treatment: Treatment,
  start: LocalDateTime,
  time: LocalTime,
): PrecedingDose | null {
  const from = addMinutes(start, -MINUTES_PER_DAY);
  const log = listLogsBetween(treatment.logGroups, from, addMinutes(start, 1), getLogDateTime)
    .filter(({ status }) => status === 'done')
    .sort(compareByTimeGiven)
    .at(-1);
  const givenAt = log?.completedLocalDateTime;
  if (!givenAt) return null;
  const laterDoses = listDosesBetween(treatment, givenAt, start, time);
  if (laterDoses.some(({ state }) => state === 'unmarked')) return null;
  // An observation has no instant, so both local times are read in one zone.
  const elapsedMs = toEpochMs(start, time.timeZone) - toEpochMs(givenAt, time.timeZone);
  return { treatment, log, elapsedMinutes: elapsedMs / MS_PER_MINUTE };
}

/** The dose given last before `observation`. For glucose, insulin outranks other medicines. */
export function findPrecedingDose(
  records: PetRecords,
  { start, typeId }: Observation,
  time: LocalTime,
): PrecedingDose | null {
  const doses = records.healthEntries
    .filter((entry) => !isSymptom(entry))
    .flatMap((entry) => findLastDose(getTreatment(records, entry), start, time) ?? [])
    .sort((first, second) => first.elapsedMinutes - second.elapsedMinutes);
  const isGlucose = typeId === getDefaultItemId('observationType', 'Glucose');
  // Insulin is recognized by being dosed in units, since its name is free text.
  return doses.find(({ log }) => isGlucose && log.doseUnit === 'unit') ?? doses[0] ?? null;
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
