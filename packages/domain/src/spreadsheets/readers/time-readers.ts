import {
  type ClockTime,
  countMinutesBetween,
  getDatePart,
  type Instant,
  joinDateTime,
  type LocalDateTime,
} from '../../calendar/calendar-date';
import { toEpochMs, toInstant } from '../../calendar/time-zone';
import { createMessage } from '../../messages/message';
import { minuteCountSchema } from '../../schemas/schedule-fields';
import type { ColumnName } from '../../tables/column-definition';
import { DEFAULT_DURATION_MIN } from '../../tables/definitions/appointments';
import type { HealthLog } from '../../tables/tables';
import { parseDate, parseDateTime } from '../cells/dates';
import { DURATION_UNITS, parseDuration } from '../cells/durations';
import { findExactTime } from '../cells/exact-times';
import { parseTime } from '../cells/times';
import type { SheetField } from '../columns';
import { InputError } from '../errors';
import {
  createDateReader,
  createNumberReader,
  createValueReader,
  type Reader,
  type ReaderFactory,
  validateValue,
} from './column-readers';
import { findHeaderUnit, type SheetContext } from './conventions';

const DEFAULT_TIME = '09:00';

/** The time is the result of `readTime`, the one that follows the date, or `defaultTime`. */
export function createDateTimeReader(
  context: SheetContext,
  column: ColumnName,
  readTime?: Reader<ClockTime | null>,
  defaultTime: ClockTime | null = DEFAULT_TIME,
): Reader<LocalDateTime | null> {
  const readCell = createDateReader(context, column, parseDateTime);
  return (cells) => {
    const cell = readCell(cells);
    if (!cell) return null;
    const time = readTime?.(cells) ?? cell.time ?? defaultTime;
    if (time === null)
      throw new InputError(createMessage('spreadsheets.cell.timeMissing'), { column });
    return joinDateTime(cell.date, time);
  };
}

function createDurationReader(
  context: SheetContext,
  column: ColumnName,
  resultUnit: 'minute' | 'second',
): Reader<number | null> {
  const { vocabulary } = context;
  // People time a seizure in minutes or in seconds, so a bare number could be either.
  const defaultUnit =
    findHeaderUnit(context, column, DURATION_UNITS) ?? (resultUnit === 'minute' ? 'minute' : null);
  return createNumberReader(context, column, (text, separator) =>
    parseDuration(text, { separator, vocabulary, resultUnit, defaultUnit }),
  );
}

/** The field's own column, or else the minutes from the start to the End time column. */
const createLengthReader: ReaderFactory = (context, { column }) => {
  const readDuration = createDurationReader(context, column, 'minute');
  const readEnd = createDateReader(context, 'endTime', (text, dateContext) =>
    /\d[-/]\d|\d{4}\D/.test(text)
      ? parseDateTime(text, dateContext)
      : { date: null, time: parseTime(text) },
  );
  return (cells, { start }: { start: LocalDateTime }) => {
    const durationMin = readDuration(cells);
    const end = durationMin === null ? readEnd(cells) : null;
    if (!end?.time) return durationMin ?? DEFAULT_DURATION_MIN;
    const endDateTime = joinDateTime(end.date ?? getDatePart(start), end.time);
    if (endDateTime < start) {
      throw new InputError(createMessage('spreadsheets.cell.endBeforeStart'), {
        column: 'endTime',
      });
    }
    return validateValue(minuteCountSchema, countMinutesBetween(start, endDateTime), 'endTime');
  };
};

/** Reads a column whose cells must have a time. */
function createTimestampReader(
  context: SheetContext,
  { column }: SheetField,
): Reader<LocalDateTime | null> {
  return createDateTimeReader(context, column, undefined, null);
}

const createInstantReader: ReaderFactory = (context, field) => {
  const readExactTime = createValueReader(context, field.column, findExactTime);
  const readDateTime = createTimestampReader(context, field);
  const convertDateTime = (dateTime: LocalDateTime | null): Instant | null =>
    dateTime && toInstant(toEpochMs(dateTime, context.timeZone ?? 'UTC'));
  return (cells) => readExactTime(cells) ?? convertDateTime(readDateTime(cells));
};

export const TIME_READERS = {
  date: (context, { column }) => createDateReader(context, column, parseDate),
  clockTime: (context, { column }) => createValueReader(context, column, parseTime),
  localDateTime: createTimestampReader,
  trackingStart: createTimestampReader,
  dateAndTime: (context, { column }) =>
    createDateTimeReader(context, column, createValueReader(context, 'time', parseTime)),
  // A default time would mark another dose than the one that was given.
  dueDateAndTime: (context, { column }) =>
    createDateTimeReader(context, column, createValueReader(context, 'dueTime', parseTime), null),
  instant: createInstantReader,
  exactInstant: createInstantReader,
  /** The instant no longer applies once the dose's local time has been edited. */
  doseInstant(context, { column }) {
    const readText = createValueReader(context, column, (text) => text);
    return (cells, { completedLocalDateTime }: HealthLog) => {
      const text = readText(cells);
      return completedLocalDateTime && text?.startsWith(completedLocalDateTime)
        ? findExactTime(text)
        : null;
    };
  },
  minutes: (context, { column }) => createDurationReader(context, column, 'minute'),
  seconds: (context, { column }) => createDurationReader(context, column, 'second'),
  minutesOrEndTime: createLengthReader,
} satisfies Record<string, ReaderFactory>;
