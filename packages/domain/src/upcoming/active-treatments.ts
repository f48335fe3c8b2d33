import { addDays } from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import type { HealthEntry, PetRecords } from '../tables/tables';
import { listPhaseRows } from '../treatments/phases';
import { isWeeklyOrRarer } from '../treatments/prescriptions';
import { getTreatment, isPastOneOff, isSymptom, type Treatment } from '../treatments/treatment';

/** A frequent course that ended longer ago has no dose that is overdue or awaits review. */
const MAX_DAYS_AFTER_END = 8;

/** The treatments that can have an overdue, recently unmarked or future dose. None if archived. */
export function listActiveTreatments(
  records: PetRecords,
  { today, timeZone }: LocalTime,
): Treatment[] {
  if (records.pet.archivedOn !== null) return [];
  const earliestEnd = addDays(today, -MAX_DAYS_AFTER_END);

  function isActive(entry: HealthEntry): boolean {
    if (listPhaseRows(records, entry).length > 0) return true;
    if (entry.repeat === 'none') return !isPastOneOff(entry, timeZone);
    return entry.end === null || entry.end >= earliestEnd || isWeeklyOrRarer(entry);
  }

  return records.healthEntries
    .filter((entry) => isActive(entry) && !isSymptom(entry))
    .map((entry) => getTreatment(records, entry));
}
