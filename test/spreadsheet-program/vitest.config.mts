import { defineConfig } from 'vitest/config';

// These checks need LibreOffice's `soffice`, so they are not part of `npm test`.
export default defineConfig({
  test: { include: ['test/spreadsheet-program/*.check.ts'], testTimeout: 300_000 },
});
