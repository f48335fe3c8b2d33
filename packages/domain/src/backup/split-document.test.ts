import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createDocumentSplitter, ROW_PLACEHOLDER } from './split-document';

const textArbitrary = fc.string({ unit: fc.constantFrom(...'{}[]",:\\\n a🐈') });
const rowsArbitrary = fc.array(
  fc.record({ notes: textArbitrary, tables: fc.record({ pets: fc.constant([{}]) }) }),
  { maxLength: 4 },
);

it('finds the rows that JSON.parse does, for any layout and chunk length', () => {
  const property = fc.property(
    fc.record({ invalidRows: rowsArbitrary, pets: rowsArbitrary, events: rowsArbitrary }),
    fc.nat(2),
    fc.integer({ min: 1, max: 40 }),
    ({ invalidRows, pets, events }, indentation, chunkLength) => {
      const document = { before: { invalidRows }, tables: { pets, events }, invalidRows };
      const text = JSON.stringify(document, null, indentation);
      const tables = { pets: [], events: [] };
      const splitter = createDocumentSplitter((table, row) => tables[table].push(JSON.parse(row)));
      for (let index = 0; index < text.length; index += chunkLength) {
        splitter.appendText(text.slice(index, index + chunkLength));
      }
      expect(tables).toEqual({ pets, events });
      expect(JSON.parse(splitter.getOutline())).toEqual({
        ...document,
        tables: {
          pets: pets.map(() => ROW_PLACEHOLDER),
          events: events.map(() => ROW_PLACEHOLDER),
        },
      });
    },
  );
  fc.assert(property, { seed: 20270108, numRuns: 300 });
});
