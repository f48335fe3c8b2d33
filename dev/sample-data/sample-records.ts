import {
  addDays,
  type ClockTime,
  getDatePart,
  getTimePart,
  joinDateTime,
  type LocalDateTime,
} from '@pet-records/domain/calendar/calendar-date';
import { listOccurrences } from '@pet-records/domain/calendar/recurrence';
import type { Prescription } from '@pet-records/domain/schemas/schedule-fields';
import type {
  Appointment,
  HealthEntry,
  Observation,
  Pet,
  SchedulePhase,
  TrainingEntry,
} from '@pet-records/domain/tables/tables';
import { planStep } from '@pet-records/domain/treatments/plan-change';
import { getScheduledAmount } from '@pet-records/domain/treatments/prescriptions';

import type { HouseholdBuilder } from './household-builder';

/** Adds records to one pet. Each `dayOffset` is relative to the date of `now`. */
export interface SampleRecords {
  getDate: (dayOffset: number) => string;
  getDateTime: (dayOffset: number, time: ClockTime) => LocalDateTime;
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
  /** The phase takes over on the date of its `start`. */
  addPhase: (
    entry: HealthEntry,
    kind: 'change' | 'step',
    changes: Partial<Prescription>,
  ) => SchedulePhase;
  /** Marks every past occurrence from `firstDayOffset` to `lastDayOffset` as done. */
  markDoses: (
    entry: HealthEntry,
    firstDayOffset: number,
    lastDayOffset?: number,
    prescription?: Prescription,
  ) => void;
  /** Adds nothing for a time after `now`. */
  addObservation: (
    dayOffset: number,
    time: ClockTime,
    type: string,
    fields?: Partial<Observation>,
  ) => void;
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
  const getDateTime = (dayOffset: number, time: ClockTime): LocalDateTime =>
    joinDateTime(getDate(dayOffset), time);
  return {
    getDate,
    getDateTime,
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
        start: getDateTime(dayOffset, time),
        typeId: getLookupId('apptType', type),
        durationMin: 30,
        location: 'Riverside Vets',
        ...fields,
      }),
    addHealthEntry: (dayOffset, time, type, fields) =>
      addRow('healthEntries', {
        petId,
        start: getDateTime(dayOffset, time),
        typeId: getLookupId('healthType', type),
        repeat: 'none',
        ...fields,
      }),
    addPhase: (entry, kind, changes) =>
      addRow('schedulePhases', {
        ...planStep({ ...entry, ...changes }),
        petId,
        healthEntryId: entry.id,
        kind,
      }),
    markDoses: (entry, firstDayOffset, lastDayOffset = 0, prescription = entry) =>
      listOccurrences(prescription, {
        startDate: getDate(firstDayOffset),
        endDate: getDate(lastDayOffset),
      })
        .filter((occurrence) => occurrence <= now)
        .forEach((occurrence) => {
          const amount = getScheduledAmount(prescription, getTimePart(occurrence));
          addDoseLog(entry, occurrence, { amount, doseUnit: prescription.doseUnit });
        }),
    addObservation(dayOffset, time, type, fields) {
      const start = getDateTime(dayOffset, time);
      const typeId = getLookupId('observationType', type);
      if (start <= now) addRow('observations', { petId, start, typeId, ...fields });
    },
    addTraining: (dayOffset, fields) =>
      addRow('trainingEntries', { petId, date: getDate(dayOffset), ...fields }),
    addWeights: (intervalDays, valuesKg) =>
      valuesKg.forEach((valueKg, index) => {
        const dayOffset = -3 - (valuesKg.length - 1 - index) * intervalDays;
        addRow('weights', { petId, date: getDate(dayOffset), valueKg });
      }),
  };
}
