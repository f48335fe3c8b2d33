/** In points. */
export interface Paper {
  width: number;
  height: number;
  margin: number;
}

const A4: Paper = { width: 595, height: 842, margin: 42 };
const LETTER: Paper = { width: 612, height: 792, margin: 42 };
const LETTER_REGION_PATTERN = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)\b/;

export function choosePaper(locale: string): Paper {
  return LETTER_REGION_PATTERN.test(locale) ? LETTER : A4;
}
