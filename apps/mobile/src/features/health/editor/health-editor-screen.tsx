import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { RecordEditor } from '../../../shared/records/record-editor';
import { useAppStore } from '../../../store/hooks';
import { selectLocalTime } from '../../../store/household/household-time';
import { HealthFields } from './health-fields';
import { createHealthForm } from './health-form';

export function HealthEditorScreen(): ReactNode {
  const store = useAppStore();
  const [time] = useState(() => selectLocalTime(store.getState()));
  return (
    <RecordEditor recordForm={createHealthForm(time)}>
      {(form, _savedRecord, context) => (
        <FormProvider {...form}>
          <HealthFields context={{ ...context, time }} />
        </FormProvider>
      )}
    </RecordEditor>
  );
}
