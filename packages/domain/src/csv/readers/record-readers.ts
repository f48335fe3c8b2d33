import type { CalendarDate } from '../../calendar/calendar-date';
import { eventFields } from '../../tables/definitions/events';
import { lookupItemFields } from '../../tables/definitions/lookup-items';
import { petFields } from '../../tables/definitions/pets';
import { parseDate } from '../cells/dates';
import { parseCost } from '../cells/numbers';
import { parseText } from '../cells/text';
import { getHeader, type SheetContext } from '../conventions';
import type { ImportedRow } from '../import-types';
import {
  createDateReader,
  createNotesReader,
  createNumberReader,
  createTextReader,
  type Reader,
  requireValue,
} from './column-readers';

// The readers of the fields that several record tables have.

export function createPetNameReader(context: SheetContext): Reader<string | null> {
  const { pet = null, mapping } = context;
  if (pet !== null || mapping.pet === undefined) return () => pet;
  return createTextReader(context, 'pet', petFields.name);
}

export function createRecordDateReader(context: SheetContext): Reader<CalendarDate> {
  return requireValue(context, 'date', createDateReader(context, 'date', parseDate));
}

/** "Rabies" under the header "Vaccine" is a vaccination. */
function getDefaultType(context: SheetContext): string {
  const header = getHeader(context, 'details');
  if (/vaccin/i.test(header)) return 'Vaccination';
  return /medic|drug/i.test(header) ? 'Medication' : 'Other';
}

type CommonFields = Omit<ImportedRow<'events'>, 'date'>;

/** The readers that events, appointments and health entries share. */
export function createCommonReaders(context: SheetContext): {
  [Key in keyof CommonFields]: Reader<CommonFields[Key]>;
} {
  const defaultType = getDefaultType(context);
  return {
    pet: createPetNameReader(context),
    type: createTextReader(
      context,
      'type',
      lookupItemFields.label,
      (cell) => parseText(cell) ?? defaultType,
    ),
    details: createNotesReader(context, 'details', eventFields.details),
    cost: createNumberReader(context, 'cost', parseCost, eventFields.cost),
  };
}
