import { getDatePart } from '@pet-records/domain/calendar/calendar-date';
import { joinParts } from '@pet-records/domain/formatting/text';
import { getRecordTitle } from '@pet-records/domain/records/record-summaries';
import type { Dose } from '@pet-records/domain/treatments/doses';
import { findPhaseAt } from '@pet-records/domain/treatments/phases';
import { getTreatmentName } from '@pet-records/domain/treatments/prescription-text';
import type { DueAppointment } from '@pet-records/domain/upcoming/due-items';
import type { SectionName } from '@pet-records/domain/upcoming/sections';
import type { RunOut } from '@pet-records/domain/upcoming/upcoming';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DOSE_AVATAR_SIZE, DoseRow } from '../../shared/doses/dose-row';
import { useZoneSuffix } from '../../shared/doses/use-zone-suffix';
import { openRecord } from '../../shared/navigation/routes';
import { PetAvatar } from '../../shared/pets/pet-avatar';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { RowIcon } from '../../ui/icon-circle';
import { Bell, Package } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { useDueText } from './use-due-text';

export function UpcomingDoseRow({
  dose,
  section,
  isInGroup,
}: {
  dose: Dose;
  section: SectionName;
  isInGroup: boolean;
}): ReactNode {
  const { pet, entry } = dose.treatment;
  return (
    <DoseRow
      dose={dose}
      dueText={useDueText(dose.start, section)}
      showsPet={!isInGroup}
      leading={<PetAvatar pet={pet} size={DOSE_AVATAR_SIZE} />}
      {...(isInGroup && { title: pet.name })}
      onPress={() => openRecord('healthEntries', entry)}
    />
  );
}

export function AppointmentRow({
  item: { start, pet, appointment },
  section,
}: {
  item: DueAppointment;
  section: SectionName;
}): ReactNode {
  const { formatMessage } = useFormatter();
  const appendZone = useZoneSuffix();
  return (
    <ListRow
      title={getRecordTitle(appointment, useAppSelector(selectLookupIndex))}
      subtitle={joinParts(pet.name, appendZone(useDueText(start, section)), appointment.location)}
      leading={<PetAvatar pet={pet} size={DOSE_AVATAR_SIZE} />}
      onPress={() => openRecord('appointments', appointment)}
      trailing={
        appointment.reminderOffsetMin !== null && (
          <View accessible role="img" aria-label={formatMessage('upcoming.reminderSet')}>
            <Icon source={Bell} size={18} color="textMuted" />
          </View>
        )
      }
    />
  );
}

export function RunOutRow({ item: { start, treatment } }: { item: RunOut }): ReactNode {
  const { formatMessage, formatDateAs } = useFormatter();
  const { pet, entry, phases } = treatment;
  const name = getTreatmentName(
    treatment,
    findPhaseAt(phases, start),
    useAppSelector(selectLookupIndex),
  );
  const path = `/pets/${pet.id}/health/${entry.id}/treatment` as const;
  return (
    <ListRow
      title={formatMessage('upcoming.runsOut', { name })}
      subtitle={joinParts(pet.name, formatDateAs(getDatePart(start), 'shortWeekdayMonthDay'))}
      leading={<RowIcon icon={Package} tone="warning" />}
      onPress={() => router.navigate(path)}
      trailing={
        <Button
          variant="text"
          label={formatMessage('upcoming.refill')}
          onPress={() => router.navigate(`${path}?sheet=refill`)}
        />
      }
    />
  );
}
