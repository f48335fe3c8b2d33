import escapeHtml from 'escape-html';

// The entries of an .xlsx file, as ECMA-376 defines them.

const SCHEMAS_URL = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS_URL = `${SCHEMAS_URL}/officeDocument/2006/relationships`;
const MEDIA_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const MAX_SHEET_NAME_LENGTH = 31;

export const WORKBOOK_MEDIA_TYPE = `${MEDIA_TYPE_PREFIX}.sheet`;
export const MAIN_NAMESPACE = `xmlns="${SCHEMAS_URL}/spreadsheetml/2006/main"`;
/** The indexes of the `cellXfs` in `STYLES_XML`. */
export const STYLE_INDEXES = { header: 1, date: 2, time: 3, dateTime: 4 };

const STYLES_XML = `<styleSheet ${MAIN_NAMESPACE}>
<numFmts count="3">
<numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd"/>
<numFmt numFmtId="165" formatCode="hh:mm"/>
<numFmt numFmtId="166" formatCode="yyyy\\-mm\\-dd\\ hh:mm"/>
</numFmts>
<fonts count="2">
<font><sz val="11"/><name val="Calibri"/></font>
<font><b/><sz val="11"/><name val="Calibri"/></font>
</fonts>
<fills count="2">
<fill><patternFill patternType="none"/></fill>
<fill><patternFill patternType="gray125"/></fill>
</fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="5">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
<xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="165" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="166" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

interface Part {
  path: string;
  type: string;
}

/** Relative to the `xl` directory. */
export function getSheetPath(sheetIndex: number): string {
  return `worksheets/sheet${sheetIndex + 1}.xml`;
}

function serializeRelationships(parts: readonly Part[]): string {
  const elements = parts.map(
    ({ path, type }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS_URL}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS_URL}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

function serializeContentTypes(parts: readonly Part[]): string {
  const elements = [{ path: 'workbook.xml', type: 'sheet.main' }, ...parts].map(
    ({ path, type }) =>
      `<Override PartName="/xl/${path}" ContentType="${MEDIA_TYPE_PREFIX}.${type}+xml"/>`,
  );
  return `<Types xmlns="${SCHEMAS_URL}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
${elements.join('')}</Types>`;
}

function serializeSheetList(sheetNames: readonly string[]): string {
  const elements = sheetNames.map((name, index) => {
    const validName = name.replace(/[[\]:*?/\\]/g, ' ').slice(0, MAX_SHEET_NAME_LENGTH);
    return `<sheet name="${escapeHtml(validName)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`;
  });
  return `<workbook ${MAIN_NAMESPACE} xmlns:r="${RELATIONSHIPS_URL}">
<bookViews><workbookView/></bookViews><sheets>${elements.join('')}</sheets></workbook>`;
}

/** The XML of every entry that holds no cells, by path. */
export function serializeStructure(sheetNames: readonly string[]): Record<string, string> {
  const parts = [
    ...sheetNames.map((_name, index) => ({ path: getSheetPath(index), type: 'worksheet' })),
    { path: 'styles.xml', type: 'styles' },
    { path: 'sharedStrings.xml', type: 'sharedStrings' },
  ];
  return {
    '[Content_Types].xml': serializeContentTypes(parts),
    '_rels/.rels': serializeRelationships([{ path: 'xl/workbook.xml', type: 'officeDocument' }]),
    'xl/workbook.xml': serializeSheetList(sheetNames),
    'xl/_rels/workbook.xml.rels': serializeRelationships(parts),
    'xl/styles.xml': STYLES_XML,
  };
}
