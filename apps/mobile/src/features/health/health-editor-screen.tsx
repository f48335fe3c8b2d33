import type { HealthEntry } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { RecordEditor } from '../../shared/records/record-editor';
import { CostField, TextField } from '../../shared/forms/text-fields';
import type { FormControl } from '../../shared/forms/use-field';
import { LookupField } from '../../shared/lookups/lookup-field';
import { ReminderField } from '../../shared/reminders/reminder-field';
import { CurrentDoses } from './current-doses';
import { healthForm, type HealthValues } from './health-form';
import { ScheduleFields } from './schedule-fields';
import { SchedulePreview } from './schedule-preview';
import { useScheduleParser } from './use-schedule-parser';

const REPEATING_COST_HINT =
  'Counted once, on the start date. You can add a cost to any dose when you mark it.';

interface HealthFieldsProps {
  control: FormControl<HealthValues>;
  savedRecord: HealthEntry | undefined;
}

function HealthFields({ control, savedRecord }: HealthFieldsProps): ReactNode {
  const parseSchedule = useScheduleParser();
  const isRepeating = useWatch({ control, name: 'repeat' }) !== 'none';
  return (
    <>
      <CurrentDoses />
      <LookupField control={control} name="typeId" label="Type" kind="healthType" />
      <TextField
        control={control}
        name="details"
        label="Details"
        placeholder="Name and dose, or what happened"
        multiline
      />
      <ScheduleFields control={control} />
      <SchedulePreview control={control} />
      <ReminderField
        control={control}
        name="reminderOffsetMin"
        getSchedule={parseSchedule}
        savedRecord={savedRecord}
      />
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
      {({ control }, savedRecord) => <HealthFields control={control} savedRecord={savedRecord} />}
    </RecordEditor>
  );
}
