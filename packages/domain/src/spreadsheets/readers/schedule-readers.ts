import {
  type CalendarDate,
  type ClockTime,
  getDatePart,
  getTimePart,
} from '../../calendar/calendar-date';
import { createMessage } from '../../messages/message';
import {
  isValidEndDate,
  type Prescription,
  prescriptionFields,
} from '../../schemas/schedule-fields';
import type { ColumnName } from '../../tables/column-definition';
import { suggestAdditionalTime } from '../../treatments/daily-times';
import { memoizeByValue } from '../../utilities/memoize';
import { parseDate } from '../cells/dates';
import { parseNumber } from '../cells/numbers';
import {
  parseCourseEnd,
  parseRepeat,
  parseWeekdays,
  REPEAT_UNITS,
  type RepeatCell,
} from '../cells/repeats';
import { parseTimeList } from '../cells/times';
import { InputError } from '../errors';
import { findWord } from '../vocabulary';
import {
  createDateReader,
  createNumberReader,
  createValueReader,
  type Reader,
  type ReaderFactory,
  validateValue,
} from './column-readers';
import { findHeaderUnit, type SheetContext } from './conventions';
import { createDateTimeReader } from './time-readers';

function createTimeListReader(
  context: SheetContext,
  column: ColumnName,
): Reader<ClockTime[] | null> {
  return createValueReader(context, column, (text) => parseTimeList(text, context.vocabulary));
}

function createRepeatReader(context: SheetContext): Reader<RepeatCell | null> {
  const defaultUnit = findHeaderUnit(context, 'repeat', REPEAT_UNITS);
  return createValueReader(context, 'repeat', (text) => {
    const cell = parseRepeat(text, defaultUnit, context.vocabulary);
    validateValue(prescriptionFields.repeatInterval, cell.interval);
    return cell;
  });
}

function createCourseEndReader(
  context: SheetContext,
  startDate: CalendarDate,
): Reader<CalendarDate | null> {
  const { vocabulary } = context;
  const defaultUnit = findHeaderUnit(context, 'courseLength', REPEAT_UNITS);
  return createValueReader(context, 'courseLength', (text) =>
    findWord(text, ['ongoing'], vocabulary)
      ? null
      : parseCourseEnd(text, startDate, defaultUnit, vocabulary),
  );
}

/** Two doses a day are 12 hours apart. The spacing of more doses is not guessed. */
function completeDoseTimes(
  startTime: ClockTime,
  listedTimes: ClockTime[],
  dailyCount: number,
): ClockTime[] {
  if (listedTimes.length + 1 >= dailyCount) return listedTimes;
  if (dailyCount > 2) {
    const reason = createMessage('spreadsheets.cell.timesMissing', { total: dailyCount });
    throw new InputError(reason, { column: 'repeat' });
  }
  return [suggestAdditionalTime([startTime])];
}

export const SCHEDULE_READERS = {
  firstDose(context, { column }) {
    const readTimes = createTimeListReader(context, 'time');
    return createDateTimeReader(context, column, (cells) => readTimes(cells)?.[0] ?? null);
  },
  recurrenceStart(context, { column }) {
    // Only its date affects the schedule.
    const readDateTime = createDateTimeReader(context, column, undefined, '00:00');
    return (cells, { start }: Prescription) => readDateTime(cells) ?? start;
  },
  endDate(context, { column }) {
    const readDate = createDateReader(context, column, (text, dateContext) =>
      findWord(text, ['ongoing'], context.vocabulary) ? null : parseDate(text, dateContext),
    );
    const getCourseEndReader = memoizeByValue((startDate: CalendarDate) =>
      createCourseEndReader(context, startDate),
    );
    const hasCourseLength = context.mapping.courseLength !== undefined;
    return (cells, { start }: Prescription) => {
      const startDate = getDatePart(start);
      const endDate =
        readDate(cells) ?? (hasCourseLength ? getCourseEndReader(startDate)(cells) : null);
      if (isValidEndDate(startDate, endDate)) return endDate;
      throw new InputError(createMessage('validation.endBeforeStart'), { column });
    };
  },
  repeat(context) {
    const readRepeat = createRepeatReader(context);
    return (cells) => readRepeat(cells)?.repeat ?? 'none';
  },
  repeatInterval(context, { column }) {
    const readRepeat = createRepeatReader(context);
    const readInterval = createNumberReader(context, column, parseNumber);
    return (cells) => readInterval(cells) ?? readRepeat(cells)?.interval ?? null;
  },
  timeList(context, { column }) {
    const readRepeat = createRepeatReader(context);
    const readTimes = createTimeListReader(context, 'time');
    const readAdditionalTimes = createTimeListReader(context, column);
    return (cells, { start }: Prescription) =>
      completeDoseTimes(
        getTimePart(start),
        [...(readTimes(cells)?.slice(1) ?? []), ...(readAdditionalTimes(cells) ?? [])],
        readRepeat(cells)?.dailyCount ?? 1,
      );
  },
  weekdays: (context, { column }) =>
    createValueReader(context, column, (text) => parseWeekdays(text, context.locale)),
} satisfies Record<string, ReaderFactory>;
