import {
  type ClockTime,
  getDatePart,
  getTimePart,
  joinDateTime,
  type LocalDateTime,
  MS_PER_MINUTE,
  toWallClockMs,
} from '../../calendar/calendar-date';
import { suggestAdditionalTime } from '../../treatments/daily-times';
import { healthEntryFields } from '../../tables/definitions/health-entries';
import { appointmentFields, DEFAULT_DURATION_MIN } from '../../tables/definitions/appointments';
import { isValidEndDate } from '../../schemas/schedule-fields';
import { parseDate, parseDateTime } from '../cells/dates';
import { findRepeatUnit, parseRepeat, type RepeatCell } from '../cells/repeats';
import { parseNumber } from '../cells/numbers';
import { findMinutesPerUnit, parseDuration, parseTime, parseTimeList } from '../cells/times';
import { findHeaderUnit, type SheetContext } from '../conventions';
import { CsvInputError } from '../errors';
import type { ImportedRow } from '../import-types';
import {
  combineReaders,
  createDateReader,
  createNumberReader,
  createTextReader,
  createValueReader,
  type Reader,
  requireValue,
  validateValue,
} from './column-readers';
import { createCommonReaders } from './record-readers';

// The readers of the two tables whose rows have a time and a reminder.

const DEFAULT_TIME = '09:00';
const OPEN_END_PATTERN = /^(on-?going|indefinite(ly)?|lifelong|for life|never|current|present)$/i;

function createStartReader(
  context: SheetContext,
  readTime: Reader<ClockTime | null>,
): Reader<LocalDateTime> {
  const readDateTime = requireValue(
    context,
    'date',
    createDateReader(context, 'date', parseDateTime),
  );
  return (cells) => {
    const { date, time } = readDateTime(cells);
    return joinDateTime(date, readTime(cells) ?? time ?? DEFAULT_TIME);
  };
}

function createMinutesReader(
  context: SheetContext,
  field: 'durationMin' | 'reminderOffsetMin',
): Reader<number | null> {
  const minutesPerUnit = findHeaderUnit(context, field, findMinutesPerUnit) ?? 1;
  return createNumberReader(
    context,
    field,
    (text, separator) => parseDuration(text, separator, minutesPerUnit),
    appointmentFields[field],
  );
}

/** The Duration column, or else the minutes from the start to the End time column. */
function createDurationReader(
  context: SheetContext,
  readStart: Reader<LocalDateTime>,
): Reader<number> {
  const readDuration = createMinutesReader(context, 'durationMin');
  const readEnd = createDateReader(context, 'endTime', (text, dateContext) =>
    /\d[-/]\d|\d{4}\D/.test(text)
      ? parseDateTime(text, dateContext)
      : { date: null, time: parseTime(text) },
  );
  return (cells) => {
    const durationMin = readDuration(cells);
    const end = durationMin === null ? readEnd(cells) : null;
    if (!end?.time) return durationMin ?? DEFAULT_DURATION_MIN;
    const start = readStart(cells);
    const endMs = toWallClockMs(joinDateTime(end.date ?? getDatePart(start), end.time));
    const minuteCount = (endMs - toWallClockMs(start)) / MS_PER_MINUTE;
    if (minuteCount < 0) throw new CsvInputError('The end time can’t be before the start time.');
    return validateValue(appointmentFields.durationMin, minuteCount);
  };
}

export function createAppointmentReader(
  context: SheetContext,
): Reader<ImportedRow<'appointments'>> {
  const readStart = createStartReader(context, createValueReader(context, 'time', parseTime));
  return combineReaders<ImportedRow<'appointments'>>({
    ...createCommonReaders(context),
    start: readStart,
    durationMin: createDurationReader(context, readStart),
    location: createTextReader(context, 'location', appointmentFields.location),
    reminderOffsetMin: createMinutesReader(context, 'reminderOffsetMin'),
  });
}

/** Two doses a day are 12 hours apart. The spacing of more doses is not guessed. */
function completeDoseTimes(
  startTime: ClockTime,
  listedTimes: ClockTime[],
  dailyCount: number,
): ClockTime[] {
  if (listedTimes.length + 1 >= dailyCount) return listedTimes;
  if (dailyCount > 2) {
    throw new CsvInputError(
      `List all ${dailyCount} times of day in a Time column, such as 8:00, 14:00, 20:00.`,
    );
  }
  return [suggestAdditionalTime([startTime])];
}

export function createHealthEntryReader(
  context: SheetContext,
): Reader<ImportedRow<'healthEntries'>> {
  const { repeatInterval: intervalSchema, additionalTimes: timesSchema } = healthEntryFields;
  const readTimes = createValueReader(context, 'time', parseTimeList);
  const readAdditionalTimes = createValueReader(context, 'additionalTimes', parseTimeList);
  const readStart = createStartReader(context, (cells) => readTimes(cells)?.[0] ?? null);
  const repeatUnit = findHeaderUnit(context, 'repeat', findRepeatUnit);
  const readRepeat = createValueReader(context, 'repeat', (text): RepeatCell => {
    const cell = parseRepeat(text, repeatUnit);
    return { ...cell, interval: validateValue(intervalSchema, cell.interval) };
  });
  const readInterval = createNumberReader(context, 'repeatInterval', parseNumber, intervalSchema);
  const readRecurrenceStart = createDateReader(context, 'recurrenceStart', parseDateTime);
  const readEntry = combineReaders<ImportedRow<'healthEntries'>>({
    ...createCommonReaders(context),
    start: readStart,
    end: createDateReader(context, 'end', (text, dateContext) =>
      OPEN_END_PATTERN.test(text) ? null : parseDate(text, dateContext),
    ),
    repeat: (cells) => readRepeat(cells)?.repeat ?? 'none',
    repeatInterval: (cells) => readInterval(cells) ?? readRepeat(cells)?.interval ?? 1,
    additionalTimes(cells) {
      const listedTimes = [
        ...(readTimes(cells)?.slice(1) ?? []),
        ...(readAdditionalTimes(cells) ?? []),
      ];
      const dailyCount = readRepeat(cells)?.dailyCount ?? 1;
      return validateValue(
        timesSchema,
        completeDoseTimes(getTimePart(readStart(cells)), listedTimes, dailyCount),
      );
    },
    reminderOffsetMin: createMinutesReader(context, 'reminderOffsetMin'),
    recurrenceStart(cells) {
      const cell = readRecurrenceStart(cells);
      return cell ? joinDateTime(cell.date, cell.time ?? DEFAULT_TIME) : readStart(cells);
    },
  });
  return (cells) => {
    const entry = readEntry(cells);
    if (!isValidEndDate(getDatePart(entry.start), entry.end)) {
      throw new CsvInputError('The end date can’t be before the start date.');
    }
    return entry;
  };
}
