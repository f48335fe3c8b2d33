import type { ClockTime } from '../../calendar/calendar-date';
import { listDailyTimes } from '../../calendar/recurrence';
import type { Prescription } from '../../schemas/schedule-fields';
import { NAMED_DOSE_UNITS } from '../../treatments/dose-amounts';
import { memoizeByValue } from '../../utilities/memoize';
import { parseDose, parseUngroupedNumber, splitQuantity } from '../cells/numbers';
import { parseTime } from '../cells/times';
import { splitHeader } from '../headers';
import { normalizeTerm, type Vocabulary } from '../vocabulary';
import {
  createNumberReader,
  createTextReader,
  createValueReader,
  type ReaderFactory,
} from './column-readers';
import { getHeader } from './conventions';

const PLURAL_FORMS = ['one', 'few', 'many', 'other'] as const;

/** Reads "08:00 = 3; 20:00 = 2.5". */
function parseAmountsByTime(text: string): Record<ClockTime, number> {
  const entries = text.split(';').map((entry) => {
    const [time = '', amount = ''] = entry.split('=').map((part) => part.trim());
    return [parseTime(time), parseUngroupedNumber(amount)] as const;
  });
  return Object.fromEntries(entries);
}

/** The stored name of a unit that the app translates, such as "Tabletten"; otherwise `text`. */
function toStoredUnit(text: string, { getTerms }: Vocabulary): string {
  const term = normalizeTerm(text);
  const namedUnit = NAMED_DOSE_UNITS.find(
    (unit) =>
      getTerms(`schedule.units.${unit}`).has(term) ||
      PLURAL_FORMS.some((form) => getTerms(`schedule.amounts.${unit}_${form}`).has(term)),
  );
  return namedUnit ?? text;
}

export const DOSE_READERS = {
  doseAmount: (context, { column }) => createNumberReader(context, column, parseDose),
  doseAmounts(context, { column }) {
    const readAmounts = createNumberReader(context, column, (text, separator) =>
      text.includes('=') ? parseAmountsByTime(text) : parseDose(text, separator),
    );
    return (cells, prescription: Prescription) => {
      const amounts = readAmounts(cells);
      if (typeof amounts !== 'number') return amounts;
      return Object.fromEntries(listDailyTimes(prescription).map((time) => [time, amounts]));
    };
  },
  /** The unit follows the amount, is in its own column or is in the amount's header. */
  doseUnit(context, { column }) {
    const readDose = createValueReader(context, 'dose', splitQuantity);
    const readUnit = createTextReader(context, column);
    const { remark } = splitHeader(getHeader(context, 'dose'));
    const getStoredUnit = memoizeByValue((text: string) => toStoredUnit(text, context.vocabulary));
    return (cells) => {
      const dose = readDose(cells);
      const unit = dose?.unit ?? readUnit(cells) ?? (dose && remark);
      return unit && getStoredUnit(unit);
    };
  },
} satisfies Record<string, ReaderFactory>;
