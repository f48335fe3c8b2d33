import { compareChronologically } from '../calendar/calendar-date';
import type { Prescription } from '../schemas/schedule-fields';
import { type PhaseStart, resolvePhases } from './phases';
import type { PhasePlan } from './plan-change';
import type { Treatment } from './treatment';

/** Replaces the stored phase with `id`, or adds a phase if `id` is absent. */
export interface PhaseWrite {
  id?: string;
  plan: PhasePlan;
}

/** The changes that one edit makes to the phases of a treatment. */
export interface Revision {
  /** Changes to the first phase, which the entry holds. */
  entryChanges: Partial<Prescription>;
  phaseWrites: PhaseWrite[];
}

/** `treatment` as it would be with `revision` stored. */
export function applyRevision(
  treatment: Treatment,
  { entryChanges, phaseWrites }: Revision,
): Treatment {
  const entry = { ...treatment.entry, ...entryChanges };
  const startsById = new Map<string, PhaseStart>(
    treatment.phases.slice(1).map((phase) => [phase.id, phase]),
  );
  for (const { id = '', plan } of phaseWrites) {
    const { kind, effectiveFrom, firstDose } = plan;
    startsById.set(id, { id, kind, effectiveFrom, firstDose, prescription: plan });
  }
  const starts = [...startsById.values()].sort((first, second) =>
    compareChronologically(first.effectiveFrom, second.effectiveFrom),
  );
  return { ...treatment, entry, phases: resolvePhases(entry, starts) };
}
