import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,bench,dev,packages,test}/**/*.test.ts'],
    // Jest runs *.jest.test.ts(x) under the iOS and Android presets.
    exclude: ['**/node_modules/**', '**/*.jest.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
