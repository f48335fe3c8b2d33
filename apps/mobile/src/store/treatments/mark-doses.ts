import {
  getDatePart,
  getTimePart,
  type LocalDateTime,
} from '@pet-records/domain/calendar/calendar-date';
import type { LocalTime } from '@pet-records/domain/calendar/local-time';
import { toEpochMs, toInstant } from '@pet-records/domain/calendar/time-zone';
import { createMessage, UserFacingError } from '@pet-records/domain/messages/message';
import { createRow, pickChangedFields } from '@pet-records/domain/sync/row-versions';
import { getLogDateTime } from '@pet-records/domain/tables/definitions/health-logs';
import type { HealthLog } from '@pet-records/domain/tables/tables';
import { findDose, findLoggedDose } from '@pet-records/domain/treatments/doses';
import { findPhaseAt } from '@pet-records/domain/treatments/phases';
import { deriveRestartPhaseId, planRestart } from '@pet-records/domain/treatments/plan-restart';
import { getScheduledAmount } from '@pet-records/domain/treatments/prescriptions';
import { mapIncrementally } from '@pet-records/domain/utilities/incremental-task';

import type { AppThunk } from '../create-store';
import { getWriteTime, selectLocalTime } from '../household/household-time';
import { enqueueWrite, type Writer } from '../persistence/write-queue';
import type { RootState } from '../root-reducer';
import { selectSettings } from '../settings/settings';
import { type DeletedRecords, deleteRecords, type RecordReference } from '../tables/delete-records';
import { selectRow } from '../tables/row-selectors';
import { buildUpdate, buildUpsert, DeletedRowError } from '../tables/row-thunks';
import { ignoreProgress, runIncrementalTask } from '../tasks/time-slicer';
import { requireTreatment, selectTreatment, type TreatmentReference } from './treatment-selectors';

/** `occurrenceStart` is `null` for an as-needed or extra dose. */
export type DoseReference = TreatmentReference & Pick<HealthLog, 'occurrenceStart'>;

/** What the user states about a dose. An absent `amount` is the scheduled one. */
export interface DoseStatement
  extends
    Pick<HealthLog, 'status'>,
    Partial<Pick<HealthLog, 'amount' | 'notes' | 'cost' | 'reimbursedAmount'>> {
  /** When a `done` dose was given. Absent, it is now; `null` is "time not recorded". */
  givenAt?: LocalDateTime | null;
}

function resolveCompletion(
  { status, givenAt }: DoseStatement,
  time: LocalTime,
): Pick<HealthLog, 'completedLocalDateTime' | 'completedAt'> {
  if (status === 'skipped' || givenAt === null)
    return { completedLocalDateTime: null, completedAt: null };
  if (givenAt === undefined || givenAt === time.now) {
    return { completedLocalDateTime: time.now, completedAt: toInstant(time.nowMs) };
  }
  if (givenAt > time.now) throw new UserFacingError(createMessage('schedule.futureTime'));
  return {
    completedLocalDateTime: givenAt,
    completedAt: toInstant(toEpochMs(givenAt, time.timeZone)),
  };
}

function createLog(writer: Writer, mark: DoseReference & DoseStatement): HealthLog {
  const { petId, healthEntryId, occurrenceStart, status, notes, cost, reimbursedAmount } = mark;
  const time = getWriteTime(writer);
  const treatment = requireTreatment(writer, mark);
  const completion = resolveCompletion(mark, time);
  const dose = occurrenceStart === null ? null : findDose(treatment, occurrenceStart, time);
  const { prescription } =
    dose?.phase ??
    findPhaseAt(treatment.phases, getLogDateTime({ ...completion, occurrenceStart }));
  const { amount = getScheduledAmount(prescription, dose ? getTimePart(dose.start) : undefined) } =
    mark;
  const hasAmount = status === 'done' && amount !== null;
  const fields = {
    petId,
    healthEntryId,
    occurrenceStart,
    status,
    notes,
    cost,
    reimbursedAmount,
    ...completion,
    ...(hasAmount && { amount, doseUnit: prescription.doseUnit }),
    caregiverName: selectSettings(writer.getState()).caregiverName,
  };
  return createRow('healthLogs', writer.services.generateId(), fields, writer.nowMs);
}

