import { getTimePart } from '@pet-records/domain/calendar/calendar-date';
import type { LocalTime } from '@pet-records/domain/calendar/local-time';
import { deriveId } from '@pet-records/domain/tables/derive-id';
import type { PetRecords } from '@pet-records/domain/tables/tables';
import { findNextOccurrence } from '@pet-records/domain/treatments/occurrences';
import { createPhasePlan } from '@pet-records/domain/treatments/plan-change';
import {
  canShiftCourse,
  findSuspension,
  planResume,
  type Suspension,
} from '@pet-records/domain/treatments/plan-suspension';
import { getTreatment, isHistoryOnly } from '@pet-records/domain/treatments/treatment';

import type { AppThunk } from '../create-store';
import { getWriteTime } from '../household/household-time';
import { enqueueWrite } from '../persistence/write-queue';
import { selectRecordsByPetId } from '../pets/pet-selectors';
import { buildUpdate } from '../tables/row-thunks';
import { buildPhase, buildResume } from './edit-phases';

/** The treatments that the pet's archiving, and nothing before it, interrupted. */
function listInterruptions(
  records: PetRecords,
  time: LocalTime,
): { healthEntryId: string; suspension: Suspension }[] {
  const unarchivedRecords = { ...records, pet: { ...records.pet, archivedOn: null } };
  return records.healthEntries.flatMap((entry) => {
    const suspension = findSuspension(getTreatment(records, entry), time);
    if (suspension?.suspendedPhases[0]?.kind !== 'archive') return [];
    if (suspension.since === suspension.resumeTime) return [];
    const treatment = getTreatment(unarchivedRecords, entry);
    const hadDosesLeft =
      !isHistoryOnly(treatment, time.timeZone) &&
      findNextOccurrence(treatment.phases, suspension.since);
    return hadDosesLeft ? [{ healthEntryId: entry.id, suspension }] : [];
  });
}

/** Whether `unarchivePet` needs the user's answer for `shiftsCourses`. */
export function hasCoursesToShift(records: PetRecords, time: LocalTime): boolean {
  return listInterruptions(records, time).some(({ suspension }) => canShiftCourse(suspension));
}

export function archivePet(petId: string): AppThunk<Promise<void>> {
  return enqueueWrite((writer) => {
    const { today, now } = getWriteTime(writer);
    const changes = { archivedOn: today, archivedTime: getTimePart(now) };
    return writer.writeRows(buildUpdate(writer, 'pets', { id: petId }, changes));
  });
}

/** Records the archived time as a pause of each treatment, so that no dose was due in it. */
export function unarchivePet(petId: string, shiftsCourses = false): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer) => {
    const records = selectRecordsByPetId(writer.getState(), petId);
    const interruptions = records ? listInterruptions(records, getWriteTime(writer)) : [];
    const phases = interruptions.flatMap(({ healthEntryId, suspension }) => {
      const { since, interruptedPhase } = suspension;
      const reference = { petId, healthEntryId };
      // Two devices that unarchive the pet write the same rows.
      const derivePhaseId = (kind: string): string => deriveId(healthEntryId, since, kind);
      return [
        buildPhase(
          writer,
          reference,
          createPhasePlan('pause', interruptedPhase.prescription, since),
          derivePhaseId('pause'),
        ),
        ...buildResume(
          writer,
          reference,
          planResume(suspension, shiftsCourses),
          derivePhaseId('resume'),
        ),
      ];
    });
    // The phases first: an unarchived pet without them would have missed every dose.
    await writer.writeRows(phases);
    await writer.writeRows(
      buildUpdate(writer, 'pets', { id: petId }, { archivedOn: null, archivedTime: null }),
    );
  });
}
