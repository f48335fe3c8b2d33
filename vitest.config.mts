import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,bench,dev,packages,test}/**/*.test.ts'],
    // Jest runs *.jest.test.ts(x) under the iOS and Android presets.
    exclude: ['**/node_modules/**', '**/*.jest.test.ts'],
    // The default leaves one core idle, which is half of a small machine.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
