import {
  format,
  type FormatDateInfo,
  getFormatDateInfo,
  getFormatFromId,
  getFormatInfo,
} from 'numfmt';

import { memoizeByValue } from '../../../utilities/memoize';
import type { Cell } from '../sheet';
import { type DateSystem, formatSerialNumber } from './serial-numbers';

/** Spreadsheet programs show no more, and further digits are a formula's rounding error. */
const SIGNIFICANT_DIGIT_COUNT = 15;
/** Groups: unit. As in `0.0 "kg"` and `#,##0\ \g`. */
const UNIT_SUFFIX_PATTERN = /^[#0,.]+((?:"[^"]*"|\\.| )+)$/;

/** A pattern, such as `dd/mm/yy` or `0%`, or the id of a built-in one. */
export type NumberFormat = string | number;

/** Gives a number the meaning that its cell's format shows. */
export type NumberConverter = (value: number) => Cell;

function roundToShownDigits(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

function formatDateCell(value: number, info: FormatDateInfo, dateSystem: DateSystem): string {
  const [date = '#', time = ''] = formatSerialNumber(value, dateSystem)?.split('T') ?? [];
  // Day 0 is no date: the cell holds only a time, or a formula that refers to an empty cell.
  if (value >= 0 && value < 1) return time.slice(0, 5);
  if (info.hours || !time.startsWith('00:00')) return `${date} ${time.slice(0, 5)}`;
  // A typed "Mar-19" is stored as the first of the month, and shown without a day.
  return info.day ? date : date.replace(/-01$/, '');
}

/** A fourth decimal keeps 1.234 from being read as 1234. */
function formatQuantity(value: number, unit: string): string {
  return String(roundToShownDigits(value)).replace(/\.\d{3}$/, '$&0') + unit;
}

export function createNumberConverter(
  numberFormat: NumberFormat,
  dateSystem: DateSystem,
): NumberConverter {
  const pattern = typeof numberFormat === 'string' ? numberFormat : getFormatFromId(numberFormat);
  const { type, isPercent } = getFormatInfo(pattern);
  const dateInfo = getFormatDateInfo(pattern);
  // Of the two types, only the first is right for `mm:ss`, and only the second for `[h]`.
  if (type === 'time' || dateInfo.type === 'time') {
    const hours = /\[[hms]+\]/i.test(pattern) ? '[hh]' : 'hh';
    return memoizeByValue((value) => format(`${hours}:mm${dateInfo.seconds ? ':ss' : ''}`, value));
  }
  if (dateInfo.type !== 'none') return (value) => formatDateCell(value, dateInfo, dateSystem);
  if (isPercent) return (value) => formatQuantity(value * 100, '%');
  if (type === 'fraction') return (value) => format(pattern, value).trim().replace(/ +/g, ' ');
  const unit = UNIT_SUFFIX_PATTERN.exec(pattern)?.[1]?.replace(/["\\]/g, '').trim() ?? '';
  return /^[a-zµ°][a-z/.]*$/i.test(unit)
    ? (value) => formatQuantity(value, ` ${unit}`)
    : roundToShownDigits;
}
