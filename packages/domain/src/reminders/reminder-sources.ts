import {
  addMinutes,
  type LocalDateTime,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import type { PetRecords } from '../tables/tables';
import { iterateDoses, listDosesBetween } from '../treatments/doses';
import { findRunOutDate, RUN_OUT_NOTICE_DAY_COUNT } from '../treatments/supply';
import type { Treatment } from '../treatments/treatment';
import { findPendingSubject, isDosePending, type Reminder, type ReminderSubject } from './reminder';
import type { Snooze } from './reminder-data';
import { getTriggerMs, MAX_CLOCK_SHIFT_MINUTES } from './reminder-offsets';

const FOLLOW_UP_DELAY_MINUTES = 30;
const FOLLOW_UP_HORIZON_MINUTES = 2 * MINUTES_PER_DAY;

/** The reminders of one record, which can be endless. */
export interface ReminderSeries {
  offsetMin: number;
  /** Yields subjects in ascending order. It may omit those that start before `from`. */
  iterateSubjects: (from: LocalDateTime) => Iterator<ReminderSubject, undefined>;
}

function createSingleSeries(subject: ReminderSubject, offsetMin: number): ReminderSeries {
  return { offsetMin, iterateSubjects: () => [subject].values() };
}

export function listAppointmentSeries(
  { pet, appointments }: PetRecords,
  time: LocalTime,
): ReminderSeries[] {
  return appointments
    .filter(({ start }) => start >= time.today)
    .flatMap((appointment) =>
      appointment.reminderOffsetMin === null
        ? []
        : createSingleSeries(
            { type: 'appointment', pet, appointment },
            appointment.reminderOffsetMin,
          ),
    );
}

/** The reminders of the doses, and the notice that the supply runs out. */
export function listTreatmentSeries(treatment: Treatment, time: LocalTime): ReminderSeries[] {
  function* iterateSubjects(from: LocalDateTime): Generator<ReminderSubject, undefined> {
    for (const dose of iterateDoses(treatment, from, time)) {
      if (dose.logs.length === 0) yield { type: 'dose', treatment, dose };
    }
  }

  const offsetMin = treatment.entry.reminderOffsetMin;
  const series: ReminderSeries[] = offsetMin === null ? [] : [{ offsetMin, iterateSubjects }];
  const runOutDate = findRunOutDate(treatment, time);
  if (runOutDate !== null) {
    const noticeOffsetMin = RUN_OUT_NOTICE_DAY_COUNT * MINUTES_PER_DAY;
    series.push(createSingleSeries({ type: 'supply', treatment, runOutDate }, noticeOffsetMin));
  }
  return series;
}

/** One per pending dose, unless it is snoozed past that time or the next dose is due by then. */
export function listFollowUps(
  treatment: Treatment,
  snoozes: readonly Snooze[],
  time: LocalTime,
): Reminder[] {
  const { id, hasFollowUp, reminderOffsetMin } = treatment.entry;
  if (!hasFollowUp || reminderOffsetMin === null) return [];
  const offsetMin = -FOLLOW_UP_DELAY_MINUTES;
  const horizonMs = time.nowMs + FOLLOW_UP_HORIZON_MINUTES * MS_PER_MINUTE;
  const doses = listDosesBetween(
    treatment,
    addMinutes(time.now, offsetMin - MAX_CLOCK_SHIFT_MINUTES),
    addMinutes(time.now, FOLLOW_UP_HORIZON_MINUTES + MAX_CLOCK_SHIFT_MINUTES),
    time,
  ).filter(({ isScheduled }) => isScheduled);

  return doses.flatMap((dose, index): Reminder[] => {
    const nextDose = doses[index + 1];
    const isOvertaken = nextDose && nextDose.start <= addMinutes(dose.start, -offsetMin);
    if (!isDosePending(dose) || isOvertaken) return [];
    const triggerMs = getTriggerMs(dose.start, offsetMin, time.timeZone);
    const isSnoozed = snoozes.some(
      (snooze) =>
        snooze.recordId === id &&
        snooze.occurrenceStart === dose.start &&
        snooze.triggerMs >= triggerMs,
    );
    if (isSnoozed || triggerMs <= time.nowMs || triggerMs > horizonMs) return [];
    return [{ subject: { type: 'dose', treatment, dose }, kind: 'followUp', offsetMin, triggerMs }];
  });
}

export function listSnoozedReminders(
  pets: readonly PetRecords[],
  snoozes: readonly Snooze[],
  time: LocalTime,
): Reminder[] {
  return snoozes.flatMap((snooze): Reminder[] => {
    const { offsetMin, triggerMs } = snooze;
    const subject = triggerMs > time.nowMs && findPendingSubject(pets, snooze, time);
    return subject ? [{ subject, kind: 'snooze', offsetMin, triggerMs }] : [];
  });
}
