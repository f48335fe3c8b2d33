import type { CalendarDate } from '@pet-records/domain/calendar/calendar-date';
import { encodeMessage } from '@pet-records/domain/messages/message';
import { parseDecimal } from '@pet-records/domain/numbers/decimal';
import { calendarDateSchema } from '@pet-records/domain/schemas/fields';
import { parseDoseAmount } from '@pet-records/domain/treatments/dose-amounts';
import * as v from 'valibot';

// Adapters from the text of an input to the domain schema of its field.

/** Trims the text. Blank text becomes `null`. */
export function fromOptionalText<Output>(
  schema: v.GenericSchema<string | null | undefined, Output>,
): v.GenericSchema<string, Output> {
  return v.pipe(
    v.string(),
    v.transform((text): string | null | undefined => text.trim() || null),
    schema,
  );
}

export function fromRequiredText(schema: v.GenericSchema<string>): v.GenericSchema<string> {
  return v.pipe(v.string(), v.trim(), schema);
}

/** Blank text becomes `null`, and text that is no number NaN, so `schema` supplies the message. */
export function fromDecimalText<Output>(
  schema: v.GenericSchema<unknown, Output>,
  locale: string,
): v.GenericSchema<string, Output> {
  return v.pipe(
    v.string(),
    v.transform((text): unknown =>
      text.trim() === '' ? null : (parseDecimal(text, locale) ?? NaN),
    ),
    schema,
  );
}

/** A stored date stays valid: it may have been entered in a time zone further east. */
export function createPastDateSchema(
  today: CalendarDate,
  storedDate?: CalendarDate | null,
): v.GenericSchema<string> {
  return v.pipe(
    calendarDateSchema,
    v.check((date) => date <= today || date === storedDate, encodeMessage('editor.futureDate')),
  );
}

/** Like `fromDecimalText`, but it also reads fractions. */
export function fromAmountText<Output>(
  schema: v.GenericSchema<unknown, Output>,
  locale: string,
): v.GenericSchema<string, Output> {
  return v.pipe(
    v.string(),
    v.transform((text): unknown => (text.trim() ? (parseDoseAmount(text, locale) ?? NaN) : null)),
    schema,
  );
}
