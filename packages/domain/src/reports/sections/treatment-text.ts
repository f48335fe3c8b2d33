import { getDatePart } from '../../calendar/calendar-date';
import type { Formatter } from '../../formatting/formatter';
import { getLookupLabel, type LookupIndex } from '../../lookups/labels';
import type { Prescription } from '../../schemas/schedule-fields';
import { getLogDateTime } from '../../tables/definitions/health-logs';
import type { HealthLog } from '../../tables/tables';
import { formatDoseAmount } from '../../treatments/dose-amounts';
import { isSuspension, type Phase } from '../../treatments/phases';
import { formatPrescription } from '../../treatments/prescription-text';
import { getScheduledAmount } from '../../treatments/prescriptions';
import type { Treatment } from '../../treatments/treatment';
import { isUntimedCourse } from './treatment-spans';

/** "Medication: Insulin". The details alone may give a dose without naming the treatment. */
export function formatTreatment(
  { entry }: Treatment,
  { prescription: { details } }: Phase,
  lookupIndex: LookupIndex,
  { formatMessage }: Formatter,
): string {
  const type = getLookupLabel(lookupIndex, entry.typeId);
  return details ? formatMessage('reports.treatments.name', { type, details }) : type;
}

/** "10 mg", or an empty string unless all doses have one amount. */
export function formatScheduledAmount(prescription: Prescription, formatter: Formatter): string {
  const value = getScheduledAmount(prescription);
  return value === null ? '' : formatDoseAmount({ value, unit: prescription.doseUnit }, formatter);
}

/** "3 units at 8:00 AM and 8:00 PM" or "Paused". */
export function formatPhase(phase: Phase, formatter: Formatter): string {
  if (isSuspension(phase)) return formatter.formatMessage(`treatments.plan.kinds.${phase.kind}`);
  const text = isUntimedCourse(phase)
    ? formatScheduledAmount(phase.prescription, formatter)
    : formatPrescription(phase.prescription, formatter);
  // A number stays on the line of its unit.
  return text.replace(/(^| )[\d.,]+ /g, (number) => `${number.trimEnd()}\u00a0`);
}

/** "Jan 7, 2027, 8:04 AM". It never states the due time as the time given. */
export function formatTimeGiven(
  log: HealthLog,
  { formatDate, formatDateTime, formatMessage }: Formatter,
): string {
  if (log.completedLocalDateTime) return formatDateTime(log.completedLocalDateTime);
  const date = formatDate(getDatePart(getLogDateTime(log)));
  return formatMessage('reports.treatments.dateWithoutTime', { date });
}
