import { IMPORT_TABLE_NAMES } from '@pet-records/domain/spreadsheets/columns';
import { isRecordTable, type TableName } from '@pet-records/domain/tables/tables';
import { type ReactNode, useState } from 'react';

import { useFormatter } from '../../store/hooks';
import type { ImportChoices } from '../../store/spreadsheets/analyze-sheets';
import { Button } from '../../ui/button';
import { ChevronDown, ChevronUp } from '../../ui/icons';
import { FieldRow } from '../../ui/inputs/field-row';
import { SelectInput } from '../../ui/inputs/select-input';
import { ColumnFields } from './column-fields';
import { FormatFields } from './format-fields';
import { ImportNotices } from './import-notices';
import { formatQuestion, type PreviewProps } from './preview-props';
import { ListItemField, PetField } from './reference-fields';

/** The lists and the settings are only ever recognized, in an export. */
const OFFERED_TABLES = IMPORT_TABLE_NAMES.filter(
  (table) => table === 'pets' || isRecordTable(table),
);

function SheetField({ flow, preview }: PreviewProps): ReactNode {
  const { formatMessage } = useFormatter();
  return (
    <SelectInput<ImportChoices['sheetIndex']>
      label={formatMessage('spreadsheets.options.sheet')}
      options={[
        { value: 'all', label: formatMessage('spreadsheets.options.allSheets') },
        ...preview.source.sheets.map(({ name }, value) => ({ value, label: name ?? '' })),
      ]}
      value={flow.choices.sheetIndex}
      onChange={flow.changeSheet}
    />
  );
}

function TableField({ flow, preview }: PreviewProps): ReactNode {
  const { formatMessage } = useFormatter();
  const formatTitle = (table: TableName): string => formatMessage(`tables.${table}.title`);
  const table = flow.choices.table ?? preview.selectedSheet?.table ?? undefined;
  return (
    <SelectInput<TableName | undefined>
      label={formatMessage('spreadsheets.options.table')}
      options={OFFERED_TABLES.map((value) => ({ value, label: formatTitle(value) }))}
      value={table}
      unlistedValueText={table && formatTitle(table)}
      error={table ? undefined : formatMessage('spreadsheets.questions.table')}
      onChange={(value) =>
        flow.changeChoices({ table: value, mapping: undefined, type: undefined })
      }
    />
  );
}

/** Columns and formats are collapsed, except those about which the file raises a question. */
export function ImportOptions(props: PreviewProps): ReactNode {
  const { formatMessage } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { flow, preview } = props;
  const parsed = preview.selectedSheet?.parsed;
  const needsType = Boolean(flow.choices.type ?? formatQuestion(preview, 'type', formatMessage));
  return (
    <>
      {preview.source.sheets.length > 1 && <SheetField {...props} />}
      {preview.selectedSheet && (
        <FieldRow>
          <TableField {...props} />
          {parsed && isRecordTable(parsed.table) && <PetField {...props} parsed={parsed} />}
          {parsed?.table === 'pets' && (
            <ListItemField {...props} parsed={parsed} column="species" />
          )}
          {parsed && needsType && <ListItemField {...props} parsed={parsed} column="type" />}
        </FieldRow>
      )}
      <ImportNotices {...props} />
      {parsed && (
        <>
          <Button
            variant="tonal"
            label={formatMessage(
              `spreadsheets.options.${isExpanded ? 'hideDetails' : 'showDetails'}`,
            )}
            icon={isExpanded ? ChevronUp : ChevronDown}
            onPress={() => setIsExpanded(!isExpanded)}
          />
          <ColumnFields {...props} isExpanded={isExpanded} />
        </>
      )}
      <FormatFields {...props} isExpanded={isExpanded && Boolean(parsed)} />
    </>
  );
}
