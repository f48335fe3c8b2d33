import type { Row } from '@pet-records/domain/tables/tables';
import Plus from 'lucide-react-native/icons/plus';
import { type ComponentType, memo, type ReactElement, type ReactNode } from 'react';

import { selectRecordsNewestFirst } from '../../store/pets/pet-selectors';
import type { RootState } from '../../store/root-reducer';
import { FloatingButton } from '../../ui/button';
import { CardSegment } from '../../ui/card';
import type { IconSource } from '../../ui/icon';
import { EmptyState } from '../../ui/status-views';
import { NEW_RECORD_ID, openRecord } from '../navigation/routes';
import { TABLE_PRESENTATIONS } from '../navigation/table-presentations';
import type { RecordTableName } from '@pet-records/domain/tables/tables';

export interface PetTabProps {
  petId: string;
}

/**
 * A tab of Pet Detail. The screen owns the one virtualized list, so that the header scrolls away
 * and the tab strip stays; a tab supplies that list's content.
 */
export interface PetTab<Item extends { id: string } = { id: string }> {
  /** The value of the route's `tab` parameter. */
  name: string;
  label: string;
  /** Above the items, such as a chart. */
  Summary?: ComponentType<PetTabProps>;
  /** The floating button. */
  Action?: ComponentType<PetTabProps>;
  list?: {
    /** Must be memoized. */
    selectItems(state: RootState, petId: string): readonly Item[];
    renderItem(item: Item, index: number, items: readonly Item[]): ReactElement;
    emptyState: ReactElement;
    /** Defaults to the height of a list row. */
    minRowHeight?: number;
  };
}

export function EmptyTab({ icon, message }: { icon: IconSource; message: string }): ReactNode {
  return <EmptyState icon={icon} title="Nothing recorded yet" message={message} />;
}

interface RecordTabOptions<Table extends RecordTableName> extends Pick<
  PetTab,
  'label' | 'Summary'
> {
  table: Table;
  addLabel: string;
  emptyState: ReactElement;
  /** `previousRecord` is the next older one. */
  renderRow: (record: Row<Table>, previousRecord: Row<Table> | undefined) => ReactNode;
}

interface RecordSegmentProps<Table extends RecordTableName> {
  record: Row<Table>;
  previousRecord: Row<Table> | undefined;
  isFirst: boolean;
}

/** A tab that lists a table's records, newest first, with a button that adds one. */
export function createRecordTab<Table extends RecordTableName>({
  table,
  addLabel,
  emptyState,
  renderRow,
  ...tab
}: RecordTabOptions<Table>): PetTab<Row<Table>> {
  const RecordSegment = memo(function RecordSegment({
    record,
    previousRecord,
    isFirst,
  }: RecordSegmentProps<Table>): ReactNode {
    return (
      <CardSegment isFirst={isFirst} isLast={!previousRecord}>
        {renderRow(record, previousRecord)}
      </CardSegment>
    );
  });

  return {
    ...tab,
    name: TABLE_PRESENTATIONS[table].segment,
    Action: ({ petId }) => (
      <FloatingButton
        icon={Plus}
        label={addLabel}
        onPress={() => openRecord(table, { id: NEW_RECORD_ID, petId })}
      />
    ),
    list: {
      selectItems: (state, petId) => selectRecordsNewestFirst(state, table, petId),
      renderItem: (record, index, records) => (
        <RecordSegment record={record} previousRecord={records[index + 1]} isFirst={index === 0} />
      ),
      emptyState,
    },
  };
}
