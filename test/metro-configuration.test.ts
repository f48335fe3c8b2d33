import { execFileSync } from 'node:child_process';

import { expect, it } from 'vitest';

function readCacheVersion(apiUrl) {
  return execFileSync(process.execPath, ['--print', 'require("./metro.config.cjs").cacheVersion'], {
    cwd: new URL('../apps/mobile', import.meta.url),
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    encoding: 'utf8',
  });
}

it('reuses no cached module that was built for another server address', () => {
  const apiUrls = [undefined, 'https://a.example.com', 'https://b.example.com'];
  expect(new Set(apiUrls.map(readCacheVersion)).size).toBe(apiUrls.length);
});
