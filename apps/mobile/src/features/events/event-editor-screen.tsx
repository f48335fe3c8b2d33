import type { ReactNode } from 'react';

import { CostFields } from '../../shared/forms/cost-fields';
import { DateField } from '../../shared/forms/date-time-fields';
import { TextField } from '../../shared/forms/text-fields';
import { LookupField } from '../../shared/lookups/lookup-field';
import { RecordEditor } from '../../shared/records/record-editor';
import { eventForm } from './event-form';

export function EventEditorScreen(): ReactNode {
  return (
    <RecordEditor recordForm={eventForm}>
      {({ control }) => (
        <>
          <LookupField control={control} name="typeId" label="Type" kind="eventType" />
          <DateField control={control} name="date" label="Date" />
          <TextField control={control} name="details" label="Details" multiline />
          <CostFields control={control} />
        </>
      )}
    </RecordEditor>
  );
}
