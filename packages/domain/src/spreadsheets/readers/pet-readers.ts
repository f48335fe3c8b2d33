import { parseBirthDate } from '../cells/dates';
import { findNeuterStatus, parseBoolean, parseSex } from '../cells/keywords';
import { parseMicrochip } from '../cells/text';
import {
  createDateReader,
  createTextReader,
  createValueReader,
  type Reader,
  type ReaderFactory,
} from './column-readers';
import type { SheetContext } from './conventions';

function createSexReader(context: SheetContext): Reader<ReturnType<typeof parseSex> | null> {
  return createValueReader(context, 'sex', (text) => parseSex(text, context.vocabulary));
}

export const PET_READERS = {
  sex(context) {
    const readSex = createSexReader(context);
    return (cells) => readSex(cells)?.sex ?? null;
  },
  neutered(context, { column }) {
    const { vocabulary } = context;
    const readSex = createSexReader(context);
    const readNeutered = createValueReader(
      context,
      column,
      (text) => findNeuterStatus(text, vocabulary) ?? parseBoolean(text, vocabulary),
    );
    return (cells) => readNeutered(cells) ?? readSex(cells)?.neutered ?? null;
  },
  birthDate(context, { column }) {
    const readBirth = createDateReader(context, column, parseBirthDate);
    return (cells) => readBirth(cells)?.date ?? null;
  },
  birthDateEstimated(context, { column }) {
    const readBirth = createDateReader(context, 'birthDate', parseBirthDate);
    const readFlag = createValueReader(context, column, (text) =>
      parseBoolean(text, context.vocabulary),
    );
    return (cells) => Boolean(readFlag(cells)) || Boolean(readBirth(cells)?.isEstimated);
  },
  microchip: (context, { column }) => createTextReader(context, column, parseMicrochip),
} satisfies Record<string, ReaderFactory>;
