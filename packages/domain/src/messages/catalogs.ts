import type { Language } from './languages';
import englishMessages from './locales/en';
import { createMessageFormatter } from './message-formatter';
import type { Catalog, MessageTree } from './message-types';

/** Part of the main bundle, so that the app has words even if a chunk fails to load. */
export const ENGLISH_CATALOG: Catalog = { language: 'en', messages: englishMessages };

const MESSAGE_LOADERS: Record<Exclude<Language, 'en'>, () => Promise<{ default: MessageTree }>> = {
  de: () => import('./locales/de'),
  es: () => import('./locales/es'),
  fr: () => import('./locales/fr'),
  it: () => import('./locales/it'),
  ja: () => import('./locales/ja'),
  nl: () => import('./locales/nl'),
  pl: () => import('./locales/pl'),
  pt: () => import('./locales/pt'),
};

export async function loadCatalog(language: Language): Promise<Catalog> {
  if (language === 'en') return ENGLISH_CATALOG;
  return { language, messages: (await MESSAGE_LOADERS[language]()).default };
}

const englishNumberFormat = new Intl.NumberFormat('en');

/** For text that programs read, such as the `message` of an API error. */
export const formatEnglishMessage = createMessageFormatter(ENGLISH_CATALOG, (value) =>
  englishNumberFormat.format(value),
);
