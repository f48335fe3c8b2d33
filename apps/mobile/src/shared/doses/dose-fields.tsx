import { appendKeptText } from '@pet-records/domain/sync/text-conflicts';
import { formatDoseUnit } from '@pet-records/domain/treatments/dose-amounts';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useFormatter } from '../../store/hooks';
import { FieldRow } from '../../ui/inputs/field-row';
import { CheckboxField, SegmentedField } from '../forms/choice-fields';
import { CostFields } from '../forms/cost-fields';
import { DateField, TimeField } from '../forms/date-time-fields';
import { TextField } from '../forms/text-fields';
import { type FormControl, useField } from '../forms/use-field';
import { TextConflicts } from '../sync/text-conflicts';
import type { DoseTarget } from './dose-actions-context';
import type { DoseValues } from './dose-form';
import type { ResolvedDose } from './resolve-dose';

const STATUSES = ['done', 'skipped'] as const;

interface DoseFieldsProps {
  control: FormControl<DoseValues>;
  target: DoseTarget;
  resolvedDose: ResolvedDose;
}

export function DoseFields({ control, target, resolvedDose }: DoseFieldsProps): ReactNode {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const [status, isTimeUnknown] = useWatch({ control, name: ['status', 'isTimeUnknown'] });
  const notes = useField<DoseValues, string>(control, 'notes');
  // A dose without an occurrence exists only by being given, and has no date without its time.
  const hasOccurrence = (target.log ?? target).occurrenceStart !== null;
  const { doseUnit, doseAmounts } = resolvedDose.phase.prescription;
  const unit = target.log?.doseUnit ?? doseUnit;
  return (
    <>
      {hasOccurrence && (
        <SegmentedField
          control={control}
          name="status"
          label={formatMessage('doses.sheet.status')}
          options={STATUSES.map((value) => ({
            value,
            label: formatMessage(`schedule.state.${value}`),
          }))}
        />
      )}
      {status === 'done' && (
        <>
          {!isTimeUnknown && (
            <FieldRow>
              <DateField
                control={control}
                name="date"
                label={formatMessage('doses.sheet.dateGiven')}
              />
              <TimeField
                control={control}
                name="time"
                label={formatMessage('doses.sheet.timeGiven')}
              />
            </FieldRow>
          )}
          {hasOccurrence && (
            <CheckboxField
              control={control}
              name="isTimeUnknown"
              label={formatMessage('doses.sheet.timeNotRecorded')}
            />
          )}
          {(unit !== null || doseAmounts !== null) && (
            <TextField
              control={control}
              name="amount"
              label={formatMessage('doses.sheet.amount')}
              suffix={unit ? formatDoseUnit(unit, formatter) : undefined}
              keyboardType="numbers-and-punctuation"
            />
          )}
        </>
      )}
      <TextField
        control={control}
        name="notes"
        label={formatMessage('doses.sheet.note')}
        multiline
      />
      {target.log && (
        <TextConflicts
          table="healthLogs"
          row={target.log}
          onTextKept={(_field, text) => notes.onChange(appendKeptText(notes.value, text))}
        />
      )}
      <CostFields control={control} />
    </>
  );
}
