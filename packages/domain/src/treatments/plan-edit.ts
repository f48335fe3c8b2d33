import { getDatePart, type LocalDateTime, pickLater } from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { createMessage, UserFacingError } from '../messages/message';
import type { Prescription } from '../schemas/schedule-fields';
import { listLogCorrections, type LogCorrection } from './log-corrections';
import { type MergedEdit, mergeEdit } from './merge-edit';
import { isSuspension, type Phase } from './phases';
import {
  createPhasePlan,
  findFirstPlannedDose,
  moveFirstDose,
  type PhasePlan,
  planChange,
  planStep,
} from './plan-change';
import { hasChosenStart, planCorrection } from './plan-correction';
import type { PhaseWrite, Revision } from './revision';
import { findCountedPhase, getSupplyUnit } from './supply';
import { isOneOff, type Treatment } from './treatment';
import {
  findCurrentPhase,
  findPrescribedPhase,
  getEditTime,
  hasDoseHistory,
} from './treatment-status';

export type EditScope = 'fromNow' | 'correction' | 'newStep';

/** What the user did in a form that opened with `original`, the prescription of `phaseId`. */
export interface PrescriptionEdit {
  scope: EditScope;
  phaseId: string;
  original: Prescription;
  edited: Prescription;
  /** Replaces the first dose that a change from now on would have. */
  firstDose: LocalDateTime | null;
}

export interface EditPlan extends Revision {
  logCorrections: LogCorrection[];
  /** Whether the unit in which the supply was counted changes, which voids the count. */
  resetsSupply: boolean;
}

/** The part that the user edited has also changed in the store since the form opened. */
export class EditConflictError extends UserFacingError {
  constructor() {
    super(createMessage('treatments.edit.conflict'));
  }
}

const EMPTY_PLAN: EditPlan = {
  entryChanges: {},
  phaseWrites: [],
  logCorrections: [],
  resetsSupply: false,
};

/** If not, there is no past to keep, and an edit is made in place. */
export function canChangeFromNow(
  treatment: Treatment,
  { repeat }: Pick<Prescription, 'repeat'>,
  time: LocalTime,
): boolean {
  const hasPast =
    hasDoseHistory(treatment, time) || findPrescribedPhase(treatment, time).kind !== 'first';
  // A single dose that stays one has no later doses to which a change could apply.
  return hasPast && !(isOneOff(treatment) && repeat === 'none');
}

/** The stored phase that an edit applies to; `undefined` if it has been removed. */
export function findEditedPhase(
  treatment: Treatment,
  { scope, phaseId }: Pick<PrescriptionEdit, 'scope' | 'phaseId'>,
  time: LocalTime,
): Phase | undefined {
  return scope === 'fromNow'
    ? findPrescribedPhase(treatment, time)
    : treatment.phases.find(({ id }) => id === phaseId);
}

function assertStepStart(treatment: Treatment, { id, plan }: PhaseWrite, time: LocalTime): void {
  const latestStart = pickLater(getEditTime(treatment, time), treatment.entry.start);
  if (plan.effectiveFrom <= latestStart) {
    throw new UserFacingError(createMessage('treatments.edit.stepTooEarly'));
  }
  const isTaken = treatment.phases.some(
    (phase) => phase.id !== id && phase.effectiveFrom === plan.effectiveFrom,
  );
  if (isTaken) throw new UserFacingError(createMessage('treatments.edit.stepDateTaken'));
}

/** Later phases that copied the details of `phase`, or all of it, follow its edit. */
function listCopyWrites({ phases }: Treatment, phase: Phase, next: Prescription): PhaseWrite[] {
  const writes: PhaseWrite[] = [];
  let source = next;
  for (const laterPhase of phases.slice(phases.indexOf(phase) + 1)) {
    const { id, kind, prescription, effectiveFrom, firstDose } = laterPhase;
    if (prescription.details !== phase.prescription.details) break;
    if (!isSuspension(laterPhase)) {
      if (next.details === prescription.details) break;
      source = { ...prescription, details: next.details };
    }
    if (kind === 'first' || kind === 'archive') continue;
    writes.push({ id, plan: createPhasePlan(kind, source, effectiveFrom, firstDose) });
  }
  return writes;
}

