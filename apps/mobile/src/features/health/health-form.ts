import { getDatePart, getTimePart, joinDateTime } from '@pet-records/domain/calendar/calendar-date';
import {
  listDailyTimes,
  type Repeat,
  REPEATS,
  type Schedule,
} from '@pet-records/domain/calendar/recurrence';
import {
  calendarDateSchema,
  clockTimeSchema,
  createIntegerSchema,
} from '@pet-records/domain/schemas/fields';
import { healthEntryFields } from '@pet-records/domain/tables/definitions/health-entries';
import type { HealthEntry } from '@pet-records/domain/tables/tables';
import { END_DATE_RULE, isValidEndDate } from '@pet-records/domain/schemas/schedule-fields';
import * as v from 'valibot';

import type { RecordForm } from '../../shared/records/record-form';
import { fromDecimalText, fromOptionalText, toCostText } from '../../shared/forms/form-schemas';
import { updateHealthEntry } from '../../store/care/update-health-entry';

interface ScheduleValues {
  startDate: string;
  time: string;
  repeat: Repeat;
  repeatInterval: string;
  end: string | null;
  /** Objects, because `useFieldArray` does not support primitives. */
  additionalTimes: { time: string }[];
}

export interface HealthValues extends ScheduleValues {
  typeId: string;
  details: string;
  reminderOffsetMin: number | null;
  cost: string;
}

/** Separate from the other fields, so that the preview works while those are incomplete. */
export function createScheduleSchema(
  locale: string,
): v.GenericSchema<ScheduleValues, Pick<HealthEntry, Exclude<keyof Schedule, 'weekdays'>>> {
  const dateTimeEntries = {
    startDate: calendarDateSchema,
    time: clockTimeSchema,
    end: v.nullable(calendarDateSchema),
    additionalTimes: v.array(v.object({ time: clockTimeSchema })),
  };
  return v.pipe(
    v.variant('repeat', [
      v.object({
        ...dateTimeEntries,
        repeat: v.literal('none'),
        // The input is hidden, so its text must not fail validation.
        repeatInterval: v.pipe(
          v.string(),
          v.transform(() => 1),
        ),
      }),
      v.object({
        ...dateTimeEntries,
        repeat: v.picklist(REPEATS.filter((repeat) => repeat !== 'none')),
        repeatInterval: fromDecimalText(createIntegerSchema(1, 999), locale),
      }),
    ]),
    v.forward(
      v.partialCheck(
        [['startDate'], ['end']],
        ({ startDate, end }) => isValidEndDate(startDate, end),
        END_DATE_RULE.message,
      ),
      ['end'],
    ),
    v.transform(({ startDate, time: startTime, additionalTimes, ...fields }) => {
      const start = joinDateTime(startDate, startTime);
      const times = listDailyTimes({
        ...fields,
        start,
        additionalTimes: additionalTimes.map(({ time }) => time),
      });
      return {
        ...fields,
        start,
        recurrenceStart: start,
        additionalTimes: times.filter((time) => time !== startTime),
      };
    }),
  );
}

export const healthForm: RecordForm<'healthEntries', HealthValues> = {
  table: 'healthEntries',
  title: 'Health entry',
  allowsMultiplePets: true,
  updateRecord: updateHealthEntry,
  getInitialValues: ({ record, now, locale }) => ({
    typeId: record?.typeId ?? '',
    details: record?.details ?? '',
    startDate: getDatePart(record?.start ?? now),
    time: getTimePart(record?.start ?? now),
    repeat: record?.repeat ?? 'none',
    repeatInterval: String(record?.repeatInterval ?? 1),
    end: record?.end ?? null,
    additionalTimes: record?.additionalTimes.map((time) => ({ time })) ?? [],
    reminderOffsetMin: record?.reminderOffsetMin ?? null,
    cost: toCostText(record?.cost, locale),
  }),
  createSchema: ({ locale }) =>
    v.intersect([
      createScheduleSchema(locale),
      v.object({
        typeId: healthEntryFields.typeId,
        details: fromOptionalText(healthEntryFields.details),
        reminderOffsetMin: v.nonOptional(healthEntryFields.reminderOffsetMin),
        cost: fromDecimalText(healthEntryFields.cost, locale),
      }),
    ]),
};
