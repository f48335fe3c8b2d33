import { CSV_FIELDS, CSV_HEADERS, type CsvField, type ImportTableName } from './columns';

/** The 0-based column index of each field that has a column. */
export type ColumnMapping = Partial<Record<CsvField, number>>;

const NOTES_ALIASES = 'details, description, notes, note, comments, comment, remarks, memo';

/** Header names beside the field's own name and its export header, the most specific first. */
const HEADER_ALIASES: Partial<Record<CsvField, string>> = {
  name: 'pet name, pets name, animal name, call name, dog name, cat name, pet',
  species: 'animal type, pet type, type of animal, animal, kind, type',
  breed: 'breeds, race, variety',
  sex: 'gender',
  neutered: 'spayed, spayed neutered, neutered spayed, spayed or neutered, fixed, desexed, altered',
  birthDate: 'date of birth, dob, birthday, born, birth, hatch date',
  birthDateEstimated: 'estimated',
  microchip: 'microchip number, microchip no, microchip id, chip number, chip no, chip id, chip',
  group: 'category, household',
  notes: NOTES_ALIASES,
  medicalAlerts: 'alerts, allergies, conditions',
  vetContact: 'vet, veterinarian, clinic',
  careInstructions: 'care, instructions',
  pet: 'pet name, pets name, animal name, dog name, cat name, patient, name, animal, dog, cat',
  date: 'start, start date, date time, date and time, event date, appointment date, visit date, training date, date given, date weighed, weighed on, timestamp, when, day, start time',
  time: 'start time, appointment time, time of day',
  type: 'event type, appointment type, health type, training type, category, kind, event, appointment, skill, command, exercise, activity, training',
  details: `medication, medicine, vaccine, treatment, reason, ${NOTES_ALIASES}, title, subject, item`,
  cost: 'costs, price, amount, fee, total cost, amount paid, expense, total, paid',
  weight: 'body weight, mass, value, kg, kgs, kilograms, lb, lbs, pounds, g, grams, oz, ounces',
  unit: 'units, weight unit, uom',
  durationMin: 'length, minutes',
  location: 'place, where, clinic, address, vet',
  reminderOffsetMin: 'reminder offset, alarm, alert',
  repeat: 'repeats, frequency, recurrence',
  repeatInterval: 'interval, every',
  end: 'until, ends, stop date',
  rating: 'stars',
  score: 'points',
  comments: NOTES_ALIASES,
};

const UNIT_SUFFIX_PATTERN =
  / (in )?(kgs?|kilograms|g|grams|lbs?|pounds|oz|ounces|mins?|minutes|hours|days|usd|eur|gbp)$/;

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

/** Maps each field of `table` to the column with its most specific name. No column is used twice. */
export function suggestColumnMapping(
  headers: readonly string[],
  table: ImportTableName,
): ColumnMapping {
  const unusedKeys: (string | null)[] = headers.map(getHeaderKey);
  const mapping: ColumnMapping = {};
  for (const field of CSV_FIELDS[table]) {
    const key = listHeaderKeys(field).find((candidate) => unusedKeys.includes(candidate));
    if (key === undefined) continue;
    const columnIndex = unusedKeys.indexOf(key);
    mapping[field] = columnIndex;
    unusedKeys[columnIndex] = null;
  }
  return mapping;
}
