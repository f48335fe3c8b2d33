import { type DateRange, getDatePart, MAX_DATE, MIN_DATE } from '../../calendar/calendar-date';
import { formatSchedule } from '../../care/schedule-text';
import type { Formatter } from '../../formatting/formatter';
import { getLookupLabel, type LookupIndex } from '../../lookups/labels';
import type { HealthEntry } from '../../tables/tables';
import { listRowsInRange } from './common-blocks';

export function isSingleDose({ repeat, additionalTimes }: HealthEntry): boolean {
  return repeat === 'none' && additionalTimes.length === 0;
}

/** The entries that run on any date of `range`, latest start first. */
export function listEntriesInRange(
  entries: readonly HealthEntry[],
  range: DateRange,
): HealthEntry[] {
  return listRowsInRange(entries, { ...range, startDate: MIN_DATE }, ({ start }) => start).filter(
    ({ start, end, repeat }) =>
      (end ?? (repeat === 'none' ? getDatePart(start) : MAX_DATE)) >= range.startDate,
  );
}

/** "Medication: Insulin". The details alone may give a dose without naming the treatment. */
export function formatTreatment(
  { typeId, details }: Pick<HealthEntry, 'typeId' | 'details'>,
  lookupIndex: LookupIndex,
): string {
  const typeLabel = getLookupLabel(lookupIndex, typeId);
  return details ? `${typeLabel}: ${details}` : typeLabel;
}

/** "Every 12 weeks, until May 7, 2027". Empty for a single dose without an end date. */
export function formatCourse(entry: HealthEntry, formatter: Formatter): string {
  const endText = entry.end && formatter.formatDate(entry.end);
  if (isSingleDose(entry)) return endText ? `Until ${endText}` : '';
  const schedule = formatSchedule(entry, formatter);
  return endText ? `${schedule}, until ${endText}` : schedule;
}
