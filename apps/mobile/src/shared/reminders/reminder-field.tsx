import type { Schedule } from '@pet-records/domain/calendar/recurrence';
import {
  formatReminderOffset,
  REMINDER_OFFSETS,
} from '@pet-records/domain/reminders/offset-options';
import {
  classifyPassedReminders,
  type RemindedRecord,
} from '@pet-records/domain/reminders/passed-reminders';
import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';

import { useServices } from '../../services/services-context';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { Banner } from '../../ui/banner';
import { BellOff } from '../../ui/icons';
import { SelectInput } from '../../ui/inputs/select-input';
import { VStack } from '../../ui/layout';
import { type FieldProps, useField } from '../forms/use-field';
import { useRoutePet } from '../navigation/use-route-pet';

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
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const schedule = getSchedule(useWatch({ control }) as Values);
  const { nowMs, timeZone } = useAppSelector(selectLocalTime);
  const passedReminders = schedule
    ? classifyPassedReminders(
        { ...schedule, reminderOffsetMin: value },
        savedRecord,
        nowMs,
        timeZone,
      )
    : 'none';
  // Without an offset, only the reminder of a dose that is due this very minute can have passed.
  const hasWarning = passedReminders === 'all' || (passedReminders === 'next' && value !== 0);
  const browserHint =
    requiresOpenApp && passedReminders !== 'all'
      ? formatMessage('reminders.openAppNotice')
      : undefined;
  const hint = useRoutePet()?.archivedOn
    ? formatMessage('treatments.reminder.archived')
    : browserHint;
  return (
    <VStack gap="sm">
      <SelectInput
        label={formatMessage('treatments.reminder.label')}
        options={REMINDER_OFFSETS.map((offset) => ({
          value: offset,
          label: formatReminderOffset(offset, formatter),
        }))}
        value={value}
        unlistedValueText={formatReminderOffset(value, formatter)}
        onChange={onChange}
        error={error}
        hint={value === null ? undefined : hint}
      />
      {hasWarning && (
        <Banner
          tone="warning"
          icon={BellOff}
          message={formatMessage(`treatments.reminder.passed.${passedReminders}`)}
        />
      )}
    </VStack>
  );
}
