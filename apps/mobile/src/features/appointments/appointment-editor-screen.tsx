import type { ReactNode } from 'react';

import { CostFields } from '../../shared/forms/cost-fields';
import { DateField, TimeField } from '../../shared/forms/date-time-fields';
import { SuggestingTextField } from '../../shared/forms/suggesting-text-field';
import { TextField } from '../../shared/forms/text-fields';
import { LookupField } from '../../shared/lookups/lookup-field';
import { RecordEditor } from '../../shared/records/record-editor';
import { ReminderField } from '../../shared/reminders/reminder-field';
import { useFormatter } from '../../store/hooks';
import { selectPets, selectRecordsNewestFirst } from '../../store/pets/pet-selectors';
import type { RootState } from '../../store/root-reducer';
import { FieldRow } from '../../ui/inputs/field-row';
import { appointmentForm, getAppointmentSchedule } from './appointment-form';

/** The pet's own, newest first, then those of the other pets. */
function selectEarlierLocations(state: RootState, petId: string): (string | null)[] {
  return [...new Set([petId, ...selectPets(state).map(({ id }) => id)])]
    .flatMap((id) => selectRecordsNewestFirst(state, 'appointments', id))
    .map(({ location }) => location);
}

export function AppointmentEditorScreen(): ReactNode {
  const { formatMessage } = useFormatter();
  return (
    <RecordEditor recordForm={appointmentForm}>
      {({ control }, savedRecord, { pet }) => (
        <>
          <LookupField
            control={control}
            name="typeId"
            label={formatMessage('common.type')}
            kind="apptType"
          />
          <FieldRow>
            <DateField control={control} name="date" label={formatMessage('common.date')} />
            <TimeField control={control} name="time" label={formatMessage('common.time')} />
          </FieldRow>
          <ReminderField
            control={control}
            name="reminderOffsetMin"
            getSchedule={getAppointmentSchedule}
            savedRecord={savedRecord}
          />
          <SuggestingTextField
            control={control}
            name="location"
            label={formatMessage('records.appointments.location')}
            autoCapitalize="words"
            selectEarlierTexts={(state) => selectEarlierLocations(state, pet.id)}
          />
          <TextField
            control={control}
            name="details"
            label={formatMessage('common.details')}
            multiline
          />

          <TextField
            control={control}
            name="durationMin"
            label={formatMessage('records.appointments.duration')}
            suffix={formatMessage('records.appointments.minutes')}
            inputMode="numeric"
          />
          <CostFields control={control} />
        </>
      )}
    </RecordEditor>
  );
}
