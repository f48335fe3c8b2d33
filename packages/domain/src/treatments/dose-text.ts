import {
  type CalendarDate,
  getDatePart,
  getTimePart,
  type LocalDateTime,
  MS_PER_MINUTE,
} from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import type { Formatter } from '../formatting/formatter';
import { formatRelativeDay, formatTimeAgo } from '../formatting/relative-time';
import { isolateDirection, joinParts } from '../formatting/text';
import type { LookupIndex } from '../lookups/labels';
import { getLogDateTime } from '../tables/definitions/health-logs';
import type { HealthLog } from '../tables/tables';
import { formatDoseAmount } from './dose-amounts';
import { getLogDueTime, getLogEpochMs } from './dose-logs';
import { type Dose, getDoseAmount } from './doses';
import { getTreatmentName } from './prescription-text';

/** "Insulin · 3 units", by the dose's own phase and log. */
export function formatDoseTitle(
  dose: Dose,
  lookupIndex: LookupIndex,
  formatter: Formatter,
): string {
  const amount = getDoseAmount(dose);
  return joinParts(
    getTreatmentName(dose.treatment, dose.phase, lookupIndex),
    amount && formatDoseAmount(amount, formatter),
  );
}

function addCaregiver(
  statement: string,
  { caregiverName }: HealthLog,
  { formatMessage }: Formatter,
): string {
  if (!caregiverName) return statement;
  return formatMessage('schedule.byCaregiver', {
    statement,
    name: isolateDirection(caregiverName),
  });
}

function formatOutcome(
  log: HealthLog,
  { formatMessage, formatShortDate, formatTime }: Formatter,
): string {
  if (log.status === 'skipped') return formatMessage('schedule.state.skipped');
  if (log.completedLocalDateTime === null) return formatMessage('schedule.doneWithoutTime');
  const date = getDatePart(log.completedLocalDateTime);
  const dueDate = getDatePart(getLogDueTime(log));
  const time = formatTime(getTimePart(log.completedLocalDateTime));
  return date === dueDate
    ? formatMessage('schedule.doneAt', { time })
    : formatMessage('schedule.doneOn', { date: formatShortDate(date, dueDate), time });
}

/** "Skipped", "Done at 8:04 AM by Sam", or "Done Jan 7 at 8:04 AM" if it was due on another date. */
export function formatLogStatus(log: HealthLog, formatter: Formatter): string {
  return addCaregiver(formatOutcome(log, formatter), log, formatter);
}

/** Every statement about a marked dose, and otherwise its state: "Overdue" or "Not marked". */
export function formatDoseState({ logs, state }: Dose, formatter: Formatter): string {
  if (logs.length === 0) return formatter.formatMessage(`schedule.state.${state}`);
  return joinParts(...logs.map((log) => formatLogStatus(log, formatter)));
}

/** "Last given 11 h ago by Sam". If the time is not recorded, it gives the day alone. */
export function formatLastGiven(log: HealthLog, time: LocalTime, formatter: Formatter): string {
  const date = getDatePart(getLogDateTime(log));
  const toMinute = (epochMs: number): number => Math.floor(epochMs / MS_PER_MINUTE);
  const elapsedMinutes = toMinute(time.nowMs) - toMinute(getLogEpochMs(log, time.timeZone));
  const when =
    log.completedLocalDateTime === null
      ? formatRelativeDay(date, time.today, formatter)
      : formatTimeAgo(elapsedMinutes, date, time.today, formatter);
  return addCaregiver(formatter.formatMessage('schedule.lastGiven', { when }), log, formatter);
}

/** "Overdue since 8:00 AM" if `since` is today; otherwise "Overdue since Jan 3". */
export function formatOverdueSince(
  since: LocalDateTime,
  today: CalendarDate,
  { formatMessage, formatShortDate, formatTime }: Formatter,
): string {
  const date = getDatePart(since);
  return date === today
    ? formatMessage('schedule.overdueSinceTime', { time: formatTime(getTimePart(since)) })
    : formatMessage('schedule.overdueSinceDate', { date: formatShortDate(date, today) });
}
