import { type LocalDateTime, pickEarlier } from '@pet-records/domain/calendar/calendar-date';
import type { LocalTime } from '@pet-records/domain/calendar/local-time';
import type { Prescription } from '@pet-records/domain/schemas/schedule-fields';
import { deriveId } from '@pet-records/domain/tables/derive-id';
import type { HealthEntry } from '@pet-records/domain/tables/tables';
import type { Course } from '@pet-records/domain/treatments/course';
import type { LastGivenAnswer } from '@pet-records/domain/treatments/last-given';
import type { LogCorrection } from '@pet-records/domain/treatments/log-corrections';
import { planChange, planStep } from '@pet-records/domain/treatments/plan-change';
import { planEdit, type PrescriptionEdit } from '@pet-records/domain/treatments/plan-edit';
import { hasEqualTiming, isRepeating } from '@pet-records/domain/treatments/prescriptions';
import {
  findLastGivenLog,
  isSymptom,
  type Treatment,
} from '@pet-records/domain/treatments/treatment';
import { hasDoseHistory } from '@pet-records/domain/treatments/treatment-status';
import { splitIntoBatches } from '@pet-records/domain/utilities/split-into-batches';

import type { AppThunk } from '../create-store';
import { getWriteTime } from '../household/household-time';
import { enqueueWrite, type Writer } from '../persistence/write-queue';
import { assertPetExists, buildUpdate, buildUpsert } from '../tables/row-thunks';
import { ignoreProgress, type TimeSlicer } from '../tasks/time-slicer';
import { buildSupplyFields } from './count-supply';
import { buildPhase } from './edit-phases';
import { writeLastDose } from './record-last-dose';
import { requireTreatment, type TreatmentReference } from './treatment-selectors';

const LOG_BATCH_SIZE = 100;

/** The fields of an entry that hold for all of its phases. */
const SETTING_NAMES = [
  'typeId',
  'reminderOffsetMin',
  'hasFollowUp',
  'cost',
  'reimbursedAmount',
] as const;
type EntrySettings = Pick<HealthEntry, (typeof SETTING_NAMES)[number]>;

/** What the editor knows about the doses from before it was saved. */
interface TrackingInput {
  openedAt: LocalDateTime;
  /** `null` if the editor did not ask. */
  lastGiven: LastGivenAnswer | null;
}

export interface NewTreatment extends EntrySettings, TrackingInput {
  course: Course;
  supplyAmount: number | null;
}

function pickSettings(fields: Partial<EntrySettings>): Partial<EntrySettings> {
  const names = SETTING_NAMES.filter((name) => name in fields);
  return Object.fromEntries(names.map((name) => [name, fields[name]]));
}

function getTrackedFrom(
  { start, repeat }: Prescription,
  { openedAt, lastGiven }: TrackingInput,
  { now }: LocalTime,
): LocalDateTime {
  if (lastGiven === 'never') return start;
  return repeat === 'none' ? now : pickEarlier(openedAt, now);
}

/** As for a new entry, except that a pending dose which moves to a passed time stays due. */
function getRestartedTrackedFrom(
  treatment: Treatment,
  edited: Prescription,
  tracking: TrackingInput,
  time: LocalTime,
): LocalDateTime {
  const trackedFrom = getTrackedFrom(edited, tracking, time);
  if (!isRepeating(edited) || tracking.lastGiven !== null) return trackedFrom;
  return pickEarlier(trackedFrom, planChange(treatment, edited, time).firstDose);
}

/** All ids derive from each entry's, so that repeating a failed save adds no row. */
export function createTreatments(
  references: readonly TreatmentReference[],
  fields: NewTreatment,
): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer) => {
    const { course, lastGiven } = fields;
    const [prescription, ...steps] = course;
    for (const { petId } of references) assertPetExists(writer, petId);
    for (const reference of references) {
      const { petId, healthEntryId: id } = reference;
      await writer.writeRows([
        ...steps.map((step, index) =>
          buildPhase(writer, reference, planStep(step), deriveId(id, 'step', String(index))),
        ),
        buildUpsert(writer, 'healthEntries', id, {
          petId,
          typeId: fields.typeId,
          ...pickSettings(fields),
          ...prescription,
          ...buildSupplyFields(writer, fields.supplyAmount),
          trackedFrom: getTrackedFrom(prescription, fields, getWriteTime(writer)),
        }),
      ]);
      if (lastGiven && typeof lastGiven === 'object') {
        await writeLastDose(writer, reference, lastGiven.date, deriveId(id, 'lastGiven'));
      }
    }
  });
}

async function writeLogCorrections(
  writer: Writer,
  corrections: readonly LogCorrection[],
  reportProgressAndYield: TimeSlicer,
): Promise<void> {
  const batches = corrections.flatMap(({ logs, changes }) =>
    splitIntoBatches(logs, LOG_BATCH_SIZE).map((batch) => ({ logs: batch, changes })),
  );
  for (const [index, { logs, changes }] of batches.entries()) {
    await reportProgressAndYield('treatments.edit.correctingDoses', index / batches.length);
    await writer.writeRows(logs.flatMap((log) => buildUpdate(writer, 'healthLogs', log, changes)));
  }
}

interface EditOptions {
  /** Only those that the user changed. */
  settings?: Partial<EntrySettings>;
  tracking?: TrackingInput;
  reportProgressAndYield?: TimeSlicer;
}

/** Merges `edit` into the stored treatment. Throws `EditConflictError` rather than overwrite it. */
export function editTreatment(
  reference: TreatmentReference,
  edit: PrescriptionEdit,
  options: EditOptions = {},
): AppThunk<Promise<void>> {
  return enqueueWrite(async (writer) => {
    const time = getWriteTime(writer);
    const {
      settings = {},
      tracking = { openedAt: time.now, lastGiven: null },
      reportProgressAndYield = ignoreProgress,
    } = options;
    const treatment = requireTreatment(writer, reference);
    const { entry } = treatment;
    const plan = planEdit(treatment, edit, time);
    // The logs first: until the phase is corrected, a repeated save still finds those that are left.
    await writeLogCorrections(writer, plan.logCorrections, reportProgressAndYield);

    // Without a history, an entry that gains doses is tracked as a new one would be.
    const edited = { ...entry, ...settings, ...plan.entryChanges };
    const restartsTracking =
      !hasDoseHistory(treatment, time) &&
      (tracking.lastGiven === 'never' ||
        edited.start !== entry.start ||
        !hasEqualTiming(edited, entry) ||
        isSymptom(edited) !== isSymptom(entry));
    await writer.writeRows([
      ...plan.phaseWrites.map(({ id, plan: fields }) => buildPhase(writer, reference, fields, id)),
      ...buildUpdate(writer, 'healthEntries', entry, {
        ...pickSettings(settings),
        ...plan.entryChanges,
        ...(plan.resetsSupply && buildSupplyFields(writer, null)),
        ...(restartsTracking && {
          trackedFrom: getRestartedTrackedFrom(treatment, edited, tracking, time),
        }),
      }),
    ]);
    const { lastGiven } = tracking;
    if (lastGiven && typeof lastGiven === 'object' && !findLastGivenLog(treatment)) {
      await writeLastDose(writer, reference, lastGiven.date);
    }
  });
}
