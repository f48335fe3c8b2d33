import { appendKeptText, getFieldText } from '@pet-records/domain/sync/text-conflicts';
import type { TableName } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';
import type { FieldPath, FieldValues, PathValue } from 'react-hook-form';

import { useAppStore } from '../../store/hooks';
import type { RowReference } from '../../store/tables/partition';
import { selectRow } from '../../store/tables/row-selectors';
import { TextConflicts } from '../sync/text-conflicts';
import type { ValidatedForm } from './use-validated-form';

interface EditorTextConflictsProps<Values extends FieldValues, Fields> {
  form: ValidatedForm<Values, Fields>;
  table: TableName;
  row: RowReference;
}

/** Also puts both kept texts in their input, so that the next save drops neither. */
export function EditorTextConflicts<Values extends FieldValues, Fields>({
  form,
  table,
  row,
}: EditorTextConflictsProps<Values, Fields>): ReactNode {
  const store = useAppStore();

  function updateInput(field: string, keptText: string): void {
    const name = field as FieldPath<Values>;
    const input: unknown = form.getValues(name);
    const storedRow = selectRow(store.getState(), table, row);
    if (typeof input !== 'string' || !storedRow) return;
    const text = form.getFieldState(name).isDirty
      ? appendKeptText(input, keptText)
      : getFieldText(storedRow, field);
    form.setValue(name, text as PathValue<Values, typeof name>);
  }

  return <TextConflicts table={table} row={row} onTextKept={updateInput} />;
}
