import {
  getDatePart,
  getTimePart,
  joinDateTime,
  type LocalDateTime,
} from '@pet-records/domain/calendar/calendar-date';
import type { LookupIndex } from '@pet-records/domain/lookups/labels';
import { encodeMessage } from '@pet-records/domain/messages/message';
import { formatDecimalInput } from '@pet-records/domain/numbers/decimal';
import { getObservationTraits } from '@pet-records/domain/observations/observation-types';
import { clockTimeSchema, createIntegerSchema } from '@pet-records/domain/schemas/fields';
import { observationFields } from '@pet-records/domain/tables/definitions/observations';
import type { Observation } from '@pet-records/domain/tables/tables';
import * as v from 'valibot';

import {
  createPastDateSchema,
  fromDecimalText,
  fromOptionalText,
} from '../../shared/forms/form-schemas';
import type { EditorForm } from '../../shared/forms/use-editor-form';
import type { EditableFields, RecordFormContext } from '../../shared/records/record-form';
import { getTypeDefaults } from './type-defaults';

type TimingValues = Record<'date' | 'time' | 'minutes' | 'seconds', string>;
export type ObservationValues = TimingValues &
  Record<'typeId' | 'value' | 'unit' | 'notes', string>;
export type ObservationContext = RecordFormContext<'observations'>;
export type ObservationEditorForm = EditorForm<ObservationValues, EditableFields<'observations'>>;

const MAX_DURATION_PART = 99_999;

export function toTimingValues({
  start,
  durationSec,
}: Pick<Observation, 'start' | 'durationSec'>): TimingValues {
  return {
    date: getDatePart(start),
    time: getTimePart(start),
    minutes: durationSec === null ? '' : String(Math.floor(durationSec / 60)),
    seconds: durationSec === null ? '' : String(durationSec % 60),
  };
}

function toDurationSec({
  minutes,
  seconds,
}: Record<'minutes' | 'seconds', number | null>): number | null {
  return minutes === null && seconds === null ? null : (minutes ?? 0) * 60 + (seconds ?? 0);
}

export function getObservationValues(
  context: ObservationContext,
  lookupIndex: LookupIndex,
): ObservationValues {
  const { record, savedRecord, presetTypeId, now, locale } = context;
  const typeId = record?.typeId ?? presetTypeId ?? '';
  const value = record?.value ?? null;
  return {
    ...toTimingValues({
      start: savedRecord?.start ?? now,
      durationSec: record?.durationSec ?? null,
    }),
    typeId,
    value: value === null ? '' : formatDecimalInput(value, locale),
    unit:
      value === null ? getTypeDefaults(typeId, context, lookupIndex).unit : (record?.unit ?? ''),
    notes: record?.notes ?? '',
  };
}

/** A stored time stays valid even if it is after `now`: the household may have moved west since. */
export function createObservationSchema(
  { locale, savedRecord }: ObservationContext,
  now: LocalDateTime,
): v.GenericSchema<ObservationValues, EditableFields<'observations'>> {
  const durationPartSchema = fromDecimalText(
    v.nullable(createIntegerSchema(0, MAX_DURATION_PART)),
    locale,
  );
  const isAllowedStart = (start: LocalDateTime): boolean =>
    start <= now || start === savedRecord?.start;
  return v.pipe(
    v.object({
      typeId: observationFields.typeId,
      value: fromDecimalText(observationFields.value, locale),
      unit: fromOptionalText(observationFields.unit),
      date: createPastDateSchema(getDatePart(now), savedRecord && getDatePart(savedRecord.start)),
      time: clockTimeSchema,
      minutes: durationPartSchema,
      seconds: durationPartSchema,
      notes: fromOptionalText(observationFields.notes),
    }),
    v.forward(
      v.partialCheck(
        [['date'], ['time']],
        // A later date has its own error.
        ({ date, time }) => date > getDatePart(now) || isAllowedStart(joinDateTime(date, time)),
        encodeMessage('observations.editor.futureTime'),
      ),
      ['time'],
    ),
    v.forward(
      v.partialCheck(
        [['typeId'], ['value'], ['notes']],
        // A meter can show "HI" in place of a number, which only a note can hold.
        ({ typeId, value, notes }) =>
          !getObservationTraits(typeId).isMeasured || (value ?? notes) !== null,
        encodeMessage('observations.editor.valueRequired'),
      ),
      ['value'],
    ),
    v.forward(
      v.partialCheck(
        [['minutes'], ['seconds']],
        (duration) => v.is(observationFields.durationSec, toDurationSec(duration)),
        encodeMessage('observations.editor.durationTooLong'),
      ),
      ['minutes'],
    ),
    v.transform(({ typeId, value, unit, date, time, notes, ...duration }) => ({
      typeId,
      value,
      unit: value === null ? null : unit,
      start: joinDateTime(date, time),
      durationSec: toDurationSec(duration),
      notes,
    })),
  );
}
