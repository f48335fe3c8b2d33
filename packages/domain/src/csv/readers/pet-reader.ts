import { allowNull } from '../../schemas/fields';
import { lookupItemFields } from '../../tables/definitions/lookup-items';
import { petFields } from '../../tables/definitions/pets';
import { parseBirthDate, parseDate } from '../cells/dates';
import { parseBoolean, parseSex } from '../cells/keywords';
import { parseMicrochip } from '../cells/text';
import type { SheetContext } from '../conventions';
import { CsvInputError } from '../errors';
import type { ImportedRow } from '../import-types';
import {
  combineReaders,
  createDateReader,
  createNotesReader,
  createTextReader,
  createValueReader,
  type Reader,
} from './column-readers';

function createSpeciesReader(context: SheetContext): Reader<string> {
  const { species, mapping } = context;
  if (species !== undefined) return () => species;
  if (mapping.species !== undefined) {
    return createTextReader(context, 'species', lookupItemFields.label);
  }
  return () => {
    throw new CsvInputError(
      'This file has no Species column. Choose one for all its pets.',
      'species',
    );
  };
}

export function createPetReader(context: SheetContext): Reader<ImportedRow<'pets'>> {
  const readSex = createValueReader(context, 'sex', parseSex);
  const readNeutered = createValueReader(context, 'neutered', parseBoolean);
  const readBirth = createDateReader(context, 'birthDate', parseBirthDate);
  const readEstimated = createValueReader(context, 'birthDateEstimated', parseBoolean);
  return combineReaders<ImportedRow<'pets'>>({
    name: createTextReader(context, 'name', petFields.name),
    species: createSpeciesReader(context),
    breed: createTextReader(context, 'breed', petFields.breed),
    sex: (cells) => readSex(cells)?.sex ?? 'unknown',
    neutered: (cells) => readNeutered(cells) ?? readSex(cells)?.neutered ?? false,
    birthDate: (cells) => readBirth(cells)?.date ?? null,
    birthDateEstimated: (cells) =>
      Boolean(readEstimated(cells)) || Boolean(readBirth(cells)?.isEstimated),
    microchip: createTextReader(context, 'microchip', petFields.microchip, parseMicrochip),
    group: createTextReader(context, 'group', allowNull(lookupItemFields.label)),
    notes: createNotesReader(context, 'notes', petFields.notes),
    medicalAlerts: createTextReader(context, 'medicalAlerts', petFields.medicalAlerts),
    vetContact: createTextReader(context, 'vetContact', petFields.vetContact),
    careInstructions: createTextReader(context, 'careInstructions', petFields.careInstructions),
    archivedOn: createDateReader(context, 'archivedOn', parseDate),
  });
}
