import { getDatePart, getTimePart } from '@pet-records/domain/calendar/calendar-date';
import type { Repeat } from '@pet-records/domain/calendar/recurrence';
import type { Prescription } from '@pet-records/domain/schemas/schedule-fields';
import { formatDoseInput } from '@pet-records/domain/treatments/dose-amounts';
import type { Phase } from '@pet-records/domain/treatments/phases';
import type { EditScope } from '@pet-records/domain/treatments/plan-edit';
import {
  getScheduledAmount,
  normalizePrescription,
} from '@pet-records/domain/treatments/prescriptions';

/** The value of `doseUnit` until the user chooses one. `null` is the choice of no unit. */
export const UNCHOSEN_UNIT = '';

export interface StepValues {
  repeat: Repeat;
  repeatInterval: string;
  weekdays: number[];
  minIntervalHours: string;
  /** The first is at the time of the start. */
  doses: { time: string; amount: string }[];
  /** Read in place of `end` if there are several steps. */
  length: string;
}

export interface PrescriptionValues {
  /** What the form opened with, from which its changes are told apart from those of sync. */
  base: { phaseId: string; original: Prescription };
  scope: EditScope;
  details: string;
  startDate: string;
  end: string | null;
  showsAmounts: boolean;
  doseUnit: string | null;
  /** Only the form of a new treatment can have more than one. */
  steps: StepValues[];
  /** Set once the user moves the first dose of a change. */
  nextDoseDate: string | null;
  nextDoseTime: string | null;
}

export function getPrescriptionValues(
  { id, prescription }: Pick<Phase, 'id' | 'prescription'>,
  scope: EditScope,
  locale: string,
): PrescriptionValues {
  const original = normalizePrescription(prescription);
  const { start, doseUnit, doseAmounts } = original;
  const doses = [getTimePart(start), ...original.additionalTimes].map((time) => ({
    time,
    amount: formatDoseInput(getScheduledAmount(original, time), locale),
  }));
  return {
    base: { phaseId: id, original },
    scope,
    details: original.details ?? '',
    startDate: getDatePart(start),
    end: original.end,
    showsAmounts: doseAmounts !== null,
    doseUnit: doseUnit ?? (doseAmounts ? null : UNCHOSEN_UNIT),
    steps: [
      {
        repeat: original.repeat,
        repeatInterval: String(original.repeatInterval),
        weekdays: original.weekdays ?? [],
        minIntervalHours: String(original.minIntervalHours ?? ''),
        doses,
        length: '',
      },
    ],
    nextDoseDate: null,
    nextDoseTime: null,
  };
}
