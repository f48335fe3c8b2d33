import { REPEATS } from '@pet-records/domain/calendar/recurrence';
import { isRepeating } from '@pet-records/domain/treatments/prescriptions';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { SegmentedField } from '../../../shared/forms/choice-fields';
import { DateField } from '../../../shared/forms/date-time-fields';
import { TextField } from '../../../shared/forms/text-fields';
import { useFormatter } from '../../../store/hooks';
import { FieldRow } from '../../../ui/inputs/field-row';
import type { PrescriptionValues } from './prescription-values';
import { WeekdaysField } from './weekdays-field';

interface RepeatFieldsProps {
  values: PrescriptionValues;
  stepIndex?: number;
  hasStartDate?: boolean;
}

/** How often a step repeats, from when, and for how long. */
export function RepeatFields({
  values: { steps },
  stepIndex = 0,
  hasStartDate,
}: RepeatFieldsProps): ReactNode {
  const { formatMessage } = useFormatter();
  const { control } = useFormContext<PrescriptionValues>();
  const step = steps[stepIndex];
  if (!step) return null;

  const { repeat } = step;
  const hasSteps = steps.length > 1;
  const options = REPEATS.filter((value) => !hasSteps || isRepeating({ repeat: value })).map(
    (value) => ({
      value,
      label: formatMessage(
        value === 'none' ? 'treatments.form.noRepeat' : `schedule.repeat.${value}`,
      ),
    }),
  );
  const numberProps = { control, inputMode: 'numeric', selectTextOnFocus: true } as const;
  return (
    <>
      <SegmentedField
        control={control}
        name={`steps.${stepIndex}.repeat`}
        label={formatMessage('treatments.form.repeat')}
        options={options}
      />
      {repeat === 'asNeeded' && (
        <TextField
          {...numberProps}
          name={`steps.${stepIndex}.minIntervalHours`}
          label={formatMessage('treatments.form.minInterval')}
        />
      )}
      {repeat !== 'none' && repeat !== 'asNeeded' && (
        <TextField
          {...numberProps}
          name={`steps.${stepIndex}.repeatInterval`}
          label={formatMessage('treatments.form.interval')}
          suffix={formatMessage(`treatments.form.intervalUnit.${repeat}`, {
            count: Number(step.repeatInterval) || 0,
          })}
        />
      )}
      {repeat === 'weekly' && <WeekdaysField stepIndex={stepIndex} />}
      <FieldRow>
        {hasStartDate && (
          <DateField
            control={control}
            name="startDate"
            label={formatMessage('treatments.form.startDate')}
          />
        )}
        {hasSteps ? (
          <TextField
            {...numberProps}
            name={`steps.${stepIndex}.length`}
            label={formatMessage(
              repeat === 'daily' ? 'treatments.steps.dayCount' : 'treatments.steps.doseCount',
            )}
            placeholder={step === steps.at(-1) ? formatMessage('treatments.steps.openEnded') : ''}
          />
        ) : (
          <DateField
            control={control}
            name="end"
            label={formatMessage('treatments.form.endDate')}
            isClearable
          />
        )}
      </FieldRow>
    </>
  );
}
