import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import type { TestStorage } from './test-storage';

/** Holds a free port until `release`, so that no other process takes it in the meantime. */
export async function reservePort() {
  const listener = createServer().listen(0, '127.0.0.1').unref();
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return { port, release: () => once(listener.close(), 'close') };
}

/** The variables of a server on `storage` that listens at `port`. */
export function createServerEnvironment(storage: TestStorage, port: number) {
  return {
    DATABASE_URL: storage.databaseUrl,
    MEDIA_DIRECTORY: storage.mediaDirectory,
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    CODE_HMAC_KEY: 'test-only-key-with-32-characters',
  };
}
