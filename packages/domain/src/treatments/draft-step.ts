import { addDays, getDatePart, joinDateTime, pickLater } from '../calendar/calendar-date';
import type { LocalTime } from '../calendar/local-time';
import { listNextOccurrences } from '../calendar/recurrence';
import { findStepStartDate } from './course';
import type { Phase } from './phases';
import { planStep } from './plan-change';
import { anchorPrescription } from './prescriptions';
import type { Treatment } from './treatment';

/** A step that continues the last phase after its end, or else from its next dose on a later day. */
export function draftNextStep({ phases }: Treatment, { today }: LocalTime): Phase {
  const lastPhase = phases.at(-1) ?? phases[0];
  const { prescription, firstDose } = lastPhase;
  const earliestDate = addDays(pickLater(today, getDatePart(firstDose)), 1);
  const [nextDose = earliestDate] = listNextOccurrences(
    prescription,
    joinDateTime(earliestDate, '00:00'),
    1,
  );
  const startDate = prescription.end
    ? pickLater(earliestDate, findStepStartDate(prescription, prescription))
    : getDatePart(nextDose);
  const plan = planStep(anchorPrescription({ ...prescription, end: null }, startDate));
  return {
    ...lastPhase,
    kind: 'step',
    effectiveFrom: plan.effectiveFrom,
    firstDose: plan.firstDose,
    prescription: plan,
  };
}
