import { CSV_HEADERS, type CsvField, IMPORT_FIELDS, type ImportTableName } from './columns';

/** The 0-based column index of each field that has a column. */
export type ColumnMapping = Partial<Record<CsvField, number>>;

const NOTES_ALIASES = 'details, description, notes, note, comments, comment, remarks, memo';

/** Header names beside the field's own name and its export header, the most specific first. */
const HEADER_ALIASES: Partial<Record<CsvField, string>> = {
  name: 'pet name, pets name, animal name, call name, dog name, cat name, pet',
  species: 'animal type, pet type, type of animal, animal, kind, type',
  breed: 'primary breed, breeds, race, variety',
  sex: 'gender',
  neutered: 'spayed, spayed neutered, neutered spayed, spayed or neutered, fixed, desexed, altered',
  birthDate: 'dob, birthday, born, birth, hatch date',
  birthDateEstimated: 'estimated',
  microchip: 'microchip number, microchip no, microchip id, chip number, chip no, chip id, chip',
  group: 'category, household',
  notes: NOTES_ALIASES,
  medicalAlerts: 'alerts, allergies, conditions',
  vetContact: 'vet, veterinarian, clinic',
  careInstructions: 'care, instructions',
  pet: 'pet name, pets name, animal name, dog name, cat name, patient, patient name, which pet, name, animal, dog, cat',
  date: 'start date, date time, date and time, event date, appointment date, visit date, training date, date given, date weighed, weighed on, given, given on, administered, timestamp, recorded at, start, when, day, start time',
  time: 'start time, start, times, appointment time, time of day',
  type: 'event type, appointment type, health type, training type, category, kind, event, appointment, skill, command, exercise, activity, training',
  details: `medication, medicine, medication name, drug, vaccine, vaccination, vaccine name, reason, reason for visit, treatment, title, subject, ${NOTES_ALIASES}, item`,
  cost: 'costs, total cost, amount paid, total, price, amount, fee, expense, paid',
  weight: 'body weight, mass, value, kg, kgs, kilograms, lb, lbs, pounds, g, grams, oz, ounces',
  unit: 'units, weight unit, uom',
  ounces: 'oz, weight',
  endTime: 'end, ends, finish, until',
  durationMin: 'length, minutes',
  location: 'place, where, clinic, address, vet',
  reminderOffsetMin: 'reminder offset, alarm, alert',
  repeat:
    'repeats, frequency, recurrence, how often, schedule, repeat every, repeat interval, interval, every',
  repeatInterval: 'interval, every',
  end: 'until, ends, stop date',
  rating: 'stars',
  score: 'points, rating',
  comments: NOTES_ALIASES,
};

/** For a field that none of its names finds, a word that marks its column, as in "Date of visit". */
const HEADER_KEYWORDS: Partial<Record<CsvField, RegExp>> = {
  date: /\bdate\b/,
  cost: /\b(cost|price|charge|fee)s?\b/,
  weight: /\bweight\b/,
};

/** Headers that match a field's name or keyword and mean something else, as in "Amount (ml)". */
const HEADER_EXCLUSIONS: Partial<Record<CsvField, RegExp>> = {
  date: /\b(end|stop|next|expir\w+|birth)\b/,
  cost: /\b(k?g|grams|mg|ml|oz|lbs?|cups?|units?|per|each)\b/,
  weight: /\b(target|goal|ideal|change|gain|loss|units?)\b/,
  ounces: /^(?!.*\b(oz|ounces)\b)/,
  rating: /\b100?\b/,
};

const UNIT_SUFFIX_PATTERN =
  / (in )?(kgs?|kilograms|g|grams|lbs?|pounds|oz|ounces|mins?|minutes|hours|days|weeks|months|usd|eur|gbp)$/;

/** Lower-case words with single spaces between them: `valueKg` and `Value_KG` give "value kg". */
export function normalizeHeader(header: string): string {
  return header
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

/** The comparison key of a header: without case, punctuation, a bracketed remark or a unit. */
function getHeaderKey(header: string): string {
  const name = normalizeHeader(header.replace(/(\S)\s?[([].*/s, '$1'));
  return name.replace(UNIT_SUFFIX_PATTERN, '').replaceAll(' ', '');
}

function listHeaderKeys(field: CsvField): string[] {
  return [CSV_HEADERS[field], field, ...(HEADER_ALIASES[field]?.split(', ') ?? [])].map(
    getHeaderKey,
  );
}

const KNOWN_HEADER_KEYS = new Set((Object.keys(CSV_HEADERS) as CsvField[]).flatMap(listHeaderKeys));

/** How many distinct `cells` are a header name of any table. */
export function countKnownHeaders(cells: readonly string[]): number {
  return new Set(cells.map(getHeaderKey).filter((key) => KNOWN_HEADER_KEYS.has(key))).size;
}

function isExcluded(header: string, field: CsvField, table: ImportTableName): boolean {
  // The amount of a treatment is its dose, unless a currency follows.
  if (table === 'healthEntries' && /^amount$/i.test(header)) return true;
  return HEADER_EXCLUSIONS[field]?.test(normalizeHeader(header)) ?? false;
}

/** Maps each field of `table` to the column with its most specific name. No column is used twice. */
export function suggestColumnMapping(
  headers: readonly string[],
  table: ImportTableName,
): ColumnMapping {
  const columns = headers.map((header, index) => ({ header, index, key: getHeaderKey(header) }));
  const mapping: ColumnMapping = {};

  function mapField(field: CsvField, isMatch: (column: (typeof columns)[number]) => unknown): void {
    if (field in mapping) return;
    const usedIndexes = Object.values(mapping);
    const column = columns
      .filter(isMatch)
      .find(
        ({ header, index }) => !usedIndexes.includes(index) && !isExcluded(header, field, table),
      );
    if (column) mapping[field] = column.index;
  }

  for (const field of IMPORT_FIELDS[table]) {
    for (const key of listHeaderKeys(field)) mapField(field, (column) => column.key === key);
  }
  for (const field of IMPORT_FIELDS[table]) {
    mapField(field, ({ header }) => HEADER_KEYWORDS[field]?.test(normalizeHeader(header)));
  }
  return mapping;
}

/** Whether a column without a field holds part of the record, such as its dose, and not an id or a sum. */
export function isNotesHeader(header: string): boolean {
  return /\b(notes?|comments?|description|dose|dosage|instructions|diagnosis|treatment|due|expir\w+)\b/.test(
    normalizeHeader(header),
  );
}

/** The columns that hold a value and that no field takes. */
export function listUnmappedColumns(
  { headers, rows }: { headers: readonly string[]; rows: readonly { cells: readonly string[] }[] },
  mapping: ColumnMapping,
): { header: string; index: number }[] {
  const usedIndexes = Object.values(mapping);
  return headers
    .map((header, index) => ({ header, index }))
    .filter(
      ({ index }) => !usedIndexes.includes(index) && rows.some(({ cells }) => cells[index]?.trim()),
    );
}
