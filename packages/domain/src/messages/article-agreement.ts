import type { Language } from './languages';

interface AgreementRule {
  /** Matches the start of a formatted time or date. */
  valuePattern: RegExp;
  /** Matches the catalog's form of the article, including its trailing space. */
  articlePattern: RegExp;
  replacement: string;
}

const AGREEMENT_RULES: Partial<Record<Language, readonly AgreementRule[]>> = {
  // "a la 1:00"
  es: [{ valuePattern: /^0?1:/, articlePattern: /^(la)s $/i, replacement: '$1 ' }],
  // "à 1:00"
  pt: [{ valuePattern: /^0?[01]:/, articlePattern: /^(à)s $/i, replacement: '$1 ' }],
  it: [
    // "all’1:00", "l’8 gen" and "dall’11 gen"
    { valuePattern: /^1:/, articlePattern: /^(d?all)e $/i, replacement: '$1’' },
    { valuePattern: /^(1|8|11) /, articlePattern: /^il $/, replacement: 'l’' },
    { valuePattern: /^(1|8|11) /, articlePattern: /^(d?al) $/i, replacement: '$1l’' },
  ],
};

/** Inflects `word`, which ends in a space, if it is an article that must agree with `value`. */
export function inflectArticle(word: string, value: string, language: Language): string {
  const rule = AGREEMENT_RULES[language]?.find(
    ({ valuePattern, articlePattern }) => valuePattern.test(value) && articlePattern.test(word),
  );
  return rule ? word.replace(rule.articlePattern, rule.replacement) : word;
}
