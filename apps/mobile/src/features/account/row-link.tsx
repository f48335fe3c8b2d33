import { joinParts } from '@pet-records/domain/formatting/text';
import { isRecordTable, type TableName } from '@pet-records/domain/tables/tables';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { openRecord } from '../../shared/navigation/routes';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectPet } from '../../store/pets/pet-selectors';
import type { RowReference } from '../../store/tables/partition';
import { ListRow } from '../../ui/list-row';

interface RowLinkProps {
  table: TableName;
  row: RowReference;
  leading?: ReactNode;
  subtitle?: string;
}

/** Names a row by its pet and table, and opens its editor. */
export function RowLink({ table, row: { id, petId = id }, ...props }: RowLinkProps): ReactNode {
  const { formatMessage } = useFormatter();
  const pet = useAppSelector((state) => selectPet(state, petId));

  function openEditor(): void {
    if (isRecordTable(table)) openRecord(table, { id, petId });
    else router.navigate(`/pets/${petId}/edit`);
  }

  return (
    <ListRow
      {...props}
      title={joinParts(pet?.name, formatMessage(`tables.${table}.noun`))}
      hasChevron={pet !== undefined}
      onPress={pet && openEditor}
    />
  );
}
