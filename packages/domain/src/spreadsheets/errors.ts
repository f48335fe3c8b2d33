import { truncateText } from '../formatting/text';
import { type Message, UserFacingError } from '../messages/message';
import type { MessageFormatter } from '../messages/message-formatter';
import type { ColumnName } from '../tables/column-definition';

/** The import option that the user must choose, because the file does not determine it. */
export type Ambiguity =
  'dateOrder' | 'decimalSeparator' | 'unit' | 'mapping' | 'pet' | 'species' | 'type';

export interface ImportIssue {
  /** The 1-based line on which the row starts; `null` for an issue of the whole sheet. */
  lineNumber: number | null;
  reason: Message;
  /** The header of the cell at fault. */
  header?: string;
  question?: Ambiguity;
  /** Whether the row is imported, with the cell at fault in its notes. */
  isRowKept?: boolean;
}

/** Thrown for a file, a row or a cell that cannot be read. */
export class InputError extends UserFacingError {
  override name = 'InputError';
  readonly question: Ambiguity | undefined;
  /** The column of the cell at fault. */
  column: ColumnName | undefined;

  constructor(reason: Message, details: { question?: Ambiguity; column?: ColumnName } = {}) {
    super(reason);
    this.question = details.question;
    this.column = details.column;
  }
}

/** The result of `compute`, or the `InputError` that it throws. */
export function catchInputError<Result>(compute: () => Result): Result | InputError {
  try {
    return compute();
  } catch (error) {
    if (error instanceof InputError) return error;
    throw error;
  }
}

/** The cause in the user's words, without the line number. */
export function formatImportIssue(
  { reason, header }: ImportIssue,
  formatMessage: MessageFormatter,
): string {
  const text = formatMessage(reason);
  return header === undefined ? text : formatMessage('spreadsheets.labeledText', { header, text });
}

const MAX_EXCERPT_LENGTH = 40;

/** The start of a cell's text, for a message. */
export function getExcerpt(text: string): string {
  return truncateText(text.slice(0, 4 * MAX_EXCERPT_LENGTH), MAX_EXCERPT_LENGTH);
}
