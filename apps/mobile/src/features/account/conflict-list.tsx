import type { ReactNode } from 'react';

import { TextConflicts } from '../../shared/sync/text-conflicts';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectConflictedRows } from '../../store/sync/text-conflicts';
import { VStack } from '../../ui/layout';
import { SectionHeading } from '../../ui/section-heading';
import { RowLink } from './row-link';

/** Each one that the user resolves makes room for the next. */
const MAX_VISIBLE_COUNT = 10;

export function ConflictList(): ReactNode {
  const { formatMessage } = useFormatter();
  const conflictedRows = useAppSelector(selectConflictedRows);
  if (conflictedRows.length === 0) return null;
  return (
    <>
      <SectionHeading title={formatMessage('sync.conflict.heading')} />
      {conflictedRows.slice(0, MAX_VISIBLE_COUNT).map(({ table, row }) => (
        <VStack key={row.id}>
          <RowLink table={table} row={row} />
          <TextConflicts table={table} row={row} />
        </VStack>
      ))}
    </>
  );
}
