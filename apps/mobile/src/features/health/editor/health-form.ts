import {
  type CalendarDate,
  getDatePart,
  isCalendarDate,
  isLocalDateTime,
  joinDateTime,
} from '@pet-records/domain/calendar/calendar-date';
import type { LocalTime } from '@pet-records/domain/calendar/local-time';
import {
  findPreviousOccurrence,
  listDailyTimes,
  listNextOccurrences,
} from '@pet-records/domain/calendar/recurrence';
import { encodeMessage } from '@pet-records/domain/messages/message';
import {
  type Prescription,
  prescriptionFields,
  supplyAmountSchema,
} from '@pet-records/domain/schemas/schedule-fields';
import { healthEntryFields } from '@pet-records/domain/tables/definitions/health-entries';
import type { Course } from '@pet-records/domain/treatments/course';
import {
  type LastGivenAnswer,
  needsLastGivenDate,
} from '@pet-records/domain/treatments/last-given';
import type { Phase } from '@pet-records/domain/treatments/phases';
import { getTreatment, isHistoryOnly, isSymptom } from '@pet-records/domain/treatments/treatment';
import {
  findPrescribedPhase,
  hasDoseHistory,
} from '@pet-records/domain/treatments/treatment-status';
import * as v from 'valibot';

import { type CostValues, createCostEntries, getCostValues } from '../../../shared/forms/cost-form';
import { createPastDateSchema, fromAmountText } from '../../../shared/forms/form-schemas';
import type { RecordForm, RecordFormContext } from '../../../shared/records/record-form';
import {
  createTreatments,
  editTreatment,
  type NewTreatment,
} from '../../../store/treatments/save-treatment';
import {
  buildPrescriptionSchema,
  createDependentSchema,
  ignoreInput,
  parsePrescription,
  type PrescriptionOutput,
} from '../prescription/prescription-schema';
import {
  getPrescriptionValues,
  type PrescriptionValues,
} from '../prescription/prescription-values';

export interface HealthValues extends PrescriptionValues, CostValues {
  typeId: string;
  reminderOffsetMin: number | null;
  hasFollowUp: boolean;
  supplyAmount: string;
  /** A date of `listLastGivenDates`, 'other', 'never' or 'unknown'. Empty until it is answered. */
  lastGivenChoice: string;
  lastGivenDate: string | null;
}

type HealthOutput = Prescription & PrescriptionOutput & NewTreatment;

/** `time` is that at which the editor opened. */
export type HealthContext = RecordFormContext<'healthEntries'> & { time: LocalTime };

function hadDoseHistory({ records, savedRecord, time }: HealthContext): boolean {
  return savedRecord !== undefined && hasDoseHistory(getTreatment(records, savedRecord), time);
}

/** Whether `values` record something that happened, which has no dose to remind of. */
export function isHistoryInput(values: HealthValues, context: HealthContext): boolean {
  const [step] = values.steps;
  const start = joinDateTime(values.startDate, step?.doses[0]?.time ?? '');
  const isPastOneOff = step?.repeat === 'none' && isLocalDateTime(start) && start <= context.now;
  return isSymptom(values) || (isPastOneOff && !hadDoseHistory(context));
}

/** The likely dates of the last dose: the first and the latest. `null` if the editor does not ask. */
export function listLastGivenDates(
  values: HealthValues,
  course: Course | undefined,
  context: HealthContext,
): CalendarDate[] | null {
  const { now } = context;
  if (!course || !needsLastGivenDate(course[0], now)) return null;
  if (isSymptom(values) || hadDoseHistory(context)) return null;
  const latestDose = course.flatMap((step) => findPreviousOccurrence(step, now) ?? []).at(-1);
  return latestDose ? [...new Set([course[0].start, latestDose].map(getDatePart))] : null;
}

