import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';

import { useTestServer } from './use-test-server';

const server = await useTestServer();

it('answers 503 after its own timeout while PostgreSQL hangs, and 200 afterwards', async () => {
  let resumeQueries;
  const resumption = new Promise((resolve) => (resumeQueries = resolve));
  const { query } = pg.Client.prototype;
  const querySpy = vi.spyOn(pg.Client.prototype, 'query').mockImplementation(function (...args) {
    return resumption.then(() => query.apply(this, args));
  });
  onTestFinished(() => querySpy.mockRestore());

  const response = await server.request('GET', '/health').finally(resumeQueries);
  expect(response).toMatchObject({
    status: 503,
    body: { error: { message: 'The database did not answer within 2000 ms.' } },
  });
  expect((await server.request('GET', '/health')).status).toBe(200);
});
