import { addMinutes, type ClockTime, type LocalDateTime } from '../../calendar/calendar-date';
import { listDailyTimes } from '../../calendar/recurrence';
import { toLocalDateTime } from '../../calendar/time-zone';
import type { Formatter } from '../../formatting/formatter';
import { getPlainLabel, type LookupIndex } from '../../lookups/labels';
import {
  fromKilograms,
  inferInputUnit,
  type MassUnit,
  toKilograms,
  WEIGHT_DECIMAL_COUNT,
} from '../../numbers/mass-units';
import { findParentRecord } from '../../records/parent-records';
import { getRecordTitle } from '../../records/record-summaries';
import type { Prescription } from '../../schemas/schedule-fields';
import type { CellFormat, WordName } from '../../tables/column-definition';
import type { LookupKind } from '../../tables/definitions/lookup-items';
import {
  getFieldValue,
  type HealthEntry,
  type HealthLog,
  type PetRecords,
  type Weight,
} from '../../tables/tables';
import { formatDoseUnit } from '../../treatments/dose-amounts';
import { formatWeekday } from '../../treatments/prescription-text';
import { getScheduledAmount } from '../../treatments/prescriptions';
import { memoizeWeakly } from '../../utilities/memoize';
import { formatExactTime } from '../cells/exact-times';
import { formatWord, type SheetField } from '../columns';
import type { OutputCell } from '../files/sheet';

export interface WriteContext {
  formatter: Formatter;
  lookupIndex: LookupIndex;
  /** The IANA zone in which instants are written. */
  timeZone: string;
  /** The pet of a record, with its other records. */
  records?: PetRecords;
  /** Whether another pet has the same name, so that only the id tells them apart. */
  isPetNameShared?: boolean;
}

/** Each writer declares the types of the value and the row that its format is defined for. */
type CellWriter = (value: never, context: WriteContext, row: never) => OutputCell[];

const getMaxWeightKg = memoizeWeakly((weights: readonly Weight[]) =>
  weights.reduce((max, { valueKg }) => Math.max(max, valueKg), 0),
);

/** The amount as it was typed in `unit`, or with as many decimals as restore `valueKg` exactly. */
function convertLosslessly(valueKg: number, unit: MassUnit): number {
  const amount = fromKilograms(valueKg, unit);
  return toKilograms(amount, unit) === valueKg
    ? amount
    : fromKilograms(valueKg, unit, WEIGHT_DECIMAL_COUNT);
}

/** All weights of a pet are in one unit, so that they can be charted. */
function writeWeight(valueKg: number, { records, formatter }: WriteContext): OutputCell[] {
  const maxKg = (records && getMaxWeightKg(records.weights)) ?? valueKg;
  const unit = records?.pet.weightUnit ?? inferInputUnit(maxKg, formatter.options.weightUnit);
  return [convertLosslessly(valueKg, unit), unit];
}

/** One number if every dose has the same amount, and otherwise "08:00 = 3; 20:00 = 2.5". */
function writeDoseAmounts(amounts: Record<ClockTime, number>, row: Prescription): OutputCell {
  const entries = Object.entries(amounts).sort();
  const sharedAmount = entries.length === listDailyTimes(row).length && getScheduledAmount(row);
  return sharedAmount || entries.map(([time, amount]) => `${time} = ${amount}`).join('; ');
}

/** An imported entry has another `createdAt`, so the time that a `null` stands for is written. */
function getTrackingStart(entry: HealthEntry, timeZone: string): LocalDateTime {
  if (entry.trackedFrom) return entry.trackedFrom;
  const createdAt = toLocalDateTime(Date.parse(entry.createdAt), timeZone);
  // A dose in the minute of `createdAt` is untracked. In that of `trackedFrom`, only a one-off is.
  return entry.repeat === 'none' ? createdAt : addMinutes(createdAt, 1);
}

const writeDate = (value: string): OutputCell[] => [{ type: 'date', value }];
const writeDateTime = (value: string): OutputCell[] => [{ type: 'dateTime', value }];
const writeWord = (word: WordName, { formatter }: WriteContext): OutputCell[] => [
  formatWord(word, formatter.formatMessage),
];

function writeDateAndTime(dateTime: LocalDateTime): OutputCell[] {
  const [date = '', time = ''] = dateTime.split('T');
  return [...writeDate(date), { type: 'time', value: time }];
}

/** Any other format writes the field's text, number or truth value as it is. */
const CELL_WRITERS: Partial<Record<CellFormat, CellWriter>> = {
  birthDate: writeDate,
  choice: writeWord,
  clockTime: (value: ClockTime) => [{ type: 'time', value }],
  date: writeDate,
  dateAndTime: writeDateAndTime,
  doseAmounts: (amounts, _context, row) => [writeDoseAmounts(amounts, row)],
  doseInstant: (value: string, _context, { completedLocalDateTime }: HealthLog) => [
    completedLocalDateTime && formatExactTime(value, completedLocalDateTime),
  ],
  doseUnit: (unit: string, { formatter }) => [formatDoseUnit(unit, formatter)],
  dueDateAndTime: writeDateAndTime,
  endDate: writeDate,
  exactInstant: (value: string, { timeZone }) => [
    formatExactTime(value, toLocalDateTime(Date.parse(value), timeZone)),
  ],
  firstDose: writeDateAndTime,
  instant: (value: string, { timeZone }) =>
    writeDateTime(toLocalDateTime(Date.parse(value), timeZone)),
  listItem: (id: string, { lookupIndex }) => [getPlainLabel(lookupIndex, id)],
  listKind: (kind: LookupKind, { formatter }) => [formatter.formatMessage(`lists.titles.${kind}`)],
  localDateTime: writeDateTime,
  parent(id: string, { records, lookupIndex }, row) {
    const entry = records && findParentRecord(records, 'healthLogs', row);
    return [entry ? getRecordTitle(entry, lookupIndex) : null, id];
  },
  pet: (id: string, { records, isPetNameShared }) => [
    records?.pet.name ?? null,
    isPetNameShared ? id : null,
  ],
  recurrenceStart: (value: string, _context, { start }: Prescription) =>
    value === start ? [] : writeDateTime(value),
  repeat: writeWord,
  sex: writeWord,
  timeList: (times: ClockTime[]) => [times.join(' ') || null],
  weekdays: (weekdays: number[], { formatter }) => [
    weekdays.map((day) => formatWeekday(day, 'shortWeekday', formatter)).join(', '),
  ],
  weight: writeWeight,
};

/** The cells of `listWrittenColumns(field)`. Empty cells at the end can be absent. */
export function writeCells(field: SheetField, row: object, context: WriteContext): OutputCell[] {
  if (field.format === 'trackingStart') {
    return writeDateTime(getTrackingStart(row as HealthEntry, context.timeZone));
  }
  const value = getFieldValue(row, field.name) ?? null;
  const writeValue = value === null ? undefined : CELL_WRITERS[field.format];
  return writeValue?.(value as never, context, row as never) ?? [value as OutputCell];
}
