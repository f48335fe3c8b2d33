import { expect, it } from 'vitest';

import { loadCatalog } from '../messages/catalogs';
import { LANGUAGES } from '../messages/languages';
import { createMessageFormatter } from '../messages/message-formatter';
import { TABLE_NAMES } from '../tables/tables';
import { runToCompletion } from '../utilities/incremental-task';
import { formatHeader, listSheetFields, listWrittenColumns } from './columns';
import { classifySheet } from './parsing/classify-sheet';
import { loadVocabulary } from './vocabulary';

const vocabulary = await loadVocabulary();

it.each(TABLE_NAMES)('has a format for each field of %s', (table) => {
  expect(listSheetFields(table).filter(({ format }) => format === 'json')).toEqual([]);
});

it.each(LANGUAGES)('recognizes each table and column by its headers in %s', async (language) => {
  const formatMessage = createMessageFormatter(await loadCatalog(language));
  for (const table of TABLE_NAMES) {
    const columns = listSheetFields(table).flatMap(listWrittenColumns);
    const headers = columns.map((column) => formatHeader(column, formatMessage));
    const sheet = { name: null, headers, rows: [], sampleCells: [] };
    expect(runToCompletion(classifySheet(sheet, { vocabulary, formatMessage }))).toEqual({
      sheet,
      table,
      mapping: Object.fromEntries(columns.map((column, index) => [column, index])),
    });
  }
});
