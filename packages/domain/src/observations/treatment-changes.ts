import {
  addDays,
  compareChronologically,
  joinDateTime,
  type LocalDateTime,
  MIN_DATE_TIME,
  pickLater,
} from '../calendar/calendar-date';
import { listDailyTimes } from '../calendar/recurrence';
import type { Annotation } from '../charts/chart-model';
import type { Formatter } from '../formatting/formatter';
import { getFirstLine, joinParts } from '../formatting/text';
import type { LookupIndex } from '../lookups/labels';
import type { Prescription } from '../schemas/schedule-fields';
import type { PetRecords } from '../tables/tables';
import { formatDoseAmount } from '../treatments/dose-amounts';
import { findNextOccurrence } from '../treatments/occurrences';
import type { Phase } from '../treatments/phases';
import { formatPrescription, getTreatmentName } from '../treatments/prescription-text';
import { getScheduledAmount, hasEqualTiming, isRepeating } from '../treatments/prescriptions';
import { getTreatment, isSymptom, type Treatment } from '../treatments/treatment';
import { isVaccination } from '../vaccinations/vaccination-types';

interface TreatmentChange {
  kind: 'start' | 'change' | 'pause' | 'stop' | 'end';
  time: LocalDateTime;
  phase: Phase;
  hasNewTiming?: boolean;
}

function serializeDosage(prescription: Prescription): string {
  const amounts = listDailyTimes(prescription).map((time) =>
    getScheduledAmount(prescription, time),
  );
  return JSON.stringify([getFirstLine(prescription.details), prescription.doseUnit, amounts]);
}

/** When the pet first gets what `phase` prescribes. `null` if another phase replaces it before. */
function findOnset(phase: Phase): LocalDateTime | null {
  if (isRepeating(phase.prescription))
    return findNextOccurrence([phase], MIN_DATE_TIME)?.start ?? null;
  const onset = pickLater(phase.effectiveFrom, phase.prescription.start);
  return onset < phase.effectiveUntil ? onset : null;
}

function* iterateChanges({ phases }: Treatment): Generator<TreatmentChange> {
  let activePhase: Phase | null = null;
  for (const phase of phases) {
    const { prescription, suspendedBy, effectiveFrom, effectiveUntil } = phase;
    if (suspendedBy) {
      if (activePhase && suspendedBy !== 'archive') {
        yield { kind: suspendedBy, time: effectiveFrom, phase: activePhase };
      }
      activePhase = null;
      continue;
    }

    const { end, repeat } = prescription;
    // A single dose, or a medicine that is merely at hand, is not a course.
    const isCourse = isRepeating(prescription) || (repeat === 'none' && end !== null);
    const time = findOnset(phase);
    if (time !== null) {
      if (activePhase) {
        const hasNewTiming = !hasEqualTiming(activePhase.prescription, prescription);
        const hasNewDosage =
          serializeDosage(activePhase.prescription) !== serializeDosage(prescription);
        if (hasNewTiming || hasNewDosage) yield { kind: 'change', time, phase, hasNewTiming };
      } else if (isCourse) {
        yield { kind: 'start', time, phase };
      }
      activePhase = isCourse ? phase : null;
    }
    if (activePhase && end !== null && joinDateTime(addDays(end, 1), '00:00') < effectiveUntil) {
      yield { kind: 'end', time: joinDateTime(end, '23:59'), phase: activePhase };
      activePhase = null;
    }
  }
}

/** "Insulin 3 units", "Prednisone · Every 2 days · 10 mg at 8:00 AM" or "Prednisone stopped". */
function formatChange(
  { kind, phase: { prescription }, hasNewTiming }: TreatmentChange,
  name: string,
  formatter: Formatter,
): string {
  const hasDosage = kind === 'start' || kind === 'change';
  if (!hasDosage || (!hasNewTiming && prescription.doseAmounts === null)) {
    return formatter.formatMessage(`observations.changes.${kind}`, { name });
  }
  const value = getScheduledAmount(prescription);
  if (hasNewTiming || value === null)
    return joinParts(name, formatPrescription(prescription, formatter));
  const amount = formatDoseAmount({ value, unit: prescription.doseUnit }, formatter);
  return formatter.formatMessage('observations.changes.amount', { name, amount });
}

/** Each start, change, pause and end of the pet's courses up to `now`, oldest first. */
export function listTreatmentChanges(
  records: PetRecords,
  now: LocalDateTime,
  { lookupIndex, formatter }: { lookupIndex: LookupIndex; formatter: Formatter },
): Annotation[] {
  return records.healthEntries
    .filter((entry) => !isSymptom(entry) && !isVaccination(entry, lookupIndex))
    .map((entry) => getTreatment(records, entry))
    .flatMap((treatment) =>
      [...iterateChanges(treatment)]
        .filter(({ time }) => time <= now)
        .map((change) => {
          const name = getTreatmentName(treatment, change.phase, lookupIndex);
          return { time: change.time, label: formatChange(change, name, formatter) };
        }),
    )
    .sort((first, second) => compareChronologically(first.time, second.time));
}
