import type { TableRow } from '@pet-records/domain/tables/tables';
import type { PhasePlan } from '@pet-records/domain/treatments/plan-change';
import {
  findSuspension,
  planResume,
  planSuspension,
  type ResumePlan,
} from '@pet-records/domain/treatments/plan-suspension';

import type { AppThunk } from '../create-store';
import { getWriteTime } from '../household/household-time';
import { enqueueWrite, type Writer } from '../persistence/write-queue';
import { listLiveRows, selectPartition } from '../tables/row-selectors';
import { buildUpsert } from '../tables/row-thunks';
import { requireTreatment, type TreatmentReference } from './treatment-selectors';

export function buildPhase(
  writer: Writer,
  { petId, healthEntryId }: TreatmentReference,
  plan: PhasePlan,
  id = writer.services.generateId(),
): TableRow {
  // Phases of one minute order by `createdAt`, so a new one must follow those of a faster clock.
  const nowMs = listLiveRows(selectPartition(writer.getState(), 'schedulePhases', petId))
    .filter(
      (row) => row.healthEntryId === healthEntryId && row.effectiveFrom === plan.effectiveFrom,
    )
    .reduce((latestMs, row) => Math.max(latestMs, Date.parse(row.createdAt) + 1), writer.nowMs);
  return buildUpsert({ ...writer, nowMs }, 'schedulePhases', id, { ...plan, petId, healthEntryId });
}

/** Resolves to the id of the new phase, whose deletion undoes the suspension. */
export function suspendTreatment(
  reference: TreatmentReference,
  kind: 'pause' | 'stop',
): AppThunk<Promise<string>> {
  return enqueueWrite(async (writer) => {
    const plan = planSuspension(requireTreatment(writer, reference), kind, getWriteTime(writer));
    const phase = buildPhase(writer, reference, plan);
    await writer.writeRows([phase]);
    return phase.row.id;
  });
}

export function buildResume(
  writer: Writer,
  reference: TreatmentReference,
  { resumePhase, shiftedSteps }: ResumePlan,
  resumeId?: string,
): TableRow[] {
  return [
    ...shiftedSteps.map(({ id, plan }) => buildPhase(writer, reference, plan, id)),
    buildPhase(writer, reference, resumePhase, resumeId),
  ];
}

/** Does nothing if the treatment is no longer suspended. */
export function resumeTreatment(
  reference: TreatmentReference,
  shiftsCourse: boolean,
): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer) => {
    const suspension = findSuspension(requireTreatment(writer, reference), getWriteTime(writer));
    if (suspension)
      await writer.writeRows(buildResume(writer, reference, planResume(suspension, shiftsCourse)));
  });
}
