import { getDefaultItemId } from '@pet-records/domain/lookups/default-items';
import { STANDALONE_TABLE_NAMES } from '@pet-records/domain/records/recent-records';
import type { PetRecords } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTypeIcon } from '../../../shared/lookups/type-icons';
import { openNewRecord } from '../../../shared/navigation/routes';
import { TABLE_PRESENTATIONS } from '../../../shared/navigation/table-presentations';
import { useFormatter } from '../../../store/hooks';
import { CardRows } from '../../../ui/card';
import { IconRow } from '../../../ui/icon-row';
import { SectionHeading } from '../../../ui/section-heading';

/** A pet with more records is no longer new, whichever steps are left: not all apply to every pet. */
const MAX_NEW_PET_RECORD_COUNT = 2;

const STEPS = [
  {
    name: 'medicine',
    table: 'healthEntries',
    typeId: getDefaultItemId('healthType', 'Medication'),
  },
  {
    name: 'vaccination',
    table: 'healthEntries',
    typeId: getDefaultItemId('healthType', 'Vaccination'),
  },
  { name: 'visit', table: 'appointments', typeId: undefined },
] as const;

export function FirstSteps({ records }: { records: PetRecords }): ReactNode {
  const { formatMessage } = useFormatter();
  const recordCount = STANDALONE_TABLE_NAMES.flatMap(
    (table) => records.listChunks?.(table) ?? [],
  ).reduce((count, chunk) => count + chunk.length, 0);
  if (recordCount > MAX_NEW_PET_RECORD_COUNT) return null;

  const steps = STEPS.filter(
    ({ table, typeId }) => !records[table].some((row) => !typeId || row.typeId === typeId),
  );
  return (
    <View>
      <SectionHeading title={formatMessage('overview.firstSteps.title')} />
      <CardRows>
        {steps.map(({ name, table, typeId }) => (
          <IconRow
            key={name}
            icon={typeId ? getTypeIcon('healthType', typeId) : TABLE_PRESENTATIONS[table].icon}
            title={formatMessage(`overview.firstSteps.${name}`)}
            subtitle={formatMessage(`overview.firstSteps.${name}Hint`)}
            hasChevron
            onPress={() => openNewRecord(table, records.pet.id, typeId ? { typeId } : undefined)}
          />
        ))}
      </CardRows>
    </View>
  );
}
