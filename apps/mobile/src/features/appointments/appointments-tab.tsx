import { getDatePart } from '@pet-records/domain/calendar/calendar-date';
import { formatRelativeDay } from '@pet-records/domain/formatting/relative-time';
import { getFirstLine, joinParts } from '@pet-records/domain/formatting/text';
import type { Appointment } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';

import { getTypeIcon } from '../../shared/lookups/type-icons';
import { createRecordTab, EmptyTab } from '../../shared/records/pet-tab';
import { RecordRow } from '../../shared/records/record-row';
import { PetReminderBanner } from '../../shared/reminders/reminder-banner';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectNow, selectToday } from '../../store/household/household-time';
import { selectLookupLabel } from '../../store/lookups/lookup-selectors';
import { CalendarDays } from '../../ui/icons';
import { Text } from '../../ui/text';

function AppointmentRow({ appointment }: { appointment: Appointment }): ReactNode {
  const { start, typeId, details, location } = appointment;
  const formatter = useFormatter();
  const { formatDateTime } = formatter;
  const typeLabel = useAppSelector((state) => selectLookupLabel(state, typeId));
  const relativeDay = useAppSelector((state) =>
    start >= selectNow(state)
      ? formatRelativeDay(getDatePart(start), selectToday(state), formatter)
      : null,
  );
  const firstLine = getFirstLine(details);
  const typeAndLocation = joinParts(firstLine && typeLabel, location);
  return (
    <RecordRow
      table="appointments"
      record={appointment}
      icon={getTypeIcon('apptType', typeId)}
      title={firstLine ?? typeLabel}
      subtitle={
        <>
          {formatDateTime(start)}
          {relativeDay !== null && (
            <Text variant="caption" color="primary">{`\n${relativeDay}`}</Text>
          )}
          {typeAndLocation !== '' && `\n${typeAndLocation}`}
        </>
      }
    />
  );
}

export const appointmentsTab = createRecordTab({
  table: 'appointments',
  addLabelKey: 'records.appointments.add',
  Summary: PetReminderBanner,
  emptyState: <EmptyTab icon={CalendarDays} messageKey="records.appointments.empty" />,
  renderRow: (appointment) => <AppointmentRow appointment={appointment} />,
});
