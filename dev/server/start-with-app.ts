import { fork } from 'node:child_process';
import { createRequire } from 'node:module';

import { loadDevEnvironment } from './environment';

// Expo gets the terminal's input, for its QR code and keyboard commands, and this process ends with
// it. If the server ends first, Expo continues: the app works without one.

const appDirectory = new URL('../../apps/mobile/', import.meta.url);
const expoCliPath = createRequire(appDirectory).resolve('expo/bin/cli');

const serverProcess = fork(new URL('main.ts', import.meta.url), {
  stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
});
const expoProcess = fork(expoCliPath, ['start', ...process.argv.slice(2)], {
  cwd: appDirectory,
  env: loadDevEnvironment(),
  execArgv: [],
});

expoProcess.on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 0;
  serverProcess.kill();
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.on(signal, () => expoProcess.kill(signal));
}
