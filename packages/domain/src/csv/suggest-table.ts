import { suggestColumnMapping } from './column-mapping';
import { IMPORT_TABLE_NAMES, type ImportTableName, REQUIRED_CSV_FIELDS } from './columns';

/** Words in a file's name or headers that decide between tables whose columns fit equally well. */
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
    const isComplete = REQUIRED_CSV_FIELDS[table].every((field) => field in mapping);
    const keywordScore = KEYWORD_PATTERNS[table]?.test(text) ? 0.5 : 0;
    return { table, score: Object.keys(mapping).length + Number(isComplete) + keywordScore };
  }).reduce((best, candidate) => (candidate.score > best.score ? candidate : best)).table;
}
