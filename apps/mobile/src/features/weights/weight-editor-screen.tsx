import type { ReactNode } from 'react';

import { RecordEditor } from '../../shared/records/record-editor';
import { SegmentedField } from '../../shared/forms/choice-fields';
import { DateField } from '../../shared/forms/date-time-fields';
import { TextField } from '../../shared/forms/text-fields';
import { MASS_UNIT_OPTIONS } from '../../shared/forms/unit-options';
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
