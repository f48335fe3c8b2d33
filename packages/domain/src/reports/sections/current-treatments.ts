import {
  addDays,
  addMonths,
  compareChronologically,
  getDatePart,
  type LocalDateTime,
} from '../../calendar/calendar-date';
import { joinParts } from '../../formatting/text';
import type { PetRecords } from '../../tables/tables';
import { countDoses } from '../../treatments/dose-counts';
import { listDoses } from '../../treatments/doses';
import type { PhaseSpan } from '../../treatments/phase-spans';
import { isSuspension, type Phase } from '../../treatments/phases';
import { isRepeating, isWeeklyOrRarer } from '../../treatments/prescriptions';
import { findLastGivenLog, type Treatment } from '../../treatments/treatment';
import {
  findNextDose,
  findOverdueDose,
  findOverdueSince,
  findPrescribedPhase,
  getTreatmentStatus,
  isLastDoseUnknown,
  type TreatmentStatus,
} from '../../treatments/treatment-status';
import type { IncrementalTask } from '../../utilities/incremental-task';
import { isVaccination } from '../../vaccinations/vaccination-types';
import type { ReportContext, TableBlock } from '../report-model';
import { type ColumnDefinition, createTables, joinLines, TREATMENT_COLUMN } from './common-blocks';
import { formatSpanDates } from './date-text';
import { formatDeviations } from './dose-summaries';
import { flatMapTreatments, listTreatmentSpans } from './treatment-spans';
import { formatPhase, formatTimeGiven, formatTreatment } from './treatment-text';

/** The messages under `reports.treatments` state these lengths. */
const ADHERENCE_DAY_COUNT = 14;
const ADHERENCE_MONTH_COUNT = 12;
/** In the order of the table. */
const LISTED_STATUSES: TreatmentStatus[] = ['current', 'planned', 'paused'];

const COLUMNS: ColumnDefinition[] = [
  { ...TREATMENT_COLUMN, widthPercent: 20 },
  { labelKey: 'reports.columns.schedule', widthPercent: 38, isStacked: true, hasHeadline: true },
  { labelKey: 'reports.columns.lastGiven', widthPercent: 25, hasHeadline: true },
  { labelKey: 'reports.columns.nextDue', widthPercent: 17 },
];

/** Whether `nextPhase` only moves the dates of the doses, as after a late one. */
function isContinuedBy(phase: Phase, nextPhase: Phase, { formatter }: ReportContext): boolean {
  const { details, end } = phase.prescription;
  return (
    isRepeating(phase.prescription) &&
    (end === null || end >= getDatePart(phase.effectiveUntil)) &&
    details === nextPhase.prescription.details &&
    formatPhase(phase, formatter) === formatPhase(nextPhase, formatter)
  );
}

/** What `phase` prescribes and since when, what preceded it, and what is planned after it. */
function formatPlan(treatment: Treatment, phase: Phase, context: ReportContext): string {
  const { formatter, time } = context;
  const { formatDate, formatMessage } = formatter;
  const { phases } = treatment;
  const spans = listTreatmentSpans(treatment, time).filter(({ state }) => state !== 'onHold');
  const getOffset = (span: PhaseSpan): number => phases.indexOf(span.phase) - phases.indexOf(phase);
  const earlierSpans = spans.filter((span) => getOffset(span) < 0);
  const laterSpans = spans.filter((span) => getOffset(span) > 0);
  const ownSpan = spans.find((span) => span.phase === phase);
  const pause = spans.find((span) => isSuspension(span.phase) && span.state === 'current');
  const changeIndex = earlierSpans.findLastIndex(
    (span) => !isContinuedBy(span.phase, phase, context),
  );
  const [firstUnchangedSpan] = earlierSpans.splice(changeIndex + 1);
  const previousSpan = earlierSpans.findLast((span) => span !== pause);
  const [firstSpan] = earlierSpans;

  function formatOtherSpan(relation: 'earlier' | 'planned', span: PhaseSpan): string {
    const { details } = span.phase.prescription;
    const hasOwnDetails = !isSuspension(span.phase) && details !== phase.prescription.details;
    return formatMessage(`reports.treatments.${relation}`, {
      dates: formatSpanDates(span, context),
      plan: joinParts(hasOwnDetails && details, formatPhase(span.phase, formatter)),
    });
  }

  return joinLines(
    pause && formatMessage('treatments.status.pause', { date: formatDate(pause.startDate) }),
    formatPhase(phase, formatter),
    ownSpan &&
      formatSpanDates(
        { ...ownSpan, startDate: (firstUnchangedSpan ?? ownSpan).startDate },
        context,
      ),
    previousSpan && formatOtherSpan('earlier', previousSpan),
    previousSpan &&
      firstSpan &&
      firstSpan !== previousSpan &&
      formatMessage('reports.treatments.firstStarted', { date: formatDate(firstSpan.startDate) }),
    ...laterSpans
      .filter(({ state }) => state === 'planned')
      .map((span) => formatOtherSpan('planned', span)),
  );
}

