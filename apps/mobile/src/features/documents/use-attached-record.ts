import {
  RECORD_TABLE_NAMES,
  type RecordTableName,
  type Attachment,
  type Row,
} from '@pet-records/domain/tables/tables';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLookupLabel } from '../../store/lookups/lookup-selectors';
import { selectRow } from '../../store/tables/row-selectors';

interface AttachedRecord {
  table: RecordTableName;
  row: Row<RecordTableName>;
  /** The record's type, or else its table's noun. */
  title: string;
}

/** `undefined` for a document of the pet itself, which one becomes when its record is deleted. */
export function useAttachedRecord({
  petId,
  recordTable,
  recordId,
}: Attachment): AttachedRecord | undefined {
  const { formatMessage } = useFormatter();
  const table = RECORD_TABLE_NAMES.find((name) => name === recordTable);
  const row = useAppSelector((state) =>
    table && recordId ? selectRow(state, table, { id: recordId, petId }) : undefined,
  );
  const typeLabel = useAppSelector((state) =>
    row && 'typeId' in row ? selectLookupLabel(state, row.typeId) : undefined,
  );
  return table && row && { table, row, title: typeLabel ?? formatMessage(`tables.${table}.noun`) };
}
