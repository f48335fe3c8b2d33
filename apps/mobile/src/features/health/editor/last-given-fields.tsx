import type { CalendarDate } from '@pet-records/domain/calendar/calendar-date';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { DateField } from '../../../shared/forms/date-time-fields';
import { useField } from '../../../shared/forms/use-field';
import { useFormatter } from '../../../store/hooks';
import { Chip, ChipRow } from '../../../ui/chip';
import { FieldFrame } from '../../../ui/inputs/field-frame';
import type { HealthValues } from './health-form';

/** No answer is preselected, since a wrong one would be a false record. */
export function LastGivenFields({ dates }: { dates: readonly CalendarDate[] }): ReactNode {
  const { formatMessage, formatDate } = useFormatter();
  const { control } = useFormContext<HealthValues>();
  const { value, onChange, error } = useField<HealthValues, string>(control, 'lastGivenChoice');
  const label = formatMessage('treatments.lastGiven.question');
  const options = [
    ...dates.map((date) => ({ value: date, label: formatDate(date) })),
    { value: 'other', label: formatMessage('treatments.lastGiven.otherDate') },
    { value: 'never', label: formatMessage('treatments.lastGiven.never') },
    { value: 'unknown', label: formatMessage('treatments.lastGiven.unknown') },
  ];
  return (
    <>
      <FieldFrame label={label} error={error}>
        <ChipRow role="radiogroup" aria-label={label}>
          {options.map((option) => (
            <Chip
              key={option.value}
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      {value === 'other' && (
        <DateField
          control={control}
          name="lastGivenDate"
          label={formatMessage('treatments.lastGiven.date')}
        />
      )}
    </>
  );
}
