import { createInstance } from 'i18next';

import { memoizeByValue } from '../utilities/memoize';
import type { Message } from './message';
import type { Catalog, MessageKey, ParameterArguments, ParameterValues } from './message-types';

/** A numeric parameter is formatted for the locale, so a year must be passed as a string. */
export interface MessageFormatter {
  (message: Message): string;
  <Key extends MessageKey>(key: Key, ...parameters: ParameterArguments<Key>): string;
}

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;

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
    return template.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) => {
      const value = parameters[name] ?? placeholder;
      return typeof value === 'number' ? formatNumber(value) : value;
    });
  };
}
