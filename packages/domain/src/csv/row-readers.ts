import { getDatePart, joinDateTime, type LocalDateTime } from '../calendar/calendar-date';
import {
  appointmentFields,
  eventFields,
  healthEntryFields,
  lookupItemFields,
  petFields,
  trainingEntryFields,
} from '../schemas/table-fields';
import { allowNull } from '../schemas/fields';
import { END_DATE_MESSAGE, isValidEndDate } from '../schemas/tables';
import { parseDate, parseDateTime } from './cells/dates';
import { parseBoolean, parseRepeat, parseSex } from './cells/keywords';
import { parseCost, parseNumber, parseRating } from './cells/numbers';
import { parseMicrochip, parseText } from './cells/text';
import { findMinutesPerUnit, parseDuration, parseTime, parseTimeList } from './cells/times';
import { convertWeight, parseMassUnit, parseWeight } from './cells/weights';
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
import type { ImportTableName } from './columns';
import { findHeaderUnit, resolveMassUnit, type SheetContext } from './conventions';
import { CsvInputError } from './errors';
import type { ImportedRow } from './import-types';

const DEFAULT_TYPE = 'Other';
const DEFAULT_TIME = '09:00';
const DEFAULT_DURATION_MIN = 30;

function createPetNameReader(context: SheetContext): Reader<string | null> {
  const { pet = null, mapping } = context;
  if (pet !== null || mapping.pet === undefined) return () => pet;
  return createTextReader(context, 'pet', petFields.name);
}

type CommonFields = Omit<ImportedRow<'events'>, 'date'>;

/** The readers that events, appointments and health entries share. */
function createCommonReaders(context: SheetContext): {
  [Key in keyof CommonFields]: Reader<CommonFields[Key]>;
} {
  return {
    pet: createPetNameReader(context),
    type: createTextReader(
      context,
      'type',
      lookupItemFields.label,
      (cell) => parseText(cell) ?? DEFAULT_TYPE,
    ),
    details: createTextReader(context, 'details', eventFields.details),
    cost: createNumberReader(context, 'cost', parseCost, eventFields.cost),
  };
}

