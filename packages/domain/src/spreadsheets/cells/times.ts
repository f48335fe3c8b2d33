import { type ClockTime, isClockTime } from '../../calendar/calendar-date';
import { createMessage } from '../../messages/message';
import { getExcerpt, InputError } from '../errors';
import { findWord, type Vocabulary } from '../vocabulary';

/** Groups: hour, minute, "a" or "p". */
const TIME_PATTERN =
  /^(\d{1,2})(?:(?:[:.u時]| ?h ?)(\d\d)分?(?::\d\d(?:[.,]\d+)?)?)?\s*(?:([ap])\.?(?:\s?m\.?)?)?$/i;

/** Reads "15:00", "15.00", "1500", "15h", "noon", "3 PM" and "午後3時". Seconds are dropped. */
export function parseTime(text: string): ClockTime {
  const plainText = text
    .replace(/^(12 ?)?(noon|midday)$/i, '12:00')
    .replace(/時半$/, ':30')
    .replace(
      /(\d)([:.]\d\d)? ?(?:h|uhr|uur|時)$/i,
      (_match, hour: string, minute?: string) => hour + (minute ?? ':00'),
    )
    .replace(/^午前 ?(.+)/, '$1am')
    .replace(/^午後 ?(.+)/, '$1pm')
    .replace(/^(\d\d?)(\d\d)$/, '$1:$2');
  const [, hourText, minute, period] = TIME_PATTERN.exec(plainText) ?? [];
  const writtenHour = Number(hourText);
  const hour = period ? (writtenHour % 12) + (/p/i.test(period) ? 12 : 0) : writtenHour;
  const time = `${String(hour).padStart(2, '0')}:${minute ?? '00'}`;
  // "3" could be morning or afternoon, and "0.25" is a spreadsheet's unformatted 06:00.
  const isUnambiguous = period ? writtenHour <= 12 : minute !== undefined && !text.startsWith('0.');
  if (!isUnambiguous || !isClockTime(time)) {
    throw new InputError(createMessage('spreadsheets.cell.notTime', { text: getExcerpt(text) }));
  }
  return time;
}

export function parseTimeList(text: string, vocabulary: Vocabulary): ClockTime[] {
  return text
    .replace(/(\d) ?h ?(\d\d)(?! ?h|[\d:])/gi, '$1h$2')
    .replace(/ [a-z]+ /gi, (word) => (findWord(word, ['filler'], vocabulary) ? ',' : word))
    .split(/[,;|/&、]|\s(?=\d)/)
    .map((part) => part.trim())
    .filter(Boolean)
    .map(parseTime);
}
