const FULLWIDTH_OFFSET = 'Ａ'.charCodeAt(0) - 'A'.charCodeAt(0);
/** The app's name and unit symbols are the same in every language. */
const INVARIANT_TEXT_PATTERN = /\b(Pet Record Manager|mg\/dL|mmol\/L|kg|g|lb|oz)\b/g;

/** Replaces each ASCII letter outside a `{{placeholder}}` with its fullwidth form. */
export function pseudoTranslateText(text) {
  return text.replace(/\{\{\w+\}\}|[a-z]/gi, (match) =>
    match.length > 1 ? match : String.fromCharCode(match.charCodeAt(0) + FULLWIDTH_OFFSET),
  );
}

export function pseudoTranslateMessages(messages) {
  return JSON.parse(JSON.stringify(messages), (_key, value) =>
    typeof value === 'string' ? pseudoTranslateText(value) : value,
  );
}

/** Runs in the page. Lists what is displayed or read by a screen reader. */
function collectTexts() {
  const attributeNames = [
    'alt',
    'aria-description',
    'aria-label',
    'aria-roledescription',
    'aria-valuetext',
    'placeholder',
    'title',
    'value',
  ];
  const elements = document.querySelectorAll('title, body :not(script, style, noscript)');
  return [...elements].flatMap((element) => [
    ...attributeNames.map((name) => element.getAttribute(name) ?? ''),
    ...[...element.childNodes].filter((node) => node instanceof Text).map((node) => node.data),
  ]);
}

/** The texts on `page` that have an ASCII letter, and so did not come from the pseudo-locale. */
export async function listUntranslatedTexts(page) {
  const texts = new Set(await page.evaluate(collectTexts));
  return [...texts].filter((text) => /[a-z]/i.test(text.replace(INVARIANT_TEXT_PATTERN, '')));
}
