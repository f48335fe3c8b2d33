// Adds service-worker.js to the web export in the directory that the first argument names.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

const ROUTE_DIRECTORY = path.join(import.meta.dirname, '../src/app');

/** The first segment of each route's path, such as `pets` and `settings`. */
function listAppPathSegments(): string[] {
  const segments = readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' }).flatMap(
    (filePath) => /^(?:\(\w+\).)?(?!index\.)([a-z-]+)/.exec(filePath)?.[1] ?? [],
  );
  return [...new Set(segments)].sort();
}

const [exportDirectory = 'dist'] = process.argv.slice(2);
const { manifestEntries, count, size, warnings } = await getManifest({
  globDirectory: exportDirectory,
  globPatterns: ['**/*'],
  // This replaces the default, which would omit assets/node_modules.
  globIgnores: ['service-worker.js', 'metadata.json', '**/*.map'],
  dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
  maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
});
assert.deepEqual(warnings, []);
await build({
  entryPoints: [path.join(import.meta.dirname, 'service-worker.ts')],
  outdir: exportDirectory,
  bundle: true,
  minify: true,
  define: {
    PRECACHE_ENTRIES: JSON.stringify(manifestEntries),
    APP_PATH_SEGMENTS: JSON.stringify(listAppPathSegments()),
  },
});
console.log(`service-worker.js precaches ${count} files, ${size} bytes`);