/** Adds one log per mark, beside any that the dose has. The caller has asked about any warning. */
export function markDoses(
  marks: readonly (DoseReference & DoseStatement)[],
  reportProgressAndYield = ignoreProgress,
): AppThunk<Promise<HealthLog[]>> {
  return enqueueWrite(async (writer) => {
    const task = mapIncrementally(marks, (mark) => createLog(writer, mark));
    const logs = await runIncrementalTask(task, 'treatments.doses.saving', reportProgressAndYield);
    await writer.writeRows(logs.map((row) => ({ table: 'healthLogs', row })));
    return logs;
  });
}

export function getLogStatement(log: HealthLog): Required<DoseStatement> {
  const { status, amount, notes, cost, reimbursedAmount, completedLocalDateTime: givenAt } = log;
  return { status, amount, notes, cost, reimbursedAmount, givenAt };
}

/**
 * Applies what `editedStatement` changes in `openedLog`, the version that the user saw, so that an
 * edit which sync has delivered since survives. The instant stays unless the stated time changes.
 */
export function correctDoseLog(
  openedLog: HealthLog,
  editedStatement: Required<DoseStatement>,
): AppThunk<Promise<void>> {
  return enqueueWrite((writer) => {
    const log = selectRow(writer.getState(), 'healthLogs', openedLog);
    if (!log) throw new DeletedRowError('healthLogs');
    const statement = {
      ...getLogStatement(log),
      ...pickChangedFields(getLogStatement(openedLog), editedStatement),
    };
    const { givenAt, amount, ...fields } = statement;
    const time = getWriteTime(writer);
    const treatment = requireTreatment(writer, log);
    const isTimeChanged = fields.status !== log.status || givenAt !== log.completedLocalDateTime;
    const doseUnit =
      log.doseUnit ?? findLoggedDose(treatment, log, time)?.phase.prescription.doseUnit;
    const hasAmount = fields.status === 'done' && amount !== null;
    return writer.writeRows(
      buildUpdate(writer, 'healthLogs', log, {
        ...fields,
        ...(isTimeChanged && resolveCompletion(statement, time)),
        ...(hasAmount ? { amount, doseUnit } : { amount: null, doseUnit: null }),
      }),
      openedLog,
    );
  });
}

/** The restart that counts from `log`, unless one of its doses is already past or marked. */
export function listRevocableRestarts(state: RootState, log: HealthLog): RecordReference[] {
  const id = deriveRestartPhaseId(log.id);
  const treatment = selectTreatment(state, log);
  const phase = treatment?.phases.find((candidate) => candidate.id === id);
  const firstDose =
    treatment && phase && findDose(treatment, phase.firstDose, selectLocalTime(state));
  return firstDose?.state === 'upcoming' ? [{ table: 'schedulePhases', id, petId: log.petId }] : [];
}

/** Removes exactly these logs, and any restart of the schedule that counts from one of them. */
export function removeDoseLogs(logs: readonly HealthLog[]): AppThunk<Promise<DeletedRecords>> {
  return (dispatch, getState) =>
    dispatch(
      deleteRecords(
        logs.flatMap((log): RecordReference[] => [
          ...listRevocableRestarts(getState(), log),
          { table: 'healthLogs', id: log.id, petId: log.petId },
        ]),
      ),
    );
}

/** Counts the treatment's next dose from the one that `log` records, if that still moves it. */
export function restartSchedule(log: HealthLog): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer) => {
    const time = getWriteTime(writer);
    const dose = findLoggedDose(requireTreatment(writer, log), log, time);
    const restart = dose && planRestart(dose, getDatePart(getLogDateTime(log)), time);
    if (!restart) return;
    const fields = { ...restart.plan, petId: log.petId, healthEntryId: log.healthEntryId };
    await writer.writeRows([
      buildUpsert(writer, 'schedulePhases', deriveRestartPhaseId(log.id), fields),
    ]);
  });
}
