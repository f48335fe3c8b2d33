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
} from '@pet-records/domain/tables/tables';

import type { HouseholdBuilder } from './household-builder';

/** Adds records to one pet. Each `dayOffset` is relative to the date of `now`. */
export interface SampleRecords {
  addEvent: (dayOffset: number, type: string, details: string, cost?: number) => void;
  addAppointment: (
    dayOffset: number,
    time: ClockTime,
    type: string,
    fields?: Partial<Appointment>,
  ) => void;
  addHealthEntry: (
    dayOffset: number,
    time: ClockTime,
    type: string,
    fields: Partial<HealthEntry>,
  ) => HealthEntry;
  /** Marks every past occurrence from `firstDayOffset` to `lastDayOffset` as done. */
  markDoses: (entry: HealthEntry, firstDayOffset: number, lastDayOffset?: number) => void;
  addTraining: (dayOffset: number, fields: Partial<TrainingEntry>) => void;
  /** Oldest first, `intervalDays` apart, ending 3 days ago. */
  addWeights: (intervalDays: number, valuesKg: number[]) => void;
}

export function createSampleRecords(
  { addRow, addDoseLog, getLookupId }: HouseholdBuilder,
  { id: petId }: Pet,
  now: LocalDateTime,
): SampleRecords {
  const getDate = (dayOffset: number): string => addDays(getDatePart(now), dayOffset);
  return {
    addEvent: (dayOffset, type, details, cost) =>
      addRow('events', {
        petId,
        date: getDate(dayOffset),
        typeId: getLookupId('eventType', type),
        details,
        cost,
      }),
    addAppointment: (dayOffset, time, type, fields) =>
      addRow('appointments', {
        petId,
        start: joinDateTime(getDate(dayOffset), time),
        typeId: getLookupId('apptType', type),
        durationMin: 30,
        location: 'Riverside Vets',
        ...fields,
      }),
    addHealthEntry: (dayOffset, time, type, fields) =>
      addRow('healthEntries', {
        petId,
        start: joinDateTime(getDate(dayOffset), time),
        typeId: getLookupId('healthType', type),
        repeat: 'none',
        ...fields,
      }),
    markDoses: (entry, firstDayOffset, lastDayOffset = 0) =>
      listOccurrences(entry, {
        startDate: getDate(firstDayOffset),
        endDate: getDate(lastDayOffset),
      })
        .filter((occurrence) => occurrence <= now)
        .forEach((occurrence) => addDoseLog(entry, occurrence)),
    addTraining: (dayOffset, fields) =>
      addRow('trainingEntries', { petId, date: getDate(dayOffset), ...fields }),
    addWeights: (intervalDays, valuesKg) =>
      valuesKg.forEach((valueKg, index) => {
        const dayOffset = -3 - (valuesKg.length - 1 - index) * intervalDays;
        addRow('weights', { petId, date: getDate(dayOffset), valueKg });
      }),
  };
}
