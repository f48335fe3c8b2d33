import { joinParts } from '../../formatting/text';
import type { PetRecords } from '../../tables/tables';
import { formatDoseTitle, formatOverdueSince } from '../../treatments/dose-text';
import type { PhaseSpan } from '../../treatments/phase-spans';
import { getTreatmentName } from '../../treatments/prescription-text';
import { findLastGivenLog, type Treatment } from '../../treatments/treatment';
import {
  findOverdueDose,
  findOverdueSince,
  findPrescribedPhase,
  getTreatmentStatus,
} from '../../treatments/treatment-status';
import type { IncrementalTask } from '../../utilities/incremental-task';
import type { ReportBlock, ReportContext } from '../report-model';
import {
  type ColumnDefinition,
  createNotes,
  createTables,
  joinLines,
  TREATMENT_COLUMN,
} from './common-blocks';
import { formatSpanDates } from './date-text';
import {
  flatMapTreatments,
  isUntimedCourse,
  listTreatmentSpans,
  overlapsRange,
} from './treatment-spans';
import { formatPhase, formatTimeGiven, formatTreatment } from './treatment-text';

// What a sitter must know about a pet's treatments beyond the boxes for their doses.

const UNSCHEDULED_COLUMNS: ColumnDefinition[] = [
  TREATMENT_COLUMN,
  { labelKey: 'reports.columns.schedule', widthPercent: 42, isStacked: true, hasHeadline: true },
  { labelKey: 'reports.sitter.givenAt', widthPercent: 28, isStacked: true },
];

/** The as-needed and untimed phases that still apply on a date of the range. */
export function listUnscheduledSpans(
  treatment: Treatment,
  { range, time }: ReportContext,
): PhaseSpan[] {
  return listTreatmentSpans(treatment, time).filter((span) => {
    const { prescription, suspendedBy, effectiveUntil } = span.phase;
    const isUnscheduled = prescription.repeat === 'asNeeded' || isUntimedCourse(span.phase);
    return isUnscheduled && !suspendedBy && effectiveUntil > time.now && overlapsRange(span, range);
  });
}

export function* createOverdueNotes(
  records: PetRecords,
  { time, lookupIndex, formatter }: ReportContext,
): IncrementalTask<ReportBlock[]> {
  const { formatDateTime, formatMessage } = formatter;
  const lines = yield* flatMapTreatments(records, (treatment) => {
    const dose = findOverdueDose(treatment, time);
    if (!dose) return [];
    const since = formatOverdueSince(findOverdueSince(dose, time), time.today, formatter);
    return [joinParts(formatDoseTitle(dose, lookupIndex, formatter), since)];
  });
  if (lines.length === 0) return [];
  const heading = formatMessage('reports.sitter.overdue', { when: formatDateTime(time.now) });
  return createNotes(
    heading,
    joinLines(...lines, formatMessage('reports.sitter.overdueHint')),
    true,
  );
}

/** The as-needed medicines, and the courses that have an end date but no repeat. */
export function* createUnscheduledTables(
  records: PetRecords,
  context: ReportContext,
): IncrementalTask<ReportBlock[]> {
  const { range, lookupIndex, formatter } = context;
  const rows = yield* flatMapTreatments(records, (treatment) =>
    listUnscheduledSpans(treatment, context).map((span) => {
      const { phase, startDate, endDate } = span;
      const log = findLastGivenLog(treatment);
      const instructions = joinLines(
        formatPhase(phase, formatter),
        (endDate !== null || startDate > range.startDate) && formatSpanDates(span, context),
        log &&
          formatter.formatMessage('reports.sitter.lastGiven', {
            when: formatTimeGiven(log, formatter),
          }),
      );
      return {
        kind: isUntimedCourse(phase) ? 'unscheduled' : 'asNeeded',
        // The blank lines leave room for handwriting.
        cells: [
          formatTreatment(treatment, phase, lookupIndex, formatter),
          instructions,
          '\n\n\u00a0',
        ],
      };
    }),
  );
  return (['unscheduled', 'asNeeded'] as const).flatMap((kind) =>
    createTables(
      formatter.formatMessage(`reports.sitter.${kind}`),
      UNSCHEDULED_COLUMNS,
      rows.filter((row) => row.kind === kind),
      formatter,
    ),
  );
}

/** A paused medicine is still in the cupboard, so the sitter is told to leave it there. */
export function* createPausedNotes(
  records: PetRecords,
  { time, lookupIndex, formatter }: ReportContext,
): IncrementalTask<ReportBlock[]> {
  const names = yield* flatMapTreatments(records, (treatment) =>
    getTreatmentStatus(treatment, time) === 'paused'
      ? [getTreatmentName(treatment, findPrescribedPhase(treatment, time), lookupIndex)]
      : [],
  );
  return createNotes(formatter.formatMessage('reports.sitter.paused'), joinLines(...names), true);
}
