import {
  formatHeader,
  ID_COLUMNS,
  listImportColumns,
  listRequiredColumns,
} from '@pet-records/domain/spreadsheets/columns';
import { getExcerpt } from '@pet-records/domain/spreadsheets/errors';
import { splitHeader } from '@pet-records/domain/spreadsheets/headers';
import type { ReactNode } from 'react';

import { useFormatter } from '../../store/hooks';
import { FieldRow } from '../../ui/inputs/field-row';
import { SelectInput } from '../../ui/inputs/select-input';
import { formatQuestion, formatSheetHeader, type PreviewProps } from './preview-props';

/** For each column of the table, the column of the file from which it is read. */
export function ColumnFields({
  flow,
  preview,
  isExpanded,
}: PreviewProps & { isExpanded: boolean }): ReactNode {
  const { formatMessage } = useFormatter();
  const isNeeded = flow.choices.mapping ?? formatQuestion(preview, 'mapping', formatMessage);
  if (!preview.selectedSheet?.table || (!isExpanded && !isNeeded)) return null;

  const { sheet, table } = preview.selectedSheet;
  const mapping = flow.choices.mapping ?? preview.selectedSheet.mapping;
  const options = [
    { value: undefined, label: formatMessage('common.none') },
    ...sheet.headers.map((_header, value) => ({
      value,
      label: formatSheetHeader(sheet, value, formatMessage),
    })),
  ];
  const requiredColumns = listRequiredColumns(table);
  const allColumns = listImportColumns(table).filter((column) => !ID_COLUMNS.includes(column));
  return (
    <FieldRow>
      {(isExpanded ? allColumns : requiredColumns).map((column) => {
        const index = mapping[column];
        const header = splitHeader(formatHeader(column, formatMessage)).name;
        const text = getExcerpt(sheet.sampleCells[index ?? -1] ?? '');
        const isMissing = index === undefined && requiredColumns.includes(column);
        return (
          <SelectInput
            key={column}
            label={formatMessage('spreadsheets.options.columnFor', { header })}
            options={options}
            value={index}
            hint={text && formatMessage('spreadsheets.options.columnExample', { text })}
            error={isMissing ? formatMessage('spreadsheets.options.columnMissing') : undefined}
            onChange={(value) =>
              flow.changeChoices({ table, mapping: { ...mapping, [column]: value } })
            }
          />
        );
      })}
    </FieldRow>
  );
}
