import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

/** Resolves to the service worker, once it has cached the app and controls `page`. */
export async function waitForServiceWorker(page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
  return page.context().serviceWorkers()[0];
}

/** Turns the export in `directory` into another release: each script gets a new name. */
export function publishNextRelease(directory) {
  const renameScripts = (text) =>
    text.replace(/[\da-f]{32}(?=\.js\b)/g, (hash) => [...hash].reverse().join(''));
  for (const fileName of readdirSync(directory, { recursive: true })) {
    if (!/\.(js|html)$/.test(fileName)) continue;
    const text = readFileSync(path.join(directory, fileName), 'utf8');
    rmSync(path.join(directory, fileName));
    writeFileSync(path.join(directory, renameScripts(fileName)), renameScripts(text));
  }
  const scriptPath = 'apps/mobile/service-worker/build-service-worker.ts';
  execFileSync(process.execPath, ['--import', 'tsx', scriptPath, directory]);
}

/** Otherwise the browser's own cache could supply a file that the service worker lacks. */
export async function clearHttpCache(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');
}
