import { TextDecoder } from '@exodus/bytes/encoding-browser.js';
import { type FileEntry, ZipReader } from '@zip.js/zip.js/lib/zip-core-custom.js';
import { Parser } from 'htmlparser2';

import { createMessage } from '../../../messages/message';
import type { ProgressListener } from '../../../utilities/incremental-task';
import { RangeReader } from '../../../backup/range-reader';
import { splitBytes } from '../../../utilities/split-bytes';
import { READER_OPTIONS } from '../../../utilities/zip-options';
import { InputError } from '../../errors';

export const WORKBOOK_PATH = 'xl/workbook.xml';
const MAX_UNPACKED_MEGABYTES = 100;
const XML_BYTES_PER_STEP = 2048;

/** For each other format that is a ZIP file, an entry that identifies it. */
const OTHER_FORMATS = [
  { format: 'ods', pathPattern: /^content\.xml$/ },
  { format: 'numbers', pathPattern: /^Index(\/Document\.iwa|\.zip)$/ },
  { format: 'xls', pathPattern: /^xl\/workbook\.bin$/ },
  { format: 'backup', pathPattern: /(^|\/)backup\.json$/ },
] as const;

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Partial<Record<string, string>>;
  /** Without the text of its children. */
  text: string;
  parent: XmlElement | undefined;
}

/** By element name. Each function is called at the element's end, and so after its children's. */
export type ElementVisitors = Partial<Record<string, (element: XmlElement) => void>>;

export interface Archive {
  /** Streams the XML entry at `path`. Rejects if it is missing or fails its CRC-32. */
  visitElements: (path: string, visitors: ElementVisitors) => Promise<void>;
  /** Reports the share of the unpacked bytes that has been read. */
  reportProgress: () => Promise<void>;
}

function createXmlParser(visitors: ElementVisitors): Parser {
  let element: XmlElement | undefined;
  return new Parser(
    {
      onopentag(tag, attributes) {
        element = { name: tag.slice(tag.indexOf(':') + 1), attributes, text: '', parent: element };
      },
      ontext(text) {
        if (element) element.text += text;
      },
      onclosetag() {
        if (element) visitors[element.name]?.(element);
        element = element?.parent;
      },
    },
    { xmlMode: true },
  );
}

function assertWorkbook(entries: readonly FileEntry[]): void {
  if (entries.some(({ filename }) => filename === WORKBOOK_PATH)) return;
  const match = OTHER_FORMATS.find(({ pathPattern }) =>
    entries.some(({ filename }) => pathPattern.test(filename)),
  );
  throw new InputError(createMessage(`spreadsheets.file.${match?.format ?? 'unknownFormat'}`));
}

/** Rejects with an `InputError` for a ZIP file that is not a workbook, or that is too large. */
export async function openArchive(
  bytes: Uint8Array,
  onProgress: ProgressListener,
): Promise<Archive> {
  const fileReader = new RangeReader({
    byteCount: bytes.length,
    readRange: (offset, byteCount) =>
      Promise.resolve(new Uint8Array(bytes.subarray(offset, offset + byteCount))),
  });
  const zipReader = new ZipReader(fileReader, READER_OPTIONS);
  const entries: FileEntry[] = [];
  for await (const entry of zipReader.getEntriesGenerator()) {
    if (!entry.directory) entries.push(entry);
    await onProgress(0);
  }
  assertWorkbook(entries);
  // zip.js rejects an entry that is longer than it declares.
  const byteCount = entries.reduce((sum, { uncompressedSize }) => sum + uncompressedSize, 0);
  if (byteCount > MAX_UNPACKED_MEGABYTES * 1024 ** 2) {
    const max = MAX_UNPACKED_MEGABYTES;
    throw new InputError(createMessage('spreadsheets.file.unpackedTooLarge', { max }));
  }
  const unreadEntries = new Map(entries.map((entry) => [entry.filename.toLowerCase(), entry]));
  let readByteCount = 0;
  const reportProgress = (): Promise<void> => onProgress(readByteCount / byteCount);

  async function visitElements(path: string, visitors: ElementVisitors): Promise<void> {
    const entry = unreadEntries.get(path.toLowerCase());
    if (!entry) throw new RangeError(`path must name an unread entry, received "${path}"`);
    // Sheets that shared one entry would evade the size limit.
    unreadEntries.delete(path.toLowerCase());
    const [parser, decoder] = [createXmlParser(visitors), new TextDecoder()];

    async function parseChunk(chunk: Uint8Array): Promise<void> {
      for (const part of splitBytes(chunk, XML_BYTES_PER_STEP)) {
        await reportProgress();
        parser.write(decoder.decode(part, { stream: true }));
        readByteCount += part.length;
      }
    }

    await entry.getData(new WritableStream({ write: parseChunk }), { onprogress: reportProgress });
    parser.end();
  }

  return { visitElements, reportProgress };
}
