import type { LocalDateTime } from '@pet-records/domain/calendar/calendar-date';
import { toLocalDateTime } from '@pet-records/domain/calendar/time-zone';
import { deriveDoseLogId } from '@pet-records/domain/care/dose-logs';
import { findDoseLog } from '@pet-records/domain/care/doses';
import { getRecurrenceStartForLateDose } from '@pet-records/domain/care/recurrence-start';
import type { HealthEntry, HealthLog } from '@pet-records/domain/schemas/tables';

import type { AppThunk } from '../create-store';
import { enqueueWrite } from '../persistence/write-queue';
import { selectPet, selectPetRecords } from '../pets/pet-selectors';
import type { RootState } from '../root-reducer';
import { selectRow } from '../tables/row-selectors';
import { buildUpsert, updateRow } from '../tables/row-thunks';

/** Identifies one occurrence of a health entry. */
export type DoseReference = Pick<HealthLog, 'petId' | 'healthEntryId' | 'occurrenceStart'>;

/** An omitted field keeps its stored value. `completedLocalDateTime` defaults to the current time. */
export type DoseMark = Pick<HealthLog, 'status'> &
  Partial<Pick<HealthLog, 'completedLocalDateTime' | 'notes' | 'cost'>>;

export interface MarkedDose {
  entry: HealthEntry;
  log: HealthLog;
  /** `null` if the occurrence was unmarked. */
  previousLog: HealthLog | null;
}

function selectDoseEntry(state: RootState, dose: DoseReference): HealthEntry | undefined {
  return selectRow(state, 'healthEntries', { id: dose.healthEntryId, petId: dose.petId });
}

/** Creates or updates the log of an occurrence. Resolves with `null` if its entry or pet is deleted. */
export function markDose(
  dose: DoseReference,
  mark: DoseMark,
): AppThunk<Promise<MarkedDose | null>> {
  return enqueueWrite(async (writer) => {
    const state = writer.getState();
    const pet = selectPet(state, dose.petId);
    const entry = selectDoseEntry(state, dose);
    if (!pet || !entry) return null;

    const previousLog = findDoseLog(selectPetRecords(state, pet), entry, dose.occurrenceStart);
    const {
      id = deriveDoseLogId(entry.id, dose.occurrenceStart),
      occurrenceStart = dose.occurrenceStart,
      status,
      completedLocalDateTime,
      notes = null,
      cost = null,
    } = { ...previousLog, ...mark };
    const now = toLocalDateTime(writer.nowMs, writer.services.clock.getTimeZone());
    const upsert = buildUpsert(writer, 'healthLogs', id, {
      petId: pet.id,
      healthEntryId: entry.id,
      occurrenceStart,
      status,
      completedLocalDateTime: status === 'done' ? (completedLocalDateTime ?? now) : null,
      notes,
      cost,
    });
    await writer.writeRows([upsert]);
    return { entry, log: upsert.row as HealthLog, previousLog };
  });
}

export function unmarkDose(log: HealthLog): AppThunk<Promise<void>> {
  return updateRow('healthLogs', log, { deleted: true });
}

/** Counts the entry's next dose from the date of `log`. Does nothing unless that dose was late. */
export function restartScheduleFromDose(log: HealthLog): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer) => {
    const entry = selectDoseEntry(writer.getState(), log);
    const recurrenceStart = entry && getRecurrenceStartForLateDose(entry, log);
    if (!recurrenceStart) return;
    await writer.writeRows([
      buildUpsert(writer, 'healthEntries', entry.id, { ...entry, recurrenceStart }),
    ]);
  });
}
