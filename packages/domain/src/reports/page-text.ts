import type { Formatter } from '../formatting/formatter';
import { joinParts, truncateText } from '../formatting/text';
import type { PetRecords } from '../tables/tables';
import type { Report, ReportContext, TableColumn } from './report-model';

/** Keeps the footer on one line, and a file name under 255 bytes. */
const MAX_SUBJECT_LENGTH = 25;
/** Characters that a file system or a file URI reserves. */
// eslint-disable-next-line no-control-regex -- Control characters are among them.
const RESERVED_CHARACTERS_PATTERN = /[\u0000-\u0020"#%*./:<>?[\\\]^`{|}]+/g;

/** "Miso", "Miso and Pip" or "6 pets". */
function formatSubject(
  pets: readonly PetRecords[],
  { formatList, formatMessage }: Formatter,
): string {
  const names = formatList(pets.map(({ pet }) => pet.name));
  return pets.length > 1 && names.length > MAX_SUBJECT_LENGTH
    ? formatMessage('tables.pets.count', { count: pets.length })
    : truncateText(names, MAX_SUBJECT_LENGTH);
}

export function formatReportNames(
  title: string,
  pets: readonly PetRecords[],
  { formatter, time: { today } }: ReportContext,
): Pick<Report, 'title' | 'fileName' | 'footer'> {
  const subject = formatSubject(pets, formatter);
  const date = formatter.formatDate(today);
  return {
    title: `${subject} – ${title}`,
    fileName: `${subject} ${title} ${today}`.replace(RESERVED_CHARACTERS_PATTERN, ' ').trim(),
    footer: joinParts(subject, title, formatter.formatMessage('reports.page.created', { date })),
  };
}

/** The main text of a cell, and the rest, which is muted. They concatenate to `text`. */
export function splitHeadline(text: string, { hasHeadline }: TableColumn): [string, string] {
  const index = hasHeadline ? text.indexOf('\n') : -1;
  return index < 0 ? [text, ''] : [text.slice(0, index), text.slice(index)];
}

export function formatPageNumber({ formatter, pages }: Report, pageIndex: number): string {
  return formatter.formatMessage('reports.page.number', {
    number: pageIndex + 1,
    total: pages.length,
  });
}
