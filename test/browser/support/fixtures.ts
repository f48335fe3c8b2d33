import { fileURLToPath } from 'node:url';

import { test as base, expect } from '@playwright/test';

import { startTestServer } from '../../support/server/test-server';

export { expect };

export const WEB_EXPORT_DIRECTORY = fileURLToPath(
  new URL('../../../apps/mobile/dist', import.meta.url),
);

/** Serves the production export from the real server, and fails a test on any console error. */
export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const server = await startTestServer({ webExportDirectory: WEB_EXPORT_DIRECTORY });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await use(page);
    expect(errors).toEqual([]);
  },
});
