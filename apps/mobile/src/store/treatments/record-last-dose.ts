import {
  type CalendarDate,
  getTimePart,
  pickEarlier,
} from '@pet-records/domain/calendar/calendar-date';
import { createMessage, UserFacingError } from '@pet-records/domain/messages/message';
import { planLastGiven } from '@pet-records/domain/treatments/last-given';
import { findPhaseAt } from '@pet-records/domain/treatments/phases';
import { getScheduledAmount } from '@pet-records/domain/treatments/prescriptions';

import type { AppThunk } from '../create-store';
import { getWriteTime } from '../household/household-time';
import { enqueueWrite, type Writer } from '../persistence/write-queue';
import { buildUpdate, buildUpsert } from '../tables/row-thunks';
import { buildPhase } from './edit-phases';
import { requireTreatment, type TreatmentReference } from './treatment-selectors';

export async function writeLastDose(
  writer: Writer,
  reference: TreatmentReference,
  givenDate: CalendarDate,
  logId = writer.services.generateId(),
): Promise<void> {
  const { now, today } = getWriteTime(writer);
  if (givenDate > today) throw new UserFacingError(createMessage('treatments.lastGiven.future'));
  const treatment = requireTreatment(writer, reference);
  const { givenDose, entryChanges, phaseWrites } = planLastGiven(treatment, givenDate);
  const { prescription } = findPhaseAt(treatment.phases, givenDose);
  const amount = getScheduledAmount(prescription, getTimePart(givenDose));
  // The schedule first: beside the log, its old dates would look up to date.
  await writer.writeRows([
    ...buildUpdate(writer, 'healthEntries', treatment.entry, {
      ...entryChanges,
      trackedFrom: pickEarlier(givenDose, now),
    }),
    ...phaseWrites.map(({ id, plan }) => buildPhase(writer, reference, plan, id)),
  ]);
  await writer.writeRows([
    buildUpsert(writer, 'healthLogs', logId, {
      ...reference,
      occurrenceStart: givenDose,
      status: 'done',
      ...(amount !== null && { amount, doseUnit: prescription.doseUnit }),
    }),
  ]);
}

/** Logs the last dose of a treatment that was entered late, and counts and tracks it from there. */
export function recordLastDose(
  reference: TreatmentReference,
  givenDate: CalendarDate,
): AppThunk<Promise<void>> {
  return enqueueWrite((writer) => writeLastDose(writer, reference, givenDate));
}
