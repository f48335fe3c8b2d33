import {
  getDatePart,
  getTimePart,
  type LocalDateTime,
  pickEarlier,
  pickLater,
} from '../../calendar/calendar-date';
import type { Formatter } from '../../formatting/formatter';
import { joinParts } from '../../formatting/text';
import { sortRowsNewestFirst } from '../../records/sort-rows';
import { getLogDateTime } from '../../tables/definitions/health-logs';
import type { HealthEntry, PetRecords } from '../../tables/tables';
import { formatDoseCounts } from '../../treatments/dose-count-text';
import { countDoses } from '../../treatments/dose-counts';
import { collectDoseHistory } from '../../treatments/dose-history';
import { type Dose, getDoseAmount } from '../../treatments/doses';
import type { PhaseSpan } from '../../treatments/phase-spans';
import { isSuspension } from '../../treatments/phases';
import { getScheduledAmount, isRepeating, isWeeklyOrRarer } from '../../treatments/prescriptions';
import { getTreatment, hasPlan, type Treatment } from '../../treatments/treatment';
import { groupByKey } from '../../utilities/group-by-key';
import { concatTasks, type IncrementalTask } from '../../utilities/incremental-task';
import type { ReportContext, TableRow } from '../report-model';
import { type ColumnDefinition, joinLines, TREATMENT_COLUMN } from './common-blocks';
import { formatPeriod, formatSpanDates } from './date-text';
import { listTreatmentSpans, overlapsRange } from './treatment-spans';
import { formatPhase, formatTreatment } from './treatment-text';

export const PHASE_COLUMNS: ColumnDefinition[] = [
  { ...TREATMENT_COLUMN, widthPercent: 24 },
  { labelKey: 'reports.columns.schedule', widthPercent: 26, isStacked: true },
  { labelKey: 'reports.columns.dates', widthPercent: 21 },
  { labelKey: 'reports.columns.doses', widthPercent: 29 },
];

/** What a health entry's doses were within a report's range. */
export interface DoseSummary {
  treatment: Treatment;
  /** Those that are marked, or tracked and past, in ascending order. */
  doses: Dose[];
  /** The cells of `PHASE_COLUMNS` for each phase, newest first. None for a one-off entry. */
  phaseRows: (TableRow & { span: PhaseSpan })[];
}

function hasDifferentAmount(dose: Dose): boolean {
  const amount = dose.state === 'done' && getDoseAmount(dose);
  if (!amount) return false;
  const { prescription } = dose.phase;
  const value = getScheduledAmount(
    prescription,
    dose.isScheduled ? getTimePart(dose.start) : undefined,
  );
  return value !== null && (amount.value !== value || amount.unit !== prescription.doseUnit);
}

/** "1 skipped · 2 not marked · 1 extra dose · 1 with a different amount". */
export function formatDeviations(
  doses: readonly Dose[],
  now: LocalDateTime,
  formatter: Formatter,
): string {
  const counts = countDoses(doses, now);
  const extraCount = counts.dueCount > 0 ? counts.unscheduledCount : 0;
  const differentCount = doses.filter(hasDifferentAmount).length;
  return joinParts(
    formatDoseCounts({ ...counts, unscheduledCount: 0 }, formatter).breakdown,
    extraCount > 0 && formatter.formatMessage('reports.treatments.extra', { count: extraCount }),
    differentCount > 0 &&
      formatter.formatMessage('reports.treatments.otherAmount', { count: differentCount }),
  );
}

/** The counts state their own dates if the range, or the start of tracking, cuts the phase. */
function formatPhaseDoses(
  span: PhaseSpan,
  doses: readonly Dose[],
  { range, time, formatter }: ReportContext,
): string {
  if (doses.length === 0 && isSuspension(span.phase)) return '';
  if (doses.length === 0 && span.state === 'planned') {
    return formatter.formatMessage('schedule.status.planned');
  }
  const firstStart = isRepeating(span.phase.prescription) ? doses[0]?.start : undefined;
  const lastDate = pickEarlier(time.today, span.endDate ?? time.today);
  const countedRange = {
    startDate: pickLater(range.startDate, getDatePart(firstStart ?? span.startDate)),
    endDate: pickEarlier(range.endDate, lastDate),
  };
  const isPartial =
    !isSuspension(span.phase) &&
    countedRange.startDate <= countedRange.endDate &&
    (countedRange.startDate > span.startDate || countedRange.endDate < lastDate);
  const lastLog = doses.findLast(({ state }) => state === 'done')?.logs[0];
  const when =
    lastLog &&
    isWeeklyOrRarer(span.phase.prescription) &&
    formatter.formatDate(getDatePart(getLogDateTime(lastLog)));
  return joinLines(
    formatDoseCounts(countDoses(doses, time.now), formatter).summary,
    formatDeviations(doses, time.now, formatter),
    when && formatter.formatMessage('reports.sitter.lastGiven', { when }),
    isPartial &&
      formatter.formatMessage('reports.treatments.counted', {
        dates: formatPeriod(countedRange, formatter),
      }),
  );
}

/** A stop belongs only to the range in which it happened, although it lasts for ever. */
function isListed(span: PhaseSpan, { range }: ReportContext): boolean {
  const isFinal = isSuspension(span.phase) && span.phase.kind !== 'pause';
  return overlapsRange(
    isFinal ? { ...span, endDate: span.endDate ?? span.startDate } : span,
    range,
  );
}

function* summarizeDoses(
  records: PetRecords,
  entry: HealthEntry,
  context: ReportContext,
): IncrementalTask<[DoseSummary]> {
  const { range, time, lookupIndex, formatter } = context;
  const treatment = getTreatment(records, entry);
  const doses = yield* collectDoseHistory(treatment, range, time);
  const phaseRows: DoseSummary['phaseRows'] = [];
  if (!hasPlan(treatment)) return [{ treatment, doses, phaseRows }];

  const dosesByPhase = groupByKey(doses, ({ phase }) => phase);
  const spans = listTreatmentSpans(treatment, time).filter(({ state }) => state !== 'onHold');
  for (const phase of treatment.phases) {
    yield 1;
    const phaseDoses = dosesByPhase.get(phase);
    // An extra dose can fall in a phase that never had a scheduled one, and so has no span.
    const span: PhaseSpan | undefined =
      spans.find((candidate) => candidate.phase === phase) ??
      (phaseDoses && {
        phase,
        state: 'past',
        startDate: getDatePart(phaseDoses[0].start),
        endDate: getDatePart((phaseDoses.at(-1) ?? phaseDoses[0]).start),
      });
    if (!span || !(phaseDoses ?? isListed(span, context))) continue;
    const cells = [
      formatTreatment(treatment, phase, lookupIndex, formatter),
      formatPhase(phase, formatter),
      formatSpanDates(span, context),
      formatPhaseDoses(span, phaseDoses ?? [], context),
    ];
    phaseRows.unshift({ cells, span });
  }
  return [{ treatment, doses, phaseRows }];
}

/** One summary per health entry, the latest start first. */
export function collectDoseSummaries(
  records: PetRecords,
  context: ReportContext,
): IncrementalTask<DoseSummary[]> {
  const entries = sortRowsNewestFirst(records.healthEntries, ({ start }) => start);
  return concatTasks(entries.map((entry) => summarizeDoses(records, entry, context)));
}
