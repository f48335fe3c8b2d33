import { fork, spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

import { loadDevEnvironment } from './environment';

// Expo gets the terminal's input, for its QR code and keyboard commands, and this process ends with
// it. If the server ends first, Expo continues: the app works without one.

const ACCOUNT_CHECK_TIMEOUT_MS = 10_000;

const appDirectory = new URL('../../apps/mobile/', import.meta.url);
const expoCliPath = createRequire(appDirectory).resolve('expo/bin/cli');

/** Signed out, the command sends no request. Signed in, it fails without a network. */
function isExpoAccountReachable(): boolean {
  const { status } = spawnSync(process.execPath, [expoCliPath, 'whoami'], {
    env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
    timeout: ACCOUNT_CHECK_TIMEOUT_MS,
  });
  return status === 0;
}

const serverProcess = fork(new URL('main.ts', import.meta.url), {
  stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
});
const expoProcess = fork(expoCliPath, ['start', ...process.argv.slice(2)], {
  cwd: appDirectory,
  // Expo Go on an iPhone opens only a project of its own account, which an offline CLI omits.
  env: { ...loadDevEnvironment(), ...(isExpoAccountReachable() && { EXPO_OFFLINE: '0' }) },
  execArgv: [],
});

expoProcess.on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 0;
  serverProcess.kill();
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.on(signal, () => expoProcess.kill(signal));
}
