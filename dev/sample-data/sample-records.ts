import {
  addDays,
  type ClockTime,
  getDatePart,
  joinDateTime,
  type LocalDateTime,
} from '@pet-records/domain/calendar/calendar-date';
import { listOccurrences } from '@pet-records/domain/calendar/recurrence';
import type {
  Appointment,
  HealthEntry,
  Pet,
  TrainingEntry,
} from '@pet-records/domain/schemas/tables';

import type { HouseholdBuilder } from './household-builder';

/** Adds records to one pet. Each `day` is an offset from today, so the sample never ages. */
export interface SampleRecords {
  addEvent: (day: number, type: string, details: string, cost?: number) => void;
  addAppointment: (
    day: number,
    time: ClockTime,
    type: string,
    fields?: Partial<Appointment>,
  ) => void;
  addHealthEntry: (
    day: number,
    time: ClockTime,
    type: string,
    fields: Partial<HealthEntry>,
  ) => HealthEntry;
  /** Marks every past occurrence from `firstDay` to `lastDay` as done. */
  markDoses: (entry: HealthEntry, firstDay: number, lastDay?: number) => void;
  addTraining: (day: number, fields: Partial<TrainingEntry>) => void;
  /** Oldest first, `intervalDays` apart, ending 3 days ago. */
  addWeights: (intervalDays: number, valuesKg: number[]) => void;
}

export function createSampleRecords(
  { addRow, addDoseLog, getLookupId }: HouseholdBuilder,
  { id: petId }: Pet,
  now: LocalDateTime,
): SampleRecords {
  const getDate = (day: number): string => addDays(getDatePart(now), day);
  return {
    addEvent: (day, type, details, cost) =>
      addRow('events', {
        petId,
        date: getDate(day),
        typeId: getLookupId('eventType', type),
        details,
        cost,
      }),
    addAppointment: (day, time, type, fields) =>
      addRow('appointments', {
        petId,
        start: joinDateTime(getDate(day), time),
        typeId: getLookupId('apptType', type),
        durationMin: 30,
        location: 'Riverside Vets',
        ...fields,
      }),
    addHealthEntry: (day, time, type, fields) =>
      addRow('healthEntries', {
        petId,
        start: joinDateTime(getDate(day), time),
        typeId: getLookupId('healthType', type),
        repeat: 'none',
        ...fields,
      }),
    markDoses: (entry, firstDay, lastDay = 0) =>
      listOccurrences(entry, { startDate: getDate(firstDay), endDate: getDate(lastDay) })
        .filter((occurrence) => occurrence <= now)
        .forEach((occurrence) => addDoseLog(entry, occurrence)),
    addTraining: (day, fields) =>
      addRow('trainingEntries', { petId, date: getDate(day), ...fields }),
    addWeights: (intervalDays, valuesKg) =>
      valuesKg.forEach((valueKg, index) => {
        const day = -3 - (valuesKg.length - 1 - index) * intervalDays;
        addRow('weights', { petId, date: getDate(day), valueKg });
      }),
  };
}
