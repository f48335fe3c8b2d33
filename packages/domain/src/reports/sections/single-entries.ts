import { getDatePart, type LocalDateTime } from '../../calendar/calendar-date';
import { joinParts } from '../../formatting/text';
import { getLogDateTime } from '../../tables/definitions/health-logs';
import { formatDoseAmount } from '../../treatments/dose-amounts';
import { findDose } from '../../treatments/doses';
import {
  findLastGivenLog,
  isPastOneOff,
  isSymptom,
  type Treatment,
} from '../../treatments/treatment';
import type { ReportContext } from '../report-model';
import { formatScheduledAmount } from './treatment-text';

/**
 * When a symptom or a one-off entry happened, which for a given dose is not when it was due, and
 * its amount, end date and outcome. One that was only planned says so.
 */
export function describeSingleEntry(
  treatment: Treatment,
  { time, formatter }: ReportContext,
): { start: LocalDateTime; facts: string } {
  const { entry, logGroups } = treatment;
  const { formatDate, formatMessage } = formatter;
  const endText =
    entry.end !== null &&
    entry.end > getDatePart(entry.start) &&
    formatMessage('reports.dates.until', { date: formatDate(entry.end) });
  if (isSymptom(entry)) return { start: entry.start, facts: joinParts(endText) };

  const log = findLastGivenLog(treatment);
  const amount = log?.amount
    ? formatDoseAmount({ value: log.amount, unit: log.doseUnit }, formatter)
    : formatScheduledAmount(entry, formatter);
  if (log) return { start: getLogDateTime(log), facts: joinParts(amount, endText) };

  // A dose that fell after the pet was archived does not exist, and was not given either.
  const unloggedState = isPastOneOff(entry, time.timeZone)
    ? null
    : (findDose(treatment, entry.start, time)?.state ?? 'unmarked');
  const state = logGroups.length > 0 ? 'skipped' : unloggedState;
  return {
    start: entry.start,
    facts: joinParts(amount, endText, state && formatMessage(`schedule.state.${state}`)),
  };
}
