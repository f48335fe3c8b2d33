import { assertWithinLimit } from './limits';

/** A whole string, a bracket, or the opening quote of a string that the next chunk completes. */
const TOKEN_PATTERN = /"[^"\\]*(?:\\[^][^"\\]*)*"|["[\]{}]/g;
/** A row is inside the document, its `tables` and a table's array. */
const ROW_DEPTH = 3;

/** Stands for a row in the outline. */
export const ROW_PLACEHOLDER = 0;

interface DocumentSplitter {
  appendText: (chunk: string) => void;
  /** The text so far without its rows. During `onRow`, it ends inside that row's array. */
  getOutline: () => string;
}

/**
 * Cuts the rows out of the text of `backup.json`, whatever its layout, so that each can be parsed on
 * its own: one `JSON.parse` of a whole document blocks the thread and has no memory bound. It checks
 * no syntax. The document is valid JSON exactly if its outline and each of its rows are.
 */
export function createDocumentSplitter(
  onRow: (table: string, rowText: string) => void,
): DocumentSplitter {
  /** For each open container, its bracket and the string before it, which is its key if it has one. */
  const path: string[] = [];
  let lastString = '';
  let outline = '';
  let rowText: string | null = null;
  let containerCount = 0;
  let incompleteString = '';

  function storeText(text: string): void {
    if (rowText === null) assertWithinLimit('outlineLength', (outline += text).length);
    else assertWithinLimit('rowLength', (rowText += text).length);
  }

  function isAtRow(): boolean {
    return path.length === ROW_DEPTH && path[1] === '{"tables"' && path[2]?.[0] === '[';
  }

  function appendText(chunk: string): void {
    const text = incompleteString + chunk;
    const pattern = new RegExp(TOKEN_PATTERN);
    let storedLength = 0;
    incompleteString = '';
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      const token = match[0];
      if (token.length > 1) {
        lastString = token;
      } else if (token === '"') {
        incompleteString = text.slice(match.index);
        assertWithinLimit('rowLength', incompleteString.length);
        break;
      } else if (token === '{' || token === '[') {
        if (token === '{' && isAtRow()) {
          storeText(text.slice(storedLength, match.index).trimEnd() + ROW_PLACEHOLDER);
          [storedLength, rowText, containerCount] = [match.index, '', 0];
        }
        if (rowText !== null) assertWithinLimit('rowContainerCount', (containerCount += 1));
        path.push(token + lastString);
      } else {
        path.pop();
        if (rowText === null || path.length > ROW_DEPTH) continue;
        storeText(text.slice(storedLength, pattern.lastIndex));
        onRow(path[2]?.slice('["'.length, -1) ?? '', rowText);
        [storedLength, rowText] = [pattern.lastIndex, null];
      }
    }
    storeText(text.slice(storedLength, text.length - incompleteString.length));
  }

  return { appendText, getOutline: () => outline + incompleteString };
}
