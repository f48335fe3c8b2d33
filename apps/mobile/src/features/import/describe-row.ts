import { getDatePart } from '@pet-records/domain/calendar/calendar-date';
import { listDailyTimes } from '@pet-records/domain/calendar/recurrence';
import { formatRepeat, formatTimes } from '@pet-records/domain/care/schedule-text';
import type { ImportedRow } from '@pet-records/domain/csv/import-types';
import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { getFirstLine, joinParts } from '@pet-records/domain/formatting/text';

import type { ListRowProps } from '../../ui/list-row';

function formatRowDate(
  row: Exclude<ImportedRow, ImportedRow<'pets'>>,
  formatter: Formatter,
): string {
  if ('date' in row) return formatter.formatDate(row.date);
  if (!('repeat' in row)) return formatter.formatDateTime(row.start);
  return `${formatter.formatDate(getDatePart(row.start))}, ${formatTimes(listDailyTimes(row), formatter)}`;
}

/** Shows the values as they were understood, so that a wrong date order or unit is visible. */
export function describeRow(row: ImportedRow, formatter: Formatter): ListRowProps {
  const { formatCost, formatDate, formatWeight } = formatter;
  if ('species' in row) {
    const birthText =
      row.birthDate && `Born ${row.birthDateEstimated ? 'about ' : ''}${formatDate(row.birthDate)}`;
    return { title: row.name, subtitle: joinParts(row.species, row.breed, birthText) };
  }
  const dateText = formatRowDate(row, formatter);
  if ('valueKg' in row) {
    return { title: formatWeight(row.valueKg), subtitle: joinParts(row.pet, dateText) };
  }
  return {
    title: joinParts(row.type, getFirstLine('details' in row ? row.details : row.comments)),
    subtitle: joinParts(
      row.pet,
      dateText,
      'repeat' in row && row.repeat !== 'none' && formatRepeat(row),
    ),
    value: row.cost === null ? null : formatCost(row.cost),
  };
}
