import { createInstance } from 'i18next';

import { memoizeByValue } from '../utilities/memoize';
import { inflectArticle } from './article-agreement';
import type { Message } from './message';
import type { Catalog, MessageKey, ParameterArguments, ParameterValues } from './message-types';

/** A numeric parameter is formatted for the locale, so a year must be passed as a string. */
export interface MessageFormatter {
  (message: Message): string;
  <Key extends MessageKey>(key: Key, ...parameters: ParameterArguments<Key>): string;
}

/** Groups: the preceding word with its space, the parameter name, a period that ends the sentence. */
const PLACEHOLDER_PATTERN = /([^\s{}]+ |)\{\{(\w+)\}\}(\.(?!\S)|)/g;

export function createMessageFormatter(
  { language, messages }: Catalog,
  formatNumber: (value: number) => string = String,
): MessageFormatter {
  const i18next = createInstance();
  void i18next.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation: messages } },
  });

  // i18next's own interpolation searches the partly filled text, so it would fill a placeholder
  // that a user typed into an earlier parameter.
  const selectTemplate = (key: string, count?: number): string =>
    i18next.t(key, { count, skipInterpolation: true });
  const getUncountedTemplate = memoizeByValue((key: string) => selectTemplate(key));

  return (source: Message | MessageKey, values?: ParameterValues) => {
    const { key, parameters } =
      typeof source === 'string' ? { key: source, parameters: values } : source;
    if (!parameters) return getUncountedTemplate(key);
    const { count } = parameters;
    const template =
      typeof count === 'number' ? selectTemplate(key, count) : getUncountedTemplate(key);
    return template.replace(
      PLACEHOLDER_PATTERN,
      (match, word: string, name: string, period: string) => {
        const value = parameters[name];
        if (value === undefined) return match;
        const text = typeof value === 'number' ? formatNumber(value) : value;
        // The period of an abbreviation, such as "jan." or "p. m.", also ends the sentence.
        return inflectArticle(word, text, language) + text + (text.endsWith('.') ? '' : period);
      },
    );
  };
}
