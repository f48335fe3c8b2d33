import {
  type CalendarDate,
  getDatePart,
  getTimePart,
  joinDateTime,
} from '@pet-records/domain/calendar/calendar-date';
import type { LocalTime } from '@pet-records/domain/calendar/local-time';
import { resolveDoseMark, type ResolvedDoseMark } from '@pet-records/domain/care/dose-marks';
import { calendarDateSchema, clockTimeSchema } from '@pet-records/domain/schemas/fields';
import { healthLogFields } from '@pet-records/domain/tables/definitions/health-logs';
import * as v from 'valibot';

import type { StoredDose } from '../../store/care/care-selectors';
import { fromDecimalText, fromOptionalText, toCostText } from '../forms/form-schemas';

export interface DoseValues extends Pick<ResolvedDoseMark, 'status' | 'restartsSchedule'> {
  date: string;
  time: string;
  notes: string;
  cost: string;
}

export function getInitialDoseValues(
  dose: StoredDose,
  time: LocalTime,
  locale: string,
): DoseValues {
  const mark = resolveDoseMark(dose.records, dose.entry, dose, { status: 'done' }, time);
  const completionTime = mark.completedLocalDateTime ?? time.now;
  return {
    status: dose.log?.status ?? 'done',
    date: getDatePart(completionTime),
    time: getTimePart(completionTime),
    restartsSchedule: mark.restartsSchedule,
    notes: mark.notes ?? '',
    cost: toCostText(mark.cost, locale),
  };
}

export function createDoseSchema(
  today: CalendarDate,
  locale: string,
): v.GenericSchema<DoseValues, ResolvedDoseMark> {
  const commonEntries = {
    restartsSchedule: v.boolean(),
    notes: fromOptionalText(healthLogFields.notes),
    cost: fromDecimalText(healthLogFields.cost, locale),
  };
  return v.pipe(
    v.variant('status', [
      v.object({
        ...commonEntries,
        status: v.literal('done'),
        date: v.pipe(calendarDateSchema, v.maxValue(today, 'Choose today or an earlier date.')),
        time: clockTimeSchema,
      }),
      // The date and time inputs are hidden, so their values must not fail validation.
      v.object({ ...commonEntries, status: v.literal('skipped'), date: v.any(), time: v.any() }),
    ]),
    v.transform((values) => ({
      status: values.status,
      completedLocalDateTime:
        values.status === 'done' ? joinDateTime(values.date, values.time) : null,
      restartsSchedule: values.restartsSchedule,
      notes: values.notes,
      cost: values.cost,
    })),
  );
}
