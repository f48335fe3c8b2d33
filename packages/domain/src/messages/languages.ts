export const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'nl', 'pl', 'pt', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own language, so that a reader finds theirs whichever one the app is in. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  pt: 'Português',
  ja: '日本語',
};

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export const DEFAULT_LANGUAGE: Language = 'en';

/** The primary subtag of the BCP 47 tag `locale`, in lower case. */
function getLanguageSubtag(locale: string): string {
  return locale.replace(/[-_].*/, '').toLowerCase();
}

/** The first supported language of `preferredLocales`, which are BCP 47 tags. */
export function negotiateLanguage(preferredLocales: readonly string[]): Language {
  const [language = DEFAULT_LANGUAGE] = preferredLocales.flatMap((locale) =>
    LANGUAGES.filter((candidate) => candidate === getLanguageSubtag(locale)),
  );
  return language;
}

/**
 * Regions whose default calendar is not Gregorian. Hermes on iOS passes `calendar: 'gregory'` on to
 * Foundation, which does not know that name, so 2027 would read 2570 in Thailand.
 */
const NON_GREGORIAN_REGIONS = ['AF', 'IR', 'SA', 'TH'];
const WORLD_REGION = '001';

/** A tag with the words of `language` and the region of `locale`, as in `en-DE`. */
export function combineLocale(language: Language, locale: string): string {
  const region = /-([A-Z]{2}|\d{3})\b/.exec(locale)?.[1];
  if (!region) return language;
  return `${language}-${NON_GREGORIAN_REGIONS.includes(region) ? WORLD_REGION : region}`;
}
