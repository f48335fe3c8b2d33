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

it.each(['apps/mobile', 'dev'])(
  'gives phones the browser build of jschardet in %s',
  (directory) => {
    const script = `require("./metro.config.cjs").resolver.resolveRequest(
    { resolveRequest: (context) => context.unstable_conditionNames.join() }, "jschardet", "ios")`;
    const cwd = new URL(`../${directory}`, import.meta.url);
    expect(execFileSync(process.execPath, ['--print', script], { cwd, encoding: 'utf8' })).toBe(
      'browser\n',
    );
  },
);
