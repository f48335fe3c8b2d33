import {
  addMinutes,
  countMinutesBetween,
  getDatePart,
  MS_PER_MINUTE,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { toEpochMs, toLocalDateTime } from '../calendar/time-zone';
import type { HealthLog } from '../tables/tables';
import { findLatestLog, getLogEpochMs } from './dose-logs';
import type { Dose } from './doses';
import { findNextOccurrence, getGapMinutes } from './occurrences';
import { findPhaseAt } from './phases';
import { findLastGivenLog, type Treatment } from './treatment';

/** A dose that was given too shortly before another. */
export interface RecentDose {
  log: HealthLog;
  elapsedMinutes: number;
}

/** A reason to ask before a dose is marked as given. */
export type DoseWarning =
  | { kind: 'alreadyDone'; log: HealthLog }
  | ({ kind: 'tooSoon' } & RecentDose)
  | { kind: 'tooEarly'; earlyMinutes: number };

function findLogGivenBefore(
  treatment: Treatment,
  dose: Dose | null,
  epochMs: number,
  timeZone: string,
): HealthLog | null {
  // Times are stated to the minute, so a dose later in the same minute counts as an earlier one.
  const isEarlier = (log: HealthLog): boolean =>
    log.status === 'done' &&
    !dose?.logs.includes(log) &&
    getLogEpochMs(log, timeZone) < epochMs + MS_PER_MINUTE;
  const lastLog = findLastGivenLog(treatment);
  return !lastLog || isEarlier(lastLog) ? lastLog : findLatestLog(treatment.logGroups, isEarlier);
}

/** `minIntervalHours` for an as-needed medicine, and otherwise ¾ of the gap. */
function getMinSpacingMinutes(
  { phases }: Treatment,
  dose: Dose | null,
  epochMs: number,
  timeZone: string,
): number {
  if (dose?.isScheduled) return 0.75 * getGapMinutes(phases, dose);
  const dateTime = toLocalDateTime(epochMs, timeZone);
  const { repeat, minIntervalHours } = findPhaseAt(phases, dateTime).prescription;
  if (repeat === 'asNeeded') return 60 * (minIntervalHours ?? 0);
  const nextOccurrence = findNextOccurrence(phases, dateTime);
  return nextOccurrence ? 0.75 * getGapMinutes(phases, nextOccurrence) : 0;
}

/**
 * The dose after which `dose` would be too soon if it were given at `epochMs`, measured by instants.
 * `dose` is `null` for an as-needed or extra dose.
 */
export function findRecentDose(
  treatment: Treatment,
  dose: Dose | null,
  epochMs: number,
  timeZone: string,
): RecentDose | null {
  const log = findLogGivenBefore(treatment, dose, epochMs, timeZone);
  if (!log) return null;
  const elapsedMinutes = Math.max(
    0,
    Math.round((epochMs - getLogEpochMs(log, timeZone)) / MS_PER_MINUTE),
  );
  return elapsedMinutes < getMinSpacingMinutes(treatment, dose, epochMs, timeZone)
    ? { log, elapsedMinutes }
    : null;
}

function getMaxEarlyMinutes(dose: Dose): number {
  return getGapMinutes(dose.treatment.phases, dose) / 4;
}

/** Whether `dose` is due by today, or so soon that giving it now would not be too early. */
export function isDueSoon(dose: Dose, { now, today }: LocalTime): boolean {
  const { start } = dose;
  return getDatePart(start) <= today || countMinutesBetween(now, start) <= getMaxEarlyMinutes(dose);
}

/** What to ask about before recording `dose` as given at `epochMs`, the most serious first. */
export function listDoseWarnings(
  treatment: Treatment,
  dose: Dose | null,
  epochMs: number,
  timeZone: string,
): DoseWarning[] {
  const warnings: DoseWarning[] = [];
  const log = dose?.logs[0];
  if (log?.status === 'done') warnings.push({ kind: 'alreadyDone', log });
  const recentDose = findRecentDose(treatment, dose, epochMs, timeZone);
  if (recentDose) warnings.push({ kind: 'tooSoon', ...recentDose });
  if (dose?.isScheduled) {
    const earlyMinutes = Math.ceil((toEpochMs(dose.start, timeZone) - epochMs) / MS_PER_MINUTE);
    if (earlyMinutes > getMaxEarlyMinutes(dose)) warnings.push({ kind: 'tooEarly', earlyMinutes });
  }
  return warnings;
}

/** Whether `dose` is no longer the one to give, so that the current time is not its time. */
export function isOvertaken({ treatment, start, state }: Dose, { now }: LocalTime): boolean {
  if (state === 'unmarked' || state === 'untracked') return true;
  const nextOccurrence = findNextOccurrence(treatment.phases, addMinutes(start, 1));
  return nextOccurrence !== null && nextOccurrence.start <= now;
}
