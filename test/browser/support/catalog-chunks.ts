import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runInNewContext } from 'node:vm';

import { loadCatalog } from '@pet-records/domain/messages/catalogs';

import { expect, WEB_EXPORT_DIRECTORY } from './fixtures';

const CHUNK_DIRECTORY = path.join(WEB_EXPORT_DIRECTORY, '_expo/static/js/web');

function readChunk(fileName) {
  return readFileSync(path.join(CHUNK_DIRECTORY, fileName), 'utf8');
}

/** Escapes each non-ASCII character, as the minifier does. */
function escapeText(text) {
  return text.replace(/[\x80-\uffff]/g, (character) => {
    const digits = character.charCodeAt(0).toString(16);
    return digits.length === 2 ? `\\x${digits}` : `\\u${digits.padStart(4, '0')}`;
  });
}

/** The file name of the chunk that holds the catalog of `language`. */
export async function findCatalogChunk(language) {
  const { messages } = await loadCatalog(language);
  const fileNames = readdirSync(CHUNK_DIRECTORY).filter((fileName) =>
    readChunk(fileName).includes(escapeText(messages.common.saveFailed)),
  );
  expect(fileNames, `Chunks that hold the catalog of ${language}`).toHaveLength(1);
  return fileNames[0];
}

/** Answers requests for the chunk of `language` with one whose entry module exports `messages`. */
export async function replaceCatalogChunk(page, language, messages) {
  const fileName = await findCatalogChunk(language);
  const moduleIds = [];
  // A Metro chunk calls `__d(factory, moduleId, dependencyIds)` for each module, the entry first.
  runInNewContext(readChunk(fileName), { __d: (_factory, moduleId) => moduleIds.push(moduleId) });
  const exportsJson = JSON.stringify({ __esModule: true, default: messages });
  await page.route(`**/${fileName}`, (route) =>
    route.fulfill({
      contentType: 'text/javascript; charset=utf-8',
      body: `__d((global, require, importDefault, importAll, module) => {
        module.exports = ${exportsJson};
      }, ${moduleIds[0]}, []);`,
    }),
  );
}
