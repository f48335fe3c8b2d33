import type { ReactNode } from 'react';

import { RecordEditor } from '../../records/editor/record-editor';
import { SegmentedField } from '../../records/forms/choice-fields';
import { DateField } from '../../records/forms/date-time-fields';
import { TextField } from '../../records/forms/text-fields';
import { MASS_UNIT_OPTIONS } from '../../records/unit-options';
import { weightForm } from './weight-form';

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
          <SegmentedField control={control} name="unit" label="Unit" options={MASS_UNIT_OPTIONS} />
          <DateField control={control} name="date" label="Date" />
        </>
      )}
    </RecordEditor>
  );
}
