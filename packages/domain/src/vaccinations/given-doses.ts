import { type CalendarDate, getDatePart, type LocalDateTime } from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { getLogDateTime } from '../tables/definitions/health-logs';
import { findLoggedDose } from '../treatments/doses';
import type { Phase } from '../treatments/phases';
import { isPastOneOff, type Treatment } from '../treatments/treatment';

/** A dose that the record states was given. */
export interface GivenDose {
  treatment: Treatment;
  phase: Phase;
  date: CalendarDate;
  /** The occurrence that it marks, or `null` for an extra dose. */
  occurrenceStart: LocalDateTime | null;
}

/** The logged doses, and the one that a one-off entry records by being saved for a past time. */
export function listGivenDoses(treatment: Treatment, time: LocalTime): GivenDose[] {
  const { entry, phases, logGroups } = treatment;
  const logs = logGroups.flatMap((group) => group.logs);
  const givenDoses = logs
    .filter(({ status }) => status === 'done')
    .map((log): GivenDose => {
      const dose = findLoggedDose(treatment, log, time);
      return {
        treatment,
        phase: dose?.phase ?? phases[0],
        date: getDatePart(getLogDateTime(log)),
        occurrenceStart: dose?.isScheduled ? dose.start : null,
      };
    });
  const isStartLogged = logs.some(({ occurrenceStart }) => occurrenceStart === entry.start);
  if (isPastOneOff(entry, time.timeZone) && !isStartLogged) {
    const date = getDatePart(entry.start);
    givenDoses.push({ treatment, phase: phases[0], date, occurrenceStart: entry.start });
  }
  return givenDoses.filter(({ date }) => date <= time.today);
}
