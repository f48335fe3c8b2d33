import { MAX_DATE_TIME } from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import type { PetRecords, RecordTableName, Row } from '../tables/tables';
import { listNearbyLogs } from '../treatments/doses';
import { findLastOccurrence } from '../treatments/occurrences';
import { listPhaseRows } from '../treatments/phases';
import { listActiveTreatments } from './active-treatments';

/**
 * The profile photo, and the rows from which `findMostUrgentItem` gets the same result as from all
 * of `records`, at `time` and at any later time.
 */
export function pickPetCardRows(
  records: PetRecords,
  time: LocalTime,
): { [Table in RecordTableName]?: readonly Row<Table>[] } {
  const treatments = listActiveTreatments(records, time);
  return {
    photos: records.photos.filter(({ id }) => id === records.pet.photoId),
    appointments: records.appointments.filter(({ start }) => start >= time.now),
    healthEntries: treatments.map(({ entry }) => entry),
    schedulePhases: treatments.flatMap(({ entry }) => listPhaseRows(records, entry)),
    healthLogs: treatments.flatMap((treatment) => {
      const lastStart = findLastOccurrence(treatment.phases, time.now)?.start;
      return listNearbyLogs(treatment, lastStart ?? time.now, MAX_DATE_TIME);
    }),
  };
}
