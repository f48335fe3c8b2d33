import type { ReactNode } from 'react';

import { CostFields } from '../../shared/forms/cost-fields';
import { DateField, TimeField } from '../../shared/forms/date-time-fields';
import { TextField } from '../../shared/forms/text-fields';
import { LookupField } from '../../shared/lookups/lookup-field';
import { RecordEditor } from '../../shared/records/record-editor';
import { ReminderField } from '../../shared/reminders/reminder-field';
import { FieldRow } from '../../ui/inputs/field-row';
import { appointmentForm, getAppointmentSchedule } from './appointment-form';

export function AppointmentEditorScreen(): ReactNode {
  return (
    <RecordEditor recordForm={appointmentForm}>
      {({ control }, savedRecord) => (
        <>
          <LookupField control={control} name="typeId" label="Type" kind="apptType" />
          <FieldRow>
            <DateField control={control} name="date" label="Date" />
            <TimeField control={control} name="time" label="Time" />
          </FieldRow>
          <ReminderField
            control={control}
            name="reminderOffsetMin"
            getSchedule={getAppointmentSchedule}
            savedRecord={savedRecord}
          />
          <TextField control={control} name="location" label="Location" autoCapitalize="words" />
          <TextField control={control} name="details" label="Details" multiline />

          <TextField
            control={control}
            name="durationMin"
            label="Duration"
            suffix="minutes"
            inputMode="numeric"
          />
          <CostFields control={control} />
        </>
      )}
    </RecordEditor>
  );
}
