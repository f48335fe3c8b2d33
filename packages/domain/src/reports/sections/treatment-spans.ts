import { type DateRange, getDatePart, MAX_DATE, pickEarlier } from '../../calendar/calendar-date';
import type { LocalTime } from '../../calendar/local-time';
import type { PetRecords } from '../../tables/tables';
import { listPhaseSpans, type PhaseSpan } from '../../treatments/phase-spans';
import { isSuspension, type Phase } from '../../treatments/phases';
import { getTreatment, isSymptom, type Treatment } from '../../treatments/treatment';
import { type IncrementalTask, mapIncrementally } from '../../utilities/incremental-task';

/** Whether the phase has an end date but no repeat: it runs, but the app knows no time of a dose. */
export function isUntimedCourse(phase: Phase): boolean {
  const { repeat, start, end } = phase.prescription;
  return !isSuspension(phase) && repeat === 'none' && end !== null && end > getDatePart(start);
}

/** The spans of the plan. That of an untimed course lasts until its end date. */
export function listTreatmentSpans(treatment: Treatment, time: LocalTime): PhaseSpan[] {
  return listPhaseSpans(treatment, time)
    .filter(({ state }) => state !== 'replaced')
    .map((span) => {
      const { prescription, effectiveUntil } = span.phase;
      const endDate = pickEarlier(prescription.end ?? MAX_DATE, getDatePart(effectiveUntil));
      return isUntimedCourse(span.phase) ? { ...span, endDate } : span;
    });
}

export function overlapsRange(
  { startDate, endDate }: Pick<PhaseSpan, 'startDate' | 'endDate'>,
  range: DateRange,
): boolean {
  return startDate <= range.endDate && (endDate ?? MAX_DATE) >= range.startDate;
}

/** Concatenates the results of `mapTreatment` for each health entry that is not a symptom. */
export function* flatMapTreatments<Result>(
  records: PetRecords,
  mapTreatment: (treatment: Treatment) => Result[],
): IncrementalTask<Result[]> {
  const entries = records.healthEntries.filter((entry) => !isSymptom(entry));
  const results = yield* mapIncrementally(
    entries,
    (entry) => mapTreatment(getTreatment(records, entry)),
    1,
  );
  return results.flat();
}
