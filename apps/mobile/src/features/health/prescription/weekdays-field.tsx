import { listWeekdaysFrom } from '@pet-records/domain/calendar/calendar-date';
import { formatWeekday } from '@pet-records/domain/treatments/prescription-text';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { useField } from '../../../shared/forms/use-field';
import { useFormatter } from '../../../store/hooks';
import { Chip, ChipRow } from '../../../ui/chip';
import { FieldFrame } from '../../../ui/inputs/field-frame';
import { AddButton, AddButtonRow } from './add-button';
import type { PrescriptionValues } from './prescription-values';

export function WeekdaysField({ stepIndex }: { stepIndex: number }): ReactNode {
  const formatter = useFormatter();
  const { control } = useFormContext<PrescriptionValues>();
  const { value, onChange } = useField<PrescriptionValues, number[]>(
    control,
    `steps.${stepIndex}.weekdays`,
  );
  const [isRequested, setIsRequested] = useState(value.length > 0);
  if (!isRequested && value.length === 0) {
    return (
      <AddButtonRow>
        <AddButton labelKey="treatments.form.chooseWeekdays" onPress={() => setIsRequested(true)} />
      </AddButtonRow>
    );
  }

  const label = formatter.formatMessage('treatments.form.weekdays');
  return (
    <FieldFrame label={label}>
      <ChipRow role="group" aria-label={label}>
        {listWeekdaysFrom(formatter.options.firstWeekday).map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <Chip
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday, 'shortWeekday', formatter)}
              isSelected={isSelected}
              onPress={() =>
                onChange(isSelected ? value.filter((day) => day !== weekday) : [...value, weekday])
              }
            />
          );
        })}
      </ChipRow>
    </FieldFrame>
  );
}
