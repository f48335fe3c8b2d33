import { parseSpreadsheetImport } from '@pet-records/domain';

const REQUIRED_CELLS = {
  pets: { Name: 'Rex', Species: 'Dog' },
  trainingEntries: { Date: '2020-05-07', Type: 'Sit' },
};

/** Parses one row for each object of header and cell in `records`. */
export function parseRecords(table, records, { delimiter = '\t', ...options } = {}) {
  const rows = records.map((record) => ({
    ...(REQUIRED_CELLS[table] ?? { Pet: 'Rex', Date: '2020-05-07' }),
    ...record,
  }));
  const lines = [Object.keys(rows[0]), ...rows.map(Object.values)].map((cells) =>
    cells.join(delimiter),
  );
  const bytes = new TextEncoder().encode(lines.join('\n'));
  return parseSpreadsheetImport(bytes, { table, locale: 'en-US', ...options });
}

export const parseColumn = (table, header, cells, options) =>
  parseRecords(
    table,
    cells.map((cell) => ({ [header]: cell })),
    options,
  );