/** Empty if the date of the last dose says all that a count would. */
function formatAdherence(
  treatment: Treatment,
  { prescription }: Phase,
  { time, formatter }: ReportContext,
): string {
  const { today, now } = time;
  const isRare = isWeeklyOrRarer(prescription);
  const precedingDate = isRare
    ? addMonths(today, -ADHERENCE_MONTH_COUNT)
    : addDays(today, -ADHERENCE_DAY_COUNT);
  const doses = listDoses(
    treatment,
    { startDate: addDays(precedingDate, 1), endDate: today },
    time,
  );
  const { dueCount, givenCount, unscheduledCount } = countDoses(doses, now);
  const deviations = formatDeviations(doses, now, formatter);
  if (prescription.repeat === 'asNeeded') {
    const count = givenCount + unscheduledCount;
    return joinLines(
      formatter.formatMessage('reports.treatments.recentUse', { count }),
      deviations,
    );
  }
  const summary = formatter.formatMessage(
    `reports.treatments.adherence.${isRare ? 'months' : 'days'}`,
    {
      givenCount,
      count: dueCount,
    },
  );
  return joinLines((dueCount > 1 || givenCount < dueCount) && summary, deviations);
}

function formatLastGiven(
  treatment: Treatment,
  { prescription }: Phase,
  { formatter }: ReportContext,
): string {
  const log = findLastGivenLog(treatment);
  if (!log) return formatter.formatMessage('reports.treatments.notRecorded');
  return log.completedLocalDateTime && isWeeklyOrRarer(prescription)
    ? formatter.formatDate(getDatePart(log.completedLocalDateTime))
    : formatTimeGiven(log, formatter);
}

function formatNextDue(
  treatment: Treatment,
  { prescription }: Phase,
  { time, formatter }: ReportContext,
): string {
  const { formatDate, formatDateTime, formatMessage } = formatter;
  const formatStart = (start: LocalDateTime): string =>
    isWeeklyOrRarer(prescription) ? formatDate(getDatePart(start)) : formatDateTime(start);
  const overdueDose = findOverdueDose(treatment, time);
  if (overdueDose) {
    const date = formatStart(findOverdueSince(overdueDose, time));
    return formatMessage('schedule.overdueSinceDate', { date });
  }
  if (isLastDoseUnknown(treatment, time)) return formatMessage('common.unknown');
  const nextDose = findNextDose(treatment, time);
  return nextDose ? formatStart(nextDose.start) : '–';
}

/** Frequent medicines come before as-needed and single ones, and those before rare ones. */
function getFrequencyRank({ prescription }: Phase): number {
  if (!isRepeating(prescription)) return 1;
  return isWeeklyOrRarer(prescription) ? 2 : 0;
}

/** Independent of the report's date range. Vaccinations have a table of their own. */
export function* createCurrentTreatmentTables(
  records: PetRecords,
  context: ReportContext,
): IncrementalTask<TableBlock[]> {
  const { time, lookupIndex, formatter } = context;
  const rows = yield* flatMapTreatments(records, (treatment) => {
    const statusRank = LISTED_STATUSES.indexOf(getTreatmentStatus(treatment, time));
    if (statusRank < 0 || isVaccination(treatment.entry, lookupIndex)) return [];
    const phase = findPrescribedPhase(treatment, time);
    const cells = [
      formatTreatment(treatment, phase, lookupIndex, formatter),
      formatPlan(treatment, phase, context),
      joinLines(
        formatLastGiven(treatment, phase, context),
        formatAdherence(treatment, phase, context),
      ),
      formatNextDue(treatment, phase, context),
    ];
    return [{ cells, statusRank, phase, start: treatment.entry.start }];
  });
  rows.sort(
    (first, second) =>
      first.statusRank - second.statusRank ||
      getFrequencyRank(first.phase) - getFrequencyRank(second.phase) ||
      compareChronologically(first.start, second.start),
  );
  const heading = formatter.formatMessage('reports.treatments.current');
  return createTables(
    heading,
    COLUMNS,
    rows.map(({ cells }) => ({ cells })),
    formatter,
  );
}
