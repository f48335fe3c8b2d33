import { addOunces, convertWeight, parseMassUnit, parseWeight } from '../cells/weights';
import { resolveMassUnit, type SheetContext } from '../conventions';
import type { ImportedRow } from '../import-types';
import {
  combineReaders,
  createNumberReader,
  createValueReader,
  type Reader,
  requireValue,
} from './column-readers';
import { createPetNameReader, createRecordDateReader } from './record-readers';

export function createWeightReader(context: SheetContext): Reader<ImportedRow<'weights'>> {
  const defaultUnit = resolveMassUnit(context);
  const columnUnit = context.mapping.unit === undefined ? defaultUnit : null;
  const readCell = createNumberReader(context, 'weight', (text, separator) =>
    parseWeight(text, separator, columnUnit),
  );
  const readOunces = createNumberReader(context, 'ounces', parseWeight);
  const readWeight = requireValue(
    context,
    'weight',
    (cells) => readCell(cells) ?? (readOunces(cells) && { amount: 0, unit: 'lb' as const }),
  );
  const readUnit = createValueReader(context, 'unit', parseMassUnit);
  return combineReaders<ImportedRow<'weights'>>({
    pet: createPetNameReader(context),
    date: createRecordDateReader(context),
    valueKg(cells) {
      const { amount, unit: cellUnit } = readWeight(cells);
      const unit = cellUnit ?? readUnit(cells) ?? defaultUnit;
      // Beside any unit but pounds, ounces can only be the same weight again.
      const ounces = unit === 'lb' ? readOunces(cells) : null;
      return convertWeight(ounces ? addOunces(amount, ounces.amount) : amount, unit);
    },
  });
}
