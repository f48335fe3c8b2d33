import type { NumberFormat } from './number-formats';
import type { DateSystem } from './serial-numbers';
import { type Archive, WORKBOOK_PATH, type XmlElement } from './read-archive';

/** What the cells of all sheets refer to. */
export interface WorkbookParts {
  sheets: { name: string; path: string }[];
  dateSystem: DateSystem;
  sharedStrings: string[];
  /** The number format of each cell style. */
  numberFormats: NumberFormat[];
}

interface Relationship {
  id: string | undefined;
  type: string | undefined;
  path: string;
}

/** The text of a `t` element. Japanese Excel stores the pronunciation beside it, under `rPh`. */
export function getRunText({ text, parent }: XmlElement): string {
  if (parent?.name === 'rPh') return '';
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/_x([\dA-Fa-f]{4})_/g, (_match, code: string) =>
      String.fromCharCode(parseInt(code, 16)),
    );
}

async function readRelationships({ visitElements }: Archive): Promise<Relationship[]> {
  const relationships: Relationship[] = [];
  await visitElements('xl/_rels/workbook.xml.rels', {
    Relationship({ attributes: { Id: id, Type: typeUrl, Target: target = '' } }) {
      const path = target.startsWith('/') ? target.slice(1) : `xl/${target}`;
      relationships.push({ id, type: typeUrl?.split('/').pop(), path });
    },
  });
  return relationships;
}

async function readSharedStrings({ visitElements }: Archive, path: string): Promise<string[]> {
  const strings: string[] = [];
  const runs: string[] = [];
  await visitElements(path, {
    t: (element) => runs.push(getRunText(element)),
    si: () => strings.push(runs.splice(0).join('')),
  });
  return strings;
}

async function readNumberFormats(
  { visitElements }: Archive,
  path: string,
): Promise<NumberFormat[]> {
  const customFormats = new Map<string | undefined, string | undefined>();
  const numberFormats: NumberFormat[] = [];
  await visitElements(path, {
    numFmt({ attributes: { numFmtId, formatCode }, parent }) {
      if (parent?.name === 'numFmts') customFormats.set(numFmtId, formatCode);
    },
    xf({ attributes: { numFmtId = '0' }, parent }) {
      if (parent?.name !== 'cellXfs') return;
      numberFormats.push(customFormats.get(numFmtId) ?? Number(numFmtId));
    },
  });
  return numberFormats;
}

export async function readParts(archive: Archive): Promise<WorkbookParts> {
  const relationships = await readRelationships(archive);
  const pathsById = new Map(relationships.map(({ id, path }) => [id, path]));
  const parts: WorkbookParts = {
    sheets: [],
    dateSystem: 1900,
    sharedStrings: [],
    numberFormats: [],
  };
  await archive.visitElements(WORKBOOK_PATH, {
    workbookPr({ attributes: { date1904 } }) {
      if (date1904 === '1' || date1904 === 'true') parts.dateSystem = 1904;
    },
    sheet({ attributes }) {
      const [, id] = Object.entries(attributes).find(([name]) => name.endsWith(':id')) ?? [];
      parts.sheets.push({ name: attributes.name ?? '', path: pathsById.get(id) ?? '' });
    },
  });
  for (const { type, path } of relationships) {
    if (type === 'sharedStrings') parts.sharedStrings = await readSharedStrings(archive, path);
    if (type === 'styles') parts.numberFormats = await readNumberFormats(archive, path);
  }
  return parts;
}
