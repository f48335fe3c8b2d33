import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { createContext, runInContext } from 'node:vm';

import { build } from 'esbuild';

const { resolve: resolveModule } = createRequire(import.meta.url);

/** Hermes's `TextEncoder` is native. Node's would return arrays of another realm. */
const PRELUDE = `
  var global = globalThis, self = globalThis, window = globalThis;
  var TextEncoder = class {
    encode(text) { return new Uint8Array(nodeTextEncoder.encode(text)); }
    encodeInto(text, bytes) { return nodeTextEncoder.encodeInto(text, bytes); }
  };
`;

/** esbuild reads a package's `browser` file map, and not the `react-native` one that Metro prefers. */
const nativeFilesPlugin = {
  name: 'native-files',
  setup({ onLoad }) {
    onLoad({ filter: /@exodus.*\.browser\.js$/ }, async ({ path }) => ({
      contents: await readFile(path.replace(/browser\.js$/, 'native.js')),
    }));
  },
};

/** Evaluates scenarios.ts in a context that has a phone's globals and none of Node's. */
export async function loadScenarios() {
  const { outputFiles } = await build({
    entryPoints: [resolveModule('./scenarios.ts')],
    bundle: true,
    write: false,
    format: 'iife',
    globalName: 'scenarios',
    // Metro's resolution for iOS and Android.
    platform: 'browser',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    plugins: [nativeFilesPlugin],
    logLevel: 'error',
  });
  const context = createContext({
    atob,
    clearTimeout,
    console,
    fetch,
    nodeTextEncoder: new TextEncoder(),
    performance,
    queueMicrotask,
    setTimeout,
    URL,
    URLSearchParams,
  });
  runInContext(PRELUDE, context);
  // Expo's Metro configuration prepends this polyfill to each phone bundle.
  runInContext(await readFile(resolveModule('expo/virtual/streams.js'), 'utf8'), context);
  runInContext(outputFiles[0].text, context);
  return context.scenarios;
}
