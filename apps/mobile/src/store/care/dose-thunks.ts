import type { LocalDateTime } from '@pet-records/domain/calendar/calendar-date';
import { createLocalTime } from '@pet-records/domain/calendar/local-time';
import { deriveDoseLogId } from '@pet-records/domain/care/dose-logs';
import { type DoseMark, resolveDoseMark } from '@pet-records/domain/care/dose-marks';
import {
  findScheduleRestart,
  getRecurrenceStartWithoutLog,
  type ScheduleRestart,
} from '@pet-records/domain/care/late-doses';
import { getRecordTitle } from '@pet-records/domain/records/record-summaries';
import type { HealthEntry } from '@pet-records/domain/tables/tables';
import { deleteRow, editRow } from '@pet-records/domain/sync/row-versions';

import type { AppThunk } from '../create-store';
import { selectLookupIndex } from '../lookups/lookup-selectors';
import { enqueueWrite, type Writer } from '../persistence/write-queue';
import { buildUpsert } from '../tables/row-thunks';
import { type DoseReference, selectDose } from './care-selectors';

export interface MarkDoseResult {
  entryTitle: string;
  petName: string;
  /** Passing it to `markDose` undoes the change, including its effect on the schedule. */
  previousMark: DoseMark | null;
  /** Set if the dose is late enough for the next one to count from it. */
  restart: ScheduleRestart | null;
}

async function writeRecurrenceStart(
  { nowMs, writeRows }: Writer,
  entry: HealthEntry,
  recurrenceStart: LocalDateTime,
): Promise<void> {
  const row = editRow('healthEntries', entry, { recurrenceStart }, nowMs);
  if (row !== entry) await writeRows([{ table: 'healthEntries', row }]);
}

/**
 * Creates or updates the log of an occurrence; a `mark` of `null` deletes it. A schedule that was
 * restarted from the dose follows the change. Resolves with `null` if the entry or pet is deleted.
 */
export function markDose(
  reference: DoseReference,
  mark: DoseMark | null,
): AppThunk<Promise<MarkDoseResult | null>> {
  return enqueueWrite(async (writer) => {
    const dose = selectDose(writer.getState(), reference);
    if (!dose) return null;
    const { records, entry, log } = dose;
    const time = createLocalTime(writer.nowMs, writer.services.clock.getTimeZone());
    const plannedRecurrenceStart = getRecurrenceStartWithoutLog(records, entry, log);
    const result = {
      entryTitle: getRecordTitle(entry, selectLookupIndex(writer.getState())),
      petName: records.pet.name,
      previousMark: log && resolveDoseMark(records, entry, dose, log, time),
    };

    // A restart removes the occurrence, so in both branches it is stored only while the log is.
    if (mark === null) {
      await writeRecurrenceStart(writer, entry, plannedRecurrenceStart);
      if (log) {
        const row = deleteRow('healthLogs', log, writer.nowMs);
        await writer.writeRows([{ table: 'healthLogs', row }]);
      }
      return { ...result, restart: null };
    }

    const { restartsSchedule, ...fields } = resolveDoseMark(records, entry, dose, mark, time);
    const { occurrenceStart } = log ?? dose;
    await writer.writeRows([
      buildUpsert(writer, 'healthLogs', log?.id ?? deriveDoseLogId(entry.id, occurrenceStart), {
        ...fields,
        petId: entry.petId,
        healthEntryId: entry.id,
        occurrenceStart,
      }),
    ]);
    const restart = findScheduleRestart(records, entry, dose, fields.completedLocalDateTime);
    await writeRecurrenceStart(
      writer,
      entry,
      restart && restartsSchedule ? restart.recurrenceStart : plannedRecurrenceStart,
    );
    return { ...result, restart };
  });
}
