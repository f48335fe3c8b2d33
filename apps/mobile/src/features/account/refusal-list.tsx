import { joinParts } from '@pet-records/domain/formatting/text';
import { isRecordTable } from '@pet-records/domain/tables/tables';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { getRecordPath } from '../../shared/navigation/routes';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectPet } from '../../store/pets/pet-selectors';
import { listRefusals } from '../../store/sync/sync-selectors';
import type { Refusal } from '../../store/sync/sync-slice';
import { CardRows } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { VStack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SectionHeading } from '../../ui/section-heading';
import { Text } from '../../ui/text';

const MAX_VISIBLE_COUNT = 10;

function describeRefusal({ reason, message }: Refusal): string {
  switch (reason) {
    case 'invalidRow':
      // A validation message starts with the path of its field, which means nothing to the user.
      return `The server didn’t accept it. ${message.replace(/^[\w.]+: /, '')}`.trim();
    case 'invalidFile':
      return 'The photo is damaged or too large.';
    case 'quotaExceeded':
      return 'Your account’s photo storage is full.';
  }
}

function getEditorPath({ table, id }: Refusal, petId: string): string {
  if (!isRecordTable(table)) return `/pets/${petId}/edit`;
  return table === 'healthLogs' ? `/pets/${petId}?tab=health` : getRecordPath(table, { id, petId });
}

function RefusalRow({ refusal }: { refusal: Refusal }): ReactNode {
  const { formatMessage } = useFormatter();
  const pet = useAppSelector((state) => selectPet(state, refusal.petId ?? refusal.id));
  return (
    <ListRow
      leading={<Icon source={CircleAlert} color="error" />}
      title={joinParts(pet?.name, formatMessage(`tables.${refusal.table}.noun`))}
      subtitle={describeRefusal(refusal)}
      hasChevron={pet !== undefined}
      onPress={pet && (() => router.navigate(getEditorPath(refusal, pet.id)))}
    />
  );
}

export function RefusalList(): ReactNode {
  const refusals = useAppSelector(listRefusals, shallowEqual);
  if (refusals.length === 0) return null;
  const hiddenCount = refusals.length - MAX_VISIBLE_COUNT;
  return (
    <>
      <SectionHeading title="Not synced" color="error" />
      <VStack gap="sm">
        <CardRows>
          {refusals.slice(0, MAX_VISIBLE_COUNT).map((refusal) => (
            <RefusalRow key={refusal.id} refusal={refusal} />
          ))}
          {hiddenCount > 0 && <ListRow title={`And ${hiddenCount} more`} />}
        </CardRows>
        <Text variant="caption" color="textMuted">
          These stay on this device. Edit one, or choose Sync now, to try again.
        </Text>
      </VStack>
    </>
  );
}
