import { type CalendarDate, compareChronologically } from '../calendar/calendar-date';
import type { Formatter } from '../formatting/formatter';
import type { Vaccination } from './vaccinations';

/** "Up to date", "Overdue" or "Last dose not recorded". */
export function formatVaccinationStatus(
  { status }: Vaccination,
  { formatMessage }: Formatter,
): string {
  return formatMessage(`vaccinations.status.${status}`);
}

/** "Given May 14, 2025", or `null` if no dose is recorded. */
export function formatGivenDate(
  { givenDates: [date] }: Vaccination,
  { formatMessage, formatDate }: Formatter,
): string | null {
  return date ? formatMessage('vaccinations.givenOn', { date: formatDate(date) }) : null;
}

/** "Next due May 14, 2028" or "Was due Dec 8, 2026", or `null` if no date is known. */
export function formatDueDate(
  { status, dueDate }: Vaccination,
  { formatMessage, formatDate }: Formatter,
): string | null {
  if (dueDate === null) return null;
  const isPast = status === 'overdue' || status === 'lapsed';
  return formatMessage(isPast ? 'vaccinations.wasDue' : 'vaccinations.nextDue', {
    date: formatDate(dueDate),
  });
}

/** The most pressing fact about a pet's vaccinations. It never says that the pet has all it needs. */
export function summarizeVaccinations(
  vaccinations: readonly Vaccination[],
  today: CalendarDate,
  { formatMessage, formatShortDate, formatList }: Formatter,
): string {
  const listNames = (status: Vaccination['status']): string[] =>
    vaccinations.filter((vaccination) => vaccination.status === status).map(({ name }) => name);
  const overdueNames = listNames('overdue');
  if (overdueNames.length > 1) {
    return formatMessage('vaccinations.summary.severalOverdue', {
      names: formatList(overdueNames, 3),
    });
  }
  const unknownNames = listNames('unknown');
  if (overdueNames.length === 0 && unknownNames.length > 0) {
    return formatMessage('vaccinations.summary.unknown', { names: formatList(unknownNames, 3) });
  }
  const [next] = vaccinations
    .flatMap(({ name, status, dueDate }) =>
      dueDate && status !== 'lapsed' ? [{ name, status, dueDate }] : [],
    )
    .sort((first, second) => compareChronologically(first.dueDate, second.dueDate));
  if (!next) return formatMessage('vaccinations.summary.nonePlanned');
  return formatMessage(
    next.status === 'overdue' ? 'vaccinations.summary.overdue' : 'vaccinations.summary.next',
    { name: next.name, date: formatShortDate(next.dueDate, today) },
  );
}
