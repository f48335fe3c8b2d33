import { MS_PER_MINUTE } from '../calendar/calendar-date';
import { createLocalTime, type LocalTime } from '../calendar/local-time';
import { toEpochMs } from '../calendar/time-zone';
import type { PetRecords } from '../tables/tables';
import { getLogEpochMs } from '../treatments/dose-logs';
import type { Dose } from '../treatments/doses';
import { findLastGivenLog, type Treatment } from '../treatments/treatment';
import { findNextDose, findOverdueDose } from '../treatments/treatment-status';
import { listActiveTreatments } from './active-treatments';

/** The time from a treatment's last given dose to its next, if the household stays or moves. */
interface ZoneChangeGap {
  nextDose: Dose;
  stayingMinutes: number;
  movingMinutes: number;
}

/** "New York" for America/New_York. */
export function getZoneCity(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}

function findPendingDose(
  treatment: Treatment,
  time: LocalTime,
): { dose: Dose; dueMs: number } | null {
  const dose = findOverdueDose(treatment, time) ?? findNextDose(treatment, time);
  return dose && { dose, dueMs: Math.max(time.nowMs, toEpochMs(dose.start, time.timeZone)) };
}

/** One item per treatment that has a given dose and a next one, the shortest gap first. */
export function listZoneChangeGaps(
  pets: readonly PetRecords[],
  time: LocalTime,
  newTimeZone: string,
): ZoneChangeGap[] {
  const movedTime = createLocalTime(time.nowMs, newTimeZone);
  return pets
    .flatMap((records) => listActiveTreatments(records, time))
    .flatMap((treatment) => {
      const lastLog = findLastGivenLog(treatment);
      const staying = findPendingDose(treatment, time);
      const moving = findPendingDose(treatment, movedTime);
      if (!lastLog || !staying || !moving) return [];
      const countMinutes = (dueMs: number): number =>
        Math.max(0, Math.round((dueMs - getLogEpochMs(lastLog, time.timeZone)) / MS_PER_MINUTE));
      return [
        {
          nextDose: staying.dose,
          stayingMinutes: countMinutes(staying.dueMs),
          movingMinutes: countMinutes(moving.dueMs),
        },
      ];
    })
    .sort((first, second) => first.stayingMinutes - second.stayingMinutes);
}
