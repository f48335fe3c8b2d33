// Exports the production bundles of all three platforms and checks their modules by source map.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const APP_DIRECTORY = new URL('../../apps/mobile/', import.meta.url);
const PRODUCTION_SOURCE_PATTERN = /^\/?(apps\/mobile|packages\/domain)\/(?!.*\.test\.)/;
/** The directory of src/platform whose implementations each platform must use. */
const IMPLEMENTATION_DIRECTORIES = { android: 'native', ios: 'native', web: 'web' };

function listProjectSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources)
    .filter((source) => /\.tsx?$/.test(source) && !source.includes('node_modules/'));
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pet-records-bundles-'));
try {
  // The Hermes compiler has no Linux build for Arm.
  const bytecodeOption =
    process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
  execSync(`npx expo export --source-maps ${bytecodeOption} --output-dir "${outputDirectory}"`, {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  for (const [platform, expectedDirectory] of Object.entries(IMPLEMENTATION_DIRECTORIES)) {
    const sources = listProjectSources(path.join(outputDirectory, '_expo/static/js', platform));
    assert.deepEqual(
      sources.filter((source) => !PRODUCTION_SOURCE_PATTERN.test(source)),
      [],
    );
    const directories = sources.flatMap(
      (source) => /\/platform\/(native|web)\//.exec(source)?.[1] ?? [],
    );
    assert.deepEqual(new Set(directories), new Set([expectedDirectory]));
    console.log(`${platform}: ${sources.length} project modules, none from dev/ or test/`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
