import {
  getDatePart,
  getTimePart,
  joinDateTime,
  pickLater,
} from '@pet-records/domain/calendar/calendar-date';
import type { LocalTime } from '@pet-records/domain/calendar/local-time';
import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { encodeMessage } from '@pet-records/domain/messages/message';
import { calendarDateSchema, clockTimeSchema } from '@pet-records/domain/schemas/fields';
import { healthLogFields } from '@pet-records/domain/tables/definitions/health-logs';
import type { HealthLog } from '@pet-records/domain/tables/tables';
import { formatDoseValue } from '@pet-records/domain/treatments/dose-amounts';
import { isOvertaken } from '@pet-records/domain/treatments/dose-warnings';
import { getScheduledAmount } from '@pet-records/domain/treatments/prescriptions';
import * as v from 'valibot';

import type { DoseStatement } from '../../store/treatments/mark-doses';
import { type CostValues, createCostEntries, getCostValues } from '../forms/cost-form';
import { fromAmountText, fromOptionalText } from '../forms/form-schemas';
import type { ResolvedDose } from './resolve-dose';

export interface DoseValues extends CostValues {
  status: HealthLog['status'];
  isTimeUnknown: boolean;
  date: string | null;
  time: string | null;
  amount: string;
  notes: string;
}

/** The time is the log's, or the current one. It is empty where the current time would be a guess. */
export function getInitialDoseValues(
  { dose, phase }: ResolvedDose,
  log: HealthLog | undefined,
  time: LocalTime,
  formatter: Formatter,
): DoseValues {
  const { prescription } = phase;
  const defaultTime = dose && isOvertaken(dose, time) ? null : time.now;
  const givenAt = log?.status === 'done' ? log.completedLocalDateTime : defaultTime;
  const scheduledAmount = getScheduledAmount(
    prescription,
    dose ? getTimePart(dose.start) : undefined,
  );
  const amount = log?.amount ?? scheduledAmount;
  return {
    status: log?.status ?? 'done',
    isTimeUnknown: log?.status === 'done' && givenAt === null,
    date: getDatePart(givenAt ?? dose?.start ?? time.now),
    time: givenAt && getTimePart(givenAt),
    amount:
      amount === null
        ? ''
        : formatDoseValue(amount, log?.doseUnit ?? prescription.doseUnit, formatter),
    notes: log?.notes ?? '',
    ...getCostValues({ ...formatter.options, record: log }),
  };
}

export function createDoseSchema(
  { now }: LocalTime,
  log: HealthLog | undefined,
  { options }: Formatter,
): v.GenericSchema<DoseValues, Required<DoseStatement>> {
  const futureMessage = encodeMessage('schedule.futureTime');
  // A logged time is ahead of `now` after the clocks go back or the household moves west.
  const latestTime = pickLater(now, log?.completedLocalDateTime ?? now);
  const latestDate = getDatePart(latestTime);
  const detailEntries = {
    status: healthLogFields.status,
    amount: fromAmountText(healthLogFields.amount, options.locale),
    notes: fromOptionalText(healthLogFields.notes),
    ...createCostEntries({ ...options, record: log }),
  };
  const timedSchema = v.pipe(
    v.object({
      ...detailEntries,
      date: v.pipe(calendarDateSchema, v.maxValue(latestDate, futureMessage)),
      time: clockTimeSchema,
    }),
    v.forward(
      v.partialCheck(
        [['date'], ['time']],
        ({ date, time }) => date !== latestDate || time <= getTimePart(latestTime),
        futureMessage,
      ),
      ['time'],
    ),
    v.transform(({ date, time, ...details }) => ({
      ...details,
      givenAt: joinDateTime(date, time),
    })),
  );
  const untimedSchema = v.pipe(
    v.object(detailEntries),
    v.transform((details) => ({ ...details, givenAt: null })),
  );
  const skippedSchema = v.pipe(
    v.omit(v.object(detailEntries), ['amount']),
    v.transform((details) => ({ ...details, amount: null, givenAt: null })),
  );

  // A hidden input must not fail validation.
  return v.lazy((input) => {
    const { status, isTimeUnknown } = input as DoseValues;
    if (status === 'skipped') return skippedSchema;
    return isTimeUnknown ? untimedSchema : timedSchema;
  }) as v.GenericSchema<unknown, Required<DoseStatement>> as v.GenericSchema<
    DoseValues,
    Required<DoseStatement>
  >;
}
