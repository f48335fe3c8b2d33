import type { Schedule } from '@pet-records/domain/calendar/recurrence';
import {
  classifyPassedReminders,
  type RemindedRecord,
} from '@pet-records/domain/reminders/passed-reminders';
import {
  formatReminderOffset,
  REMINDER_OFFSET_OPTIONS,
} from '@pet-records/domain/reminders/reminder-offsets';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';

import { useAppSelector } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { SelectInput } from '../../ui/inputs/select-input';
import { VStack } from '../../ui/layout';
import { type FieldProps, useField } from '../forms/use-field';
import { useServices } from '../../services/services-context';
import { useRoutePet } from '../navigation/use-route-pet';

export const OPEN_APP_NOTICE = 'In a browser, reminders arrive only while the app is open.';

const ARCHIVED_NOTICE = 'Reminders are off while this pet is in your archive.';

const PASSED_MESSAGES = {
  all: 'The time for this reminder has already passed, so it won’t be sent.',
  next: 'The time for the next reminder has already passed. Later ones will be sent.',
};

interface ReminderFieldProps<Values extends FieldValues> extends Pick<
  FieldProps<Values, number | null>,
  'control' | 'name'
> {
  /** Derives the record's schedule from the form. Returns `null` while the input is invalid. */
  getSchedule: (values: Values) => Schedule | null;
  savedRecord: RemindedRecord | undefined;
}

/** Picks the reminder offset, in minutes. */
export function ReminderField<Values extends FieldValues>({
  control,
  name,
  getSchedule,
  savedRecord,
}: ReminderFieldProps<Values>): ReactNode {
  const { value, onChange, error } = useField<Values, number | null>(control, name);
  const { requiresOpenApp } = useServices().notifications;
  const schedule = useWatch({ control, compute: getSchedule });
  const { nowMs, timeZone } = useAppSelector((state) => state.environment);
  const passedReminders = schedule
    ? classifyPassedReminders(
        { ...schedule, reminderOffsetMin: value },
        savedRecord,
        nowMs,
        timeZone,
      )
    : 'none';
  const browserHint = requiresOpenApp && passedReminders !== 'all' ? OPEN_APP_NOTICE : undefined;
  const hint = useRoutePet()?.archivedOn ? ARCHIVED_NOTICE : browserHint;
  return (
    <VStack gap="sm">
      <SelectInput
        label="Reminder"
        options={REMINDER_OFFSET_OPTIONS}
        value={value}
        unlistedValueText={formatReminderOffset(value)}
        onChange={onChange}
        error={error}
        hint={value === null ? undefined : hint}
      />
      {passedReminders !== 'none' && (
        <Banner tone="warning" icon={BellOff} message={PASSED_MESSAGES[passedReminders]} />
      )}
    </VStack>
  );
}
