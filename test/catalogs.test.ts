import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { loadCatalog } from '@pet-records/domain/messages/catalogs';
import { LANGUAGES } from '@pet-records/domain/messages/languages';
import { describe, expect, it } from 'vitest';

const SOURCE_DIRECTORIES = ['apps/mobile/src', 'apps/server/src', 'packages/domain/src'];
/** It reads the permission texts. */
const APP_CONFIG_PATH = path.join(import.meta.dirname, '../apps/mobile/app.config.cjs');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenMessages(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

async function loadMessages(language) {
  return new Map(flattenMessages((await loadCatalog(language)).messages));
}

function removePluralSuffix(key) {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

function listPlaceholders(text) {
  return [...new Set(text.match(/\{+[^{}]*\}+/g))].sort();
}

/** Each string literal with a dot, as a pattern in which a substitution matches within one segment. */
function listKeyPatterns() {
  const source = SOURCE_DIRECTORIES.map((directory) =>
    path.join(import.meta.dirname, '..', directory),
  )
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((file) => path.join(directory, file)),
    )
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file) && !file.includes('locales'))
    .concat(APP_CONFIG_PATH)
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  return [...new Set(source.match(/(?<=['"`])\w+\.([\w.]|\$\{[^}]+\})+(?=['"`])/g))].map(
    (literal) => {
      const parts = literal.split(/\$\{[^}]+\}/).map((part) => part.replaceAll('.', '\\.'));
      return new RegExp(`^${parts.join('[^.]*')}$`);
    },
  );
}

const englishMessages = await loadMessages('en');
const englishKeys = [...new Set([...englishMessages.keys()].map(removePluralSuffix))];

it('has no message that the source does not use', () => {
  const patterns = listKeyPatterns();
  expect(englishKeys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

describe.each(LANGUAGES)('the catalog of %s', async (language) => {
  const messages = await loadMessages(language);
  const pluralRules = new Intl.PluralRules(language);

  it('has each English key and no other, in the plural forms of the language', () => {
    const { pluralCategories } = pluralRules.resolvedOptions();
    const expectedKeys = englishKeys.flatMap((key) =>
      englishMessages.has(key) ? key : pluralCategories.map((category) => `${key}_${category}`),
    );
    expect({
      missingKeys: expectedKeys.filter((key) => !messages.get(key)),
      extraKeys: [...messages.keys()].filter((key) => !expectedKeys.includes(key)),
    }).toEqual({ missingKeys: [], extraKeys: [] });
  });

  it('has the placeholders of the English messages', () => {
    // "Every day" can leave out its count, unless the singular is also the form of 0.
    const canOmitCount = pluralRules.select(0) !== 'one';
    const differingKeys = [...messages.keys()].filter((key) => {
      const englishText = englishMessages.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other')) ?? '';
      const isCountOptional =
        key.endsWith('_one') && (canOmitCount || !englishMessages.get(key)?.includes('{{count}}'));
      const [placeholders, expectedPlaceholders] = [messages.get(key), englishText].map((text) =>
        listPlaceholders(isCountOptional ? `${text}{{count}}` : text).join(),
      );
      return placeholders !== expectedPlaceholders;
    });
    expect(differingKeys).toEqual([]);
  });
});
