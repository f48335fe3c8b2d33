import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { sendRequest, signInWithCode } from './http-client';
import { findLatestCode } from './mailbox';
import { createServerEnvironment, reservePort } from './server-environment';
import type { TestStorage } from './test-storage';

const ENTRY_POINT_PATHS = { dev: 'dev/server/main.ts', production: 'apps/server/src/main.ts' };
type EntryPoint = keyof typeof ENTRY_POINT_PATHS;

/** Inherits only PostgreSQL's variables, so that real SMTP or Stripe settings never reach a test. */
export function spawnServerProcess(entryPoint: EntryPoint, environment: Record<string, string>) {
  const inheritedVariables = Object.entries(process.env).filter(([name]) =>
    /^(PG\w+|USER|HOME|TMPDIR)$/.test(name),
  );
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_POINT_PATHS[entryPoint]], {
    cwd: new URL('../../..', import.meta.url),
    env: { ...Object.fromEntries(inheritedVariables), ...environment } as NodeJS.ProcessEnv,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }
  const exitCode = once(child, 'close').then(([code]) => code);
  return { child, exitCode, getOutput: () => output };
}

/** Starts an entry point in a process of its own and waits until it listens. */
export async function startServerProcess(
  entryPoint: EntryPoint,
  storage: TestStorage,
  overrides = {},
) {
  const reservation = await reservePort();
  const environment = { ...createServerEnvironment(storage, reservation.port), ...overrides };
  await reservation.release();
  const { child, exitCode, getOutput } = spawnServerProcess(entryPoint, environment);
  await new Promise<void>((resolve, reject) => {
    child.stdout.on('data', (chunk) => chunk.includes('listening at') && resolve());
    exitCode.then((code) => reject(new Error(`Server exited with code ${code}: ${getOutput()}`)));
  });

  const url = environment.PUBLIC_URL;
  const request = (method: string, path: string, options = {}) =>
    sendRequest(method, url + path, options);
  const listDevMessages = async () => (await request('GET', '/dev/mail')).body;
  return {
    url,
    pid: child.pid,
    request,
    getOutput,
    /** The production entry point needs `listMessages`, which reads its SMTP listener. */
    signIn: (email: string, listMessages = listDevMessages) =>
      signInWithCode(url, email, async () => findLatestCode(await listMessages(), email)),
    /** Resolves to the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
