import { defineConfig } from '@playwright/test';

import browserTestConfig from '../../playwright.config.mts';

export default defineConfig(browserTestConfig, {
  testDir: '.',
  testMatch: 'capture-screenshots.ts',
  globalSetup: '../browser/support/export-web-app.ts',
  use: { deviceScaleFactor: 2, permissions: ['notifications'] },
});