function planFromNow(
  treatment: Treatment,
  phase: Phase,
  { prescription, isScheduleChanged }: MergedEdit,
  firstDose: LocalDateTime | null,
  time: LocalTime,
): EditPlan {
  let plan = planChange(treatment, prescription, time);
  const isMoved = firstDose !== null && firstDose !== plan.firstDose;
  const isRenamed = prescription.details !== phase.prescription.details;
  if (!isScheduleChanged && !isMoved && !isRenamed) return EMPTY_PLAN;
  if (isMoved) {
    if (firstDose < plan.effectiveFrom) {
      throw new UserFacingError(createMessage('treatments.edit.nextDosePassed'));
    }
    if (plan.end !== null && getDatePart(firstDose) > plan.end) {
      throw new UserFacingError(createMessage('treatments.edit.nextDoseAfterEnd'));
    }
    plan = moveFirstDose(plan, firstDose);
  }
  const renamedSteps = listCopyWrites(treatment, phase, plan).filter(
    (write) => write.plan.kind === 'step',
  );
  const hasDoses = (candidate: PhasePlan): boolean =>
    candidate.repeat === 'asNeeded' || findFirstPlannedDose(candidate) !== null;
  if (
    findCurrentPhase(treatment, time).suspendedBy ||
    hasDoses(plan) ||
    hasDoses(planChange(treatment, phase.prescription, time))
  ) {
    return { ...EMPTY_PLAN, phaseWrites: [{ plan }, ...renamedSteps] };
  }
  // A phase without doses would read as a prescription that was never given.
  if (isScheduleChanged || renamedSteps.length === 0) {
    throw new UserFacingError(createMessage('treatments.edit.noDosesLeft'));
  }
  return { ...EMPTY_PLAN, phaseWrites: renamedSteps };
}

function planInPlace(
  treatment: Treatment,
  phase: Phase,
  { prescription, isScheduleChanged }: MergedEdit,
  time: LocalTime,
): EditPlan {
  const { details } = prescription;
  if (!isScheduleChanged && details === phase.prescription.details) return EMPTY_PLAN;
  const { entryChanges, phaseWrites }: Revision =
    phase.kind === 'first' && !isScheduleChanged
      ? { entryChanges: { details }, phaseWrites: [] }
      : planCorrection(treatment, phase, prescription, time);
  const [write] = phaseWrites;
  const isPlannedStep = phase.kind === 'step' && phase.effectiveFrom > getEditTime(treatment, time);
  if (write && isPlannedStep) assertStepStart(treatment, write, time);

  const corrected = write?.plan ?? { ...treatment.entry, ...entryChanges };
  return {
    entryChanges,
    phaseWrites: [...phaseWrites, ...listCopyWrites(treatment, phase, corrected)],
    logCorrections: isScheduleChanged ? listLogCorrections(treatment, phase, corrected) : [],
    resetsSupply:
      findCountedPhase(treatment, time.timeZone) === phase &&
      getSupplyUnit(corrected) !== getSupplyUnit(phase.prescription),
  };
}

/** What saving `edit` would write. Throws a `UserFacingError` if it cannot be saved. */
export function planEdit(treatment: Treatment, edit: PrescriptionEdit, time: LocalTime): EditPlan {
  if (edit.scope === 'newStep') {
    const write = { plan: planStep(edit.edited) };
    assertStepStart(treatment, write, time);
    return { ...EMPTY_PLAN, phaseWrites: [write] };
  }
  const isFromNow = edit.scope === 'fromNow' && canChangeFromNow(treatment, edit.edited, time);
  const phase = findEditedPhase(treatment, edit, time);
  const merged =
    phase &&
    mergeEdit({ ...edit, stored: phase.prescription }, !isFromNow && hasChosenStart(phase));
  if (!phase || !merged) throw new EditConflictError();
  return isFromNow
    ? planFromNow(treatment, phase, merged, edit.firstDose, time)
    : planInPlace(treatment, phase, merged, time);
}
