import { isCalendarDate, joinDateTime } from '@pet-records/domain/calendar/calendar-date';
import {
  listDailyTimes,
  MAX_REPEAT_INTERVAL,
  REPEATS,
} from '@pet-records/domain/calendar/recurrence';
import { encodeMessage } from '@pet-records/domain/messages/message';
import {
  calendarDateSchema,
  clockTimeSchema,
  createIntegerSchema,
} from '@pet-records/domain/schemas/fields';
import {
  doseAmountSchema,
  END_DATE_RULE,
  isValidEndDate,
  prescriptionFields,
} from '@pet-records/domain/schemas/schedule-fields';
import {
  buildCourse,
  type Course,
  type CourseStep,
  MAX_STEP_LENGTH,
} from '@pet-records/domain/treatments/course';
import type { PrescriptionEdit } from '@pet-records/domain/treatments/plan-edit';
import { isRepeating, normalizePrescription } from '@pet-records/domain/treatments/prescriptions';
import * as v from 'valibot';

import {
  fromAmountText,
  fromDecimalText,
  fromOptionalText,
} from '../../../shared/forms/form-schemas';
import { type PrescriptionValues, type StepValues, UNCHOSEN_UNIT } from './prescription-values';

export interface PrescriptionOutput {
  /** For a new treatment. */
  course: Course;
  /** For a saved one. */
  edit: PrescriptionEdit;
}

interface ParsedStep extends Pick<StepValues, 'repeat' | 'weekdays'> {
  repeatInterval: number;
  minIntervalHours: number | null;
  doses: { time: string; amount: number | null }[];
  length: number | null;
}

/** The input is hidden, so its value must neither be saved nor fail validation. */
export function ignoreInput<Output>(output: Output): v.GenericSchema<unknown, Output> {
  return v.pipe(
    v.unknown(),
    v.transform(() => output),
  );
}

/** Whether any visible amount is filled in, in which case all must be. */
export function hasAnyAmount(steps: readonly StepValues[]): boolean {
  return steps.some((step) =>
    step.doses.some(({ amount }, index) => amount.trim() && (index === 0 || isRepeating(step))),
  );
}

function createStepSchema(
  step: StepValues,
  steps: readonly StepValues[],
  locale: string,
): v.GenericSchema<unknown, ParsedStep> {
  const doseSchema = v.object({
    time: v.pipe(
      clockTimeSchema,
      // Only one of the amounts at one time could be kept.
      v.check(
        (time) =>
          !hasAnyAmount(steps) ||
          !isRepeating(step) ||
          step.doses.filter((dose) => dose.time === time).length === 1,
        encodeMessage('treatments.form.duplicateTime'),
      ),
    ),
    amount: hasAnyAmount(steps) ? fromAmountText(doseAmountSchema, locale) : ignoreInput(null),
  });
  const lengthSchema = createIntegerSchema(1, MAX_STEP_LENGTH);
  return v.object({
    repeat: v.picklist(REPEATS),
    repeatInterval: isRepeating(step)
      ? fromDecimalText(createIntegerSchema(1, MAX_REPEAT_INTERVAL), locale)
      : ignoreInput(1),
    weekdays: v.array(v.number()),
    minIntervalHours:
      step.repeat === 'asNeeded'
        ? fromDecimalText(prescriptionFields.minIntervalHours, locale)
        : ignoreInput(null),
    doses: isRepeating(step) ? v.array(doseSchema) : v.tuple([doseSchema]),
    length:
      steps.length > 1
        ? fromDecimalText(step === steps.at(-1) ? v.nullable(lengthSchema) : lengthSchema, locale)
        : ignoreInput(null),
  });
}

/** The schema for `values`, which decide which of the inputs are shown. */
export function buildPrescriptionSchema(
  values: PrescriptionValues,
  locale: string,
): v.GenericSchema<unknown, PrescriptionOutput> {
  const { base, scope, steps, startDate, nextDoseTime } = values;
  const endSchema = v.pipe(
    v.nullable(calendarDateSchema),
    v.check(
      (end) => !isCalendarDate(startDate) || isValidEndDate(startDate, end),
      END_DATE_RULE.message,
    ),
  );
  return v.pipe(
    v.object({
      details: fromOptionalText(prescriptionFields.details),
      startDate: calendarDateSchema,
      end: steps.length > 1 ? ignoreInput(null) : endSchema,
      doseUnit: v.pipe(
        v.nullable(v.string()),
        v.check(
          (unit) => unit !== UNCHOSEN_UNIT || !hasAnyAmount(steps),
          encodeMessage('treatments.form.unitRequired'),
        ),
        v.transform((unit) => unit || null),
      ),
      steps: v.tuple(steps.map((step) => createStepSchema(step, steps, locale))),
      nextDoseDate: scope === 'fromNow' ? v.nullable(calendarDateSchema) : ignoreInput(null),
    }),
    v.transform(({ steps: parsedSteps, nextDoseDate, ...sharedFields }) => {
      const courseSteps = parsedSteps.map(({ doses, length, ...fields }): CourseStep => {
        const [startTime = '', ...additionalTimes] = doses.map(({ time }) => time);
        const amounts = doses.flatMap(({ time, amount }) =>
          amount === null ? [] : [[time, amount] as const],
        );
        const prescription = normalizePrescription({
          ...sharedFields,
          ...fields,
          start: joinDateTime(startDate, startTime),
          recurrenceStart: null,
          additionalTimes,
          doseAmounts: Object.fromEntries(amounts),
        });
        return { prescription, length };
      });
      const course = buildCourse(courseSteps);
      const times = listDailyTimes(course[0]);
      const time = times.find((listedTime) => listedTime === nextDoseTime) ?? times[0];
      const firstDose = nextDoseDate && time ? joinDateTime(nextDoseDate, time) : null;
      return { course, edit: { ...base, scope, edited: course[0], firstDose } };
    }),
  );
}

/** A form's schema that `buildSchema` derives from the values which it is to validate. */
export function createDependentSchema<Values, Output>(
  buildSchema: (values: Values) => v.GenericSchema<unknown, Output>,
): v.GenericSchema<Values, Output> {
  return v.lazy((values) => buildSchema(values as Values)) as v.GenericSchema<Values, Output>;
}

/** `null` while the input is invalid. */
export function parsePrescription(
  values: PrescriptionValues,
  locale: string,
): PrescriptionOutput | null {
  const result = v.safeParse(buildPrescriptionSchema(values, locale), values);
  return result.success ? result.output : null;
}
