import { suggestColumnMapping } from './column-mapping';
import {
  type CsvField,
  IMPORT_TABLE_NAMES,
  type ImportTableName,
  REQUIRED_CSV_FIELDS,
} from './columns';

/** Words in a file's name or headers that outweigh one column of another table. */
const KEYWORD_PATTERNS: Partial<Record<ImportTableName, RegExp>> = {
  weights: /weigh/i,
  appointments: /appointment|visit/i,
  healthEntries: /health|medic|vaccin|treatment/i,
  trainingEntries: /training|skill|command/i,
};

/** The table that takes the most columns and lacks the fewest required ones. */
export function suggestTable(headers: readonly string[], fileName: string): ImportTableName {
  const text = [fileName, ...headers].join(' ');
  return IMPORT_TABLE_NAMES.map((table) => {
    const mapping = suggestColumnMapping(headers, table);
    // Nearly every file names a pet, so a name alone does not make a list of pets.
    const keyFields: readonly CsvField[] =
      table === 'pets' ? ['name', 'species'] : REQUIRED_CSV_FIELDS[table];
    const completenessScore = keyFields.every((field) => field in mapping) ? 2 : 0;
    const keywordScore = KEYWORD_PATTERNS[table]?.test(text) ? 1.5 : 0;
    return { table, score: Object.keys(mapping).length + completenessScore + keywordScore };
  }).reduce((best, candidate) => (candidate.score > best.score ? candidate : best)).table;
}
