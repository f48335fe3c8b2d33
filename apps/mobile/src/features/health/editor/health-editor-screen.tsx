import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { RecordEditor } from '../../../shared/records/record-editor';
import { useAppStore, useFormatter } from '../../../store/hooks';
import { selectLocalTime } from '../../../store/household/household-time';
import type { Confirmation } from '../../../ui/overlays/confirm';
import { describeEdit } from '../prescription/describe-edit';
import type { PrescriptionOutput } from '../prescription/prescription-schema';
import { useRouteTreatment } from '../use-route-treatment';
import { HealthFields } from './health-fields';
import { createHealthForm } from './health-form';

export function HealthEditorScreen(): ReactNode {
  const store = useAppStore();
  const [time] = useState(() => selectLocalTime(store.getState()));
  const formatter = useFormatter();
  const treatment = useRouteTreatment();

  /** The preview that says the same can be out of view when Save is pressed. */
  function getConfirmation({ edit }: PrescriptionOutput): Confirmation | null {
    const description =
      treatment &&
      describeEdit({ treatment, edit, time: selectLocalTime(store.getState()), formatter });
    if (!description?.overwritesRecords) return null;
    return {
      title: formatter.formatMessage('treatments.edit.correction'),
      message: description.sentences.join('\n'),
      confirmLabel: formatter.formatMessage('treatments.edit.save'),
    };
  }

  return (
    <RecordEditor recordForm={{ ...createHealthForm(time), getConfirmation }}>
      {(form, _savedRecord, context) => (
        <FormProvider {...form}>
          <HealthFields context={{ ...context, time }} />
        </FormProvider>
      )}
    </RecordEditor>
  );
}
