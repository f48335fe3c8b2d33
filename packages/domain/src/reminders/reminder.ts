import {
  addDays,
  type CalendarDate,
  joinDateTime,
  type LocalDateTime,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { getFirstLine } from '../formatting/text';
import type { Appointment, Pet, PetRecords } from '../tables/tables';
import { type Dose, findDose, getDoseAmount } from '../treatments/doses';
import { findRunOutDate, RUN_OUT_NOTICE_DAY_COUNT } from '../treatments/supply';
import { getTreatment, type Treatment } from '../treatments/treatment';
import type { ReminderData } from './reminder-data';

/** Android keeps every pending request in one preferences file, which each change rewrites. */
export const MAX_DETAILS_LENGTH = 120;
const RUN_OUT_NOTICE_TIME = '09:00';

export type ReminderSubject =
  | { type: 'appointment'; pet: Pet; appointment: Appointment }
  | { type: 'dose'; treatment: Treatment; dose: Dose }
  | { type: 'supply'; treatment: Treatment; runOutDate: CalendarDate };

export interface Reminder extends Pick<ReminderData, 'kind' | 'offsetMin'> {
  subject: ReminderSubject;
  triggerMs: number;
}

/** The reminders of one notification. */
export type ReminderGroup = readonly [Reminder, ...Reminder[]];

export function getSubjectStart(subject: ReminderSubject): LocalDateTime {
  if (subject.type === 'supply') return joinDateTime(subject.runOutDate, RUN_OUT_NOTICE_TIME);
  return subject.type === 'dose' ? subject.dose.start : subject.appointment.start;
}

export function getSubjectRecord(subject: ReminderSubject): { id: string; petId: string } {
  return subject.type === 'appointment' ? subject.appointment : subject.treatment.entry;
}

/** Equal for reminders that share a notification: those of doses that are due in one minute. */
export function getGroupKey({ subject, kind, triggerMs }: Reminder): string {
  const scope = subject.type === 'dose' ? subject.dose.start : getSubjectRecord(subject).id;
  return `${triggerMs}/${kind}/${scope}`;
}

export function getDoseSignature(dose: Dose): string {
  const amount = getDoseAmount(dose);
  const name = getFirstLine(dose.phase.prescription.details)?.slice(0, MAX_DETAILS_LENGTH);
  return JSON.stringify([name, amount?.value, amount?.unit]);
}

export function toReminderData({ subject, kind, offsetMin }: Reminder): ReminderData {
  const { id, petId } = getSubjectRecord(subject);
  return {
    subjectType: subject.type,
    kind,
    petId,
    recordId: id,
    occurrenceStart: getSubjectStart(subject),
    offsetMin,
    ...(subject.type === 'dose' && { doseSignature: getDoseSignature(subject.dose) }),
  };
}

export function isDosePending({ state }: Dose): boolean {
  return state === 'upcoming' || state === 'overdue';
}

/**
 * The subject of `data` as it is now. Returns `null` once it is marked, overtaken by a later dose,
 * moved, restocked or deleted, or its pet is archived.
 */
export function findPendingSubject(
  pets: readonly PetRecords[],
  { subjectType, petId, recordId, occurrenceStart }: ReminderData,
  time: LocalTime,
): ReminderSubject | null {
  const records = pets.find(({ pet }) => pet.id === petId && pet.archivedOn === null);
  if (!records) return null;
  if (subjectType === 'appointment') {
    const appointment = records.appointments.find(
      ({ id, start }) => id === recordId && start === occurrenceStart,
    );
    return appointment ? { type: subjectType, pet: records.pet, appointment } : null;
  }

  const entry = records.healthEntries.find(({ id }) => id === recordId);
  if (!entry) return null;
  const treatment = getTreatment(records, entry);
  if (subjectType === 'supply') {
    const lastDate = addDays(time.today, RUN_OUT_NOTICE_DAY_COUNT);
    const runOutDate = findRunOutDate(treatment, time, lastDate);
    return runOutDate === null ? null : { type: subjectType, treatment, runOutDate };
  }
  const dose = findDose(treatment, occurrenceStart, time);
  return dose && isDosePending(dose) ? { type: subjectType, treatment, dose } : null;
}
