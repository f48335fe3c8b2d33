import type { RecordTableName } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';

import { useFormatter } from '../../store/hooks';
import { Icon, type IconSource } from '../../ui/icon';
import { IconCircle } from '../../ui/icon-circle';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { openRecord } from '../navigation/routes';

interface RecordRowProps extends Omit<ListRowProps, 'value' | 'onPress'> {
  table: RecordTableName;
  icon?: IconSource;
  record: { id: string; petId: string; cost: number | null; reimbursedAmount: number | null };
}

/** A list row that shows a record's cost and what was paid back, and opens the record. */
export function RecordRow({
  table,
  record,
  icon,
  subtitle,
  ...rowProps
}: RecordRowProps): ReactNode {
  const { formatCost, formatMessage } = useFormatter();
  const { cost, reimbursedAmount } = record;
  const reimbursement = reimbursedAmount
    ? formatMessage('costs.reimbursedAmount', { amount: formatCost(reimbursedAmount) })
    : null;
  return (
    <ListRow
      leading={
        icon && (
          <IconCircle tone="info" padding={10}>
            <Icon source={icon} color="primary" />
          </IconCircle>
        )
      }
      {...rowProps}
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
