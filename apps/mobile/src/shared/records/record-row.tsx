import type { RecordTableName } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';

import { useFormatter } from '../../store/hooks';
import type { IconSource } from '../../ui/icon';
import { IconRow } from '../../ui/icon-row';
import type { ListRowProps } from '../../ui/list-row';
import { openRecord } from '../navigation/routes';
import { TABLE_PRESENTATIONS } from '../navigation/table-presentations';

interface RecordRowProps extends Pick<ListRowProps, 'title' | 'subtitle'> {
  table: RecordTableName;
  /** Defaults to the table's. */
  icon?: IconSource;
  record: { id: string; petId: string; cost: number | null; reimbursedAmount: number | null };
}

/** A list row that shows a record's cost and what was paid back, and opens the record. */
export function RecordRow({ table, record, icon, title, subtitle }: RecordRowProps): ReactNode {
  const { formatCost, formatMessage } = useFormatter();
  const { cost, reimbursedAmount } = record;
  const reimbursement = reimbursedAmount
    ? formatMessage('costs.reimbursedAmount', { amount: formatCost(reimbursedAmount) })
    : null;
  return (
    <IconRow
      icon={icon ?? TABLE_PRESENTATIONS[table].icon}
      title={title}
      subtitle={
        reimbursement === null ? (
          subtitle
        ) : (
          <>
            {subtitle}
            {`\n${reimbursement}`}
          </>
        )
      }
      value={cost === null ? null : formatCost(cost)}
      onPress={() => openRecord(table, record)}
    />
  );
}
