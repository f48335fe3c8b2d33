import {
  getDatePart,
  getTimePart,
  joinDateTime,
  type LocalDateTime,
} from '@pet-records/domain/calendar/calendar-date';
import type { Schedule } from '@pet-records/domain/calendar/recurrence';
import { calendarDateSchema, clockTimeSchema } from '@pet-records/domain/schemas/fields';
import {
  appointmentFields,
  DEFAULT_DURATION_MIN,
} from '@pet-records/domain/tables/definitions/appointments';
import * as v from 'valibot';

import { type CostValues, createCostEntries, getCostValues } from '../../shared/forms/cost-form';
import { fromDecimalText, fromOptionalText } from '../../shared/forms/form-schemas';
import type { RecordForm } from '../../shared/records/record-form';

const DEFAULT_REMINDER_OFFSET_MIN = 60;

interface AppointmentValues extends CostValues {
  typeId: string;
  date: string;
  time: string;
  durationMin: string;
  reminderOffsetMin: number | null;
  location: string;
  details: string;
}

/** The first full hour of today whose default reminder is still ahead, or else 23:00. */
function getDefaultStart(now: LocalDateTime): LocalDateTime {
  const hour = Math.min(Number(getTimePart(now).slice(0, 2)) + 2, 23);
  return joinDateTime(getDatePart(now), `${String(hour).padStart(2, '0')}:00`);
}

export function getAppointmentSchedule({ date, time }: AppointmentValues): Schedule | null {
  const start = joinDateTime(date, time);
  return v.is(appointmentFields.start, start) ? { start, repeat: 'none' } : null;
}

export const appointmentForm: RecordForm<'appointments', AppointmentValues> = {
  table: 'appointments',
  allowsMultiplePets: true,
  getInitialValues({ record, now, locale, currency, presetTypeId }) {
    const start = record?.start ?? getDefaultStart(now);
    return {
      typeId: record?.typeId ?? presetTypeId ?? '',
      date: getDatePart(start),
      time: getTimePart(start),
      durationMin: String(record?.durationMin ?? DEFAULT_DURATION_MIN),
      reminderOffsetMin: record ? record.reminderOffsetMin : DEFAULT_REMINDER_OFFSET_MIN,
      location: record?.location ?? '',
      details: record?.details ?? '',
      ...getCostValues({ record, locale, currency }),
    };
  },
  createSchema: ({ record, locale, currency }) =>
    v.pipe(
      v.object({
        typeId: appointmentFields.typeId,
        date: calendarDateSchema,
        time: clockTimeSchema,
        durationMin: fromDecimalText(appointmentFields.durationMin, locale),
        reminderOffsetMin: v.nullable(appointmentFields.reminderOffsetMin.wrapped),
        location: fromOptionalText(appointmentFields.location),
        details: fromOptionalText(appointmentFields.details),
        ...createCostEntries({ record, locale, currency }),
      }),
      v.transform(({ date, time, ...fields }) => ({ ...fields, start: joinDateTime(date, time) })),
    ),
};
