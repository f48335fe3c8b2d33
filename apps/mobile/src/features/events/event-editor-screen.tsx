import type { ReactNode } from 'react';

import { RecordEditor } from '../../shared/records/record-editor';
import { DateField } from '../../shared/forms/date-time-fields';
import { CostField, TextField } from '../../shared/forms/text-fields';
import { LookupField } from '../../shared/lookups/lookup-field';
import { eventForm } from './event-form';

export function EventEditorScreen(): ReactNode {
  return (
    <RecordEditor recordForm={eventForm}>
      {({ control }) => (
        <>
          <LookupField control={control} name="typeId" label="Type" kind="eventType" />
          <DateField control={control} name="date" label="Date" />
          <TextField control={control} name="details" label="Details" multiline />
          <CostField control={control} name="cost" />
        </>
      )}
    </RecordEditor>
  );
}
