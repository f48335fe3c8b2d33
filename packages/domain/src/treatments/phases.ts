import {
  addMinutes,
  compareChronologically,
  joinDateTime,
  type LocalDateTime,
  MAX_DATE_TIME,
  MIN_DATE_TIME,
  pickLater,
} from '../calendar/calendar-date';
import { findPreviousOccurrence } from '../calendar/recurrence';
import type { Prescription } from '../schemas/schedule-fields';
import type { PhaseKind } from '../tables/definitions/schedule-phases';
import type { HealthEntry, Pet, PetRecords, SchedulePhase } from '../tables/tables';
import { groupByKey } from '../utilities/group-by-key';
import { memoizeWeakly } from '../utilities/memoize';

export type SuspensionKind = 'pause' | 'stop' | 'archive';

/** A span of a treatment with one prescription. A treatment's phases cover all time, in order. */
export interface Phase {
  /** The id of the health entry, of the `schedulePhases` row, or of the archived pet. */
  id: string;
  kind: PhaseKind | 'first' | 'archive';
  prescription: Prescription;
  effectiveFrom: LocalDateTime;
  /** The next phase's `effectiveFrom`, or `MAX_DATE_TIME`. It is derived, and never stored. */
  effectiveUntil: LocalDateTime;
  /** The phase's doses are its occurrences in [`firstDose`, `effectiveUntil`). */
  firstDose: LocalDateTime;
  /** Why the phase has no doses, if it has none. */
  suspendedBy: SuspensionKind | null;
}

export type Phases = readonly [Phase, ...Phase[]];

export type PhaseStart = Omit<Phase, 'effectiveUntil' | 'suspendedBy'>;

function getArchivedAt({ archivedOn, archivedTime }: Pet): LocalDateTime | null {
  return archivedOn && joinDateTime(archivedOn, archivedTime ?? '00:00');
}

function compareRows(first: SchedulePhase, second: SchedulePhase): number {
  return (
    compareChronologically(first.effectiveFrom, second.effectiveFrom) ||
    compareChronologically(first.createdAt, second.createdAt) ||
    (first.id < second.id ? -1 : 1)
  );
}

const groupRowsByEntryId = memoizeWeakly((rows: readonly SchedulePhase[]) =>
  groupByKey([...rows].sort(compareRows), (row) => row.healthEntryId),
);

/** The stored phases of `entry`, which follow its first, in order. */
export function listPhaseRows(records: PetRecords, entry: HealthEntry): readonly SchedulePhase[] {
  return groupRowsByEntryId(records.schedulePhases).get(entry.id) ?? [];
}

function listLaterStarts(records: PetRecords, entry: HealthEntry): PhaseStart[] {
  const starts = listPhaseRows(records, entry).map((row): PhaseStart => {
    const { id, kind, effectiveFrom, firstDose } = row;
    return { id, kind, effectiveFrom, firstDose, prescription: row };
  });
  const archivedAt = getArchivedAt(records.pet);
  if (archivedAt !== null) {
    const index = starts.findLastIndex(({ effectiveFrom }) => effectiveFrom <= archivedAt);
    starts.splice(index + 1, 0, {
      id: records.pet.id,
      kind: 'archive',
      effectiveFrom: archivedAt,
      firstDose: archivedAt,
      prescription: starts[index]?.prescription ?? entry,
    });
  }
  return starts;
}

/** Only a `resume` ends a suspension, so a concurrent change cannot restart a stopped medicine. */
function getSuspension({ suspendedBy }: Phase, { kind }: PhaseStart): SuspensionKind | null {
  if (suspendedBy === 'archive' || kind === 'archive') return 'archive';
  if (kind === 'pause' || kind === 'stop') return kind;
  return kind === 'resume' ? null : suspendedBy;
}

/** The latest dose of `phase` strictly before `dateTime`. */
export function findPreviousPhaseDose(phase: Phase, dateTime: LocalDateTime): LocalDateTime | null {
  if (phase.suspendedBy) return null;
  const bound = dateTime < phase.effectiveUntil ? dateTime : phase.effectiveUntil;
  const occurrence = findPreviousOccurrence(phase.prescription, bound);
  return occurrence !== null && occurrence >= phase.firstDose ? occurrence : null;
}

/** The phases of `entry` if `laterStarts`, which are in order, follow its first. */
export function resolvePhases(entry: HealthEntry, laterStarts: readonly PhaseStart[]): Phases {
  let phase: Phase = {
    id: entry.id,
    kind: 'first',
    prescription: entry,
    effectiveFrom: MIN_DATE_TIME,
    effectiveUntil: MAX_DATE_TIME,
    firstDose: entry.start,
    suspendedBy: null,
  };
  const phases: [Phase, ...Phase[]] = [phase];
  let lastDose = MIN_DATE_TIME;
  for (const start of laterStarts) {
    phase.effectiveUntil = start.effectiveFrom;
    lastDose = findPreviousPhaseDose(phase, MAX_DATE_TIME) ?? lastDose;
    phase = {
      ...start,
      // A first dose can precede `effectiveFrom`, and so a dose that another device's phase added.
      firstDose: pickLater(start.firstDose, addMinutes(lastDose, 1)),
      effectiveUntil: MAX_DATE_TIME,
      suspendedBy: getSuspension(phase, start),
    };
    phases.push(phase);
  }
  return phases;
}

export function listPhases(records: PetRecords, entry: HealthEntry): Phases {
  return resolvePhases(entry, listLaterStarts(records, entry));
}

/** Such a phase prescribes nothing: its prescription is a copy of the one before it. */
export function isSuspension(phase: Phase): phase is Phase & { kind: SuspensionKind } {
  return phase.kind === 'pause' || phase.kind === 'stop' || phase.kind === 'archive';
}

export function findPhaseAt(phases: Phases, dateTime: LocalDateTime): Phase {
  return phases.findLast((phase) => phase.effectiveFrom <= dateTime) ?? phases[0];
}

/** The phase that says what is prescribed. A step that a suspension holds back has not begun. */
export function findPrescribedPhaseAt(phases: Phases, dateTime: LocalDateTime): Phase {
  const hasBegun = (phase: Phase): boolean =>
    phase.effectiveFrom <= dateTime && !(phase.kind === 'step' && phase.suspendedBy);
  return phases.findLast((phase) => hasBegun(phase) && !isSuspension(phase)) ?? phases[0];
}
