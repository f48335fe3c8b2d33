import type { ReactNode } from 'react';

import { CostFields } from '../../shared/forms/cost-fields';
import { DateField } from '../../shared/forms/date-time-fields';
import { TextField } from '../../shared/forms/text-fields';
import { LookupField } from '../../shared/lookups/lookup-field';
import { RecordEditor } from '../../shared/records/record-editor';
import { useFormatter } from '../../store/hooks';
import { eventForm } from './event-form';

export function EventEditorScreen(): ReactNode {
  const { formatMessage } = useFormatter();
  return (
    <RecordEditor recordForm={eventForm}>
      {({ control }) => (
        <>
          <LookupField
            control={control}
            name="typeId"
            label={formatMessage('common.type')}
            kind="eventType"
          />
          <DateField control={control} name="date" label={formatMessage('common.date')} />
          <TextField
            control={control}
            name="details"
            label={formatMessage('common.details')}
            multiline
          />
          <CostFields control={control} />
        </>
      )}
    </RecordEditor>
  );
}
