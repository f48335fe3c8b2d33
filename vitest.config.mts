import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,bench,dev,packages,test}/**/*.test.ts'],
    // Jest runs *.jest.test.ts(x) under the iOS and Android presets.
    exclude: ['**/node_modules/**', '**/*.jest.test.ts'],
    // The default leaves one core idle, which is half of a small machine.
    maxWorkers: '100%',
    // Files share a worker's modules, which take longer to load than most files take to run.
    isolate: false,
    unstubEnvs: true,
    // A larger young generation spares garbage collections. `test:native` sets it for Jest.
    execArgv: ['--max-semi-space-size=128'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
