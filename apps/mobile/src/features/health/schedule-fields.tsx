import type { Repeat } from '@pet-records/domain/calendar/recurrence';
import { formatRepeatUnit } from '@pet-records/domain/care/schedule-text';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { SegmentedField } from '../../shared/forms/choice-fields';
import { DateField, TimeField } from '../../shared/forms/date-time-fields';
import { TextField } from '../../shared/forms/text-fields';
import type { FormControl } from '../../shared/forms/use-field';
import { FieldRow } from '../../ui/inputs/field-row';
import type { Option } from '../../ui/option';
import { AdditionalTimesField } from './additional-times-field';
import type { HealthValues } from './health-form';

const REPEAT_OPTIONS: readonly Option<Repeat>[] = [
  { value: 'none', label: 'None' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
];

export function ScheduleFields({ control }: { control: FormControl<HealthValues> }): ReactNode {
  const [repeat, repeatInterval] = useWatch({ control, name: ['repeat', 'repeatInterval'] });
  return (
    <>
      <FieldRow>
        <DateField control={control} name="startDate" label="Start date" />
        <TimeField control={control} name="time" label="Time" />
      </FieldRow>
      <SegmentedField control={control} name="repeat" label="Repeat" options={REPEAT_OPTIONS} />
      <FieldRow>
        {repeat !== 'none' && (
          <TextField
            control={control}
            name="repeatInterval"
            label="Every"
            inputMode="numeric"
            selectTextOnFocus
            suffix={formatRepeatUnit(repeat, Number(repeatInterval))}
          />
        )}
        <DateField control={control} name="end" label="End date" isClearable />
      </FieldRow>
      <AdditionalTimesField control={control} />
    </>
  );
}
