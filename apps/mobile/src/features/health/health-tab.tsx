import { findOverdueOccurrence } from '@pet-records/domain/care/entry-status';
import { formatEntryTiming, formatOverdueSince } from '@pet-records/domain/care/entry-text';
import { formatRepeat } from '@pet-records/domain/care/schedule-text';
import { getFirstLine, joinParts } from '@pet-records/domain/formatting/text';
import type { HealthEntry } from '@pet-records/domain/tables/tables';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';

import { createRecordTab, EmptyTab } from '../../shared/records/pet-tab';
import { RecordRow } from '../../shared/records/record-row';
import { PetReminderBanner } from '../../shared/reminders/reminder-banner';
import { selectRecordsByPetId } from '../../store/pets/pet-selectors';
import { selectLocalTime } from '../../store/household/household-time';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLookupLabel } from '../../store/lookups/lookup-selectors';
import { Text } from '../../ui/text';

function HealthRow({ entry }: { entry: HealthEntry }): ReactNode {
  const formatter = useFormatter();
  const time = useAppSelector(selectLocalTime);
  const records = useAppSelector((state) => selectRecordsByPetId(state, entry.petId));
  const typeLabel = useAppSelector((state) => selectLookupLabel(state, entry.typeId));
  if (!records) return null;

  const firstLine = getFirstLine(entry.details);
  const overdueOccurrence = findOverdueOccurrence(records, entry, time);
  const subtitle = overdueOccurrence ? (
    <>
      <Text variant="caption" color="error">
        {formatOverdueSince(overdueOccurrence, time.today, formatter)}
      </Text>
      {` · ${formatRepeat(entry)}`}
    </>
  ) : (
    joinParts(firstLine && typeLabel, formatEntryTiming(records, entry, time, formatter))
  );
  return (
    <RecordRow
      table="healthEntries"
      record={entry}
      title={firstLine ?? typeLabel}
      subtitle={subtitle}
    />
  );
}

export const healthTab = createRecordTab({
  table: 'healthEntries',
  label: 'Health',
  addLabel: 'Add health entry',
  Summary: PetReminderBanner,
  emptyState: (
    <EmptyTab icon={HeartPulse} message="Keep track of medication, vaccinations and symptoms." />
  ),
  renderRow: (entry) => <HealthRow entry={entry} />,
});
