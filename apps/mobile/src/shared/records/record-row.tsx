import type { ReactNode } from 'react';

import { useFormatter } from '../../store/hooks';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { openRecord } from '../navigation/routes';
import type { RecordTableName } from '@pet-records/domain/tables/tables';

interface RecordRowProps extends Omit<ListRowProps, 'value' | 'onPress'> {
  table: RecordTableName;
  record: { id: string; petId: string; cost: number | null };
}

/** A list row that shows a record's cost and opens its editor. */
export function RecordRow({ table, record, ...rowProps }: RecordRowProps): ReactNode {
  const { formatCost } = useFormatter();
  return (
    <ListRow
      {...rowProps}
      value={record.cost === null ? null : formatCost(record.cost)}
      onPress={() => openRecord(table, record)}
    />
  );
}
