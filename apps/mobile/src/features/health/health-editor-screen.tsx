import type { HealthEntry } from '@pet-records/domain/schemas/tables';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { RecordEditor } from '../../records/editor/record-editor';
import { CostField, TextField } from '../../records/forms/text-fields';
import type { FormControl } from '../../records/forms/use-field';
import { LookupField } from '../../records/lookups/lookup-field';
import { healthForm, type HealthValues } from './health-form';
import { ScheduleFields } from './schedule-fields';
import { SchedulePreview } from './schedule-preview';
import { useDraftSchedule } from './use-draft-schedule';

const REPEATING_COST_HINT =
  'Counted once, on the start date. You can add a cost to any dose when you mark it.';

interface ScheduleDependentFieldsProps {
  control: FormControl<HealthValues>;
  savedEntry: HealthEntry | undefined;
}

function ScheduleDependentFields({ control, savedEntry }: ScheduleDependentFieldsProps): ReactNode {
  const schedule = useDraftSchedule(control, savedEntry);
  const isRepeating = useWatch({ control, name: 'repeat' }) !== 'none';
  return (
    <>
      {schedule && <SchedulePreview schedule={schedule} />}
      <CostField
        control={control}
        name="cost"
        hint={isRepeating ? REPEATING_COST_HINT : undefined}
      />
    </>
  );
}

export function HealthEditorScreen(): ReactNode {
  return (
    <RecordEditor recordForm={healthForm}>
      {({ control }, savedEntry) => (
        <>
          <LookupField control={control} name="typeId" label="Type" kind="healthType" />
          <TextField
            control={control}
            name="details"
            label="Details"
            placeholder="Name and dose, or what happened"
            multiline
          />
          <ScheduleFields control={control} />
          <ScheduleDependentFields control={control} savedEntry={savedEntry} />
        </>
      )}
    </RecordEditor>
  );
}
