import { formatRepeat } from '@pet-records/domain/care/schedule-text';
import type { ImportedRow } from '@pet-records/domain/csv/import-types';
import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { getFirstLine, joinParts } from '@pet-records/domain/formatting/text';

import type { ListRowProps } from '../../ui/list-row';

/** Shows the values as they were understood, so that a wrong date order or unit is visible. */
export function describeRow(row: ImportedRow, formatter: Formatter): ListRowProps {
  const { formatCost, formatDate, formatDateTime, formatWeight } = formatter;
  if ('species' in row) {
    const birthText = row.birthDate && `Born ${formatDate(row.birthDate)}`;
    return { title: row.name, subtitle: joinParts(row.species, row.breed, birthText) };
  }
  const dateText = 'start' in row ? formatDateTime(row.start) : formatDate(row.date);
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
