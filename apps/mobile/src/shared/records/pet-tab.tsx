import type { PlainMessageKey } from '@pet-records/domain/messages/message-types';
import type { RecordTableName, Row } from '@pet-records/domain/tables/tables';
import { type ComponentType, memo, type ReactElement, type ReactNode } from 'react';

import { useFormatter } from '../../store/hooks';
import { selectRecordsNewestFirst } from '../../store/pets/pet-selectors';
import type { RootState } from '../../store/root-reducer';
import { FloatingButton } from '../../ui/button';
import { CardSegment } from '../../ui/card';
import type { IconSource } from '../../ui/icon';
import { Plus } from '../../ui/icons';
import { EmptyState } from '../../ui/status-views';
import { openNewRecord } from '../navigation/routes';
import { TABLE_PRESENTATIONS } from '../navigation/table-presentations';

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
  labelKey: PlainMessageKey;
  /** Above the items, such as a chart. */
  Summary?: ComponentType<PetTabProps>;
  /** The list leaves out of its first frame the rows that `Summary` pushes off the screen. */
  minSummaryHeight?: number;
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

export function EmptyTab({
  icon,
  messageKey,
}: {
  icon: IconSource;
  messageKey: PlainMessageKey;
}): ReactNode {
  const { formatMessage } = useFormatter();
  return (
    <EmptyState
      icon={icon}
      title={formatMessage('overview.emptyTab')}
      message={formatMessage(messageKey)}
    />
  );
}

interface RecordTabOptions<Table extends RecordTableName> extends Pick<
  PetTab,
  'Summary' | 'minSummaryHeight'
> {
  table: Table;
  addLabelKey: PlainMessageKey;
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
  addLabelKey,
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

  function AddButton({ petId }: PetTabProps): ReactNode {
    const { formatMessage } = useFormatter();
    return (
      <FloatingButton
        icon={Plus}
        label={formatMessage(addLabelKey)}
        onPress={() => openNewRecord(table, petId)}
      />
    );
  }

  return {
    ...tab,
    name: TABLE_PRESENTATIONS[table].segment,
    labelKey: `tables.${table}.title`,
    Action: AddButton,
    list: {
      selectItems: (state, petId) => selectRecordsNewestFirst(state, table, petId),
      renderItem: (record, index, records) => (
        <RecordSegment record={record} previousRecord={records[index + 1]} isFirst={index === 0} />
      ),
      emptyState,
    },
  };
}
