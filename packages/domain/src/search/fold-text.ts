/** Characters that Unicode decomposition leaves apart from what people type for them. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const FOLDED_CHARACTER_PATTERN = new RegExp(
  `[\\u0300-\\u036f${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const KATAKANA_PATTERN = /[ァ-ヶ]/g;
/** From the hiragana with the same sound. */
const KATAKANA_OFFSET = 0x60;

/** Removes case and accents. ASCII text skips `normalize`, which Hermes delegates to the platform. */
export function foldText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED_CHARACTER_PATTERN, (character) => REPLACEMENTS[character] ?? '')
    .replace(KATAKANA_PATTERN, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));
}
