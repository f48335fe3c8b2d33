import {
  compareChronologically,
  getDatePart,
  getTimePart,
  type LocalDateTime,
} from '../calendar/calendar-date';
import { toLocalDateTime } from '../calendar/time-zone';
import { listEntryLogs } from '../care/dose-logs';
import type { Household } from '../records/household';
import { getPlainLabel, listLookupOptions } from '../lookups/labels';
import type { WeightUnit } from '../numbers/mass-units';
import { LOOKUP_KINDS } from '../tables/definitions/lookup-items';
import type {
  Appointment,
  HealthEntry,
  PetRecords,
  RecordTableName,
  TableName,
} from '../tables/tables';
import {
  fromKilograms,
  inferInputUnit,
  type MassUnit,
  toKilograms,
  WEIGHT_DECIMAL_COUNT,
} from '../numbers/mass-units';
import { CSV_FIELDS, CSV_HEADERS } from './columns';
import { type CellValue, writeCsv } from './write-csv';

interface CsvExportOptions {
  locale: string;
  weightUnit: WeightUnit;
  /** The IANA zone in which the times of photos are written. */
  timeZone: string;
}

const EXPORT_FIELDS = {
  ...CSV_FIELDS,
  healthLogs: ['pet', 'date', 'time', 'type', 'details', 'status', 'completed', 'notes', 'cost'],
  photos: ['pet', 'date', 'time', 'caption'],
  schedulePhases: ['pet'],
  observations: ['pet'],
  attachments: ['pet'],
  householdSettings: ['name'],
  lookupItems: ['list', 'name'],
} as const;
const EXPORT_HEADERS = {
  ...CSV_HEADERS,
  status: 'Status',
  completed: 'Completed',
  caption: 'Caption',
  list: 'List',
};

type ExportContext = Household & CsvExportOptions;
/** A record's `pet` is added by `listRows`. */
type ExportRow<Table extends TableName> = Record<
  Exclude<(typeof EXPORT_FIELDS)[Table][number], 'pet'>,
  CellValue
>;
interface DateColumns {
  date: string;
  time?: string;
}

function splitDateTime(dateTime: LocalDateTime): Required<DateColumns> {
  return { date: getDatePart(dateTime), time: getTimePart(dateTime) };
}

/** Spreadsheets recognize a date-time with a space, and not with a "T". */
function formatDateTime(dateTime: LocalDateTime | null): string | null {
  return dateTime?.replace('T', ' ') ?? null;
}

/** The amount as it was typed in `unit`, or with as many decimals as restore `valueKg` exactly. */
function convertLosslessly(valueKg: number, unit: MassUnit): number {
  const amount = fromKilograms(valueKg, unit);
  return toKilograms(amount, unit) === valueKg
    ? amount
    : fromKilograms(valueKg, unit, WEIGHT_DECIMAL_COUNT);
}

function getScheduleColumns(
  row: Appointment | HealthEntry,
  { lookupIndex }: Household,
): Required<DateColumns> & { type: string } {
  return { ...splitDateTime(row.start), type: getPlainLabel(lookupIndex, row.typeId) };
}

const EXPORT_ROW_MAPPERS: {
  [Table in RecordTableName]: (
    records: PetRecords,
    context: ExportContext,
  ) => readonly (ExportRow<Table> & DateColumns)[];
} = {
  events: ({ events }, { lookupIndex }) =>
    events.map((row) => ({ ...row, type: getPlainLabel(lookupIndex, row.typeId) })),
  appointments: ({ appointments }, context) =>
    appointments.map((row) => ({ ...row, ...getScheduleColumns(row, context) })),
  healthEntries: ({ healthEntries }, context) =>
    healthEntries.map((row) => ({
      ...row,
      ...getScheduleColumns(row, context),
      additionalTimes: row.additionalTimes.join(' '),
      recurrenceStart:
        row.recurrenceStart === row.start ? null : formatDateTime(row.recurrenceStart),
    })),
  healthLogs: (records, { lookupIndex }) =>
    records.healthEntries.flatMap((entry) =>
      listEntryLogs(records, entry).map((row) => ({
        ...row,
        ...splitDateTime(row.occurrenceStart),
        type: getPlainLabel(lookupIndex, entry.typeId),
        details: entry.details,
        completed: formatDateTime(row.completedLocalDateTime),
      })),
    ),
  schedulePhases: () => [],
  observations: () => [],
  attachments: () => [],
  trainingEntries: ({ trainingEntries }) => trainingEntries,
  weights({ weights }, { weightUnit }) {
    // The numbers that the owner typed, and in one unit for each pet so that they can be charted.
    const maxKg = weights.reduce((max, { valueKg }) => Math.max(max, valueKg), 0);
    const unit = inferInputUnit(maxKg, weightUnit);
    return weights.map(({ date, valueKg }) => ({
      date,
      unit,
      weight: convertLosslessly(valueKg, unit),
    }));
  },
  photos: ({ photos }, { timeZone }) =>
    photos.map(({ caption, takenAt }) => ({
      caption,
      ...splitDateTime(toLocalDateTime(Date.parse(takenAt), timeZone)),
    })),
};

function listRows(table: TableName, context: ExportContext): CellValue[][] {
  const { pets, lookupIndex } = context;
  if (table === 'lookupItems') {
    return LOOKUP_KINDS.flatMap((kind) =>
      listLookupOptions(lookupIndex, kind).map(({ label }) => [
        lookupIndex.formatMessage(`lists.titles.${kind}`),
        label,
      ]),
    );
  }
  if (table === 'householdSettings') return [];
  if (table === 'pets') {
    return pets.map(({ pet }) => {
      const species = getPlainLabel(lookupIndex, pet.speciesId);
      const row = {
        ...pet,
        species,
        group: pet.groupId && getPlainLabel(lookupIndex, pet.groupId),
      };
      return EXPORT_FIELDS.pets.map((field) => row[field]);
    });
  }
  return pets.flatMap((records) =>
    [...EXPORT_ROW_MAPPERS[table](records, context)]
      .sort(
        (first, second) =>
          compareChronologically(first.date, second.date) ||
          compareChronologically(first.time ?? '', second.time ?? ''),
      )
      .map((row) =>
        EXPORT_FIELDS[table].map((field) =>
          field === 'pet' ? records.pet.name : (row as ExportRow<RecordTableName>)[field],
        ),
      ),
  );
}

/** The text of a CSV file, to be saved as UTF-8. Records are grouped by pet, the oldest first. */
export function exportCsvTable(
  table: TableName,
  household: Household,
  options: CsvExportOptions,
): string {
  const headers = EXPORT_FIELDS[table].map((field) => EXPORT_HEADERS[field]);
  return writeCsv([headers, ...listRows(table, { ...household, ...options })], options.locale);
}
