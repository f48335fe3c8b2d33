import { CSV_HEADERS, IMPORT_FIELDS, REQUIRED_CSV_FIELDS } from '@pet-records/domain/csv/columns';
import { quoteText } from '@pet-records/domain/csv/errors';
import type { ReactNode } from 'react';

import { FieldRow } from '../../ui/inputs/field-row';
import { SelectInput } from '../../ui/inputs/select-input';
import { findQuestionText, type PreviewProps } from './preview-props';

/** For each field of the table, the column of the file from which it is read. */
export function ColumnFields({
  flow,
  preview,
  isExpanded,
}: PreviewProps & { isExpanded: boolean }): ReactNode {
  const { headers, rows } = preview.sheet;
  const { table } = preview.parsed;
  const mapping = flow.choices.mapping ?? preview.mapping;
  if (!isExpanded && !flow.choices.mapping && !findQuestionText(preview, 'mapping')) return null;

  const options = [
    { value: undefined, label: 'None' },
    ...headers.map((label, value) => ({ value, label })),
  ];
  const requiredFields = REQUIRED_CSV_FIELDS[table];
  return (
    <FieldRow>
      {(isExpanded ? IMPORT_FIELDS[table] : requiredFields).map((field) => {
        const columnIndex = mapping[field];
        const firstCell = rows[0]?.cells[columnIndex ?? -1]?.trim();
        const isMissing = columnIndex === undefined && requiredFields.includes(field);
        return (
          <SelectInput
            key={field}
            label={`${CSV_HEADERS[field].replace(/ \(.*/, '')} column`}
            options={options}
            value={columnIndex}
            hint={firstCell && `Such as ${quoteText(firstCell)}`}
            error={isMissing ? 'Choose a column, or add one to the file.' : undefined}
            onChange={(index) =>
              flow.changeChoices({ table, mapping: { ...mapping, [field]: index } })
            }
          />
        );
      })}
    </FieldRow>
  );
}