/** The phase that the form opens with. A copy starts with the first dose of the current phase. */
function getInitialPhase({
  records,
  record,
  savedRecord,
  time,
}: HealthContext): Pick<Phase, 'id' | 'prescription'> {
  if (!record) {
    const fields = { start: time.now, repeat: 'none' };
    return { id: '', prescription: v.parse(v.object(prescriptionFields), fields) };
  }
  const phase = findPrescribedPhase(getTreatment(records, record), time);
  if (savedRecord || phase.kind === 'first') return phase;
  const { prescription, firstDose } = phase;
  const [start = prescription.start] = listNextOccurrences(prescription, firstDose, 1);
  return {
    id: '',
    prescription: { ...prescription, start, additionalTimes: listDailyTimes(prescription) },
  };
}

function getInitialValues(context: HealthContext): HealthValues {
  const { records, record, savedRecord, presetTypeId, locale, time } = context;
  const phase = getInitialPhase(context);
  // History has no reminder, and gets the default one if it is given doses.
  const hasReminderChoice = record && !isHistoryOnly(getTreatment(records, record), time.timeZone);
  return {
    ...getPrescriptionValues(phase, 'fromNow', locale),
    ...getCostValues(context),
    typeId: record?.typeId ?? presetTypeId ?? '',
    reminderOffsetMin: hasReminderChoice ? record.reminderOffsetMin : 0,
    hasFollowUp: record?.hasFollowUp ?? true,
    supplyAmount: '',
    lastGivenChoice: savedRecord && needsLastGivenDate(savedRecord, time.now) ? 'unknown' : '',
    lastGivenDate: null,
  };
}

/** `null` while the question, which offers `dates`, has no valid answer. */
export function toLastGivenAnswer(
  { lastGivenChoice: choice, lastGivenDate: date }: HealthValues,
  dates: readonly CalendarDate[],
): LastGivenAnswer | null {
  if (choice === 'never' || choice === 'unknown') return choice;
  if (dates.includes(choice)) return { date: choice };
  return choice === 'other' && date && isCalendarDate(date) ? { date } : null;
}

function buildHealthSchema(
  values: HealthValues,
  context: HealthContext,
): v.GenericSchema<unknown, HealthOutput> {
  const { locale, now, today } = context;
  const dates = listLastGivenDates(values, parsePrescription(values, locale)?.course, context);
  const entrySchema = v.object({
    ...createCostEntries(context),
    typeId: healthEntryFields.typeId,
    reminderOffsetMin: isHistoryInput(values, context)
      ? ignoreInput(null)
      : v.nonOptional(healthEntryFields.reminderOffsetMin),
    hasFollowUp: v.boolean(),
    supplyAmount:
      values.steps[0]?.repeat === 'none'
        ? ignoreInput(null)
        : fromAmountText(v.nullable(supplyAmountSchema), locale),
    lastGivenChoice: dates
      ? v.picklist(
          [...dates, 'other', 'never', 'unknown'],
          encodeMessage('treatments.lastGiven.required'),
        )
      : ignoreInput(null),
    lastGivenDate:
      dates && values.lastGivenChoice === 'other' ? createPastDateSchema(today) : ignoreInput(null),
  });
  return v.pipe(
    v.intersect([buildPrescriptionSchema(values, locale), entrySchema]),
    v.transform((fields) => ({
      ...fields,
      ...fields.course[0],
      openedAt: now,
      lastGiven: dates && toLastGivenAnswer(values, dates),
    })),
  );
}

/** The form of an editor that opened at `time`. */
export function createHealthForm(
  time: LocalTime,
): RecordForm<'healthEntries', HealthValues, HealthOutput> {
  return {
    table: 'healthEntries',
    allowsMultiplePets: true,
    getInitialValues: (context) => getInitialValues({ ...context, time }),
    createSchema: (context) =>
      createDependentSchema((values) => buildHealthSchema(values, { ...context, time })),
    createRecords: (records, fields) =>
      createTreatments(
        records.map(({ id, fields: { petId } }) => ({ petId, healthEntryId: id })),
        fields,
      ),
    updateRecord: ({ id, petId }, fields, settings, reportProgressAndYield) =>
      editTreatment({ petId, healthEntryId: id }, fields.edit, {
        settings,
        tracking: fields,
        reportProgressAndYield,
      }),
  };
}
