import { truncateText } from '../formatting/text';

/** The import option that the user must choose, because the file does not determine it. */
export type CsvAmbiguity =
  'dateOrder' | 'decimalSeparator' | 'unit' | 'mapping' | 'pet' | 'species';

export interface CsvError {
  /** The 1-based line on which the row starts; `null` for an error of the whole file. */
  lineNumber: number | null;
  /** The cause in the user's words, without the line number. */
  message: string;
  question?: CsvAmbiguity;
}

/** Thrown for a file or a cell that cannot be read. `message` is in the user's words. */
export class CsvInputError extends Error {
  readonly question: CsvAmbiguity | undefined;

  constructor(message: string, question?: CsvAmbiguity) {
    super(message);
    this.name = 'CsvInputError';
    this.question = question;
  }
}

/** Rethrows `error` unless it is a `CsvInputError`. */
export function toCsvError(error: unknown, lineNumber: number | null): CsvError {
  if (!(error instanceof CsvInputError)) throw error;
  const { message, question } = error;
  return question ? { lineNumber, message, question } : { lineNumber, message };
}

const MAX_QUOTED_LENGTH = 40;

/** Quotes a cell's text for a message, truncated to `MAX_QUOTED_LENGTH`. */
export function quoteText(text: string): string {
  return `“${truncateText(text, MAX_QUOTED_LENGTH)}”`;
}
