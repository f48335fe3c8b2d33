import { compareChronologically } from '@pet-records/domain/calendar/calendar-date';
import { sumCosts } from '@pet-records/domain/costs/cost-totals';
import { formatDayAndTime } from '@pet-records/domain/formatting/relative-time';
import { joinParts } from '@pet-records/domain/formatting/text';
import { getLookupLabel } from '@pet-records/domain/lookups/labels';
import { getRecordTitle } from '@pet-records/domain/records/record-summaries';
import { summarizeVaccinations } from '@pet-records/domain/vaccinations/vaccination-text';
import type { Vaccination } from '@pet-records/domain/vaccinations/vaccinations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getTypeIcon } from '../../../shared/lookups/type-icons';
import { openRecord } from '../../../shared/navigation/routes';
import { TABLE_PRESENTATIONS } from '../../../shared/navigation/table-presentations';
import { useAppSelector, useFormatter } from '../../../store/hooks';
import { selectLocalTime, selectToday } from '../../../store/household/household-time';
import { selectLookupIndex } from '../../../store/lookups/lookup-selectors';
import { CardRows } from '../../../ui/card';
import { IconRow } from '../../../ui/icon-row';
import { Shield, Wallet } from '../../../ui/icons';
import { Text } from '../../../ui/text';
import { useCostItems } from '../../costs/cost-filter';
import { costsTab } from '../../costs/costs-tab';
import { useVaccinations } from '../../vaccinations/use-vaccinations';
import { STATUS_APPEARANCES } from '../../vaccinations/vaccination-card';
import { listFeaturedHistories, type OverviewSectionProps } from './featured-histories';

const MAX_NAMED_TYPE_COUNT = 3;

function VaccinationsLink({
  petId,
  vaccinations,
}: {
  petId: string;
  vaccinations: readonly Vaccination[];
}): ReactNode {
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  const urgentStatus = vaccinations.find(
    ({ status }) => status === 'overdue' || status === 'unknown',
  )?.status;
  return (
    <IconRow
      {...(urgentStatus ? STATUS_APPEARANCES[urgentStatus] : { icon: Shield })}
      title={formatter.formatMessage('vaccinations.title')}
      subtitle={
        <Text variant="caption" color={urgentStatus === 'overdue' ? 'error' : 'textMuted'}>
          {summarizeVaccinations(vaccinations, today, formatter)}
        </Text>
      }
      hasChevron
      onPress={() => router.navigate(`/pets/${petId}/vaccinations`)}
    />
  );
}

/** One row for each part of the pet's record that has something to show. */
export function SectionLinks({ records, histories }: OverviewSectionProps): ReactNode {
  const formatter = useFormatter();
  const { formatMessage, formatCost, formatList } = formatter;
  const { now, today } = useAppSelector(selectLocalTime);
  const lookupIndex = useAppSelector(selectLookupIndex);
  const { pet, appointments, attachments } = records;
  const vaccinations = useVaccinations(records);
  const cost = sumCosts(useCostItems('twelveMonths', pet.id));
  const [trendHistory] = listFeaturedHistories(histories, today);
  const [visit] = appointments
    .filter(({ start }) => start >= now && pet.archivedOn === null)
    .sort((first, second) => compareChronologically(first.start, second.start));

  const rows = [
    vaccinations.length > 0 && (
      <VaccinationsLink key="vaccinations" petId={pet.id} vaccinations={vaccinations} />
    ),
    visit && (
      <IconRow
        key="visit"
        icon={getTypeIcon('apptType', visit.typeId)}
        title={getRecordTitle(visit, lookupIndex)}
        subtitle={joinParts(formatDayAndTime(visit.start, today, formatter), visit.location)}
        hasChevron
        onPress={() => openRecord('appointments', visit)}
      />
    ),
    attachments.length > 0 && (
      <IconRow
        key="documents"
        icon={TABLE_PRESENTATIONS.attachments.icon}
        title={formatMessage('tables.attachments.title')}
        subtitle={formatMessage('overview.fileCount', { count: attachments.length })}
        hasChevron
        onPress={() => router.navigate(`/pets/${pet.id}/documents`)}
      />
    ),
    // A single type is reached through its trend, if it has one.
    histories.some((history) => history !== trendHistory) && (
      <IconRow
        key="observations"
        icon={TABLE_PRESENTATIONS.observations.icon}
        title={formatMessage('tables.observations.title')}
        subtitle={formatList(
          histories.map(({ typeId }) => getLookupLabel(lookupIndex, typeId)),
          MAX_NAMED_TYPE_COUNT,
        )}
        hasChevron
        onPress={() => router.navigate(`/pets/${pet.id}/observations`)}
      />
    ),
    cost > 0 && (
      <IconRow
        key="costs"
        icon={Wallet}
        title={formatMessage(costsTab.labelKey)}
        subtitle={formatMessage('overview.recentCosts', { cost: formatCost(cost) })}
        hasChevron
        onPress={() => router.setParams({ tab: costsTab.name, range: 'twelveMonths' })}
      />
    ),
  ].filter(Boolean);
  return rows.length > 0 && <CardRows>{rows}</CardRows>;
}
