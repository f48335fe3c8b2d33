import { getDatePart } from '@pet-records/domain/calendar/calendar-date';
import { formatDayAndTime } from '@pet-records/domain/formatting/relative-time';
import type { Dose } from '@pet-records/domain/care/doses';
import { formatDoseStatus } from '@pet-records/domain/care/status-text';
import type { HealthEntry } from '@pet-records/domain/tables/tables';
import { memo, type ReactNode } from 'react';

import { DoseRow } from '../../shared/doses/dose-row';
import { selectLocalTime } from '../../store/household/household-time';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { Text } from '../../ui/text';

const overdueText = (
  <Text variant="caption" color="error">
    Overdue
  </Text>
);

interface EntryDoseRowProps extends Dose {
  entry: HealthEntry;
  isOverdue: boolean;
}

/** A dose within its entry, titled by the time at which it is due. */
export const EntryDoseRow = memo(function EntryDoseRow({
  entry,
  isOverdue,
  ...dose
}: EntryDoseRowProps): ReactNode {
  const formatter = useFormatter();
  const time = useAppSelector(selectLocalTime);
  const { occurrenceStart, log } = dose;
  const title = formatDayAndTime(occurrenceStart, time.today, formatter);
  return (
    <DoseRow
      title={title}
      subtitle={isOverdue ? overdueText : formatDoseStatus(dose, time, formatter)}
      reference={{ petId: entry.petId, healthEntryId: entry.id, occurrenceStart }}
      description={title}
      log={log}
      isDue={getDatePart(occurrenceStart) <= time.today}
    />
  );
});
