import {
  getTimePart,
  isCalendarDate,
  isClockTime,
} from '@pet-records/domain/calendar/calendar-date';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectNow, selectToday } from '../../store/household/household-time';
import { DateTimeInput } from '../../ui/inputs/date-time-input';
import { type FieldProps, useField } from './use-field';

type DateTimeFieldProps<Values extends FieldValues> = FieldProps<Values, string | null> & {
  isClearable?: boolean;
};

export function DateField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: DateTimeFieldProps<Values>): ReactNode {
  const { value, onChange, error } = useField<Values, string | null>(control, name);
  const { formatDate } = useFormatter();
  return (
    <DateTimeInput
      {...inputProps}
      mode="date"
      value={value}
      valueText={value && isCalendarDate(value) ? formatDate(value) : undefined}
      initialPickerValue={useAppSelector(selectToday)}
      onChange={onChange}
      error={error}
    />
  );
}

export function TimeField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: DateTimeFieldProps<Values>): ReactNode {
  const { value, onChange, error } = useField<Values, string | null>(control, name);
  const { formatTime, options } = useFormatter();
  return (
    <DateTimeInput
      {...inputProps}
      mode="time"
      is24Hour={options.clock === '24h'}
      value={value}
      valueText={value && isClockTime(value) ? formatTime(value) : undefined}
      initialPickerValue={getTimePart(useAppSelector(selectNow))}
      onChange={onChange}
      error={error}
    />
  );
}
