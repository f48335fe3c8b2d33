import { isCalendarDate } from '@pet-records/domain/calendar/calendar-date';
import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { getFirstLine, joinParts } from '@pet-records/domain/formatting/text';
import type { ParsedRow, Reference } from '@pet-records/domain/spreadsheets/import-types';
import {
  getTableDefinition,
  isRecordTable,
  type Row,
  type TableName,
} from '@pet-records/domain/tables/tables';
import { formatDoseAmount } from '@pet-records/domain/treatments/dose-amounts';
import { formatPrescription } from '@pet-records/domain/treatments/prescription-text';

import type { ListRowProps } from '../../ui/list-row';

function listDetails(row: Row, formatter: Formatter): (string | null | false)[] {
  const { formatMessage, formatDate, formatCost } = formatter;
  return [
    'birthDate' in row &&
      row.birthDate &&
      formatMessage(`spreadsheets.summary.${row.birthDateEstimated ? 'bornAbout' : 'born'}`, {
        date: formatDate(row.birthDate),
      }),
    'repeat' in row && formatPrescription(row, formatter),
    'end' in row && row.end && formatMessage('reports.dates.until', { date: formatDate(row.end) }),
    'status' in row && formatMessage(`schedule.state.${row.status}`),
    'amount' in row &&
      row.amount !== null &&
      formatDoseAmount({ value: row.amount, unit: row.doseUnit }, formatter),
    'reimbursedAmount' in row &&
      row.reimbursedAmount !== null &&
      formatMessage('spreadsheets.summary.paidBack', { amount: formatCost(row.reimbursedAmount) }),
  ];
}

/** Shows the values as they were understood, so that a wrong date order or unit is visible. */
export function describeRow(
  table: TableName,
  { values, nextDue }: ParsedRow,
  formatter: Formatter,
): ListRowProps {
  const { formatMessage, formatDate, formatDateTime, formatCost } = formatter;
  // Apart from its references, a parsed row has the fields of a stored one.
  const row = values as Row;
  const getLabel = (name: string): string | null | undefined =>
    (values[name] as Reference | undefined)?.label;
  const { titleField, parent } = getTableDefinition(table);
  const record = isRecordTable(table) ? getTableDefinition(table) : undefined;
  const time = record?.getTime(row);
  return {
    title: joinParts(
      getLabel(parent?.idField ?? 'typeId'),
      titleField && getFirstLine(values[titleField] as string | null),
      record?.formatValue?.(row, formatter, { weightUnit: null }),
    ),
    subtitle: joinParts(
      getLabel(record ? 'petId' : 'speciesId'),
      time && (isCalendarDate(time) ? formatDate(time) : formatDateTime(time)),
      ...listDetails(row, formatter),
      nextDue && formatMessage('spreadsheets.summary.nextDue', { date: formatDate(nextDue) }),
    ),
    value: 'cost' in row && row.cost !== null ? formatCost(row.cost) : null,
  };
}
