import { joinParts } from '@pet-records/domain/formatting/text';
import { formatPrescription } from '@pet-records/domain/treatments/prescription-text';
import { hasPlan } from '@pet-records/domain/treatments/treatment';
import {
  listTreatmentsBySection,
  type TreatmentListItem,
} from '@pet-records/domain/treatments/treatment-list';
import { findPrescribedPhase } from '@pet-records/domain/treatments/treatment-status';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { memo, type ReactNode } from 'react';

import { useZoneSuffix } from '../../shared/doses/use-zone-suffix';
import { getTypeIcon } from '../../shared/lookups/type-icons';
import { openNewRecord } from '../../shared/navigation/routes';
import { EmptyTab, type PetTab, type PetTabProps } from '../../shared/records/pet-tab';
import { PetReminderBanner } from '../../shared/reminders/reminder-banner';
import { openTreatment } from '../../shared/treatments/open-treatment';
import { useTreatmentName } from '../../shared/treatments/use-treatment-name';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { selectLookupLabel } from '../../store/lookups/lookup-selectors';
import { selectRecordsByPetId } from '../../store/pets/pet-selectors';
import { FloatingButton } from '../../ui/button';
import { CardSegment } from '../../ui/card';
import { RowIcon } from '../../ui/icon-circle';
import { HeartPulse, Plus } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { SectionHeading } from '../../ui/section-heading';
import { Text } from '../../ui/text';
import { formatStatus } from './format-status';

const selectTreatmentList = createSelector(
  [selectRecordsByPetId, selectLocalTime],
  (records, time) => (records ? listTreatmentsBySection(records, time) : []),
  { memoize: lruMemoize },
);

interface HealthRowProps {
  item: TreatmentListItem;
  /** Within its section. */
  isFirst: boolean;
  isLast: boolean;
}

const HealthRow = memo(function HealthRow({
  item: { treatment, status, section },
  ...position
}: HealthRowProps): ReactNode {
  const { entry } = treatment;
  const formatter = useFormatter();
  const time = useAppSelector(selectLocalTime);
  const typeLabel = useAppSelector((state) => selectLookupLabel(state, entry.typeId));
  const name = useTreatmentName(treatment);
  const { prescription } = findPrescribedPhase(treatment, time);
  const description = joinParts(
    name !== typeLabel && !hasPlan(treatment) && typeLabel,
    (prescription.repeat !== 'none' || prescription.doseAmounts !== null) &&
      formatPrescription(prescription, formatter),
  );
  const { text, color } = formatStatus(treatment, status, time, formatter, useZoneSuffix());
  return (
    <>
      {position.isFirst && (
        <SectionHeading title={formatter.formatMessage(`treatments.tab.sections.${section}`)} />
      )}
      <CardSegment {...position}>
        <ListRow
          leading={
            <RowIcon
              icon={getTypeIcon('healthType', entry.typeId)}
              tone={section === 'past' ? 'neutral' : 'info'}
            />
          }
          title={name}
          subtitle={
            <>
              {description && `${description}\n`}
              <Text variant="caption" color={color}>
                {text}
              </Text>
            </>
          }
          value={entry.cost === null ? null : formatter.formatCost(entry.cost)}
          onPress={() => openTreatment(treatment)}
        />
      </CardSegment>
    </>
  );
});

function AddEntryButton({ petId }: PetTabProps): ReactNode {
  return (
    <FloatingButton
      icon={Plus}
      label={useFormatter().formatMessage('treatments.tab.add')}
      onPress={() => openNewRecord('healthEntries', petId)}
    />
  );
}

export const healthTab: PetTab<TreatmentListItem> = {
  name: 'health',
  labelKey: 'tables.healthEntries.title',
  Summary: PetReminderBanner,
  Action: AddEntryButton,
  list: {
    selectItems: selectTreatmentList,
    renderItem: (item, index, items) => (
      <HealthRow
        item={item}
        isFirst={items[index - 1]?.section !== item.section}
        isLast={items[index + 1]?.section !== item.section}
      />
    ),
    emptyState: <EmptyTab icon={HeartPulse} messageKey="treatments.tab.empty" />,
  },
};
