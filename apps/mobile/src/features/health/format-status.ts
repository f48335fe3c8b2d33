import { getDatePart, MAX_DATE_TIME } from '@pet-records/domain/calendar/calendar-date';
import type { LocalTime } from '@pet-records/domain/calendar/local-time';
import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { formatDayAndTime, formatShortDay } from '@pet-records/domain/formatting/relative-time';
import { joinParts } from '@pet-records/domain/formatting/text';
import { formatLastGiven, formatOverdueSince } from '@pet-records/domain/treatments/dose-text';
import { findDose } from '@pet-records/domain/treatments/doses';
import { findLastOccurrence } from '@pet-records/domain/treatments/occurrences';
import { isWeeklyOrRarer } from '@pet-records/domain/treatments/prescriptions';
import {
  findLastGivenLog,
  hasPlan,
  type Treatment,
} from '@pet-records/domain/treatments/treatment';
import {
  findCurrentPhase,
  findNextDose,
  findOverdueDose,
  findOverdueSince,
  isLastDoseUnknown,
  type TreatmentStatus,
} from '@pet-records/domain/treatments/treatment-status';

import type { ColorName } from '../../ui/tokens';

interface StatusText {
  text: string;
  color: ColorName;
}

function formatEntryDates(treatment: Treatment, time: LocalTime, formatter: Formatter): string {
  const { start, end } = treatment.entry;
  const { formatMessage, formatDate, formatDateTime } = formatter;
  const log = treatment.logGroups.length > 0 && findDose(treatment, start, time)?.logs[0];
  return joinParts(
    end && end !== getDatePart(start)
      ? formatMessage('time.range', { start: formatDate(getDatePart(start)), end: formatDate(end) })
      : formatDateTime(start),
    log && formatMessage(`schedule.state.${log.status}`),
  );
}

function formatProgress(
  treatment: Treatment,
  status: TreatmentStatus,
  time: LocalTime,
  formatter: Formatter,
  appendZone: (text: string) => string,
): string {
  const { formatMessage, formatShortDate } = formatter;
  const { phases } = treatment;
  const { suspendedBy, prescription } = findCurrentPhase(treatment, time);
  if (suspendedBy) {
    const since = phases.findLast(({ kind }) => kind === suspendedBy)?.effectiveFrom ?? time.now;
    const date = formatShortDate(getDatePart(since), time.today);
    return formatMessage(`treatments.status.${suspendedBy}`, { date });
  }
  if (status === 'finished') {
    const last = findLastOccurrence(phases, MAX_DATE_TIME)?.start ?? prescription.end ?? time.today;
    const date = formatShortDate(getDatePart(last), time.today);
    return formatMessage('treatments.status.finished', { date });
  }
  const nextDose = findNextDose(treatment, time);
  if (!nextDose) {
    const log = findLastGivenLog(treatment);
    return log ? formatLastGiven(log, time, formatter) : formatMessage('treatments.doses.none');
  }
  const when = isWeeklyOrRarer(nextDose.phase.prescription)
    ? formatShortDay(getDatePart(nextDose.start), time.today, formatter)
    : appendZone(formatDayAndTime(nextDose.start, time.today, formatter));
  return formatMessage('treatments.status.next', { when });
}

/** Where a treatment stands: "Overdue since Feb 1", "Next: Today, 8:00 PM" or "Paused since Jan 3". */
export function formatStatus(
  treatment: Treatment,
  status: TreatmentStatus,
  time: LocalTime,
  formatter: Formatter,
  appendZone = (text: string): string => text,
): StatusText {
  const overdueDose = status === 'current' && findOverdueDose(treatment, time);
  if (overdueDose) {
    const since = findOverdueSince(overdueDose, time);
    const text = formatOverdueSince(since, time.today, formatter);
    return { text: getDatePart(since) === time.today ? appendZone(text) : text, color: 'error' };
  }
  if (status === 'current' && isLastDoseUnknown(treatment, time)) {
    return { text: formatter.formatMessage('schedule.lastDoseUnknown'), color: 'warning' };
  }
  const text = hasPlan(treatment)
    ? formatProgress(treatment, status, time, formatter, appendZone)
    : formatEntryDates(treatment, time, formatter);
  return { text, color: 'textMuted' };
}
