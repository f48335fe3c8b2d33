import { MASS_UNITS } from '@pet-records/domain/weights/units';
import type { ReactNode } from 'react';

import { RecordEditor } from '../../records/editor/record-editor';
import { SegmentedField } from '../../records/forms/choice-fields';
import { DateField } from '../../records/forms/date-time-fields';
import { TextField } from '../../records/forms/text-fields';
import { weightForm } from './weight-form';

const UNIT_OPTIONS = MASS_UNITS.map((unit) => ({ value: unit, label: unit }));

export function WeightEditorScreen(): ReactNode {
  return (
    <RecordEditor recordForm={weightForm}>
      {({ control, watch, submitForm }, savedRecord) => (
        <>
          <TextField
            control={control}
            name="amount"
            label="Weight"
            suffix={watch('unit')}
            inputMode="decimal"
            autoFocus={!savedRecord}
            onSubmitEditing={submitForm}
          />
          <SegmentedField control={control} name="unit" label="Unit" options={UNIT_OPTIONS} />
          <DateField control={control} name="date" label="Date" />
        </>
      )}
    </RecordEditor>
  );
}
