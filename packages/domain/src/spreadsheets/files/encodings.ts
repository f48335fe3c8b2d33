/** The encodings that the preview offers, by WHATWG name. */
export const CSV_ENCODINGS = [
  'utf-8',
  'utf-16le',
  'windows-1252',
  'macintosh',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'shift_jis',
  'gb18030',
  'big5',
  'euc-kr',
] as const;

const LOCALE_PATTERNS_BY_CODE_PAGE = {
  'windows-1250': /^(bs|cs|hr|hu|pl|ro|sk|sl|sq)\b/,
  'windows-1251': /^(be|bg|kk|mk|ru|sr|uk)\b/,
  'windows-1253': /^el\b/,
  'windows-1254': /^(az|tr)\b/,
  'windows-1255': /^he\b/,
  'windows-1256': /^(ar|fa|ur)\b/,
  'windows-1257': /^(et|lt|lv)\b/,
  'windows-1258': /^vi\b/,
  'windows-874': /^th\b/,
  shift_jis: /^ja\b/,
  'euc-kr': /^ko\b/,
  big5: /^zh-(Hant|HK|TW)\b/,
  gb18030: /^zh\b/,
};

/** The WHATWG name of the encoding in which Windows saves text in `locale`. */
export function getCodePage(locale: string): string {
  const entries = Object.entries(LOCALE_PATTERNS_BY_CODE_PAGE);
  return entries.find(([, pattern]) => pattern.test(locale))?.[0] ?? 'windows-1252';
}
