import { getDatePart } from '@pet-records/domain/calendar/calendar-date';
import type { LocalTime } from '@pet-records/domain/calendar/local-time';
import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { formatDayAndTime, formatDuration } from '@pet-records/domain/formatting/relative-time';
import { joinParts } from '@pet-records/domain/formatting/text';
import { UserFacingError } from '@pet-records/domain/messages/message';
import { formatDoseAmount } from '@pet-records/domain/treatments/dose-amounts';
import { type Dose, getDoseAmount } from '@pet-records/domain/treatments/doses';
import { type EditSummary, summarizeEdit } from '@pet-records/domain/treatments/edit-summary';
import { countCorrectedDoses } from '@pet-records/domain/treatments/log-corrections';
import { listPhaseSpans } from '@pet-records/domain/treatments/phase-spans';
import type { Phase } from '@pet-records/domain/treatments/phases';
import {
  canChangeFromNow,
  type EditPlan,
  planEdit,
  type PrescriptionEdit,
} from '@pet-records/domain/treatments/plan-edit';
import type { Treatment } from '@pet-records/domain/treatments/treatment';

import type { Tone } from '../../../ui/tokens';

interface EditContext {
  treatment: Treatment;
  edit: PrescriptionEdit;
  time: LocalTime;
  formatter: Formatter;
}

interface EditDescription {
  tone: Tone;
  sentences: string[];
  /** Set if the user can move it. */
  movableDose?: Dose;
  /** Whether saving replaces a logged amount or a supply count. */
  overwritesRecords?: boolean;
}

function formatDose(dose: Dose, { time, formatter }: EditContext): string {
  const amount = getDoseAmount(dose);
  return joinParts(
    formatDayAndTime(dose.start, time.today, formatter),
    amount && formatDoseAmount(amount, formatter),
  );
}

function describeNextDose(
  { nextDose, gapMinutes, isSuspended }: EditSummary,
  context: EditContext,
): (string | false)[] {
  const { edit, formatter } = context;
  const { formatMessage } = formatter;
  if (isSuspended) return [formatMessage('treatments.edit.suspended')];
  if (!nextDose) {
    return [edit.edited.repeat !== 'asNeeded' && formatMessage('treatments.edit.noNextDose')];
  }
  return [
    formatMessage('treatments.edit.nextDose', { dose: formatDose(nextDose, context) }),
    gapMinutes !== null &&
      formatMessage('treatments.edit.gap', { duration: formatDuration(gapMinutes, formatter) }),
  ];
}

/** Empty for a phase that has not begun. */
function describeCorrection(
  { logCorrections, resetsSupply }: EditPlan,
  { treatment, edit, time, formatter: { formatMessage, formatShortDate } }: EditContext,
): string[] {
  const spans = canChangeFromNow(treatment, edit.edited, time)
    ? listPhaseSpans(treatment, time)
    : [];
  const span = spans.find(({ phase }) => phase.id === edit.phaseId);
  const start = formatShortDate(span?.startDate ?? time.today, time.today);
  const end = formatShortDate(span?.endDate ?? time.today, time.today);
  const count = countCorrectedDoses(logCorrections);
  return [
    span?.state === 'past' && formatMessage('treatments.edit.rewritesSpan', { start, end }),
    span?.state === 'current' &&
      span.phase.firstDose < time.now &&
      formatMessage('treatments.edit.rewritesPast', { date: start }),
    count > 0 && formatMessage('treatments.edit.correctsLogs', { count }),
    resetsSupply && formatMessage('treatments.edit.resetsSupply'),
  ].filter((sentence) => sentence !== false);
}

function describeNextStep({ firstDose }: Phase, { time, formatter }: EditContext): string {
  const date = formatter.formatShortDate(getDatePart(firstDose), time.today);
  return formatter.formatMessage('treatments.edit.nextStep', { date });
}

/** The step after a phase whose dates the edit changes. It stays, and so can cut that phase short. */
function findUnmovedStep({ treatment: { phases }, edit }: EditContext): Phase | null {
  const { original, edited, phaseId } = edit;
  const nextPhase = phases[phases.findIndex(({ id }) => id === phaseId) + 1];
  const hasNewDates =
    edited.end !== original.end || getDatePart(edited.start) !== getDatePart(original.start);
  return hasNewDates && nextPhase?.kind === 'step' ? nextPhase : null;
}

function describePlan(plan: EditPlan, context: EditContext): EditDescription {
  const { treatment, edit, time, formatter } = context;
  const { formatMessage } = formatter;
  const summary = summarizeEdit(treatment, plan, time);
  const { overdueDose, nextDose, nextStep, isSuspended } = summary;
  const nextDoseSentences = describeNextDose(summary, context).filter((text) => text !== false);
  if (edit.scope === 'newStep') return { tone: 'info', sentences: [] };
  if (edit.scope === 'correction') {
    const sentences = describeCorrection(plan, context);
    if (sentences.length > 0) sentences.push(...nextDoseSentences);
    const unmovedStep = findUnmovedStep(context);
    if (unmovedStep) sentences.push(describeNextStep(unmovedStep, context));
    return {
      tone: 'warning',
      overwritesRecords: plan.logCorrections.length > 0 || plan.resetsSupply,
      sentences,
    };
  }
  const sentences = [...nextDoseSentences, formatMessage('treatments.edit.keepsPast')];
  if (overdueDose) {
    const dose = formatDose(overdueDose, context);
    sentences.unshift(formatMessage('treatments.edit.stillOverdue', { dose }));
  }
  if (nextStep && !isSuspended) sentences.push(describeNextStep(nextStep, context));
  const isMovable = nextDose && (!nextStep || nextDose.start < nextStep.effectiveFrom);
  return { tone: 'info', sentences, movableDose: isMovable ? nextDose : undefined };
}

/** What saving the edit would do, or why it would be refused. */
export function describeEdit(context: EditContext): EditDescription {
  try {
    return describePlan(planEdit(context.treatment, context.edit, context.time), context);
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
    return { tone: 'error', sentences: [context.formatter.formatMessage(error.reason)] };
  }
}