function createStartReader(context: SheetContext): Reader<LocalDateTime> {
  const readDateTime = requireValue('date', createDateReader(context, 'date', parseDateTime));
  const readTime = createValueReader(context, 'time', parseTime);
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

function createPetReader(context: SheetContext): Reader<ImportedRow<'pets'>> {
  const readSex = createValueReader(context, 'sex', parseSex);
  const readNeutered = createValueReader(context, 'neutered', parseBoolean);
  const readEstimated = createValueReader(context, 'birthDateEstimated', parseBoolean);
  return combineReaders<ImportedRow<'pets'>>({
    name: createTextReader(context, 'name', petFields.name),
    species: createTextReader(context, 'species', lookupItemFields.label),
    breed: createTextReader(context, 'breed', petFields.breed),
    sex: (cells) => readSex(cells)?.sex ?? 'unknown',
    neutered: (cells) => readNeutered(cells) ?? readSex(cells)?.neutered ?? false,
    birthDate: createDateReader(context, 'birthDate', parseDate),
    birthDateEstimated: (cells) => readEstimated(cells) ?? false,
    microchip: createTextReader(context, 'microchip', petFields.microchip, parseMicrochip),
    group: createTextReader(context, 'group', allowNull(lookupItemFields.label)),
    notes: createTextReader(context, 'notes', petFields.notes),
    medicalAlerts: createTextReader(context, 'medicalAlerts', petFields.medicalAlerts),
    vetContact: createTextReader(context, 'vetContact', petFields.vetContact),
    careInstructions: createTextReader(context, 'careInstructions', petFields.careInstructions),
    archivedOn: createDateReader(context, 'archivedOn', parseDate),
  });
}

function createWeightReader(context: SheetContext): Reader<ImportedRow<'weights'>> {
  const readWeight = requireValue('weight', createNumberReader(context, 'weight', parseWeight));
  const readUnit = createValueReader(context, 'unit', parseMassUnit);
  const defaultUnit = resolveMassUnit(context);
  return combineReaders<ImportedRow<'weights'>>({
    pet: createPetNameReader(context),
    date: requireValue('date', createDateReader(context, 'date', parseDate)),
    valueKg(cells) {
      const { amount, unit } = readWeight(cells);
      return convertWeight(amount, unit ?? readUnit(cells) ?? defaultUnit);
    },
  });
}

function createEventReader(context: SheetContext): Reader<ImportedRow<'events'>> {
  return combineReaders<ImportedRow<'events'>>({
    ...createCommonReaders(context),
    date: requireValue('date', createDateReader(context, 'date', parseDate)),
  });
}

function createAppointmentReader(context: SheetContext): Reader<ImportedRow<'appointments'>> {
  const readDuration = createMinutesReader(context, 'durationMin');
  return combineReaders<ImportedRow<'appointments'>>({
    ...createCommonReaders(context),
    start: createStartReader(context),
    durationMin: (cells) => readDuration(cells) ?? DEFAULT_DURATION_MIN,
    location: createTextReader(context, 'location', appointmentFields.location),
    reminderOffsetMin: createMinutesReader(context, 'reminderOffsetMin'),
  });
}

function createHealthEntryReader(context: SheetContext): Reader<ImportedRow<'healthEntries'>> {
  const { repeatInterval: intervalSchema, additionalTimes: timesSchema } = healthEntryFields;
  const readStart = createStartReader(context);
  const readRepeat = createValueReader(context, 'repeat', (text) => {
    const { repeat, interval } = parseRepeat(text);
    return { repeat, interval: validateValue(intervalSchema, interval) };
  });
  const readInterval = createNumberReader(context, 'repeatInterval', parseNumber, intervalSchema);
  const readTimes = createValueReader(context, 'additionalTimes', (text) =>
    validateValue(timesSchema, parseTimeList(text)),
  );
  const readRecurrenceStart = createDateReader(context, 'recurrenceStart', parseDateTime);
  const readEntry = combineReaders<ImportedRow<'healthEntries'>>({
    ...createCommonReaders(context),
    start: readStart,
    end: createDateReader(context, 'end', parseDate),
    repeat: (cells) => readRepeat(cells)?.repeat ?? 'none',
    repeatInterval: (cells) => readInterval(cells) ?? readRepeat(cells)?.interval ?? 1,
    additionalTimes: (cells) => readTimes(cells) ?? [],
    reminderOffsetMin: createMinutesReader(context, 'reminderOffsetMin'),
    recurrenceStart(cells) {
      const cell = readRecurrenceStart(cells);
      return cell ? joinDateTime(cell.date, cell.time ?? DEFAULT_TIME) : readStart(cells);
    },
  });
  return (cells) => {
    const entry = readEntry(cells);
    if (!isValidEndDate(getDatePart(entry.start), entry.end))
      throw new CsvInputError(END_DATE_MESSAGE);
    return entry;
  };
}

export const ROW_READER_FACTORIES: {
  [Table in ImportTableName]: (context: SheetContext) => Reader<ImportedRow<Table>>;
} = {
  pets: createPetReader,
  weights: createWeightReader,
  events: createEventReader,
  appointments: createAppointmentReader,
  healthEntries: createHealthEntryReader,
  trainingEntries: (context) =>
    combineReaders<ImportedRow<'trainingEntries'>>({
      pet: createPetNameReader(context),
      date: requireValue('date', createDateReader(context, 'date', parseDate)),
      type: createTextReader(context, 'type', trainingEntryFields.type),
      rating: createNumberReader(context, 'rating', parseRating, trainingEntryFields.rating),
      score: createNumberReader(context, 'score', parseNumber, trainingEntryFields.score),
      comments: createTextReader(context, 'comments', trainingEntryFields.comments),
      cost: createNumberReader(context, 'cost', parseCost, trainingEntryFields.cost),
    }),
};
